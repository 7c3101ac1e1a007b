import { useNavigation } from '@react-navigation/native';
import Cable from 'lucide-react-native/icons/cable';
import Hand from 'lucide-react-native/icons/hand';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { HAND_NAMES } from '../../constants/hands';
import { spacing } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../hooks/useStore';
import AppText from '../AppText';
import Chip from '../Chip';
import StagePanel from './StagePanel';

function listNotices({ input, isTooNarrow, session, navigation, systemSettings }) {
  return [
    input.isMicrophoneDenied && {
      icon: MicOff,
      message: 'Microphone access is off, so you’re playing the on-screen keyboard.',
      actions: [{ title: 'Open settings', onPress: () => systemSettings.open() }],
    },
    input.isMicrophoneUnavailable && {
      icon: MicOff,
      message: 'The microphone isn’t available, so you’re playing the on-screen keyboard.',
      actions: [],
    },
    input.activeInput === 'midi' &&
      input.status === 'disconnected' && {
        icon: Cable,
        message: 'No MIDI keyboard is connected.',
        actions: [{ title: 'Connect', onPress: () => navigation.navigate('MidiDevices') }],
      },
    input.activeInput === 'onscreen' &&
      isTooNarrow && {
        icon: Hand,
        message: 'Both hands don’t fit on this screen. Try one at a time.',
        actions: ['L', 'R'].map((hands) => ({
          title: HAND_NAMES[hands],
          onPress: () => session.setOptions({ hands }),
        })),
      },
  ].filter(Boolean);
}

/** The most important problem with the input, shown while the take is stopped; else `children`. */
export default function StageNotice({ session, isTooNarrow, children }) {
  const { inputs, systemSettings } = useServices();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const input = useStore(inputs.store);
  const isPlaying = useStore(session.store, (state) => state.status === 'playing');
  const [dismissedMessages, setDismissedMessages] = useState([]);

  const notice = listNotices({ input, isTooNarrow, session, navigation, systemSettings }).find(
    ({ message }) => !dismissedMessages.includes(message)
  );
  if (!notice || isPlaying) return children;

  return (
    <StagePanel
      closeLabel="Dismiss"
      onClose={() => setDismissedMessages([...dismissedMessages, notice.message])}
      header={
        <>
          <notice.icon size={20} color={colors.accentText} style={styles.icon} />
          <AppText role="alert" variant="secondaryStrong" style={styles.message}>
            {notice.message}
          </AppText>
          {notice.actions.map(({ title, onPress }) => (
            <Chip key={title} title={title} onPress={onPress} />
          ))}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: spacing.sm },
  message: { flex: 1, minWidth: 160 },
});
