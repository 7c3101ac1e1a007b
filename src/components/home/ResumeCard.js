import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { LEVEL_NAMES } from '../../constants/levels';
import { radii } from '../../constants/tokens';
import { useTheme, useThemedStyles } from '../../contexts/PaletteContext';
import { useResumeTarget } from '../../hooks/useResumeTarget';
import { joinDetails } from '../../utils/format';
import { formatBarName } from '../../utils/formatBars';
import AppText from '../AppText';
import Card from '../Card';
import ProgressBar from '../ProgressBar';
import SongCover from '../SongCover';
import SectionHeading from '../SectionHeading';

/** The song to return to. Before any is played, the easiest classic. */
export default function ResumeCard() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { song, options, hasHistory, displayNumber } = useResumeTarget();
  if (!song) return null;

  const startBar = options.startBar ?? 1;
  const resumeText =
    startBar > 1 ? `Resume at ${formatBarName(displayNumber)}` : 'Play from the start';
  const actionText = hasHistory ? resumeText : song.composer;

  return (
    <View>
      <SectionHeading title={hasHistory ? 'Pick up where you left off' : 'Try a classic'} />
      <Card
        label={`${song.title}. ${hasHistory ? actionText : 'Practise'}`}
        onPress={() => navigation.navigate('Practice', options)}
        style={styles.card}
      >
        <SongCover song={song} />
        <View style={styles.text}>
          <AppText variant="strong" numberOfLines={2}>
            {song.title}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {joinDetails([
              song.collection === 'course' ? 'Lesson' : LEVEL_NAMES[options.level],
              actionText,
            ])}
          </AppText>
          {startBar > 1 && (
            <ProgressBar
              progress={(startBar - 1) / song.bars}
              label="Position"
              style={styles.bar}
            />
          )}
        </View>
        <View style={styles.playDisc}>
          <Play size={18} color={colors.accentText} fill={colors.accentText} />
        </View>
      </Card>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
    text: { flex: 1, gap: 2 },
    bar: { marginTop: 6 },
    playDisc: {
      width: 44,
      height: 44,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceElevated,
    },
  });
