import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/tokens';
import { useThemedStyles } from '../contexts/PaletteContext';
import AppText from './AppText';
import Card from './Card';

/** A labelled card of rows with dividers between them. */
export default function ListSection({ title, footnote, children }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.section}>
      {title ? (
        <AppText variant="label" role="heading">
          {title}
        </AppText>
      ) : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, rowIndex) => (
          <View key={row.key} style={rowIndex > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
      {footnote ? <AppText variant="secondary">{footnote}</AppText> : null}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    section: { gap: spacing.sm + 2 },
    card: { padding: 0 },
    divided: { borderTopWidth: 1, borderTopColor: colors.border },
  });
