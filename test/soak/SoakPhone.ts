import type { Coordinates } from '../../src/lib/geo/coordinates';
import { BleMeshTransport } from '../../src/lib/mesh/ble/BleMeshTransport';
import type { LocalNotification } from '../../src/lib/notifications/Notifier';
import type { RadioNetwork } from '../ble/RadioNetwork';
import type { SimulatedPhone } from '../ble/SimulatedPhone';
import type { FakeServer } from '../engine/FakeServer';
import { TestDevice } from '../engine/TestDevice';
import { SeededRandom } from '../SeededRandom';

/** A complete engine on a simulated Android radio, in the background, with a record of what it showed and offered. */
export class SoakPhone {
  readonly radio: SimulatedPhone;
  readonly device: TestDevice<BleMeshTransport>;
  readonly notifications: (LocalNotification & { shownAtMs: number })[] = [];
  /** The hash of every alert that this phone has ever offered to a peer. */
  readonly offeredHashes = new Set<string>();
  readonly deletedAlertIds = new Set<string>();

  constructor(
    network: RadioNetwork,
    server: FakeServer,
    readonly home: Coordinates,
    batteryMode: 'balanced' | 'saver',
  ) {
    const { clock } = network;
    const random = new SeededRandom(Math.floor(network.random.generateFraction() * 2 ** 31));
    this.radio = network.createPhone();
    this.device = new TestDevice(
      {
        clock,
        server,
        random,
        createTransport: (processClock) =>
          new BleMeshTransport({
            ...this.radio.launchApp(),
            clock: processClock,
            random,
            // The simulated radios fail on purpose.
            logError: () => undefined,
          }),
      },
      { settings: { homeLat: home.lat, homeLon: home.lon, batteryMode } },
    );
    this.device.appStateMonitor.setValue(false);
    this.device.notifier.events.on('change', () => {
      const newNotifications = this.device.notifier.history.slice(this.notifications.length);
      this.notifications.push(
        ...newNotifications.map((shown) => ({ ...shown, shownAtMs: clock.getTimeMs() })),
      );
    });
  }

  async launch(): Promise<void> {
    await this.device.launch();
    const { inventory } = this.device.engine;
    const recordOffers = (): void => {
      const alertItems = inventory.getSnapshot().items.filter(({ kind }) => kind === 'alert');
      alertItems.forEach(({ hash }) => this.offeredHashes.add(hash));
    };
    inventory.onChange(recordOffers);
    recordOffers();
  }

  /** Kills the process at one of its next writing statements, usually inside a transaction. */
  killAtWrite(writeIndex: number): void {
    let remainingWriteCount = writeIndex;
    this.device.database.beforeWrite = () => {
      if (remainingWriteCount-- === 0 && this.device.isRunning()) {
        this.radio.killApp();
        this.device.kill();
      }
    };
  }

  cancelPendingKill(): void {
    this.device.database.beforeWrite = () => undefined;
  }

  isOnline(): boolean {
    return this.device.networkMonitor.value;
  }
}
