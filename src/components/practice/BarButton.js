import { StyleSheet, View } from 'react-native';
import { GRADE_COLORS } from '../../constants/grades';
import { radii, sizes } from '../../constants/tokens';
import { useTheme, useThemedStyles } from '../../contexts/PaletteContext';
import { gradeAccuracy } from '../../domain/practice/coach';
import { formatBarLabel, formatBarTitle, isPickup } from '../../utils/formatBars';
import AppText from '../AppText';
import Touchable from '../Touchable';

const GAP = 4;
export const BAR_BUTTON_STRIDE = sizes.touchTarget + GAP;

/** A numbered bar. `marker` is its loop letter, and a line under it grades `accuracy`. */
export default function BarButton({ song, bar, marker, accuracy, isCurrent, isInLoop, onPress }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const grade = gradeAccuracy(accuracy);

  return (
    <Touchable
      label={formatBarTitle(song, bar)}
      aria-selected={isInLoop}
      onPress={onPress}
      style={[styles.button, isInLoop && styles.inLoop, isCurrent && styles.current]}
    >
      {marker ? (
        <AppText variant="caption" color="onAccent" maxFontSizeMultiplier={1} style={styles.marker}>
          {marker}
        </AppText>
      ) : null}
      <AppText
        variant={isPickup(song, bar) ? 'caption' : 'strong'}
        color={isInLoop ? 'accentText' : 'text'}
        maxFontSizeMultiplier={isPickup(song, bar) ? 1 : 1.2}
        tabular
      >
        {formatBarLabel(song, bar)}
      </AppText>
      {grade && <View style={[styles.grade, { backgroundColor: colors[GRADE_COLORS[grade]] }]} />}
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      marginRight: GAP,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.cover,
      borderWidth: 1.5,
      borderColor: colors.transparent,
      backgroundColor: colors.surfaceElevated,
    },
    inLoop: { borderColor: colors.accentFill, backgroundColor: colors.accentSurface },
    current: { borderColor: colors.text },
    marker: {
      position: 'absolute',
      top: 0,
      left: 0,
      paddingHorizontal: 5,
      borderBottomRightRadius: 6,
      backgroundColor: colors.accentFill,
    },
    grade: { position: 'absolute', bottom: 5, width: 20, height: 3, borderRadius: radii.pill },
  });
