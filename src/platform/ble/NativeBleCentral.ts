import { base64 } from '@scure/base';
import { Platform } from 'react-native';
import { ScanMode, State } from 'react-native-ble-plx';
import type { Device, Subscription } from 'react-native-ble-plx';
import type {
  BleAdvertisement,
  BleCentral,
  BleConnectionListener,
  BleState,
} from '../../lib/mesh/ble/BleCentral';
import {
  MANUFACTURER_ID,
  MESH_CHARACTERISTIC_UUID,
  MESH_SERVICE_UUID,
  REQUESTED_MTU,
} from '../../lib/mesh/ble/constants';
import type { ReportError, Unsubscribe } from '../../lib/system/events';
import { cancelBleConnection, getBleManager } from './bleManager';

const COMPANY_ID_BYTE_COUNT = 2;
const UNAVAILABLE_RSSI = 127;

const BLE_STATES: Record<State, BleState | null> = {
  [State.Unknown]: null,
  [State.Resetting]: 'off',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

interface Connection {
  subscriptions: Subscription[];
}

/** Returns null for another company's data, which an iPhone can add to its advertisement. */
function parseManufacturerData(encodedData: string | null): Uint8Array | null {
  const bytes = base64.decode(encodedData ?? '');
  const hasMeshCompanyId =
    bytes.length >= COMPANY_ID_BYTE_COUNT &&
    new DataView(bytes.buffer, bytes.byteOffset).getUint16(0, true) === MANUFACTURER_ID;
  return hasMeshCompanyId ? bytes.slice(COMPANY_ID_BYTE_COUNT) : null;
}

function parseAdvertisement({ id, rssi, manufacturerData }: Device): BleAdvertisement {
  return {
    deviceId: id,
    rssi: rssi === UNAVAILABLE_RSSI ? null : rssi,
    manufacturerData: parseManufacturerData(manufacturerData),
  };
}

export class NativeBleCentral implements BleCentral {
  readonly platform = Platform.OS === 'ios' ? 'ios' : 'android';
  /** Open and pending connections by device id. */
  private readonly connections = new Map<string, Connection>();
  private isScanning = false;

  constructor(private readonly logError: ReportError) {}

  onState(listener: (state: BleState) => void): Unsubscribe {
    const subscription = getBleManager().onStateChange((nativeState) => {
      const state = BLE_STATES[nativeState];
      if (state !== null) {
        listener(state);
      }
    }, true);
    return () => subscription.remove();
  }

  startScan(
    onAdvertisement: (advertisement: BleAdvertisement) => void,
    onError: (error: Error) => void,
  ): void {
    // The library would keep the listener of a running scan, and on Android the scan itself.
    this.stopScan();
    this.isScanning = true;
    const failScan = (error: Error): void => {
      this.stopScan();
      onError(error);
    };
    getBleManager()
      .startDeviceScan([MESH_SERVICE_UUID], { scanMode: ScanMode.LowLatency }, (error, device) => {
        if (error) {
          failScan(error);
        } else if (device) {
          onAdvertisement(parseAdvertisement(device));
        }
      })
      .catch(failScan);
  }

  stopScan(): void {
    if (this.isScanning) {
      this.isScanning = false;
      getBleManager()
        .stopDeviceScan()
        .catch((error) => this.logError('stop the Bluetooth scan', error));
    }
  }

  async connect(deviceId: string, listener: BleConnectionListener): Promise<{ mtu: number }> {
    const connection: Connection = { subscriptions: [] };
    this.connections.set(deviceId, connection);
    try {
      await getBleManager().connectToDevice(deviceId, { requestMTU: REQUESTED_MTU });
      this.assertNotCancelled(deviceId, connection);
      // iOS negotiates the MTU by itself, and still reports 23 when the connection opens.
      const { mtu } = await getBleManager().discoverAllServicesAndCharacteristicsForDevice(deviceId);
      this.assertNotCancelled(deviceId, connection);
      this.subscribe(deviceId, connection, listener);
      return { mtu };
    } catch (error) {
      // Android keeps a GATT client slot until the connection is cancelled. A newer attempt must survive.
      if (this.isCurrent(deviceId, connection) || !this.connections.has(deviceId)) {
        this.disconnect(deviceId);
      }
      throw error;
    }
  }

  async write(deviceId: string, frame: Uint8Array): Promise<void> {
    const parameters = [deviceId, MESH_SERVICE_UUID, MESH_CHARACTERISTIC_UUID, base64.encode(frame)] as const;
    // On iOS, the library can leave a second write without response pending forever.
    await (this.platform === 'ios'
      ? getBleManager().writeCharacteristicWithResponseForDevice(...parameters)
      : getBleManager().writeCharacteristicWithoutResponseForDevice(...parameters));
  }

  disconnect(deviceId: string): void {
    const connection = this.connections.get(deviceId);
    this.connections.delete(deviceId);
    connection?.subscriptions.forEach((subscription) => subscription.remove());
    cancelBleConnection(deviceId);
  }

  private subscribe(deviceId: string, connection: Connection, listener: BleConnectionListener): void {
    const handleDisconnect = (): void => {
      if (this.isCurrent(deviceId, connection)) {
        this.disconnect(deviceId);
        listener.onDisconnect();
      }
    };
    connection.subscriptions.push(
      getBleManager().onDeviceDisconnected(deviceId, handleDisconnect),
      getBleManager().monitorCharacteristicForDevice(
        deviceId,
        MESH_SERVICE_UUID,
        MESH_CHARACTERISTIC_UUID,
        (error, characteristic) => {
          if (error) {
            handleDisconnect();
          } else if (characteristic?.value && this.isCurrent(deviceId, connection)) {
            listener.onNotification(base64.decode(characteristic.value));
          }
        },
      ),
    );
  }

  private isCurrent(deviceId: string, connection: Connection): boolean {
    return this.connections.get(deviceId) === connection;
  }

  private assertNotCancelled(deviceId: string, connection: Connection): void {
    if (!this.isCurrent(deviceId, connection)) {
      throw new Error(`The connection to ${deviceId} was cancelled`);
    }
  }
}
