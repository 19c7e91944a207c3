import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Megaphone from 'lucide-react-native/icons/megaphone';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text } from '../components/ui';
import { colors, maxFontScales, sizes } from '../design-system';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { ComposeScreen } from '../screens/compose/ComposeScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useAppStore, useGeodata } from '../store/hooks';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Alerts: Bell,
  History: RotateCcwClock,
  Compose: Megaphone,
  Settings,
};

function createTabOptions(tabName: keyof TabParamList, bottomInset: number): BottomTabNavigationOptions {
  return {
    headerShown: false,
    tabBarButtonTestID: `tab-${tabName}`,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: sizes.tabBar + bottomInset },
    tabBarIcon: ({ color }) => <Icon icon={TAB_ICONS[tabName]} color={color} size="lg" />,
    tabBarLabel: ({ color }) => (
      <Text variant="pill" color={color} maxFontSizeMultiplier={maxFontScales.tabLabel}>
        {tabName}
      </Text>
    ),
  };
}

export function TabNavigator(): ReactElement {
  const isSignedIn = useAppStore((state) => state.issuerProfile !== null);
  const insets = useSafeAreaInsets();
  // Opens the asset after the first screen has rendered, so that the first alert shows a name and not coordinates.
  useGeodata();
  return (
    <Tab.Navigator screenOptions={({ route }) => createTabOptions(route.name, insets.bottom)}>
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      {isSignedIn && <Tab.Screen name="Compose" component={ComposeScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
