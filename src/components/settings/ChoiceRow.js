import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import AppText from '../AppText';
import SegmentedControl from '../SegmentedControl';

/** A row of a ListSection that holds a title above a SegmentedControl. */
export default function ChoiceRow({ title, detail, ...controlProps }) {
  return (
    <View style={styles.row}>
      <View>
        <AppText variant="strong">{title}</AppText>
        {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      </View>
      <SegmentedControl label={title} {...controlProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, padding: spacing.md },
});
