import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const isIos = Platform.OS === 'ios';
const ERROR_CODES = { cancelled: 2, scanStartFailed: 600, connectionFailed: 200, notConnected: 205 };

export const PEER_DEVICE_ID = isIos ? '6A1F0E52-93D7-4C0B-8E21-5B7A0C3D9F44' : '5C:1E:7A:40:9B:D2';

let adapterState = 'PoweredOn';
export const connectedDeviceIds = new Set<string>();
export const monitors = new Map<string, { reject: (error: Error) => void }>();

/** Native errors reach JavaScript as JSON in the message. */
export function createBleError(name: keyof typeof ERROR_CODES): Error {
  return new Error(JSON.stringify({ errorCode: ERROR_CODES[name], attErrorCode: null, reason: null }));
}

export const blePlxModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  RestoreStateEvent: 'RestoreStateEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  state: async () => adapterState,
  // On iOS these three return no promise.
  startDeviceScan: jest.fn(() => (isIos ? undefined : Promise.resolve(null))),
  stopDeviceScan: jest.fn(() => (isIos ? undefined : Promise.resolve(null))),
  cancelTransaction(transactionId: string) {
    monitors.get(transactionId)?.reject(createBleError('cancelled'));
    monitors.delete(transactionId);
  },
  isDeviceConnected: async (id: string) => connectedDeviceIds.has(id),
  connectToDevice: jest.fn(async (id: string, options: { requestMTU: number }) => {
    connectedDeviceIds.add(id);
    return { id, mtu: isIos ? 23 : options.requestMTU };
  }),
  discoverAllServicesAndCharacteristicsForDevice: jest.fn(async (id: string) => ({
    id,
    mtu: isIos ? 185 : 247,
  })),
  servicesForDevice: async () => [],
  monitorCharacteristicForDevice: (_id: string, _service: string, _uuid: string, transactionId: string) =>
    new Promise((_resolve, reject) => monitors.set(transactionId, { reject })),
  writeCharacteristicForDevice: jest.fn(async () => ({})),
  async cancelDeviceConnection(id: string) {
    if (!connectedDeviceIds.has(id)) {
      throw createBleError('notConnected');
    }
    emitDisconnection(id);
    return { id };
  },
};
NativeModules.BlePlx = blePlxModule;

export function setAdapterState(state: string): void {
  adapterState = state;
  DeviceEventEmitter.emit('StateChangeEvent', state);
}

export function emitScanResult(fields: { manufacturerData?: string; rssi?: number }): void {
  const device = { id: PEER_DEVICE_ID, name: null, rssi: -60, mtu: 23, manufacturerData: null, ...fields };
  DeviceEventEmitter.emit('ScanEvent', [null, device]);
}

export function emitScanError(): void {
  DeviceEventEmitter.emit('ScanEvent', [createBleError('scanStartFailed').message, null]);
}

export function emitNotification(value: string): void {
  for (const transactionId of monitors.keys()) {
    DeviceEventEmitter.emit('ReadEvent', [null, { deviceID: PEER_DEVICE_ID, value }, transactionId]);
  }
}

export function emitDisconnection(id: string): void {
  connectedDeviceIds.delete(id);
  DeviceEventEmitter.emit('DisconnectionEvent', [null, { id }]);
}

/** iOS reports the failure of a subscription as an event; Android rejects its promise. */
export function failMonitors(): void {
  const error = createBleError('notConnected');
  for (const [transactionId, { reject }] of monitors) {
    if (isIos) {
      DeviceEventEmitter.emit('ReadEvent', [error.message, null, transactionId]);
    } else {
      reject(error);
    }
  }
}

export function emitRestoredState(deviceIds: string[]): void {
  deviceIds.forEach((id) => connectedDeviceIds.add(id));
  DeviceEventEmitter.emit('RestoreStateEvent', { connectedPeripherals: deviceIds.map((id) => ({ id })) });
}

beforeEach(() => {
  jest.clearAllMocks();
  adapterState = 'PoweredOn';
  connectedDeviceIds.clear();
  monitors.clear();
});
