import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useLesson } from '../../hooks/useLesson';
import Banner from '../Banner';
import Card from '../Card';
import LoadingState from '../LoadingState';
import ScorePreview from '../notation/ScorePreview';
import ListenButton from '../practice/ListenButton';

const MIN_RELIABLE_CONFIDENCE = 0.6;

/** The score preview of one level, with a warning where recognition was unsure. */
export default function LevelOverview({ song, level, onOpenScore }) {
  const { lesson, error } = useLesson(song.id, level);

  if (error) {
    return (
      <Banner
        icon={FileX}
        tone="danger"
        title="We couldn’t open this level"
        message="Its saved notes are damaged. Try another level, or import the song again."
      />
    );
  }

  return (
    <View style={styles.overview}>
      {(song.confidence ?? 1) < MIN_RELIABLE_CONFIDENCE && (
        <Banner
          icon={TriangleAlert}
          title="Result may be inaccurate"
          message="Check the score, and tap a wrong note to correct it."
          action={{ label: 'Check', onPress: onOpenScore }}
        />
      )}
      {lesson ? (
        <ScorePreview {...lesson} onPress={onOpenScore}>
          <ListenButton {...lesson} />
        </ScorePreview>
      ) : (
        <Card style={styles.loading}>
          <LoadingState message="Opening the score…" />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  loading: { height: 250 },
});
