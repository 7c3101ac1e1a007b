import NetInfo from '@react-native-community/netinfo';

// NetInfo's reachability check would poll a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isOnline)` with the current state and after each change. */
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
