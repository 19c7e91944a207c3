/** System settings, other than permissions, that can silence or delay an alert. */
export interface SystemRestrictions {
  /** Do Not Disturb or a Focus would silence a Critical alert. */
  isDoNotDisturbBlocking: boolean;
  /** The user has turned off the sound of the app's notifications or of its Critical channel. */
  isAlarmMuted: boolean;
  isBatteryOptimized: boolean;
  /** Location services are off, which also stops Bluetooth scans on Android 11 and earlier. */
  isLocationOff: boolean;
}

export type SystemSettingsPage =
  'app' | 'notifications' | 'doNotDisturb' | 'batteryOptimization' | 'bluetooth' | 'location';

export interface SystemSettings {
  getRestrictions(): Promise<SystemRestrictions>;
  openPage(page: SystemSettingsPage): Promise<void>;
}
