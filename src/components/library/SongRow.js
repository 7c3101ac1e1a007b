import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getImportError, SOURCE_TYPE_NAMES } from '../../constants/importMessages';
import { LEVELS } from '../../constants/levels';
import { spacing } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { useImportProgress } from '../../hooks/useImportProgress';
import { useLayout } from '../../hooks/useLayout';
import { useStore } from '../../hooks/useStore';
import { formatCount, formatWholeAccuracy, joinDetails } from '../../utils/format';
import AppText from '../AppText';
import Badge from '../Badge';
import DifficultyMeter from '../DifficultyMeter';
import ProgressBar from '../ProgressBar';
import SongCover from '../SongCover';
import Touchable from '../Touchable';

const STATUS_BADGES = {
  uploading: { title: 'Processing', tone: 'accent' },
  processing: { title: 'Processing', tone: 'accent' },
  ready: { title: 'Ready', tone: 'success' },
  failed: { title: 'Failed', tone: 'danger' },
};

function describeReadySong(song, bestByLevel) {
  // The best score at the hardest level played.
  const best = LEVELS.map((level) => bestByLevel?.[level])
    .filter(Boolean)
    .pop();
  const origin =
    song.source === 'builtin'
      ? [song.composer]
      : [SOURCE_TYPE_NAMES[song.sourceType], formatCount(song.bars, 'bar')];
  return joinDetails([...origin, best && `Best ${formatWholeAccuracy(best.accuracy)}`]);
}

/** On a narrow screen the badge or meter goes below the text, which then has the row's width. */
export default memo(function SongRow({ song, onPress, ...touchableProps }) {
  const { takes } = useServices();
  const { isNarrow } = useLayout();
  const bestByLevel = useStore(takes.store, (state) => state.summaries[song.id]?.best);
  const { progress, stage } = useImportProgress(song);
  const isPending = song.status === 'uploading' || song.status === 'processing';

  let detail = stage;
  if (song.status === 'ready') detail = describeReadySong(song, bestByLevel);
  if (song.status === 'failed') detail = getImportError(song.errorCode, song.sourceType).title;
  const indicator =
    song.source === 'builtin' ? (
      <DifficultyMeter difficulty={song.levels.pro.difficulty} />
    ) : (
      <Badge {...STATUS_BADGES[song.status]} />
    );

  return (
    <Touchable
      label={song.title}
      accessibilityHint={detail}
      onPress={() => onPress(song)}
      style={styles.row}
      {...touchableProps}
    >
      <SongCover song={song} />
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={2}>
          {song.title}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {detail}
        </AppText>
        {isPending && <ProgressBar progress={progress} label={stage} style={styles.progress} />}
        {isNarrow && <View style={styles.indicatorBelow}>{indicator}</View>}
      </View>
      {!isNarrow && indicator}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
  progress: { marginVertical: spacing.xs },
  indicatorBelow: { alignSelf: 'flex-start', marginTop: 2 },
});
