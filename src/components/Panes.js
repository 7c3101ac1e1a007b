import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/tokens';
import { useLayout } from '../hooks/useLayout';

/** Lays its children side by side on a tablet, and one above the other on a phone or with `isStacked`. */
export default function Panes({ isStacked, children }) {
  const isRow = useLayout().isTablet && !isStacked;

  return (
    <View style={isRow ? styles.row : styles.stack}>
      {Children.toArray(children).map((pane) => (
        <View key={pane.key} style={isRow && styles.pane}>
          {pane}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  stack: { gap: spacing.md },
  pane: { flex: 1 },
});
