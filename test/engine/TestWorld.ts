import type { Alert, IssuerKey } from '../../src/lib/alerts/alert';
import { FakeMesh } from '../FakeMesh';
import type { FakeMeshTransport } from '../mesh/FakeMeshTransport';
import { SeededRandom } from '../SeededRandom';
import { VirtualClock } from '../VirtualClock';
import { FakeServer, TEST_ACCOUNT } from './FakeServer';
import { TestDevice } from './TestDevice';
import type { TestDeviceOptions } from './TestDevice';

const SETTLING_TIME_MS = 1_000;

export type WorldDevice = TestDevice<FakeMeshTransport>;

/** Phones that share a virtual clock, a server and a mesh. */
export class TestWorld {
  readonly clock = new VirtualClock();
  readonly server = new FakeServer(this.clock);
  readonly mesh = new FakeMesh(this.clock);
  private readonly deviceNames = new Map<WorldDevice, string>();

  /** The phone is not launched. */
  createDevice(options?: TestDeviceOptions): WorldDevice {
    const deviceIndex = this.deviceNames.size;
    const name = `device-${deviceIndex}`;
    const { clock, server } = this;
    const createTransport = (): FakeMeshTransport => this.mesh.createTransport(name);
    const device = new TestDevice(
      { clock, server, createTransport, random: new SeededRandom(deviceIndex) },
      options,
    );
    this.deviceNames.set(device, name);
    return device;
  }

  async launchDevice(options?: TestDeviceOptions): Promise<WorldDevice> {
    const device = this.createDevice(options);
    await device.launch();
    await this.clock.advanceBy(0);
    return device;
  }

  /** Signs in online, then applies `isOnline`. */
  async launchIssuerDevice(options: TestDeviceOptions = {}): Promise<WorldDevice> {
    const device = await this.launchDevice({ ...options, isOnline: true });
    await device.engine.issuerAccount.signIn(TEST_ACCOUNT.email, TEST_ACCOUNT.password);
    device.networkMonitor.setValue(options.isOnline ?? true);
    await this.clock.advanceBy(0);
    return device;
  }

  /** Caches the server's keys, then loses the network. */
  async launchOfflineDevice(options: TestDeviceOptions = {}): Promise<WorldDevice> {
    const device = await this.launchDevice({ ...options, isOnline: true });
    device.networkMonitor.setValue(false);
    return device;
  }

  async restartDevice(device: WorldDevice): Promise<void> {
    device.kill();
    await device.launch();
    await this.clock.advanceBy(0);
  }

  setInRange(first: WorldDevice, second: WorldDevice, isInRange = true): void {
    this.mesh.setInRange(this.deviceNames.get(first) ?? '', this.deviceNames.get(second) ?? '', isInRange);
  }

  /** Delivers an alert as a packet from a phone nearby. */
  async receiveFromMesh(device: WorldDevice, alert: Alert, hops = 1): Promise<void> {
    device.transport.injectAlert(alert, hops);
    await this.waitUntilSettled();
  }

  /** Stores an alert on the server and pushes it. */
  async publishAlert(alert: Alert): Promise<void> {
    this.server.publishAlert(alert);
    await this.waitUntilSettled();
  }

  async publishIssuerKey(issuerKey: IssuerKey): Promise<void> {
    this.server.publishIssuerKey(issuerKey);
    await this.waitUntilSettled();
  }

  /** Lets pushes, notifications and mesh transfers finish. Takes one second of virtual time. */
  waitUntilSettled(): Promise<void> {
    return this.clock.advanceBy(SETTLING_TIME_MS);
  }
}
