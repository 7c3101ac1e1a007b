import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { stepPickup } from '../../domain/arrangement/adjustments';
import { getPickupBeats, parseTimeSig } from '../../domain/music/meter';
import AppText from '../AppText';
import Chip from '../Chip';
import ListSection from '../ListSection';
import SegmentedControl from '../SegmentedControl';
import StepperRow from './StepperRow';

const TIME_SIGS = ['2/4', '3/4', '4/4', '5/4', '2/2', '3/8', '6/8', '9/8', '12/8'];
const TEMPO_OPTIONS = [
  { value: 0.5, title: 'Half', label: 'Half tempo' },
  { value: 1, title: 'As imported', label: 'Tempo as imported' },
  { value: 2, title: 'Double', label: 'Double tempo' },
];
const UNIT_NAMES = {
  1: 'Semibreves',
  2: 'Minims',
  4: 'Crotchets',
  8: 'Quavers',
  16: 'Semiquavers',
};
const FRACTION_SIGNS = { 0: '', 0.25: '¼', 0.5: '½', 0.75: '¾' };

function formatUnitCount(count) {
  const fractionSign = FRACTION_SIGNS[count % 1];
  if (fractionSign === undefined) return count.toFixed(1);
  return count > 0 && count < 1 ? fractionSign : `${Math.floor(count)}${fractionSign}`;
}

export default function RhythmPanel({ song, adjustments, onChange }) {
  const timeSig = adjustments.timeSig ?? song.timeSig;
  const pickupBeats = adjustments.pickupBeats ?? getPickupBeats(song.barTable);
  const { denominator } = parseTimeSig(timeSig);

  return (
    <>
      <View style={styles.group}>
        <AppText variant="label" role="heading">
          Time signature
        </AppText>
        <View role="radiogroup" aria-label="Time signature" style={styles.chips}>
          {[undefined, ...TIME_SIGS].map((option) => (
            <Chip
              key={option ?? 'auto'}
              role="radio"
              title={option ?? 'Auto'}
              label={option ? `${option} time` : 'Automatic time signature'}
              isActive={option === adjustments.timeSig}
              onPress={() => option !== adjustments.timeSig && onChange({ timeSig: option })}
              style={styles.chip}
            />
          ))}
        </View>
      </View>
      <ListSection>
        <StepperRow
          title="Pickup"
          detail={`${UNIT_NAMES[denominator] ?? 'Beats'} before bar 1`}
          valueText={formatUnitCount((pickupBeats * denominator) / 4)}
          decrease={{ label: 'Shorten the pickup', value: stepPickup(pickupBeats, timeSig, -1) }}
          increase={{ label: 'Lengthen the pickup', value: stepPickup(pickupBeats, timeSig, 1) }}
          onChange={(value) => onChange({ pickupBeats: value })}
        />
      </ListSection>
      <View style={styles.group}>
        <AppText variant="label" role="heading">
          Written tempo
        </AppText>
        <SegmentedControl
          label="Written tempo"
          options={TEMPO_OPTIONS}
          value={adjustments.tempoFactor ?? 1}
          onChange={(value) => onChange({ tempoFactor: value })}
        />
        <AppText variant="secondary">It sounds the same. Only the note values change.</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexBasis: '17%', flexGrow: 1, paddingHorizontal: spacing.xs },
});
