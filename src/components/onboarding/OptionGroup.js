import { StyleSheet, View } from 'react-native';
import OptionCard from '../OptionCard';

/** `options` are `{value, icon, title, detail}`. */
export default function OptionGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ value: optionValue, ...option }) => (
        <OptionCard
          key={optionValue}
          {...option}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 12 },
});
