const SAMPLE_RATE = 16000;
const BUFFER_SAMPLE_COUNT = 2048;
const CONSTRAINTS = {
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
};

const stopTracks = (stream) => stream.getTracks().forEach((track) => track.stop());

export const browserMicrophone = {
  async requestAccess({ canPrompt }) {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    if (state !== 'prompt' || !canPrompt) return state === 'granted';
    const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS).catch(() => null);
    if (stream) stopTracks(stream);
    return Boolean(stream);
  },

  async start(onBuffer) {
    const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    const processor = context.createScriptProcessor(BUFFER_SAMPLE_COUNT, 1, 1);
    processor.onaudioprocess = (event) =>
      onBuffer(event.inputBuffer.getChannelData(0), SAMPLE_RATE);
    context.createMediaStreamSource(stream).connect(processor).connect(context.destination);
    return () => {
      processor.onaudioprocess = null;
      stopTracks(stream);
      context.close();
    };
  },
};
