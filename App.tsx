import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import ErrorBoundary from 'react-native-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { launch } from './bootstrap';
import { Navigation } from './navigation';
import { GestureRoot } from './navigation/late';
import { CrashScreen, LaunchGate } from './screens/launch';
import { FONT_FILES } from './styles/fonts';

export function App(): ReactNode {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  if (!hasFonts && !fontError) return null;
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <LaunchGate launch={launch}>
            <Navigation />
          </LaunchGate>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
