import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { getPitchClass, STEP_SEMITONES } from '../../domain/music/pitch';

/** A vertical line above each C and a fainter one above each F, which align notes with keys. */
function OctaveGuides({ layout }) {
  const styles = useThemedStyles(createStyles);

  return layout.keys.map(({ pitch, x }) => {
    const isC = getPitchClass(pitch) === STEP_SEMITONES.C;
    const isF = getPitchClass(pitch) === STEP_SEMITONES.F;
    if (!isC && !isF) return null;
    return <View key={pitch} style={[styles.guide, isF && styles.faint, { left: x }]} />;
  });
}

export default memo(OctaveGuides);

const createStyles = (colors) =>
  StyleSheet.create({
    guide: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.track },
    faint: { opacity: 0.45 },
  });
