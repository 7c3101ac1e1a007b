import { createNavigationContainerRef } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import FailureScreen from './src/components/FailureScreen';
import RenderErrorBoundary from './src/components/RenderErrorBoundary';
import ToastHost from './src/components/ToastHost';
import { FONT_FILES } from './src/constants/fontFiles';
import { PaletteProvider, useTheme } from './src/contexts/PaletteContext';
import { ServicesProvider } from './src/contexts/ServicesContext';
import { useStore } from './src/hooks/useStore';
import RootNavigator from './src/navigation/RootNavigator';
import { createRuntime } from './src/services/createRuntime';

function ThemedStatusBar() {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

function AppContent({ runtime, navigationRef, splashScreen }) {
  const { services, status } = useStore(runtime.store);
  const themeName = useStore(services.settings.store, (settings) => settings.theme);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const canRender = status !== 'loading' && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (canRender) splashScreen.hide();
  }, [canRender, splashScreen]);

  if (!canRender) return null;
  return (
    <ServicesProvider services={services}>
      <PaletteProvider themeName={themeName}>
        <ThemedStatusBar />
        <RenderErrorBoundary>
          {status === 'ready' ? (
            <RootNavigator navigationRef={navigationRef} />
          ) : (
            <FailureScreen onRetry={runtime.restart} />
          )}
          <ToastHost />
        </RenderErrorBoundary>
      </PaletteProvider>
    </ServicesProvider>
  );
}

/** Builds the app on `adapters`: the device's own in production, and stand-ins in development. */
export function createApp(adapters) {
  const runtime = createRuntime(adapters);
  const navigationRef = createNavigationContainerRef();
  adapters.splashScreen.preventAutoHide();

  function App() {
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <AppContent
            runtime={runtime}
            navigationRef={navigationRef}
            splashScreen={adapters.splashScreen}
          />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return { App, runtime, navigationRef };
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
