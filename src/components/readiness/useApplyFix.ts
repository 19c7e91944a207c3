import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../bootstrap/ServicesProvider';
import type { Fix } from '../../lib/readiness/findings';
import type { PermissionName } from '../../lib/system/PermissionProvider';
import { showErrorToast } from '../ui';
import { useOpenSystemSettings } from '../useOpenSystemSettings';

/** The returned function never rejects: it reports a failure in a toast. */
export function useApplyFix(): (fix: Fix) => Promise<void> {
  const { backgroundServiceController, deviceAccess, onlineSync, settings } = useServices();
  const navigation = useNavigation();
  const openSystemSettings = useOpenSystemSettings();

  async function grantPermission(name: PermissionName): Promise<void> {
    const status = deviceAccess.permissions.getValue()[name];
    if (status === 'undetermined') {
      await deviceAccess.requestPermission(name);
    } else if (status === 'denied') {
      openSystemSettings(name === 'notifications' ? 'notifications' : 'app');
    }
  }

  return async (fix) => {
    switch (fix.type) {
      case 'grantPermission':
        return grantPermission(fix.name);
      case 'openSystemSettings':
        return openSystemSettings(fix.page);
      case 'openScreen':
        return navigation.navigate(fix.screen);
      case 'setLiveLocation':
        settings.updateFields({ useLiveLocation: fix.isEnabled });
        return fix.isEnabled ? grantPermission('location') : undefined;
      case 'startBackgroundService':
        await backgroundServiceController?.startService();
        if (!backgroundServiceController?.isRunning.getValue()) {
          showErrorToast("Your phone didn't allow it. Restart the phone, then open Beaconline.");
        }
        return;
      case 'pullFeed':
        if (!(await onlineSync.pullFeed())) {
          showErrorToast("Can't reach the server. Check Wi-Fi or mobile data.");
        }
        return;
      case 'readRestrictions':
        await deviceAccess.refresh();
        if (deviceAccess.restrictions.getValue() === null) {
          showErrorToast("Couldn't read your phone's settings. Try the test alarm instead.");
        }
    }
  };
}
