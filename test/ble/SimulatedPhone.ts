import type { BleCentral, BleState } from '../../src/lib/mesh/ble/BleCentral';
import { REQUESTED_MTU } from '../../src/lib/mesh/ble/constants';
import { AppClock } from './AppClock';
import type { RadioNetwork } from './RadioNetwork';
import { SimulatedCentral } from './SimulatedCentral';
import type { SimulatedConnection } from './SimulatedConnection';
import { SimulatedPeripheral } from './SimulatedPeripheral';

export interface PhoneOptions {
  platform: BleCentral['platform'];
  /** A connection uses the lower MTU of its two phones. */
  mtu: number;
  canAdvertise: boolean;
  clockSkewMs: number;
}

/** In meters. */
export interface Position {
  x: number;
  y: number;
}

/** What one run of the app is given. All three stop working when the process is killed. */
export interface AppProcess {
  central: SimulatedCentral;
  peripheral: SimulatedPeripheral;
  clock: AppClock;
}

/** One phone's radio and operating system. It starts with Bluetooth on and the app in the background. */
export class SimulatedPhone {
  readonly options: PhoneOptions;
  readonly neighbors = new Set<SimulatedPhone>();
  readonly connections = new Set<SimulatedConnection>();
  readonly counters = { sentByteCount: 0, connectAttemptCount: 0, scanTimeMs: 0, ignoredScanCount: 0 };
  position: Position = { x: 0, y: 0 };
  process: AppProcess | null = null;
  bluetoothState: BleState = 'on';
  private isForeground = false;
  private awakeUntilMs = -Infinity;

  constructor(
    readonly network: RadioNetwork,
    readonly name: string,
    options: Partial<PhoneOptions>,
  ) {
    this.options = {
      platform: 'android',
      mtu: REQUESTED_MTU,
      canAdvertise: true,
      clockSkewMs: 0,
      ...options,
    };
  }

  /** Kills the running process, if there is one. */
  launchApp(): AppProcess {
    this.killApp();
    const { clock } = this.network;
    const isSuspended = (): boolean => this.isBackgroundedIphone() && clock.getTimeMs() > this.awakeUntilMs;
    this.process = {
      central: new SimulatedCentral(this),
      peripheral: new SimulatedPeripheral(this),
      clock: new AppClock(clock, isSuspended, this.options.clockSkewMs),
    };
    this.wakeApp();
    return this.process;
  }

  /** Ends the process without warning it or its peers. */
  killApp(): void {
    this.resetRadio();
    this.process?.clock.kill();
    this.process = null;
  }

  setBluetoothState(state: BleState): void {
    this.bluetoothState = state;
    if (state !== 'on') this.resetRadio();
    this.wakeApp();
    this.process?.central.emitState();
  }

  /** A locked iPhone is one whose app is in the background. */
  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.wakeApp();
    for (const neighbor of this.neighbors) neighbor.process?.central.scheduleDiscovery(this);
  }

  isBackgroundedIphone(): boolean {
    return this.options.platform === 'ios' && !this.isForeground;
  }

  /** A backgrounded iPhone advertises in a form that only an iPhone in the foreground can read. */
  canDiscover(advertiser: SimulatedPhone): boolean {
    return !advertiser.isBackgroundedIphone() || (this.options.platform === 'ios' && this.isForeground);
  }

  getDistanceMeters({ position }: SimulatedPhone): number {
    return Math.sqrt((position.x - this.position.x) ** 2 + (position.y - this.position.y) ** 2);
  }

  /** Runs before every Bluetooth event reaches the app. */
  wakeApp(): void {
    if (this.options.platform !== 'ios') return;
    this.awakeUntilMs = this.network.clock.getTimeMs() + this.network.conditions.iosWakeDurationMs;
    this.process?.clock.resumeTimers();
  }

  /** One side of `RadioNetwork.setInRange`. */
  setNeighbor(neighbor: SimulatedPhone, isInRange: boolean): void {
    if (isInRange) {
      this.neighbors.add(neighbor);
      this.process?.central.scheduleDiscovery(neighbor);
      return;
    }
    this.neighbors.delete(neighbor);
    for (const connection of this.connections) {
      if (connection.getRemotePhone(this) === neighbor) connection.lose();
    }
  }

  private resetRadio(): void {
    this.process?.central.reset();
    this.process?.peripheral.reset();
  }
}
