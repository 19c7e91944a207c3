import { NativeEventEmitter, NativeModules, Platform } from 'react-native';
import type { EventSubscription, NativeModule } from 'react-native';

/** iOS ignores all of these. */
export interface AdvertiseOptions {
  mode: number;
  txPowerLevel: number;
  connectable: boolean;
  includeDeviceName: boolean;
  manufacturerId: number;
  manufacturerData: string;
}

/**
 * The native module of react-native-multi-ble-peripheral, as changed in patches/. Binary values are base64. The
 * library's JavaScript wrapper drops every write on Android and overflows the advertisement.
 */
interface PeripheralModule extends NativeModule {
  createPeripheral(id: number): Promise<void>;
  destroyPeripheral(id: number): Promise<void>;
  addService(id: number, serviceUuid: string, isPrimary: boolean): Promise<void>;
  addCharacteristic(
    id: number,
    serviceUuid: string,
    characteristicUuid: string,
    properties: number,
    permissions: number,
  ): Promise<void>;
  /** A string in `services` would be advertised as service data; `true` advertises only the UUID. */
  startAdvertising(id: number, services: Record<string, true>, options: AdvertiseOptions): Promise<void>;
  stopAdvertising(id: number): Promise<void>;
  sendNotification(
    id: number,
    serviceUuid: string,
    characteristicUuid: string,
    value: string,
    isIndication: boolean,
  ): Promise<void>;
}

export const peripheralModule: PeripheralModule = NativeModules.ReactNativeMultiBlePeripheral;

/** `value` is the only field of the event whose name and type agree between the platforms. */
export function addWriteListener(listener: (event: { value: string | null }) => void): EventSubscription {
  // iOS emits only while the module counts a listener. The Android module lacks the methods for that.
  const emitter = new NativeEventEmitter(Platform.OS === 'ios' ? peripheralModule : undefined);
  return emitter.addListener('onWrite', listener);
}
