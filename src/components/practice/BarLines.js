import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../contexts/PaletteContext';
import { useStore } from '../../hooks/useStore';
import { formatBarLabel } from '../../utils/formatBars';
import AppText from '../AppText';

const LINE_BOX_HEIGHT = 28;

/** A numbered line at the start of each loaded bar, among the falling notes. */
export default function BarLines({ session, song, pixelsPerMs }) {
  const bars = useStore(session.store, (state) => state.bars);
  const styles = useThemedStyles(createStyles);

  return bars.map(({ barIndex, bar, startMs }) => (
    <View key={barIndex} style={[styles.line, { top: -startMs * pixelsPerMs - LINE_BOX_HEIGHT }]}>
      <AppText variant="secondary" tabular>
        {formatBarLabel(song, bar)}
      </AppText>
    </View>
  ));
}

const createStyles = (colors) =>
  StyleSheet.create({
    line: {
      position: 'absolute',
      left: 0,
      right: 0,
      height: LINE_BOX_HEIGHT,
      justifyContent: 'flex-end',
      paddingLeft: 5,
      borderBottomWidth: 1,
      borderBottomColor: colors.track,
    },
  });
