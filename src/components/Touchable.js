import { Pressable, StyleSheet } from 'react-native';
import { useServices } from '../contexts/ServicesContext';

/**
 * The base of every control: a role, a label, a pressed look and a haptic tap. `isBusy` disables it
 * without dimming it.
 */
export default function Touchable({
  label,
  role = 'button',
  onPress,
  disabled,
  isBusy,
  style,
  ...props
}) {
  const { haptics } = useServices();

  function handlePress(event) {
    haptics.play('tap');
    onPress(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
