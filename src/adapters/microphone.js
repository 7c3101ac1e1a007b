import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { setAudioMode } from './audioMode';

const STREAM_OPTIONS = { sampleRate: 16000, channels: 1, encoding: 'float32' };
// A running stream delivers a buffer every 100 ms.
const STALL_CHECK_INTERVAL_MS = 1500;
const STARTUP_BUFFER_COUNT = 10;

const reportModeError = (error) => console.warn('Restoring the audio mode failed', error);

export const microphone = {
  /** Android pauses the activity for a request even if it is granted, so the status is read first. */
  async requestAccess({ canPrompt }) {
    if ((await getRecordingPermissionsAsync()).granted) return true;
    return canPrompt && (await requestRecordingPermissionsAsync()).granted;
  },

  /**
   * Calls `onBuffer(samples, sampleRate)` with mono PCM, and resolves to the function that stops it.
   * Calls `onStall()` once if buffers cease: iOS stops the stream for a phone call or a change of
   * audio route, and expo-audio neither reports that nor restarts it.
   */
  async start(onBuffer, onStall) {
    let bufferCount = 0;
    let checkedBufferCount = 0;
    let isRecordOnly = false;
    let stallInterval = null;

    // eslint-disable-next-line import/namespace -- AudioModule is a native object, not a namespace.
    const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
    const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) => {
      bufferCount += 1;
      onBuffer(new Float32Array(data), sampleRate);
    });

    function reportStall() {
      if (stallInterval === null) return;
      stopStallChecks();
      onStall();
    }

    /** Enabling playback can itself change the route. The stream then restarts without playback. */
    function checkForStall() {
      if (bufferCount > checkedBufferCount) {
        checkedBufferCount = bufferCount;
      } else if (bufferCount < STARTUP_BUFFER_COUNT && !isRecordOnly) {
        isRecordOnly = true;
        stream.stop();
        stream.start().catch(reportStall);
      } else {
        reportStall();
      }
    }

    function stopStallChecks() {
      clearInterval(stallInterval);
      stallInterval = null;
    }

    function stop() {
      stopStallChecks();
      subscription.remove();
      stream.stop();
      stream.release();
      setAudioMode({ allowsRecording: false }).catch(reportModeError);
    }

    try {
      await stream.start();
      // On iOS `start` selects a record-only session, which would silence the metronome.
      await setAudioMode({ allowsRecording: true });
    } catch (error) {
      stop();
      throw error;
    }
    stallInterval = setInterval(checkForStall, STALL_CHECK_INTERVAL_MS);
    return stop;
  },
};
