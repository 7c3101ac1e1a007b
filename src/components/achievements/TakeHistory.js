import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import moment from 'moment';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LEVEL_NAMES } from '../../constants/levels';
import { useServices } from '../../contexts/ServicesContext';
import { useLesson } from '../../hooks/useLesson';
import { joinDetails } from '../../utils/format';
import { formatBarRange } from '../../utils/formatBars';
import AppText from '../AppText';
import Banner from '../Banner';
import LoadingState from '../LoadingState';
import AccuracyChart from './AccuracyChart';

const CHARTED_TAKE_COUNT = 20;
const LISTED_TAKE_COUNT = 5;
const HAND_NAMES = { L: 'left hand', R: 'right hand' };

function describeTake(take, song) {
  return joinDetails([
    song.collection !== 'course' && LEVEL_NAMES[take.level],
    `${take.tempoPct}% tempo`,
    HAND_NAMES[take.hands],
    take.waitMode && 'wait mode',
    take.loopA ? formatBarRange(song, [take.loopA, take.loopB]) : !take.isComplete && 'partial',
  ]);
}

/** The latest takes of `song`. `takeCount` reloads them when one is added. */
export default function TakeHistory({ song, takeCount }) {
  const services = useServices();
  // The song summary lacks the printed bar numbers, which every level shares.
  const { lesson, error } = useLesson(song.id, 'easy');
  const [{ takes, hasFailed }, setResult] = useState({ takes: null, hasFailed: false });

  useEffect(() => {
    services.takes.listTakes(song.id, { limit: CHARTED_TAKE_COUNT }).then(
      (latestTakes) => setResult({ takes: latestTakes, hasFailed: false }),
      () => setResult({ takes: null, hasFailed: true })
    );
  }, [services, song.id, takeCount]);

  if (hasFailed || error) {
    const message = 'We couldn’t read these takes. Close this song and open it again.';
    return <Banner icon={TriangleAlert} tone="danger" message={message} />;
  }
  if (!takes || !lesson) return <LoadingState message="Loading takes…" />;

  return (
    <View style={styles.history}>
      <AccuracyChart takes={takes} />
      {takes
        .slice(-LISTED_TAKE_COUNT)
        .reverse()
        .map((take, takeIndex) => (
          <View key={takeIndex} style={styles.take}>
            <View style={styles.text}>
              <AppText variant="secondary" color="text">
                {moment(take.startedAt).format('ddd D MMM, HH:mm')}
              </AppText>
              <AppText variant="secondary">{describeTake(take, lesson.song)}</AppText>
            </View>
            <AppText variant="strong" tabular>
              {take.accuracy.toFixed(1)}%
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  history: { gap: 12, paddingHorizontal: 14, paddingBottom: 14 },
  take: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
