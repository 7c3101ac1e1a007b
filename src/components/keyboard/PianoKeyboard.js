import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';
import { getComputerKeyLabel } from '../../domain/input/computerKeys';
import { getOctave, getPitchClass } from '../../domain/music/pitch';
import { getNoteLabel } from '../../domain/practice/noteLabels';
import { useKeyTouches } from '../../hooks/useKeyTouches';
import { useScrollStyle } from '../../hooks/useScrollStyle';
import PianoKey from './PianoKey';

const TRIM_HEIGHT = 3;

/** Each C shows its octave. The other white keys show their names if `noteNames` is on. */
function getKeyLabel({ pitch, isBlack }, noteNames) {
  if (isBlack) return null;
  const label = getNoteLabel(noteNames, pitch);
  return getPitchClass(pitch) === 0 ? `${label ?? 'C'}${getOctave(pitch)}` : label;
}

/**
 * A multi-touch keyboard that emits on-screen note events. `keyStates` maps a pitch to its PianoKey props.
 * With `computerOctave`, keys show the computer key that plays them.
 */
export default function PianoKeyboard({
  layout,
  height,
  scrollOffset = 0,
  keyStates,
  noteNames,
  computerOctave,
}) {
  const { inputs } = useServices();
  const styles = useThemedStyles(createStyles);
  const keyHeight = height - TRIM_HEIGHT;
  const gesture = useKeyTouches({ layout, scrollOffset, height: keyHeight });
  const scrollStyle = useScrollStyle(scrollOffset);

  // White keys come first, so that black keys are drawn over them.
  const keyProps = useMemo(
    () =>
      [...layout.keys]
        .sort((a, b) => a.isBlack - b.isBlack || a.pitch - b.pitch)
        .map((pianoKey) => ({
          pianoKey,
          label: getKeyLabel(pianoKey, noteNames),
          shortcut: computerOctave ? getComputerKeyLabel(pianoKey.pitch, computerOctave) : null,
        })),
    [computerOctave, layout, noteNames]
  );

  const handleActivate = useCallback(
    (pitch) => {
      inputs.emit({ type: 'noteOn', pitch });
      inputs.emit({ type: 'noteOff', pitch });
    },
    [inputs]
  );

  return (
    <View style={{ width: layout.viewportWidth }}>
      <View style={styles.trim} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.keybed, { height: keyHeight }]}>
          <Animated.View style={[{ width: layout.width, height: keyHeight }, scrollStyle]}>
            {keyProps.map(({ pianoKey, label, shortcut }) => (
              <PianoKey
                key={pianoKey.pitch}
                pianoKey={pianoKey}
                label={label}
                shortcut={shortcut}
                height={keyHeight}
                onActivate={handleActivate}
                {...keyStates[pianoKey.pitch]}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    trim: {
      height: TRIM_HEIGHT,
      zIndex: 1,
      backgroundColor: colors.accentFill,
      boxShadow: `0 0 12px 2px ${colors.accentGlow}`,
    },
    keybed: { overflow: 'hidden', backgroundColor: colors.keyGap },
  });
