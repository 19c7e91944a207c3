import AsyncStorage from '@react-native-async-storage/async-storage';
import { State } from 'react-native-ble-plx';
import { SECOND_MS } from '../../lib/system/durations';
import type { PermissionStatus } from '../../lib/system/PermissionProvider';
import { waitForBleState } from '../ble/bleManager';
import { withTimeout } from '../withTimeout';
import type { SystemPermission } from './SystemPermission';

// The libraries expose the authorization only as the state of a manager, and creating a manager prompts.
const ANSWERED_STORAGE_KEY = 'bluetoothPermission.isAnswered';
// After a reset of the privacy settings iOS prompts again, and start-up must not wait for the answer.
const STATE_TIMEOUT_MS = 3 * SECOND_MS;

async function readManagerAuthorization(): Promise<PermissionStatus> {
  // The state is Unknown while the prompt is open.
  const state = await waitForBleState((candidate) => candidate !== State.Unknown);
  return state === State.Unauthorized ? 'denied' : 'granted';
}

export const iosBluetoothPermission: SystemPermission = {
  /** After the first answer, the call at each launch also creates the manager that state restoration needs. */
  async getStatus() {
    const isAnswered = (await AsyncStorage.getItem(ANSWERED_STORAGE_KEY)) === 'true';
    return isAnswered
      ? withTimeout(readManagerAuthorization(), STATE_TIMEOUT_MS, 'undetermined')
      : 'undetermined';
  },

  async request() {
    const status = await readManagerAuthorization();
    await AsyncStorage.setItem(ANSWERED_STORAGE_KEY, 'true');
    return status;
  },
};
