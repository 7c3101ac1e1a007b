import { setAudioModeAsync } from 'expo-audio';

/** expo-audio resets every field that a call omits, so each change sends the whole mode. */
export function setAudioMode({ allowsRecording }) {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
}
