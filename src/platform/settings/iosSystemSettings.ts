import { openSettings } from 'expo-linking';
import { hasServicesEnabledAsync } from 'expo-location';
import { getPermissionsAsync } from 'expo-notifications';
import type { SystemSettings } from '../../lib/system/SystemSettings';

export const iosSystemSettings: SystemSettings = {
  async getRestrictions() {
    const [{ ios }, isLocationOn] = await Promise.all([getPermissionsAsync(), hasServicesEnabledAsync()]);
    return {
      // Null means that the build lacks the entitlement. Focus and Silent mode themselves are not readable.
      isDoNotDisturbBlocking: ios?.allowsCriticalAlerts === false,
      isAlarmMuted: ios?.allowsSound === false,
      isBatteryOptimized: false,
      isLocationOff: !isLocationOn,
    };
  },

  // An app may link only to its own page of Settings.
  openPage: () => openSettings(),
};
