import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/tokens';
import { useThemedStyles } from '../../contexts/PaletteContext';
import IconButton from '../IconButton';

/** A panel over the stage that leaves the lesson running. `header` shares a row with the close button. */
export default function StagePanel({ header, closeLabel, onClose, children }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.headerContent}>{header}</View>
        <IconButton icon={X} label={closeLabel} variant="plain" onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: {
      gap: 6,
      padding: spacing.sm,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      boxShadow: `0 6px 18px ${colors.shadow}`,
    },
    header: { flexDirection: 'row', alignItems: 'center' },
    headerContent: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
    },
  });
