import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { MAX_TRANSPOSE_SEMITONES } from '../../domain/arrangement/adjustments';
import { formatCount } from '../../utils/format';
import AppText from '../AppText';
import ListSection from '../ListSection';
import StepperRow from './StepperRow';

function describeKeySignature(keyFifths) {
  if (keyFifths === 0) return 'No sharps or flats';
  return formatCount(Math.abs(keyFifths), keyFifths > 0 ? 'sharp' : 'flat');
}

function formatSigned(number) {
  if (number === 0) return '0';
  return `${number > 0 ? '+' : '−'}${Math.abs(number)}`;
}

export default function KeyPanel({ song, adjustments, onChange }) {
  const semitones = adjustments.transposeSemitones ?? 0;
  const stepSemitones = (direction) =>
    semitones * direction < MAX_TRANSPOSE_SEMITONES ? semitones + direction : null;

  return (
    <>
      <View aria-live="polite" style={styles.key}>
        <AppText variant="title" color="accentText">
          {song.keySig}
        </AppText>
        <AppText variant="secondary">{describeKeySignature(song.barTable[0].keyFifths)}</AppText>
      </View>
      <ListSection footnote="Move the song to suit a voice, or to a key with fewer black notes. The fingering is worked out again.">
        <StepperRow
          title="Transpose"
          detail="Semitones"
          valueText={formatSigned(semitones)}
          decrease={{ label: 'Transpose down', value: stepSemitones(-1) }}
          increase={{ label: 'Transpose up', value: stepSemitones(1) }}
          onChange={(value) => onChange({ transposeSemitones: value })}
        />
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  key: { alignItems: 'center', gap: 2, paddingVertical: spacing.md },
});
