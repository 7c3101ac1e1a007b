import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';
import AppText from '../AppText';
import Button from '../Button';
import HeroCard from '../HeroCard';

/** The coach's advice. `action` (`{title, onPress}`) adds a button that follows it. */
export default function CoachCard({ title, lines, action }) {
  const { colors } = useTheme();

  return (
    <HeroCard style={styles.card}>
      <AppText variant="label" color="onHeroAccent" role="heading">
        {title}
      </AppText>
      {lines.map(({ icon: Icon, text }) => (
        <View key={text} style={styles.line}>
          <Icon size={20} color={colors.onHero} />
          <AppText variant="strong" color="onHero" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
      {action && <Button variant="secondary" isCompact {...action} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
