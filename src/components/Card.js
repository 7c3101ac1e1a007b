import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/tokens';
import { useThemedStyles } from '../contexts/PaletteContext';
import Touchable from './Touchable';

/** With `onPress` (and `label`) the whole card is a control. */
export default function Card({ isSelected, style, ...props }) {
  const styles = useThemedStyles(createStyles);
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, isSelected && styles.selected, style]} {...props} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      padding: spacing.md,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selected: {
      borderColor: colors.accentFill,
      backgroundColor: colors.accentSurface,
      boxShadow: `0 0 0 1px ${colors.accentFill}`,
    },
  });
