import Crown from 'lucide-react-native/icons/crown';
import FileMusic from 'lucide-react-native/icons/file-music';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/tokens';
import { COURSE_UNITS } from '../../content/course';
import { useTheme } from '../../contexts/PaletteContext';
import { FREE_UNIT_COUNT } from '../../domain/progress/course';
import { FREE_SONG_LIMIT } from '../../domain/progress/entitlement';
import { useLayout } from '../../hooks/useLayout';
import AppText from '../AppText';
import FallingNotesIllustration from '../FallingNotesIllustration';
import HeroCard from '../HeroCard';

const HEADLINES = {
  import: `You’ve used your ${FREE_SONG_LIMIT} free songs`,
  course: 'Keep learning, all the way to your first classic',
};
const PAID_LESSON_COUNT = COURSE_UNITS.slice(FREE_UNIT_COUNT).flatMap(
  (unit) => unit.lessons
).length;
const BENEFITS = [
  {
    icon: FileMusic,
    title: 'Unlimited imports',
    detail: 'Turn every score, MIDI file and recording into a lesson',
  },
  {
    icon: GraduationCap,
    title: 'The full course',
    detail: `${PAID_LESSON_COUNT} more lessons: reading, rhythm, chords and scales`,
  },
];

export default function BenefitsCard({ reason }) {
  const { colors } = useTheme();
  const { isTall, isTablet, isNarrow } = useLayout();

  return (
    <HeroCard style={styles.card}>
      {isTall && <FallingNotesIllustration height={isTablet ? 80 : 100} />}
      <View style={styles.content}>
        <View style={styles.brand}>
          <Crown size={18} color={colors.onHeroAccent} />
          <AppText variant="label" color="onHeroAccent">
            Fermata Plus
          </AppText>
        </View>
        <AppText variant="heading" color="onHero" role="heading">
          {HEADLINES[reason] ?? 'Play everything you love'}
        </AppText>
        {BENEFITS.map(({ icon: Icon, title, detail }) => (
          <View key={title} style={styles.benefit}>
            {!isNarrow && (
              <View style={[styles.iconDisc, { backgroundColor: colors.onHeroTrack }]}>
                <Icon size={20} color={colors.onHero} />
              </View>
            )}
            <View style={styles.text}>
              <AppText variant="strong" color="onHero">
                {title}
              </AppText>
              <AppText variant="secondary" color="onHeroMuted">
                {detail}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  content: { gap: spacing.md, padding: spacing.page },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  iconDisc: { padding: 10, borderRadius: radii.pill },
  text: { flex: 1 },
});
