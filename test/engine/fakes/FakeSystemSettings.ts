import type {
  SystemRestrictions,
  SystemSettings,
  SystemSettingsPage,
} from '../../../src/lib/system/SystemSettings';

export class FakeSystemSettings implements SystemSettings {
  /** The engine sees a change at its next `deviceAccess.refresh()`. */
  readonly restrictions: SystemRestrictions = {
    isDoNotDisturbBlocking: false,
    isAlarmMuted: false,
    isBatteryOptimized: false,
    isLocationOff: false,
  };
  readonly openedPages: SystemSettingsPage[] = [];

  async getRestrictions(): Promise<SystemRestrictions> {
    return { ...this.restrictions };
  }

  async openPage(page: SystemSettingsPage): Promise<void> {
    this.openedPages.push(page);
  }
}
