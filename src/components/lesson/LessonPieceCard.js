import { StyleSheet, View } from 'react-native';
import { PASS_ACCURACY } from '../../domain/progress/course';
import { useSong } from '../../hooks/useSong';
import { joinDetails } from '../../utils/format';
import AppText from '../AppText';
import Card from '../Card';
import SongCover from '../SongCover';

const HAND_NAMES = { L: 'Left hand', R: 'Right hand', both: 'Both hands' };

export default function LessonPieceCard({ lesson }) {
  const piece = useSong(lesson.songId);

  return (
    <Card style={styles.card}>
      <SongCover song={piece} size={52} />
      <View style={styles.text}>
        <AppText variant="strong">{piece.title}</AppText>
        <AppText variant="secondary">
          {joinDetails([HAND_NAMES[lesson.hands], lesson.waitMode ? 'waits for you' : 'in time'])}
        </AppText>
        <AppText variant="secondary" color={lesson.completed ? 'success' : 'textMuted'}>
          {joinDetails([
            lesson.completed ? 'Finished' : `Reach ${PASS_ACCURACY}% to finish`,
            lesson.bestAccuracy !== null && `best ${Math.floor(lesson.bestAccuracy)}%`,
          ])}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  text: { flex: 1 },
});
