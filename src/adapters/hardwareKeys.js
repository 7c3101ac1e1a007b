import { getHardwareKeysModule } from '../../modules/fermata-input';

export const hardwareKeys = {
  /** Calls `listener({key, isDown})`, where `key` is the character at that position on a US layout. */
  subscribe(listener) {
    const subscription = getHardwareKeysModule().addListener('onKey', listener);
    return () => subscription.remove();
  },
};
