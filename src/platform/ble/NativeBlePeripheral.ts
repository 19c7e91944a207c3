import { base64 } from '@scure/base';
import { Platform } from 'react-native';
import type { BlePeripheral } from '../../lib/mesh/ble/BlePeripheral';
import { MANUFACTURER_ID, MESH_CHARACTERISTIC_UUID, MESH_SERVICE_UUID } from '../../lib/mesh/ble/constants';
import type { Unsubscribe } from '../../lib/system/events';
import { SerialQueue } from '../SerialQueue';
import { addWriteListener, peripheralModule } from './peripheralModule';

// The library can run several peripherals. The app has one, with one characteristic.
const PERIPHERAL_ID = 0;

const PROPERTY_WRITE_WITHOUT_RESPONSE = 0x04;
const PROPERTY_WRITE = 0x08;
const PROPERTY_NOTIFY = 0x10;
const PERMISSION_WRITE = Platform.OS === 'android' ? 0x10 : 0x02;

// Values of Android's AdvertiseSettings. The library's AdvertiseMode enum assigns other numbers.
const ADVERTISE_MODE_BALANCED = 1;
const ADVERTISE_TX_POWER_HIGH = 3;

export class NativeBlePeripheral implements BlePeripheral {
  private readonly queue = new SerialQueue();
  private isOpen = false;
  private isAdvertising = false;

  advertise(manufacturerData: Uint8Array): Promise<void> {
    return this.queue.run(async () => {
      // iOS advertises no data, so there is nothing to replace.
      if (this.isAdvertising && Platform.OS === 'ios') {
        return;
      }
      if (!this.isOpen) {
        await this.open();
      }
      await this.restartAdvertising(manufacturerData);
    });
  }

  stop(): Promise<void> {
    return this.queue.run(async () => {
      if (this.isOpen) {
        this.isOpen = false;
        this.isAdvertising = false;
        await peripheralModule.destroyPeripheral(PERIPHERAL_ID);
      }
    });
  }

  notify(frame: Uint8Array): Promise<void> {
    return peripheralModule.sendNotification(
      PERIPHERAL_ID,
      MESH_SERVICE_UUID,
      MESH_CHARACTERISTIC_UUID,
      base64.encode(frame),
      false,
    );
  }

  onWrite(listener: (frame: Uint8Array) => void): Unsubscribe {
    const subscription = addWriteListener(({ value }) => {
      if (value) {
        listener(base64.decode(value));
      }
    });
    return () => subscription.remove();
  }

  private async open(): Promise<void> {
    try {
      await peripheralModule.createPeripheral(PERIPHERAL_ID);
      await peripheralModule.addService(PERIPHERAL_ID, MESH_SERVICE_UUID, true);
      await peripheralModule.addCharacteristic(
        PERIPHERAL_ID,
        MESH_SERVICE_UUID,
        MESH_CHARACTERISTIC_UUID,
        PROPERTY_WRITE_WITHOUT_RESPONSE | PROPERTY_WRITE | PROPERTY_NOTIFY,
        PERMISSION_WRITE,
      );
      this.isOpen = true;
    } catch (error) {
      // iOS keeps its peripheral manager when createPeripheral rejects.
      await peripheralModule.destroyPeripheral(PERIPHERAL_ID);
      throw error;
    }
  }

  private async restartAdvertising(manufacturerData: Uint8Array): Promise<void> {
    this.isAdvertising = false;
    // On Android this also clears a failed start, which would reject every later one.
    await peripheralModule.stopAdvertising(PERIPHERAL_ID);
    await peripheralModule.startAdvertising(
      PERIPHERAL_ID,
      { [MESH_SERVICE_UUID]: true },
      {
        mode: ADVERTISE_MODE_BALANCED,
        txPowerLevel: ADVERTISE_TX_POWER_HIGH,
        connectable: true,
        includeDeviceName: false,
        manufacturerId: MANUFACTURER_ID,
        manufacturerData: base64.encode(manufacturerData),
      },
    );
    this.isAdvertising = true;
  }
}
