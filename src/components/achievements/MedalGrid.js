import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { listMedals, STREAK_MEDAL_DAYS } from '../../domain/progress/medals';
import { useDailyProgress } from '../../hooks/useDailyProgress';
import { useLayout } from '../../hooks/useLayout';
import { useStore } from '../../hooks/useStore';
import AppText from '../AppText';
import Card from '../Card';
import { MEDAL_DETAILS } from './medalDetails';
import MedalDisc from './MedalDisc';

function describeMedal({ kind, earnedAt }, streakLength) {
  if (earnedAt) return moment(earnedAt).format('D MMM YYYY');
  const { requirement } = MEDAL_DETAILS[kind];
  const dayCount = STREAK_MEDAL_DAYS[kind];
  return dayCount && streakLength > 0 ? `${streakLength} of ${dayCount} days running` : requirement;
}

export default function MedalGrid() {
  const earnedAtByKind = useStore(useServices().medals.store, (state) => state.earnedAtByKind);
  const { streakLength } = useDailyProgress();
  const { isNarrow } = useLayout();

  return (
    <Card style={styles.grid}>
      {listMedals(earnedAtByKind).map((medal) => {
        const { title } = MEDAL_DETAILS[medal.kind];
        const description = describeMedal(medal, streakLength);
        return (
          <View
            key={medal.kind}
            accessible
            aria-label={`${title}. ${medal.earnedAt ? 'Earned ' : 'Locked. '}${description}`}
            style={[styles.medal, { width: isNarrow ? '50%' : '33.33%' }]}
          >
            <MedalDisc kind={medal.kind} isEarned={Boolean(medal.earnedAt)} size={60} />
            <AppText variant="secondaryStrong" align="center" style={styles.title}>
              {title}
            </AppText>
            <AppText variant="secondary" align="center" style={styles.description}>
              {description}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  medal: { alignItems: 'center', paddingHorizontal: spacing.xs },
  title: { marginTop: spacing.sm },
  description: { fontSize: 12, lineHeight: 16 },
});
