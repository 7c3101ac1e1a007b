import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Metronome from 'lucide-react-native/icons/metronome';
import Repeat from 'lucide-react-native/icons/repeat';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { ScrollView, StyleSheet } from 'react-native';
import { HAND_COLORS, HAND_NAMES } from '../../constants/hands';
import { useStore } from '../../hooks/useStore';
import { formatRangeLabel, formatBarRange } from '../../utils/formatBars';
import Chip from '../Chip';
import IconButton from '../IconButton';
import SegmentedControl from '../SegmentedControl';
import InputIndicator from './InputIndicator';

const HAND_OPTIONS = ['L', 'R', 'both'].map((value) => ({
  value,
  title: value === 'both' ? 'Both' : value,
  label: HAND_NAMES[value],
  color: HAND_COLORS[value],
}));

/** The practice controls. They drop words as `density` goes from wide to regular to compact. */
export default function PracticeControls({ session, lesson, song, density, onPanelToggle }) {
  const { hands, waitMode, tempoPct, loop, metronome } = useStore(
    session.store,
    (state) => state.options
  );
  const isCompact = density === 'compact';
  const hasBothHands = lesson.noteCounts.L > 0 && lesson.noteCounts.R > 0;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.controls}
    >
      <InputIndicator hasTitle={density === 'wide'} onPress={() => onPanelToggle('input')} />
      {hasBothHands && (
        <SegmentedControl
          label="Hands"
          options={HAND_OPTIONS}
          value={hands}
          onChange={(value) => session.setOptions({ hands: value })}
          isFitted
        />
      )}
      <Chip
        role="switch"
        icon={Hourglass}
        title={isCompact ? null : 'Wait'}
        label="Wait mode"
        isActive={waitMode}
        onPress={() => session.setOptions({ waitMode: !waitMode })}
      />
      <Chip
        icon={density === 'wide' ? Gauge : null}
        title={`${tempoPct}%`}
        label={`Tempo ${tempoPct}%`}
        onPress={() => onPanelToggle('tempo')}
      />
      <Chip
        icon={Repeat}
        title={loop && !isCompact ? formatRangeLabel(song, loop) : null}
        label={loop ? `Loop: ${formatBarRange(song, loop)}` : 'Loop'}
        isActive={Boolean(loop)}
        onPress={() => onPanelToggle('loop')}
      />
      {!isCompact && (
        <Chip
          role="switch"
          icon={Metronome}
          label="Metronome"
          isActive={metronome}
          onPress={() => session.setOptions({ metronome: !metronome })}
        />
      )}
      <IconButton
        icon={SlidersHorizontal}
        label="Practice options"
        onPress={() => onPanelToggle('options')}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  controls: { alignItems: 'center', gap: 6 },
});
