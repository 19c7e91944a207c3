import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import type { Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { colors } from '../design-system';
import { AboutScreen } from '../screens/about/AboutScreen';
import { AlertAreaScreen } from '../screens/alert-area/AlertAreaScreen';
import { AlertDetailScreen } from '../screens/alert-detail/AlertDetailScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { DeviceInfoScreen } from '../screens/device-info/DeviceInfoScreen';
import { FilteredAlertsScreen } from '../screens/filtered-alerts/FilteredAlertsScreen';
import { HomeAreaScreen } from '../screens/home-area/HomeAreaScreen';
import { IssuedAlertsScreen } from '../screens/issued-alerts/IssuedAlertsScreen';
import { IssuerSignInScreen } from '../screens/issuer-sign-in/IssuerSignInScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PreviewScreen } from '../screens/preview/PreviewScreen';
import { ReadinessScreen } from '../screens/readiness/ReadinessScreen';
import { useAppStore } from '../store/hooks';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useAlertLinks } from './useAlertLinks';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.raised,
    text: colors.textPrimary,
    border: colors.hairline,
    notification: colors.textPrimary,
  },
};

// From iOS 26 a swipe anywhere goes back, which would compete with dragging the map or the radius slider.
const AREA_EDITOR_OPTIONS = { fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  const hasCompletedOnboarding = useAppStore((state) => state.settings.hasCompletedOnboarding);
  const isSignedIn = useAppStore((state) => state.issuerProfile !== null);
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);

  const openAlert = useCallback(
    (alertId: string) => navigation.navigate('AlertDetail', { alertId }),
    [navigation],
  );
  useAlertLinks(isReady ? openAlert : null);

  function handleReady(): void {
    setIsReady(true);
    SplashScreen.hide();
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={handleReady}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasCompletedOnboarding ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
        <Stack.Screen name="FilteredAlerts" component={FilteredAlertsScreen} />
        <Stack.Screen name="HomeArea" component={HomeAreaScreen} options={AREA_EDITOR_OPTIONS} />
        <Stack.Screen name="Categories" component={CategoriesScreen} />
        <Stack.Screen name="Readiness" component={ReadinessScreen} />
        <Stack.Screen name="DeviceInfo" component={DeviceInfoScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="IssuerSignIn" component={IssuerSignInScreen} />
        {isSignedIn && (
          <Stack.Group>
            <Stack.Screen name="AlertArea" component={AlertAreaScreen} options={AREA_EDITOR_OPTIONS} />
            <Stack.Screen name="Preview" component={PreviewScreen} />
            <Stack.Screen name="IssuedAlerts" component={IssuedAlertsScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
