import { createNanoEvents } from 'nanoevents';
import type {
  BleAdvertisement,
  BleCentral,
  BleConnectionListener,
  BleState,
} from '../../src/lib/mesh/ble/BleCentral';
import { ATT_HEADER_BYTE_COUNT } from '../../src/lib/mesh/ble/constants';
import type { CancelTimeout } from '../../src/lib/system/Clock';
import type { Unsubscribe } from '../../src/lib/system/events';
import {
  ANDROID_SCAN_START_LIMIT,
  drawConnectTimeMs,
  drawDiscoveryTimeMs,
  drawSetupTimeMs,
  FRAME_LATENCY_MS,
  FRAME_OVERHEAD_BYTE_COUNT,
  MAX_CONNECTIONS_PER_PHONE,
} from './radioModel';
import { SimulatedConnection } from './SimulatedConnection';
import type { SimulatedPhone } from './SimulatedPhone';

interface Scan {
  countedUntilMs: number;
  onAdvertisement(advertisement: BleAdvertisement): void;
}

/** The OS's handle on a device, from `connect` until the attempt or the connection has ended. */
interface GattClient {
  connection: SimulatedConnection | null;
  cancelStep: CancelTimeout;
  /** Has no effect once `connect` has resolved. */
  rejectConnect(error: Error): void;
}

/** Log-distance path loss, from -55 dBm at one meter. */
function calculateRssi(distanceMeters: number): number {
  return Math.round(-55 - 20 * Math.log10(Math.max(1, distanceMeters)));
}

/** Behaves as react-native-ble-plx does behind the app's adapter. */
export class SimulatedCentral implements BleCentral {
  readonly platform: BleCentral['platform'];
  private readonly events = createNanoEvents<{ state(state: BleState): void }>();
  private readonly clientsByDeviceId = new Map<string, GattClient>();
  private scanStartTimesMs: number[] = [];
  private scan: Scan | null = null;

  constructor(private readonly phone: SimulatedPhone) {
    this.platform = phone.options.platform;
  }

  onState(listener: (state: BleState) => void): Unsubscribe {
    const unsubscribe = this.events.on('state', listener);
    void Promise.resolve().then(() => this.emitState());
    return unsubscribe;
  }

  startScan(onAdvertisement: Scan['onAdvertisement'], onError: (error: Error) => void): void {
    this.stopScan();
    if (this.isKilled()) return;
    if (!this.isUsable()) {
      onError(new Error(`Bluetooth is not available on ${this.phone.name}`));
    } else if (this.consumeScanStart()) {
      this.scan = { countedUntilMs: this.phone.network.clock.getTimeMs(), onAdvertisement };
      for (const neighbor of this.phone.neighbors) this.scheduleDiscovery(neighbor);
    } else {
      this.phone.counters.ignoredScanCount += 1;
    }
  }

  stopScan(): void {
    this.updateScanTime();
    this.scan = null;
  }

  connect(deviceId: string, listener: BleConnectionListener): Promise<{ mtu: number }> {
    const { counters, network } = this.phone;
    if (!this.isUsable() || this.clientsByDeviceId.has(deviceId)) {
      return Promise.reject(new Error(`${this.phone.name} cannot start a connection to ${deviceId}`));
    }
    counters.connectAttemptCount += 1;
    return new Promise((resolve, reject) => {
      const client: GattClient = {
        connection: null,
        rejectConnect: reject,
        cancelStep: network.clock.scheduleTimeout(
          () => this.establishConnection(deviceId, client, listener, resolve),
          drawConnectTimeMs(network.random),
        ),
      };
      this.clientsByDeviceId.set(deviceId, client);
    });
  }

  async write(deviceId: string, frame: Uint8Array): Promise<void> {
    const connection = this.getConnection(deviceId);
    if (!connection?.isSubscribed) throw new Error(`${this.phone.name} is not connected to ${deviceId}`);

    const { peripheralPhone, mtu } = connection;
    const value = frame.slice(0, mtu - ATT_HEADER_BYTE_COUNT);
    connection.queueFrame(this.phone, value.length, () =>
      peripheralPhone.process?.peripheral.emitWrite(value),
    );
    if (this.platform === 'android') return;

    // iOS writes with response, which takes a round trip.
    if (connection.isOpen) peripheralPhone.counters.sentByteCount += FRAME_OVERHEAD_BYTE_COUNT;
    await new Promise<void>((resolve) =>
      this.phone.network.clock.scheduleTimeout(resolve, 2 * FRAME_LATENCY_MS),
    );
    this.phone.wakeApp();
  }

