import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import type { IntentLauncherParams } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { hasServicesEnabledAsync } from 'expo-location';
import { AndroidImportance, getNotificationChannelAsync, getPermissionsAsync } from 'expo-notifications';
import type { SystemSettings, SystemSettingsPage } from '../../lib/system/SystemSettings';
import type { ChannelId } from '../notifications/androidChannels';

const CRITICAL_CHANNEL_ID: ChannelId = 'critical';
// NotificationManager.INTERRUPTION_FILTER_NONE: "Total silence", which no channel can override.
const INTERRUPTION_FILTER_NONE = 3;

function getPageIntent(page: SystemSettingsPage): [ActivityAction, IntentLauncherParams] {
  const packageName = Constants.expoConfig?.android?.package;
  const packageExtra = { 'android.provider.extra.APP_PACKAGE': packageName };
  switch (page) {
    case 'app':
      return [ActivityAction.APPLICATION_DETAILS_SETTINGS, { data: `package:${packageName}` }];
    case 'notifications':
      return [ActivityAction.APP_NOTIFICATION_SETTINGS, { extra: packageExtra }];
    case 'doNotDisturb':
      // The channel's page has the "Override Do Not Disturb" switch, which needs no permission.
      return [
        ActivityAction.CHANNEL_NOTIFICATION_SETTINGS,
        { extra: { ...packageExtra, 'android.provider.extra.CHANNEL_ID': CRITICAL_CHANNEL_ID } },
      ];
    case 'batteryOptimization':
      return [ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, { data: `package:${packageName}` }];
    case 'bluetooth':
      return [ActivityAction.BLUETOOTH_SETTINGS, {}];
    case 'location':
      return [ActivityAction.LOCATION_SOURCE_SETTINGS, {}];
  }
}

export const androidSystemSettings: SystemSettings = {
  async getRestrictions() {
    const [channel, { android }, isBatteryOptimized, isLocationOn] = await Promise.all([
      getNotificationChannelAsync(CRITICAL_CHANNEL_ID),
      getPermissionsAsync(),
      isBatteryOptimizationEnabledAsync(),
      hasServicesEnabledAsync(),
    ]);
    return {
      isDoNotDisturbBlocking: !channel?.bypassDnd || android?.interruptionFilter === INTERRUPTION_FILTER_NONE,
      isAlarmMuted: channel !== null && (!channel.sound || channel.importance < AndroidImportance.DEFAULT),
      isBatteryOptimized,
      isLocationOff: !isLocationOn,
    };
  },

  async openPage(page) {
    try {
      await startActivityAsync(...getPageIntent(page));
    } catch {
      // Some manufacturers remove a page. The app's own page links to the same settings.
      await openSettings();
    }
  },
};
