import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { listMedals } from '../../domain/progress/medals';
import { useStore } from '../../hooks/useStore';
import { MEDAL_DETAILS } from '../achievements/medalDetails';
import MedalDisc from '../achievements/MedalDisc';
import AppText from '../AppText';
import Touchable from '../Touchable';
import SectionHeading from '../SectionHeading';

const VISIBLE_MEDAL_COUNT = 4;

export default function RecentMedals() {
  const navigation = useNavigation();
  const earnedAtByKind = useStore(useServices().medals.store, (state) => state.earnedAtByKind);
  const medals = listMedals(earnedAtByKind).slice(0, VISIBLE_MEDAL_COUNT);
  const handleSeeAll = () => navigation.navigate('Achievements');

  return (
    <View>
      <SectionHeading
        title={medals[0].earnedAt ? 'Recent medals' : 'Medals to earn'}
        action={{ title: 'See all', label: 'See all achievements', onPress: handleSeeAll }}
      />
      <View style={styles.row}>
        {medals.map(({ kind, earnedAt }) => (
          <Touchable
            key={kind}
            label={`${MEDAL_DETAILS[kind].title}, ${earnedAt ? 'earned' : 'locked'}`}
            onPress={handleSeeAll}
            style={styles.medal}
          >
            <MedalDisc kind={kind} isEarned={Boolean(earnedAt)} size={58} />
            <AppText variant="secondary" align="center">
              {MEDAL_DETAILS[kind].title}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  medal: { flex: 1, alignItems: 'center', gap: 6 },
});
