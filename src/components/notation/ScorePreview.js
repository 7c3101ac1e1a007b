import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';
import AppText from '../AppText';
import Touchable from '../Touchable';
import OpeningSystems from './OpeningSystems';
import ScoreCard from './ScoreCard';

const PADDING = 12;

/** The opening bars, which lead to the whole score. `children` sit in the bottom right corner. */
export default function ScorePreview({ song, arrangement, onPress, children }) {
  const { colors } = useTheme();

  return (
    <View>
      <Touchable label="Open the full score" onPress={onPress}>
        <ScoreCard testID="score-preview" style={styles.card}>
          {({ width }) => (
            <OpeningSystems song={song} arrangement={arrangement} width={width - 2 * PADDING} />
          )}
        </ScoreCard>
        <View style={styles.hint}>
          <Maximize2 size={15} color={colors.scoreMuted} />
          <AppText variant="secondaryStrong" color="scoreMuted">
            Full score
          </AppText>
        </View>
      </Touchable>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 250,
    justifyContent: 'center',
    padding: PADDING,
    paddingBottom: sizes.touchTarget + PADDING,
  },
  hint: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.sm,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  actions: { position: 'absolute', right: PADDING, bottom: spacing.sm, flexDirection: 'row' },
});
