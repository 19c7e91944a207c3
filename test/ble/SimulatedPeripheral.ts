import { createNanoEvents } from 'nanoevents';
import type { BleAdvertisement } from '../../src/lib/mesh/ble/BleCentral';
import type { BlePeripheral } from '../../src/lib/mesh/ble/BlePeripheral';
import { ATT_HEADER_BYTE_COUNT } from '../../src/lib/mesh/ble/constants';
import type { Unsubscribe } from '../../src/lib/system/events';
import { FRAME_INTERVAL_MS, NOTIFICATION_QUEUE_LENGTH } from './radioModel';
import type { SimulatedConnection } from './SimulatedConnection';
import type { SimulatedPhone } from './SimulatedPhone';

/** Behaves as react-native-multi-ble-peripheral does behind the app's adapter. */
export class SimulatedPeripheral implements BlePeripheral {
  advertisement: Omit<BleAdvertisement, 'rssi'> | null = null;
  private readonly events = createNanoEvents<{ write(frame: Uint8Array): void }>();
  private lastDepartureMs = -Infinity;

  constructor(private readonly phone: SimulatedPhone) {}

  async advertise(manufacturerData: Uint8Array): Promise<void> {
    const { name, options, neighbors, network } = this.phone;
    if (this.isKilled()) return;
    if (!this.isUsable()) throw new Error(`Bluetooth is not available on ${name}`);
    if (!options.canAdvertise) throw new Error(`${name} has no BLE advertiser`);

    // Android takes a new random address at every start of its advertiser.
    this.advertisement =
      options.platform === 'ios'
        ? { deviceId: name, manufacturerData: null }
        : { deviceId: `${name}@${network.clock.getTimeMs()}`, manufacturerData };
    for (const neighbor of neighbors) neighbor.process?.central.scheduleDiscovery(this.phone);
  }

  async stop(): Promise<void> {
    if (this.isUsable()) this.reset();
  }

  async notify(frame: Uint8Array): Promise<void> {
    if (!this.isUsable()) throw new Error(`Bluetooth is not available on ${this.phone.name}`);
    const nowMs = this.phone.network.clock.getTimeMs();
    const departureMs = Math.max(nowMs, this.lastDepartureMs + FRAME_INTERVAL_MS);
    if (departureMs - nowMs >= NOTIFICATION_QUEUE_LENGTH * FRAME_INTERVAL_MS) {
      if (this.phone.options.platform === 'ios') throw new Error('The notification queue is full');
      return;
    }

    this.lastDepartureMs = departureMs;
    for (const connection of this.listConnections()) {
      if (!connection.isSubscribed) continue;
      const value = frame.slice(0, connection.mtu - ATT_HEADER_BYTE_COUNT);
      connection.transmitFrame(this.phone, value.length, departureMs - nowMs, () =>
        connection.listener.onNotification(value),
      );
    }
  }

  onWrite(listener: (frame: Uint8Array) => void): Unsubscribe {
    return this.events.on('write', listener);
  }

  emitWrite(frame: Uint8Array): void {
    this.events.emit('write', frame);
  }

  reset(): void {
    this.advertisement = null;
    for (const connection of this.listConnections()) connection.lose();
  }

  private listConnections(): SimulatedConnection[] {
    return [...this.phone.connections].filter((connection) => connection.peripheralPhone === this.phone);
  }

  private isUsable(): boolean {
    return !this.isKilled() && this.phone.bluetoothState === 'on';
  }

  private isKilled(): boolean {
    return this.phone.process?.peripheral !== this;
  }
}
