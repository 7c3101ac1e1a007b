import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../constants/tokens';
import { useStore } from '../../hooks/useStore';
import { formatBarTitle, getBarNumber, isPickup } from '../../utils/formatBars';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Touchable from '../Touchable';

/** The title, current bar and play button. `controls` get a row of their own if `isStacked`. */
export default function PracticeHeader({ session, song, controls, isStacked, onBarsPress }) {
  const currentBar = useStore(session.store, (state) => state.playedBar.bar);
  const isPlaying = useStore(session.store, (state) => state.status === 'playing');
  const barTitle = formatBarTitle(song, currentBar);
  const barText = isPickup(song, currentBar)
    ? barTitle
    : `${barTitle} of ${getBarNumber(song, song.barTable.length)}`;

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={X}
          label="End take"
          variant="plain"
          onPress={session.endTake}
          style={styles.close}
        />
        <Touchable label={`${song.title}, ${barText}`} onPress={onBarsPress} style={styles.titles}>
          <AppText variant="strong" numberOfLines={1}>
            {song.title}
          </AppText>
          <AppText variant="secondary" numberOfLines={1} tabular>
            {barText}
          </AppText>
        </Touchable>
        {!isStacked && controls}
        <IconButton
          icon={isPlaying ? Pause : Play}
          isIconFilled
          label={isPlaying ? 'Pause' : 'Play'}
          variant="primary"
          onPress={isPlaying ? session.pause : session.play}
        />
      </View>
      {isStacked && <View style={styles.row}>{controls}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: 6 },
  close: { marginLeft: -12, marginRight: -8 },
  titles: { flex: 1, minWidth: 84, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
