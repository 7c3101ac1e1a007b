import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/PaletteContext';
import AppText from './AppText';
import Card from './Card';
import IconDisc from './IconDisc';

/** One choice of a radio group. */
export default function OptionCard({ icon, title, detail, isSelected, onPress, style }) {
  const { colors } = useTheme();

  return (
    <Card
      role="radio"
      label={title}
      accessibilityHint={detail}
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.card, style]}
    >
      {icon && <IconDisc icon={icon} size={44} />}
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary">{detail}</AppText>
      </View>
      {isSelected ? (
        <CircleCheck size={22} color={colors.accentText} />
      ) : (
        <Circle size={22} color={colors.textMuted} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, gap: 2 },
});
