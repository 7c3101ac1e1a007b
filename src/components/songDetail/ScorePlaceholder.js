import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radii, sizes, spacing } from '../../constants/tokens';
import { useTheme, useThemedStyles } from '../../contexts/PaletteContext';
import { useLayout } from '../../hooks/useLayout';
import AppText from '../AppText';

const SYSTEM_HEIGHT = 182;
const STAFF_LINES = [38, 112]
  .flatMap((top) => [0, 1, 2, 3, 4].map((lineIndex) => `M0 ${top + 8 * lineIndex}h1000`))
  .join('');

/** Empty staves, as tall as the score preview that replaces them. */
export default function ScorePlaceholder() {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const systemCount = useLayout().isTablet ? 2 : 1;

  return (
    <View style={styles.paper}>
      {Array.from({ length: systemCount }, (_, systemIndex) => (
        <Svg key={systemIndex} width="100%" height={SYSTEM_HEIGHT}>
          <Path d={STAFF_LINES} stroke={colors.scoreMuted} opacity={0.35} />
        </Svg>
      ))}
      <View style={styles.status}>
        <ActivityIndicator color={colors.scoreMuted} />
        <AppText variant="secondaryStrong" color="scoreMuted">
          Opening the score…
        </AppText>
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    paper: {
      paddingHorizontal: spacing.md,
      paddingVertical: 12,
      borderRadius: radii.card,
      backgroundColor: colors.scoreBackground,
      boxShadow: `0 0 0 1px ${colors.border}`,
    },
    status: {
      height: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
  });
