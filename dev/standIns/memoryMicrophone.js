import { createEmitter } from '../../src/utils/createEmitter';

export function createMemoryMicrophone({ isGranted = true } = {}) {
  const buffers = createEmitter();
  let hasAccess = isGranted;

  return {
    requestAccess: async () => hasAccess,
    start: async (onBuffer) =>
      buffers.subscribe(({ samples, sampleRate }) => onBuffer(samples, sampleRate)),
    setGranted(nextIsGranted) {
      hasAccess = nextIsGranted;
    },
    sendBuffer: (samples, sampleRate) => buffers.emit({ samples, sampleRate }),
  };
}
