import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/**
 * The system's time picker for the Date `value`. iOS draws its own button. Android has only a dialog,
 * so `renderButton(onPress)` draws the button that opens it.
 */
export default function TimePicker({ label, value, isDark, onChange, renderButton }) {
  const pickerProps = { mode: 'time', value, onValueChange: (_, date) => onChange(date) };

  if (Platform.OS === 'android') return renderButton(() => DateTimePickerAndroid.open(pickerProps));
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      themeVariant={isDark ? 'dark' : 'light'}
      accessibilityLabel={label}
    />
  );
}
