import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes } from '../constants/tokens';
import { useTheme, useThemedStyles } from '../contexts/PaletteContext';
import Touchable from './Touchable';

const ICON_COLORS = { surface: 'text', plain: 'text', primary: 'onAccent', active: 'accentText' };

/** A round button. `variant` is surface, plain, primary or active. `label` is required. */
export default function IconButton({
  icon: Icon,
  variant = 'surface',
  isIconFilled,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const color = colors[ICON_COLORS[variant]];

  return (
    <Touchable style={[styles.button, styles[variant], style]} {...props}>
      {props.isBusy ? (
        <ActivityIndicator color={color} />
      ) : (
        <Icon size={21} color={color} fill={isIconFilled ? color : 'none'} />
      )}
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: radii.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    surface: { backgroundColor: colors.surfaceElevated },
    primary: { backgroundColor: colors.accentFill },
    active: {
      backgroundColor: colors.accentSurface,
      borderColor: colors.accentFill,
      borderWidth: 1.5,
    },
  });
