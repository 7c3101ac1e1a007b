import { StyleSheet, View } from 'react-native';
import { SOURCE_TYPE_NAMES } from '../../constants/importMessages';
import { spacing } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';
import { formatCount, joinDetails } from '../../utils/format';
import { formatTempo } from '../../utils/formatTempo';
import AppText from '../AppText';
import SongCover from '../SongCover';

function describeSong({ status, sourceType, keySig, timeSig, bpm, bars }) {
  if (status !== 'ready') return SOURCE_TYPE_NAMES[sourceType];
  return joinDetails([keySig, timeSig, formatTempo({ bpm, timeSig }), formatCount(bars, 'bar')]);
}

export default function SongHeading({ song }) {
  const { isNarrow } = useLayout();

  return (
    <View style={styles.heading}>
      <SongCover song={song} size={isNarrow ? 64 : 80} />
      <View style={styles.text}>
        <AppText variant="heading" role="heading" numberOfLines={3}>
          {song.title}
        </AppText>
        {song.composer ? (
          <AppText variant="secondary" color="text" numberOfLines={1}>
            {song.composer}
          </AppText>
        ) : null}
        <AppText variant="secondary">{describeSong(song)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
