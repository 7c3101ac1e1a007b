import { StyleSheet, Text } from 'react-native';
import { MAX_FONT_SCALE, typography } from '../constants/tokens';
import { useTheme } from '../contexts/PaletteContext';

const MUTED_VARIANTS = ['secondary', 'label'];
// Large styles grow less, as the systems' own do.
const MAX_SCALES_BY_VARIANT = { display: 1.15, title: 1.15, heading: 1.3, section: 1.35 };

/** `variant` names a typography token, and `color` a colour token. */
export default function AppText({ variant = 'body', color, align, tabular, style, ...textProps }) {
  const { colors } = useTheme();
  const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? 'textMuted' : 'text');

  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[colorName], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
