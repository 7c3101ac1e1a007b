import CircleX from 'lucide-react-native/icons/circle-x';
import Timer from 'lucide-react-native/icons/timer';
import { classifyTiming } from '../../domain/practice/coach';
import ListRow from '../ListRow';
import ListSection from '../ListSection';

const MISS_REASON_NAMES = {
  early: 'early',
  late: 'late',
  wrongKey: 'wrong key',
  missed: 'not played',
};

function describeTiming(take) {
  const biasMs = Math.round(Math.abs(take.timingBiasMs));
  return {
    rushing: `You tend to rush, by about ${biasMs}\u00a0ms`,
    dragging: `You tend to drag, by about ${biasMs}\u00a0ms`,
    steady: 'You neither rush nor drag',
  }[classifyTiming(take)];
}

function describeMisses({ missReasons }) {
  const reasons = Object.entries(MISS_REASON_NAMES)
    .filter(([reason]) => missReasons[reason] > 0)
    .map(([reason, name]) => `${missReasons[reason]}\u00a0${name}`);
  return reasons.join(', ');
}

/** Says whether the player rushes or drags, and why notes were missed. */
export default function TakeDiagnosis({ take }) {
  const rows = [
    { icon: Timer, title: 'Your timing', detail: describeTiming(take) },
    { icon: CircleX, title: 'Missed notes', detail: describeMisses(take) },
  ].filter((row) => row.detail);
  if (rows.length === 0) return null;

  return (
    <ListSection>
      {rows.map((row) => (
        <ListRow key={row.title} tone="info" {...row} />
      ))}
    </ListSection>
  );
}
