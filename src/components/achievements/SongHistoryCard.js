import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/PaletteContext';
import { formatCount, formatWholeAccuracy, joinDetails } from '../../utils/format';
import AppText from '../AppText';
import Card from '../Card';
import SongCover from '../SongCover';
import Touchable from '../Touchable';
import TakeHistory from './TakeHistory';

export default function SongHistoryCard({ song, summary, isExpanded, onToggle }) {
  const { colors } = useTheme();
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const details = joinDetails([
    formatCount(summary.takeCount, 'take'),
    `last ${formatWholeAccuracy(summary.lastAccuracy)}`,
    moment(summary.lastPractisedAt).format('D MMM'),
  ]);

  return (
    <Card style={styles.card}>
      <Touchable
        label={`${song.title}. ${details}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}
      >
        <SongCover song={song} size={44} />
        <View style={styles.text}>
          <AppText variant="strong" numberOfLines={2}>
            {song.title}
          </AppText>
          <AppText variant="secondary">{details}</AppText>
        </View>
        <Chevron size={20} color={colors.textMuted} />
      </Touchable>
      {isExpanded && <TakeHistory song={song} takeCount={summary.takeCount} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  text: { flex: 1, gap: 1 },
});