  disconnect(deviceId: string): void {
    const client = this.clientsByDeviceId.get(deviceId);
    if (!client) return;
    this.clientsByDeviceId.delete(deviceId);
    client.cancelStep();
    client.connection?.close();
    client.rejectConnect(new Error(`The connection to ${deviceId} failed or was cancelled`));
  }

  getConnection(deviceId: string): SimulatedConnection | null {
    return this.clientsByDeviceId.get(deviceId)?.connection ?? null;
  }

  /** Pending attempts and connections, including lost ones that the app has not yet been told about. */
  getClientCount(): number {
    return this.clientsByDeviceId.size;
  }

  isScanning(): boolean {
    return this.scan !== null;
  }

  /** Adds the running scan's time so far to the phone's counters. */
  updateScanTime(): void {
    if (!this.scan) return;
    const nowMs = this.phone.network.clock.getTimeMs();
    this.phone.counters.scanTimeMs += nowMs - this.scan.countedUntilMs;
    this.scan.countedUntilMs = nowMs;
  }

  emitState(): void {
    if (!this.isKilled()) this.events.emit('state', this.phone.bluetoothState);
  }

  /** Reports the current advertisement of `advertiser` after the discovery time, if both are then unchanged. */
  scheduleDiscovery(advertiser: SimulatedPhone): void {
    const { scan, phone } = this;
    const advertisement = advertiser.process?.peripheral.advertisement;
    if (!scan || !advertisement || !phone.canDiscover(advertiser)) return;

    const { clock, random, conditions } = phone.network;
    const delayMs = drawDiscoveryTimeMs(
      random,
      phone.isBackgroundedIphone() || advertiser.isBackgroundedIphone(),
    );
    clock.scheduleTimeout(() => {
      if (this.scan !== scan || advertiser.process?.peripheral.advertisement !== advertisement) return;
      if (!phone.neighbors.has(advertiser) || !phone.canDiscover(advertiser)) return;
      phone.wakeApp();
      const { deviceId, manufacturerData } = advertisement;
      scan.onAdvertisement({
        deviceId,
        manufacturerData,
        rssi: calculateRssi(phone.getDistanceMeters(advertiser)),
      });
      if (conditions.repeatsAdvertisements && this.platform === 'android') this.scheduleDiscovery(advertiser);
    }, delayMs);
  }

  reset(): void {
    this.stopScan();
    for (const deviceId of this.clientsByDeviceId.keys()) this.disconnect(deviceId);
  }

  private establishConnection(
    deviceId: string,
    client: GattClient,
    listener: BleConnectionListener,
    resolveConnect: (result: { mtu: number }) => void,
  ): void {
    const { phone } = this;
    const { clock, random, conditions } = phone.network;
    const target = [...phone.neighbors].find(
      ({ process }) => process?.peripheral.advertisement?.deviceId === deviceId,
    );
    // An address that is no longer on air leaves the attempt pending until the app cancels it.
    if (!target) return;

    phone.wakeApp();
    const isFull = Math.max(phone.connections.size, target.connections.size) >= MAX_CONNECTIONS_PER_PHONE;
    if (isFull || random.generateFraction() < conditions.connectFailureRate) {
      this.disconnect(deviceId);
      return;
    }

    const connection = new SimulatedConnection(phone, target, {
      onNotification: (frame) => listener.onNotification(frame),
      onDisconnect: () => {
        if (this.clientsByDeviceId.get(deviceId) !== client) return;
        phone.wakeApp();
        this.disconnect(deviceId);
        if (connection.isSubscribed) listener.onDisconnect();
      },
    });
    client.connection = connection;
    client.cancelStep = clock.scheduleTimeout(() => {
      if (!connection.isOpen) return;
      connection.isSubscribed = true;
      phone.wakeApp();
      resolveConnect({ mtu: connection.mtu });
    }, drawSetupTimeMs(random));
  }

  /** Android ignores a start beyond its limit, and reports no error. */
  private consumeScanStart(): boolean {
    const nowMs = this.phone.network.clock.getTimeMs();
    const { startCount, windowMs } = ANDROID_SCAN_START_LIMIT;
    this.scanStartTimesMs = this.scanStartTimesMs.filter((timeMs) => nowMs - timeMs < windowMs);
    if (this.platform === 'android' && this.scanStartTimesMs.length >= startCount) return false;
    this.scanStartTimesMs.push(nowMs);
    return true;
  }

  private isUsable(): boolean {
    return !this.isKilled() && this.phone.bluetoothState === 'on';
  }

  /** Promise chains of a killed process can still run, and must have no effect. */
  private isKilled(): boolean {
    return this.phone.process?.central !== this;
  }
}
