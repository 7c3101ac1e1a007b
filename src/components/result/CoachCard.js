import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useTheme } from '../../contexts/PaletteContext';
import AppText from '../AppText';
import HeroCard from '../HeroCard';

export default function CoachCard({ title, lines }) {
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
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
