import { base64 } from '@scure/base';
import { Platform } from 'react-native';
import {
  blePlxModule,
  connectedDeviceIds,
  createBleError,
  emitDisconnection,
  emitNotification,
  emitRestoredState,
  emitScanError,
  emitScanResult,
  failMonitors,
  monitors,
  PEER_DEVICE_ID,
  setAdapterState,
} from '../../../test/native/blePlx';
import { describePlatform, flushPromises } from '../../../test/native/runtime';
import { MESH_CHARACTERISTIC_UUID, MESH_SERVICE_UUID } from '../../lib/mesh/ble/constants';
import { NativeBleCentral } from './NativeBleCentral';

let central: NativeBleCentral;
const listener = { onNotification: jest.fn(), onDisconnect: jest.fn() };
const onAdvertisement = jest.fn();
const onScanError = jest.fn();

function encodeBytes(...bytes: number[]): string {
  return base64.encode(Uint8Array.from(bytes));
}

beforeEach(() => {
  central = new NativeBleCentral(jest.fn());
});

afterEach(() => {
  central.stopScan();
  central.disconnect(PEER_DEVICE_ID);
});

describe('onState', () => {
  it.each([
    ['PoweredOn', 'on'],
    ['PoweredOff', 'off'],
    ['Resetting', 'off'],
    ['Unauthorized', 'denied'],
    ['Unsupported', 'unsupported'],
  ])('reports the current state %s as %s', async (nativeState, expectedState) => {
    setAdapterState(nativeState);

    const state = await new Promise((resolve) => central.onState(resolve));

    expect(state).toBe(expectedState);
  });

  it('reports nothing until the state is known', async () => {
    setAdapterState('Unknown');
    const onState = jest.fn();
    central.onState(onState);
    await flushPromises();

    setAdapterState('PoweredOn');

    expect(onState.mock.calls).toEqual([['on']]);
  });
});

describe('startScan', () => {
  beforeEach(() => central.startScan(onAdvertisement, onScanError));

  it('filters by the mesh service at low latency', () => {
    expect(blePlxModule.startDeviceScan).toHaveBeenCalledWith([MESH_SERVICE_UUID], { scanMode: 2 });
  });

  it('strips the company id from the manufacturer data', () => {
    emitScanResult({ manufacturerData: encodeBytes(0xff, 0xff, 1, 2, 3), rssi: -71 });

    expect(onAdvertisement).toHaveBeenCalledWith({
      deviceId: PEER_DEVICE_ID,
      rssi: -71,
      manufacturerData: Uint8Array.of(1, 2, 3),
    });
  });

  it.each([
    ['no data', undefined],
    ["another company's data", encodeBytes(0x4c, 0x00, 1, 2, 3)],
    ['a truncated company id', encodeBytes(0xff)],
  ])('reports null manufacturer data for %s', (_description, manufacturerData) => {
    emitScanResult({ manufacturerData });

    expect(onAdvertisement.mock.lastCall[0].manufacturerData).toBeNull();
  });

  it('reports the RSSI value 127 as unknown', () => {
    emitScanResult({ rssi: 127 });

    expect(onAdvertisement.mock.lastCall[0].rssi).toBeNull();
  });

  it('ends the scan on an error', () => {
    emitScanError();
    emitScanResult({});

    expect(onScanError).toHaveBeenCalledTimes(1);
    expect(onAdvertisement).not.toHaveBeenCalled();
  });

  it('replaces a running scan', () => {
    central.startScan(onAdvertisement, onScanError);
    emitScanResult({});

    expect(blePlxModule.stopDeviceScan).toHaveBeenCalledTimes(1);
    expect(onAdvertisement).toHaveBeenCalledTimes(1);
  });
});

describe('connect', () => {
  it('resolves with the negotiated MTU', async () => {
    const { mtu } = await central.connect(PEER_DEVICE_ID, listener);

    expect(mtu).toBe(Platform.OS === 'ios' ? 185 : 247);
  });

  it('delivers notifications as bytes', async () => {
    await central.connect(PEER_DEVICE_ID, listener);

    emitNotification(encodeBytes(0, 255, 7));

    expect(listener.onNotification).toHaveBeenCalledWith(Uint8Array.of(0, 255, 7));
  });

  it('reports a lost link once, although the subscription fails too', async () => {
    await central.connect(PEER_DEVICE_ID, listener);

    failMonitors();
    emitDisconnection(PEER_DEVICE_ID);
    await flushPromises();

    expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('closes a connection whose subscription fails', async () => {
    await central.connect(PEER_DEVICE_ID, listener);

    failMonitors();
    await flushPromises();

    expect(connectedDeviceIds.size).toBe(0);
  });

  it('closes a connection whose service discovery fails', async () => {
    blePlxModule.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValueOnce(
      createBleError('connectionFailed'),
    );

    await expect(central.connect(PEER_DEVICE_ID, listener)).rejects.toThrow('connection failed');

    expect(connectedDeviceIds.size).toBe(0);
  });

  it('keeps a new connection when a cancelled attempt fails late', async () => {
    let failFirstAttempt = (_error: Error) => {};
    blePlxModule.connectToDevice.mockReturnValueOnce(new Promise((_, reject) => (failFirstAttempt = reject)));
    const firstAttempt = central.connect(PEER_DEVICE_ID, listener);
    central.disconnect(PEER_DEVICE_ID);
    await central.connect(PEER_DEVICE_ID, listener);

    failFirstAttempt(createBleError('cancelled'));

    await expect(firstAttempt).rejects.toThrow('cancelled');
    expect([...connectedDeviceIds]).toEqual([PEER_DEVICE_ID]);
  });
});

describe('disconnect', () => {
  it('releases the connection and its subscription without calling the listener', async () => {
    await central.connect(PEER_DEVICE_ID, listener);

    central.disconnect(PEER_DEVICE_ID);
    await flushPromises();

    expect([connectedDeviceIds.size, monitors.size]).toEqual([0, 0]);
    expect(listener.onDisconnect).not.toHaveBeenCalled();
  });

  it('closes a connection that opens after it was cancelled', async () => {
    const attempt = central.connect(PEER_DEVICE_ID, listener);

    central.disconnect(PEER_DEVICE_ID);

    await expect(attempt).rejects.toThrow('cancelled');
    expect(connectedDeviceIds.size).toBe(0);
  });
});

describe('write', () => {
  it('asks for a response on iOS only', async () => {
    await central.write(PEER_DEVICE_ID, Uint8Array.of(1, 2));

    expect(blePlxModule.writeCharacteristicForDevice).toHaveBeenCalledWith(
      PEER_DEVICE_ID,
      MESH_SERVICE_UUID,
      MESH_CHARACTERISTIC_UUID,
      encodeBytes(1, 2),
      Platform.OS === 'ios',
      expect.any(String),
    );
  });
});

describePlatform('ios', () => {
  it('closes restored connections once Bluetooth is powered on', async () => {
    setAdapterState('Unknown');
    central.onState(jest.fn());
    emitRestoredState([PEER_DEVICE_ID]);
    await flushPromises();
    expect(connectedDeviceIds.size).toBe(1);

    setAdapterState('PoweredOn');
    await flushPromises();

    expect(connectedDeviceIds.size).toBe(0);
  });
});
