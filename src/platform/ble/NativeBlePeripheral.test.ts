import { Platform } from 'react-native';
import { blePeripheralModule, emitWrite, peripheralState } from '../../../test/native/blePeripheral';
import { describePlatform } from '../../../test/native/runtime';
import { MESH_CHARACTERISTIC_UUID, MESH_SERVICE_UUID } from '../../lib/mesh/ble/constants';
import { NativeBlePeripheral } from './NativeBlePeripheral';

const MANUFACTURER_DATA = Uint8Array.of(1, 2, 3, 4, 5, 6);

let peripheral: NativeBlePeripheral;

beforeEach(() => {
  peripheral = new NativeBlePeripheral();
});

it("declares a write-and-notify characteristic with the platform's write permission", async () => {
  await peripheral.advertise(MANUFACTURER_DATA);

  expect(blePeripheralModule.addCharacteristic).toHaveBeenCalledWith(
    0,
    MESH_SERVICE_UUID,
    MESH_CHARACTERISTIC_UUID,
    0b1_1100,
    Platform.OS === 'ios' ? 0x02 : 0x10,
  );
});

it('advertises the service UUID and the data, without the device name', async () => {
  await peripheral.advertise(MANUFACTURER_DATA);

  expect(blePeripheralModule.startAdvertising).toHaveBeenCalledWith(
    0,
    { [MESH_SERVICE_UUID]: true },
    expect.objectContaining({
      connectable: true,
      includeDeviceName: false,
      manufacturerId: 0xffff,
      manufacturerData: 'AQIDBAUG',
    }),
  );
});

it('opens one GATT server for overlapping calls', async () => {
  await Promise.all([peripheral.advertise(MANUFACTURER_DATA), peripheral.advertise(MANUFACTURER_DATA)]);

  expect(blePeripheralModule.createPeripheral).toHaveBeenCalledTimes(1);
});

it('stops an advertisement that is still starting', async () => {
  await Promise.all([peripheral.advertise(MANUFACTURER_DATA), peripheral.stop()]);

  expect(peripheralState).toMatchObject({ exists: false, isAdvertising: false });
});

it('advertises again after a stop', async () => {
  await peripheral.advertise(MANUFACTURER_DATA);
  await peripheral.stop();

  await peripheral.advertise(MANUFACTURER_DATA);

  expect(peripheralState.isAdvertising).toBe(true);
});

it('accepts a stop before any advertisement', async () => {
  await expect(peripheral.stop()).resolves.toBeUndefined();
});

it('rejects and releases the peripheral on a phone that cannot advertise', async () => {
  blePeripheralModule.createPeripheral.mockImplementationOnce(async () => {
    peripheralState.exists = Platform.OS === 'ios';
    throw new Error('Peripheral is unsupported');
  });

  await expect(peripheral.advertise(MANUFACTURER_DATA)).rejects.toThrow('unsupported');

  expect(peripheralState.exists).toBe(false);
});

it('recovers from a failed start', async () => {
  blePeripheralModule.startAdvertising.mockImplementationOnce(async () => {
    // Android keeps the callback of a failed start until stopAdvertising.
    peripheralState.isAdvertising = Platform.OS === 'android';
    throw new Error('Error on advertising, code 2');
  });
  await expect(peripheral.advertise(MANUFACTURER_DATA)).rejects.toThrow('code 2');

  await expect(peripheral.advertise(MANUFACTURER_DATA)).resolves.toBeUndefined();
});

it('sends a frame as an unconfirmed notification', async () => {
  await peripheral.notify(Uint8Array.of(255, 0));

  expect(blePeripheralModule.sendNotification).toHaveBeenCalledWith(
    0,
    MESH_SERVICE_UUID,
    MESH_CHARACTERISTIC_UUID,
    '/wA=',
    false,
  );
});

it('delivers each non-empty write as bytes until unsubscribed', () => {
  const onWrite = jest.fn();
  const unsubscribe = peripheral.onWrite(onWrite);

  emitWrite('/wA=');
  emitWrite(Platform.OS === 'ios' ? null : '');
  unsubscribe();
  emitWrite('AQ==');

  expect(onWrite.mock.calls).toEqual([[Uint8Array.of(255, 0)]]);
});

describePlatform('android', () => {
  it('replaces the data and keeps the GATT server', async () => {
    await peripheral.advertise(MANUFACTURER_DATA);

    await peripheral.advertise(Uint8Array.of(9));

    expect(blePeripheralModule.startAdvertising.mock.lastCall[2].manufacturerData).toBe('CQ==');
    expect(blePeripheralModule.destroyPeripheral).not.toHaveBeenCalled();
  });
});

describePlatform('ios', () => {
  it('keeps the running advertisement when the data changes', async () => {
    await peripheral.advertise(MANUFACTURER_DATA);

    await peripheral.advertise(Uint8Array.of(9));

    expect(blePeripheralModule.startAdvertising).toHaveBeenCalledTimes(1);
  });
});
