// react-native-multi-ble-peripheral with the changes of patches/.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { MESH_CHARACTERISTIC_UUID, MESH_SERVICE_UUID } from '../../src/lib/mesh/ble/constants';

const isIos = Platform.OS === 'ios';

export const peripheralState = { exists: false, isAdvertising: false, listenerCount: 0 };

const iosEmitterMethods = {
  addListener: () => void (peripheralState.listenerCount += 1),
  removeListeners: (count: number) => void (peripheralState.listenerCount -= count),
};

export const blePeripheralModule = {
  ...(isIos && iosEmitterMethods),
  createPeripheral: jest.fn(async () => void (peripheralState.exists = true)),
  destroyPeripheral: jest.fn(async () => {
    if (isIos && !peripheralState.exists) {
      throw new Error('Peripheral id does not exist');
    }
    Object.assign(peripheralState, { exists: false, isAdvertising: false });
  }),
  addService: jest.fn(async () => {}),
  addCharacteristic: jest.fn(async () => {}),
  startAdvertising: jest.fn(async () => {
    if (!peripheralState.exists || peripheralState.isAdvertising) {
      throw new Error(peripheralState.exists ? 'Already advertising' : 'Peripheral id does not exist');
    }
    peripheralState.isAdvertising = true;
  }),
  stopAdvertising: jest.fn(async () => void (peripheralState.isAdvertising = false)),
  sendNotification: jest.fn(async () => {}),
};
NativeModules.ReactNativeMultiBlePeripheral = blePeripheralModule;

export function emitWrite(value: string | null): void {
  if (!isIos) {
    const source = { device: '5C:1E:7A:40:9B:D2', offset: 0 };
    const target = { service: MESH_SERVICE_UUID, characteristic: MESH_CHARACTERISTIC_UUID };
    DeviceEventEmitter.emit('onWrite', { id: '0', ...source, ...target, value });
  } else if (peripheralState.listenerCount > 0) {
    const serviceUUID = MESH_SERVICE_UUID.toUpperCase();
    const characteristicUUID = MESH_CHARACTERISTIC_UUID.toUpperCase();
    DeviceEventEmitter.emit('onWrite', { id: 0, serviceUUID, characteristicUUID, value });
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(peripheralState, { exists: false, isAdvertising: false });
});
