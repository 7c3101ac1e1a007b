import moment from 'moment';
import { StyleSheet, TextInput } from 'react-native';
import { radii, sizes, typography } from '../../src/constants/tokens';
import { useThemedStyles } from '../../src/contexts/PaletteContext';

const TIME_FORMAT = 'HH:mm';

/** Stands in for the system's time picker: a field that takes a time such as 07:30. */
export default function TextTimePicker({ label, value, onChange }) {
  const styles = useThemedStyles(createStyles);

  function handleChangeText(text) {
    const time = moment(text, TIME_FORMAT, true);
    if (time.isValid()) onChange(time.toDate());
  }

  return (
    <TextInput
      aria-label={label}
      defaultValue={moment(value).format(TIME_FORMAT)}
      onChangeText={handleChangeText}
      style={styles.input}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    input: {
      ...typography.strong,
      width: 80,
      height: sizes.touchTarget,
      textAlign: 'center',
      color: colors.text,
      borderRadius: radii.cover,
      backgroundColor: colors.surfaceElevated,
    },
  });
