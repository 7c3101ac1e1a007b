import { StyleSheet, View } from 'react-native';
import { HAND_NAMES } from '../../constants/hands';
import { PASS_ACCURACY } from '../../domain/progress/course';
import { useSong } from '../../hooks/useSong';
import { joinDetails } from '../../utils/format';
import AppText from '../AppText';
import Card from '../Card';
import ListenButton from '../practice/ListenButton';
import SongCover from '../SongCover';

/** The lesson's piece and its pass mark. `piece` is `{song, arrangement}`, or `null` until loaded. */
export default function LessonPieceCard({ lesson, piece }) {
  const song = useSong(lesson.songId);

  return (
    <Card style={styles.card}>
      <SongCover song={song} size={52} />
      <View style={styles.text}>
        <AppText variant="strong">{song.title}</AppText>
        <AppText variant="secondary">
          {joinDetails([HAND_NAMES[lesson.hands], lesson.waitMode ? 'wait mode' : 'in time'])}
        </AppText>
        <AppText variant="secondary" color={lesson.completed ? 'success' : 'textMuted'}>
          {joinDetails([
            lesson.completed ? 'Finished' : `Reach ${PASS_ACCURACY}% to finish`,
            lesson.bestAccuracy !== null && `best ${Math.floor(lesson.bestAccuracy)}%`,
          ])}
        </AppText>
      </View>
      {piece && <ListenButton {...piece} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: 12,
    padding: 14,
  },
  text: { flex: 1, minWidth: 150 },
});
