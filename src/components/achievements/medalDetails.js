import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flame from 'lucide-react-native/icons/flame';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Music from 'lucide-react-native/icons/music';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';

export const MEDAL_DETAILS = {
  first_take: {
    icon: Music,
    title: 'First take',
    requirement: 'Play your first take',
    praise: 'You played your first take. Every pianist started here.',
  },
  accuracy_90: {
    icon: Target,
    title: '90% take',
    requirement: 'Score 90% on a whole piece',
    praise: 'A whole piece at 90% or better.',
  },
  course_unit: {
    icon: GraduationCap,
    title: 'First unit',
    requirement: 'Finish every lesson in a unit',
    praise: 'You finished every lesson in a unit.',
  },
  streak_7: {
    icon: Flame,
    title: '7 days',
    requirement: 'Meet your goal 7 days running',
    praise: 'A full week of daily practice.',
  },
  song_pro: {
    icon: Star,
    title: 'Pro song',
    requirement: 'Score 80% on a Pro song, without wait mode',
    praise: 'A whole song at Pro level, played in time.',
  },
  streak_30: {
    icon: CalendarCheck,
    title: '30 days',
    requirement: 'Meet your goal 30 days running',
    praise: 'Thirty days running. That’s a habit.',
  },
};
