const EVENT_TYPES = ['online', 'offline'];

export const browserNetwork = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    EVENT_TYPES.forEach((type) => window.addEventListener(type, notifyListener));
    notifyListener();
    return () => EVENT_TYPES.forEach((type) => window.removeEventListener(type, notifyListener));
  },
};
