import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/tokens';
import SegmentedControl from '../SegmentedControl';

const OPTIONS = [
  { value: 'import', title: 'Your songs' },
  { value: 'builtin', title: 'Classics' },
];

/** Chooses one section of a long library, whose classics would be too far down. */
export default function SourceFilter(controlProps) {
  return (
    <SegmentedControl label="Show" options={OPTIONS} style={styles.filter} {...controlProps} />
  );
}

const styles = StyleSheet.create({
  filter: { maxWidth: 400, marginTop: -spacing.xs },
});
