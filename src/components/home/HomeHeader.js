import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import { useDailyProgress } from '../../hooks/useDailyProgress';
import { formatCount } from '../../utils/format';
import Chip from '../Chip';
import ScreenHeader from '../ScreenHeader';

function getPartOfDay(hour) {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export default function HomeHeader() {
  const navigation = useNavigation();
  const { localTime, today, streakLength } = useDailyProgress();

  return (
    <ScreenHeader
      overline={`${localTime.format('dddd')} ${getPartOfDay(localTime.hour())}`}
      title={today.goalMet ? 'Goal met' : 'Time to play'}
    >
      <Chip
        icon={Flame}
        title={formatCount(streakLength, 'day')}
        label={`Streak: ${formatCount(streakLength, 'day')}`}
        isActive={streakLength > 0}
        onPress={() => navigation.navigate('Achievements')}
      />
    </ScreenHeader>
  );
}
