import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { StyleSheet, View } from 'react-native';
import { INPUT_OPTIONS } from '../../constants/inputOptions';
import { radii, sizes } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../hooks/useStore';
import AppText from '../AppText';
import Touchable from '../Touchable';
import InputLevel from './InputLevel';

const SHORT_TITLES = { onscreen: 'Screen', mic: 'Mic', midi: 'MIDI', computer: 'Keys' };

const STATUSES = {
  ready: { color: 'success', description: 'ready' },
  connecting: { color: 'accentFill', description: 'connecting' },
  disconnected: { color: 'danger', description: 'not connected' },
};

/** The active input and its connection: a solid dot when ready, else a ring. */
export default function InputIndicator({ hasTitle, onPress }) {
  const { inputs } = useServices();
  const { colors } = useTheme();
  const { activeInput, status, midiDevice } = useStore(inputs.store);
  const { icon, title } = INPUT_OPTIONS.find(({ value }) => value === activeInput);
  const Icon = activeInput === 'midi' && midiDevice?.transport === 'bluetooth' ? Bluetooth : icon;
  const statusColor = colors[STATUSES[status].color];
  const isReady = status === 'ready';

  return (
    <Touchable
      label={`Input: ${title}, ${STATUSES[status].description}`}
      onPress={onPress}
      style={styles.indicator}
    >
      <Icon size={18} color={colors.textMuted} />
      {activeInput === 'mic' && isReady ? (
        <InputLevel />
      ) : (
        <View
          style={[
            styles.dot,
            { borderColor: statusColor },
            isReady && { backgroundColor: statusColor },
          ]}
        />
      )}
      {hasTitle && (
        <AppText variant="secondaryStrong" color="textMuted">
          {SHORT_TITLES[activeInput]}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 4,
  },
  dot: { width: 9, height: 9, borderWidth: 2, borderRadius: radii.pill },
});
