import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '../components/ui';
import { colors } from '../design-system';
import { fontAssets } from '../design-system/fontAssets';
import { RootNavigator } from '../navigation/RootNavigator';
import type { Services } from './createServices';
import { CriticalAlertAnnouncer } from './CriticalAlertAnnouncer';
import { ErrorScreen } from './ErrorScreen';
import { ServicesProvider } from './ServicesProvider';
import { StorageFailureToast } from './StorageFailureToast';

interface AppProps {
  pendingServices: Promise<Services>;
  onRestart(): void;
}

export function App({ pendingServices, onRestart }: AppProps): ReactElement {
  // If the fonts fail to load, alerts appear in the system font.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="light" />
          {(areFontsLoaded || fontError !== null) && (
            <ErrorBoundary
              fallbackRender={({ error }) => <ErrorScreen error={error} onRestart={onRestart} />}
            >
              <AppContent pendingServices={pendingServices} />
            </ErrorBoundary>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Renders nothing, behind the splash screen, until the services have started. */
function AppContent({ pendingServices }: Pick<AppProps, 'pendingServices'>): ReactElement | null {
  const [services, setServices] = useState<Services | null>(null);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    pendingServices.then(setServices, showBoundary);
  }, [pendingServices, showBoundary]);

  return (
    services && (
      <ServicesProvider services={services}>
        <RootNavigator />
        <CriticalAlertAnnouncer />
        <StorageFailureToast />
        <ToastHost />
      </ServicesProvider>
    )
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
