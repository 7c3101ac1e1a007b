import { getUsbMidiModule } from '../../modules/fermata-input';

export const usbMidi = {
  /** Calls `listener([{address, name}])` now and on every change. Returns the function that stops it. */
  watchDevices(listener) {
    const module = getUsbMidiModule();
    const subscription = module.addListener('onDevicesChanged', () =>
      listener(module.listDevices())
    );
    listener(module.listDevices());
    return () => subscription.remove();
  },

  async connect(address, { onBytes, onDisconnect }) {
    const module = getUsbMidiModule();
    const findDevice = () => module.listDevices().find((device) => device.address === address);
    await module.open(address);
    const subscriptions = [
      module.addListener('onBytes', (event) => event.address === address && onBytes(event.bytes)),
      module.addListener('onDevicesChanged', () => {
        if (findDevice()) return;
        close();
        onDisconnect();
      }),
    ];

    function close() {
      subscriptions.forEach((subscription) => subscription.remove());
      module.close(address);
    }

    return { name: findDevice()?.name ?? 'USB keyboard', close };
  },
};
