import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { fonts, MAX_FONT_SCALE, radii, spacing } from '../constants/tokens';
import { useTheme, useThemedStyles } from '../contexts/PaletteContext';
import AppText from './AppText';

/** With an `icon`, as in a search field, the label is for screen readers only. */
export default function TextField({ label, icon: Icon, error, trailing, style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!Icon && <AppText variant="label">{label}</AppText>}
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {Icon && <Icon size={19} color={colors.textMuted} />}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accentText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <AppText variant="secondary" color="danger" role="alert">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingLeft: spacing.md,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.track,
      backgroundColor: colors.card,
    },
    focused: { borderColor: colors.accentText },
    invalid: { borderColor: colors.danger },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 50,
      paddingRight: spacing.md,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: 16,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
