import { useServices } from '../bootstrap/ServicesProvider';
import type { SystemSettingsPage } from '../lib/system/SystemSettings';
import { showErrorToast } from './ui';

export function useOpenSystemSettings(): (page: SystemSettingsPage) => void {
  const { errors, systemSettings } = useServices();
  return (page) => {
    systemSettings.openPage(page).catch((error: unknown) => {
      errors.logError(`open system settings page ${page}`, error);
      showErrorToast("Couldn't open that page. Open your phone's Settings app instead.");
    });
  };
}
