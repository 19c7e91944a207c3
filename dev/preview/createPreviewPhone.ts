import { version } from '../../package.json';
import type { AppDependencies } from '../../src/bootstrap/AppDependencies';
import { derivePublicKey } from '../../src/lib/crypto/signatures';
import type { BleState } from '../../src/lib/mesh/ble/BleCentral';
import { WebSocketPushChannel } from '../../src/lib/sync/WebSocketPushChannel';
import { systemClock } from '../../src/lib/system/Clock';
import { generatePeerId } from '../../test/mesh/FakeMeshTransport';
import type { FakeMeshTransport } from '../../test/mesh/FakeMeshTransport';
import { DEV_AUTHORITY_PRIVATE_KEY } from '../credentials';
import { FakePushChannel } from '../FakePushChannel';
import { createBrowserRadio } from '../radio/createBrowserRadio';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserRandom } from './browserRandom';
import { createPhoneStore } from './createPhoneStore';
import type { PhoneStore } from './createPhoneStore';
import { createSwitchedHttpClient, createSwitchedSocket } from './network';
import type { PhoneState } from './PhoneState';
import { PreviewNotifier } from './PreviewNotifier';
import { createBrowserStorage, openGeodataDatabase, openPhoneDatabase } from './storage';
import * as standIns from './systemStandIns';

/** A simulated phone: the dependencies that the app gets, and the controls of the dev panel and the tests. */
export interface PreviewPhone {
  deviceName: string;
  dependencies: AppDependencies;
  store: PhoneStore;
  notifier: PreviewNotifier;
  radio: FakeMeshTransport;
  pushChannel: FakePushChannel;
}

function getBluetoothState({ permissions, isBluetoothOn }: PhoneState): BleState {
  if (permissions.bluetooth !== 'granted') {
    return 'denied';
  }
  return isBluetoothOn ? 'on' : 'off';
}

function createRadio(deviceName: string, store: PhoneStore): FakeMeshTransport {
  const radio = createBrowserRadio(deviceName);
  radio.setBluetoothState(getBluetoothState(store.getState()));
  store.subscribe((state) => radio.setBluetoothState(getBluetoothState(state)));

  const silentPeerIds = Array.from({ length: store.getState().silentPeerCount }, generatePeerId);
  radio.onStatus(() => silentPeerIds.forEach((peerId) => radio.addPeer(peerId)));
  return radio;
}

export function createPreviewPhone(deviceName: string, apiUrl: string): PreviewPhone {
  const store = createPhoneStore(deviceName);
  const { platform } = store.getState();
  const storage = createBrowserStorage(deviceName);
  const notifier = new PreviewNotifier(store);
  const radio = createRadio(deviceName, store);
  const pushChannel = new FakePushChannel(systemClock, () => store.getState().isPushRegistrationFailing);

  const dependencies: AppDependencies = {
    authorityPublicKey: derivePublicKey(DEV_AUTHORITY_PRIVATE_KEY),
    httpClient: createSwitchedHttpClient(store, apiUrl),
    createPushChannel(options) {
      pushChannel.attachServerChannel(
        new WebSocketPushChannel(options, (url) => createSwitchedSocket(store, url)),
      );
      return pushChannel;
    },
    meshTransport: radio,
    openDatabase: () => openPhoneDatabase(deviceName),
    openGeodataDatabase,
    settingsStorage: storage,
    secureStorage: storage,
    notifier,
    locationProvider: new standIns.PreviewLocationProvider(store),
    permissionProvider: standIns.createPermissionProvider(store),
    networkMonitor: standIns.createNetworkMonitor(store),
    appStateMonitor: standIns.createAppStateMonitor(store),
    systemSettings: standIns.createSystemSettings(store),
    backgroundService: platform === 'android' ? standIns.createBackgroundService(store) : null,
    // A tab is never suspended, so the engine's own timers do the work of the task.
    backgroundTaskScheduler: { registerTask: async () => {} },
    clock: systemClock,
    random: browserRandom,
    logError: (operation, error) => console.error(`Failed to ${operation}`, error),
    appInfo: { version, platform },
    views: { TileMap: null, DateTimePicker: BrowserDateTimePicker },
    restartApp: () => location.reload(),
  };
  return { deviceName, dependencies, store, notifier, radio, pushChannel };
}

declare global {
  interface Window {
    /** For the end-to-end tests and the browser's console. */
    previewPhone: PreviewPhone;
  }
}
