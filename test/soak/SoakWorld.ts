import type { Alert } from '../../src/lib/alerts/alert';
import type { Coordinates } from '../../src/lib/geo/coordinates';
import { RadioNetwork } from '../ble/RadioNetwork';
import type { SimulatedPhone } from '../ble/SimulatedPhone';
import { FakeServer } from '../engine/FakeServer';
import { SeededRandom } from '../SeededRandom';
import { VirtualClock } from '../VirtualClock';
import { Forger } from './Forger';
import { SoakPhone } from './SoakPhone';

const PHONE_COUNT = 30;
const ISSUER_PHONE_COUNT = 3;
const RADIO_RANGE_METERS = 100;
// A street is several hops long, and villages are out of each other's range.
const STREET_LENGTH_METERS = 350;
const VILLAGE_SPACING_METERS = 55_000;

export const VILLAGES: Coordinates[] = [0, 1, 2, 3].map((index) => ({ lat: 46 + index / 2, lon: 8 }));

export class SoakWorld {
  readonly clock = new VirtualClock();
  readonly server = new FakeServer(this.clock);
  readonly random: SeededRandom;
  readonly phones: SoakPhone[];
  readonly issuerPhones: SoakPhone[];
  readonly forger: Forger;
  /** Every alert and cancellation that an issuer's phone signed, whether or not its process survived. */
  readonly signedAlerts: Alert[] = [];
  /** Those whose result the issuer saw. */
  readonly sentAlerts: Alert[] = [];
  readonly revokedKeyIds = new Set<string>();
  private readonly network: RadioNetwork;

  constructor(seed: number) {
    this.random = new SeededRandom(seed);
    this.network = new RadioNetwork(this.clock, this.random, {
      frameLossRate: 0.02,
      connectFailureRate: 0.2,
    });
    this.phones = Array.from({ length: PHONE_COUNT }, (_, index) => {
      const villageIndex = index % VILLAGES.length;
      const phone = new SoakPhone(
        this.network,
        this.server,
        VILLAGES[villageIndex],
        index % 3 ? 'balanced' : 'saver',
      );
      this.moveToVillage(phone.radio, villageIndex);
      return phone;
    });
    this.issuerPhones = this.phones.slice(0, ISSUER_PHONE_COUNT);
    this.forger = new Forger(this.network);
  }

  generateInteger(limit: number): number {
    return Math.floor(this.random.generateFraction() * limit);
  }

  selectItem<T>(items: readonly T[]): T {
    return items[this.generateInteger(items.length)];
  }

  moveToVillage(radio: SimulatedPhone, villageIndex: number): void {
    radio.position = {
      x: villageIndex * VILLAGE_SPACING_METERS + this.generateInteger(STREET_LENGTH_METERS),
      y: 0,
    };
    this.network.applyPositions(RADIO_RANGE_METERS);
  }

  listRunningPhones(): SoakPhone[] {
    return this.phones.filter(({ device }) => device.isRunning());
  }

  async launchStoppedPhones(): Promise<void> {
    for (const phone of this.phones.filter(({ device }) => !device.isRunning())) {
      await phone.launch();
    }
  }
}
