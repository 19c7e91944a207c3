import { BleManager, State } from 'react-native-ble-plx';
import type { BleRestoredState } from 'react-native-ble-plx';

let sharedManager: BleManager | null = null;

/** On iOS the first call shows the Bluetooth prompt, unless the user has already answered it. */
export function getBleManager(): BleManager {
  sharedManager ??= new BleManager({
    // With both options, iOS relaunches a terminated app for a discovery or a notification.
    restoreStateIdentifier: 'beaconline-central',
    restoreStateFunction: (restoredState) => void closeRestoredConnections(restoredState),
  });
  return sharedManager;
}

/** Resolves with the first state, the current one included, that satisfies `predicate`. */
export function waitForBleState(predicate: (state: State) => boolean): Promise<State> {
  return new Promise((resolve) => {
    const subscription = getBleManager().onStateChange((state) => {
      if (predicate(state)) {
        subscription.remove();
        resolve(state);
      }
    }, true);
  });
}

/** Ends a connection or a connection attempt. */
export function cancelBleConnection(deviceId: string): void {
  // The call rejects only when there is nothing to cancel.
  getBleManager()
    .cancelDeviceConnection(deviceId)
    .catch(() => {});
}

/** The mesh sessions of restored connections ended with the previous process. The next scan finds the peers. */
async function closeRestoredConnections(restoredState: BleRestoredState | null): Promise<void> {
  if (restoredState) {
    // Core Bluetooth ignores commands before it is powered on.
    await waitForBleState((state) => state === State.PoweredOn);
    restoredState.connectedPeripherals.forEach((device) => cancelBleConnection(device.id));
  }
}
