import type { BleConnectionListener } from '../../src/lib/mesh/ble/BleCentral';
import {
  FRAME_INTERVAL_MS,
  FRAME_LATENCY_MS,
  FRAME_OVERHEAD_BYTE_COUNT,
  SUPERVISION_TIMEOUT_MS,
} from './radioModel';
import type { SimulatedPhone } from './SimulatedPhone';

/** A GATT connection, from the moment that it takes a slot on both phones. */
export class SimulatedConnection {
  readonly mtu: number;
  isOpen = true;
  isSubscribed = false;
  private readonly lastDepartureMs = { central: -Infinity, peripheral: -Infinity };

  constructor(
    readonly centralPhone: SimulatedPhone,
    readonly peripheralPhone: SimulatedPhone,
    readonly listener: BleConnectionListener,
  ) {
    this.mtu = Math.min(centralPhone.options.mtu, peripheralPhone.options.mtu);
    centralPhone.connections.add(this);
    peripheralPhone.connections.add(this);
  }

  getRemotePhone(phone: SimulatedPhone): SimulatedPhone {
    return phone === this.centralPhone ? this.peripheralPhone : this.centralPhone;
  }

  /** Sends an unacknowledged frame, behind the frames that `sender` has already queued on this connection. */
  queueFrame(sender: SimulatedPhone, byteCount: number, onArrival: () => void): void {
    const role = sender === this.centralPhone ? 'central' : 'peripheral';
    const nowMs = sender.network.clock.getTimeMs();
    this.lastDepartureMs[role] = Math.max(nowMs, this.lastDepartureMs[role] + FRAME_INTERVAL_MS);
    this.transmitFrame(sender, byteCount, this.lastDepartureMs[role] - nowMs, onArrival);
  }

  transmitFrame(
    sender: SimulatedPhone,
    byteCount: number,
    queueDelayMs: number,
    onArrival: () => void,
  ): void {
    if (!this.isOpen) return;
    const { clock, random, conditions } = sender.network;
    sender.counters.sentByteCount += byteCount + FRAME_OVERHEAD_BYTE_COUNT;
    if (random.generateFraction() < conditions.frameLossRate) return;

    clock.scheduleTimeout(() => {
      if (!this.isOpen) return;
      this.getRemotePhone(sender).wakeApp();
      onArrival();
    }, queueDelayMs + FRAME_LATENCY_MS);
  }

  /** Discards the frames under way. The peripheral gets no event. */
  close(): void {
    this.isOpen = false;
    this.centralPhone.connections.delete(this);
    this.peripheralPhone.connections.delete(this);
  }

  /** Breaks the connection. The central finds out after the supervision timeout. */
  lose(): void {
    if (!this.isOpen) return;
    this.close();
    this.centralPhone.network.clock.scheduleTimeout(
      () => this.listener.onDisconnect(),
      SUPERVISION_TIMEOUT_MS,
    );
  }
}
