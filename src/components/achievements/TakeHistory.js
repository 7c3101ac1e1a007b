import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { LEVEL_NAMES } from '../../constants/levels';
import { joinDetails } from '../../utils/format';
import { formatBarRange } from '../../utils/formatBars';
import AppText from '../AppText';
import Banner from '../Banner';
import LoadingState from '../LoadingState';
import AccuracyChart from './AccuracyChart';
import { useRecentTakes } from './useRecentTakes';

const LISTED_TAKE_COUNT = 5;
const HAND_NAMES = { L: 'left hand', R: 'right hand' };

function describeTake(take, song, barTable) {
  const loop = [take.loopA, take.loopB];
  return joinDetails([
    song.collection !== 'course' && LEVEL_NAMES[take.level],
    `${take.tempoPct}% tempo`,
    HAND_NAMES[take.hands],
    take.waitMode && 'wait mode',
    take.loopA ? formatBarRange({ barTable }, loop) : !take.isComplete && 'partial',
  ]);
}

/** The latest takes of `song`. `takeCount` reloads them when one is added. */
export default function TakeHistory({ song, takeCount }) {
  const { status, takes, barTable, reload } = useRecentTakes(song.id, takeCount);

  if (status === 'loading') return <LoadingState message="Loading takes…" />;
  if (status === 'failed') {
    return (
      <View style={styles.history}>
        <Banner
          icon={TriangleAlert}
          tone="danger"
          message="We couldn’t read these takes."
          action={{ label: 'Try again', onPress: reload }}
        />
      </View>
    );
  }

  return (
    <View style={styles.history}>
      <AccuracyChart takes={takes} />
      {takes.some((take) => !take.isComplete) && (
        <AppText variant="secondary">A hollow point is a take of part of the piece.</AppText>
      )}
      {takes
        .slice(-LISTED_TAKE_COUNT)
        .reverse()
        .map((take, takeIndex) => (
          <View key={takeIndex} style={styles.take}>
            <View style={styles.text}>
              <AppText variant="secondary" color="text">
                {moment(take.startedAt).format('ddd D MMM, HH:mm')}
              </AppText>
              <AppText variant="secondary">{describeTake(take, song, barTable)}</AppText>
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
