import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import AppText from '../AppText';
import IconButton from '../IconButton';
import ListRow from '../ListRow';

/** `decrease` and `increase` are `{label, value}`. A `value` of null disables that button. */
export default function StepperRow({ title, detail, valueText, decrease, increase, onChange }) {
  const renderButton = (icon, { label, value }) => (
    <IconButton
      icon={icon}
      label={label}
      disabled={value === null}
      onPress={() => onChange(value)}
    />
  );

  return (
    <ListRow
      title={title}
      detail={detail}
      trailing={
        <View style={styles.stepper}>
          {renderButton(Minus, decrease)}
          <AppText variant="section" align="center" tabular aria-live="polite" style={styles.value}>
            {valueText}
          </AppText>
          {renderButton(Plus, increase)}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minWidth: 40 },
});
