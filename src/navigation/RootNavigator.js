import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import MedalCelebration from '../components/achievements/MedalCelebration';
import { useTheme } from '../contexts/PaletteContext';
import { useServices } from '../contexts/ServicesContext';
import { useStore } from '../hooks/useStore';
import AboutScreen from '../screens/AboutScreen';
import AchievementsScreen from '../screens/AchievementsScreen';
import CalibrationScreen from '../screens/CalibrationScreen';
import ImportScreen from '../screens/ImportScreen';
import LessonScreen from '../screens/LessonScreen';
import MidiDevicesScreen from '../screens/MidiDevicesScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import PaywallScreen from '../screens/PaywallScreen';
import PracticeScreen from '../screens/PracticeScreen';
import ScoreScreen from '../screens/ScoreScreen';
import SignInScreen from '../screens/SignInScreen';
import SongDetailScreen from '../screens/SongDetailScreen';
import TakeResultScreen from '../screens/TakeResultScreen';
import TabNavigator from './TabNavigator';
import { useOrientationLock } from './useOrientationLock';

const Stack = createStackNavigator();

function createNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export default function RootNavigator({ navigationRef }) {
  const { settings } = useServices();
  const hasOnboarded = useStore(settings.store, (state) => state.hasOnboarded);
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const [routeName, setRouteName] = useState(null);
  useOrientationLock(routeName);

  const screenOptions = {
    headerShown: false,
    cardStyle: styles.card,
    ...(isMotionReduced && { animation: 'none' }),
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={createNavigationTheme(theme)}
      onStateChange={() => setRouteName(navigationRef.getCurrentRoute().name)}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        {hasOnboarded ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="SongDetail" component={SongDetailScreen} />
        <Stack.Screen name="Score" component={ScoreScreen} />
        <Stack.Screen name="Lesson" component={LessonScreen} />
        <Stack.Screen
          name="Practice"
          component={PracticeScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="TakeResult" component={TakeResultScreen} />
        <Stack.Screen name="Achievements" component={AchievementsScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="MidiDevices" component={MidiDevicesScreen} />
        <Stack.Screen name="Calibration" component={CalibrationScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      <MedalCelebration isPaused={routeName === 'Practice'} />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
