import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';

const STREAM_OPTIONS = { sampleRate: 16000, channels: 1, encoding: 'float32' };

function setRecordingAllowed(allowsRecording) {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

export const microphone = {
  async requestAccess({ canPrompt }) {
    const getPermission = canPrompt
      ? requestRecordingPermissionsAsync
      : getRecordingPermissionsAsync;
    return (await getPermission()).granted;
  },

  /** Calls `onBuffer(samples, sampleRate)` with mono PCM, and resolves to the function that stops it. */
  async start(onBuffer) {
    // eslint-disable-next-line import/namespace -- AudioModule is a native object, not a namespace.
    const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
    const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
      onBuffer(new Float32Array(data), sampleRate)
    );

    function stop() {
      subscription.remove();
      stream.stop();
      stream.release();
      setRecordingAllowed(false);
    }

    try {
      await stream.start();
      // On iOS `start` selects a record-only session, which would silence the metronome.
      await setRecordingAllowed(true);
    } catch (error) {
      stop();
      throw error;
    }
    return stop;
  },
};
