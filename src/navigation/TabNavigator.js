import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Library from 'lucide-react-native/icons/library';
import Piano from 'lucide-react-native/icons/piano';
import Settings from 'lucide-react-native/icons/settings';
import CourseScreen from '../screens/CourseScreen';
import FreePlayScreen from '../screens/FreePlayScreen';
import HomeScreen from '../screens/HomeScreen';
import LibraryScreen from '../screens/LibraryScreen';
import SettingsScreen from '../screens/SettingsScreen';
import { useLayout } from '../hooks/useLayout';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Home', title: 'Home', icon: House, component: HomeScreen },
  { name: 'Course', title: 'Course', icon: GraduationCap, component: CourseScreen },
  { name: 'Library', title: 'Library', icon: Library, component: LibraryScreen },
  { name: 'FreePlay', title: 'Free Play', icon: Piano, component: FreePlayScreen },
  { name: 'Settings', title: 'Settings', icon: Settings, component: SettingsScreen },
];

export default function TabNavigator() {
  const { isLandscape } = useLayout();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: isLandscape ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} tabs={TABS} isRail={isLandscape} />}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
