import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useLesson } from '../../hooks/useLesson';
import Banner from '../Banner';
import ScorePreview from '../notation/ScorePreview';
import ListenButton from '../practice/ListenButton';
import DamagedLevel from './DamagedLevel';
import ScorePlaceholder from './ScorePlaceholder';

const MIN_RELIABLE_CONFIDENCE = 0.6;

/** The score preview of one level, with a warning where recognition had a low confidence. */
export default function LevelOverview({ song, level, onOpenScore }) {
  const { lesson, error } = useLesson(song.id, level);

  if (error) return <DamagedLevel song={song} />;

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
        <ScorePlaceholder />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
});
