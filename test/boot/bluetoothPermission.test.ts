import { peripheralState } from '../native/blePeripheral';
import { blePlxModule } from '../native/blePlx';
import { answerAndroidPrompt } from '../native/device';
import { server } from '../native/networking';
import { setAppState } from '../native/runtime';
import { launchAppInBackground, waitUntil } from './launchApp';

it('leaves Bluetooth untouched until the permission is granted, then advertises and scans', async () => {
  launchAppInBackground();
  await waitUntil(() => server.subscribers.size === 1);
  expect(blePlxModule.createClient).not.toHaveBeenCalled();
  const { nativePermissionProvider } = jest.requireActual(
    '../../src/platform/permissions/nativePermissionProvider',
  );
  answerAndroidPrompt('granted');

  await nativePermissionProvider.requestPermission('bluetooth');
  setAppState('active');
  await waitUntil(() => peripheralState.isAdvertising && blePlxModule.startDeviceScan.mock.calls.length > 0);

  expect(blePlxModule.createClient.mock.calls).toEqual([['beaconline-central']]);
});
