import type { Clock } from '../../src/lib/system/Clock';
import type { RandomSource } from '../../src/lib/system/RandomSource';
import { DEFAULT_CONDITIONS } from './radioModel';
import type { RadioConditions } from './radioModel';
import { SimulatedPhone } from './SimulatedPhone';
import type { PhoneOptions } from './SimulatedPhone';

/** Simulated phones and the range graph between them. */
export class RadioNetwork {
  readonly phones: SimulatedPhone[] = [];
  /** May be changed at any time. */
  readonly conditions: RadioConditions;

  constructor(
    readonly clock: Clock,
    readonly random: RandomSource,
    conditions: Partial<RadioConditions> = {},
  ) {
    this.conditions = { ...DEFAULT_CONDITIONS, ...conditions };
  }

  createPhone(options: Partial<PhoneOptions> = {}): SimulatedPhone {
    const phone = new SimulatedPhone(this, `phone-${this.phones.length}`, options);
    this.phones.push(phone);
    return phone;
  }

  setInRange(first: SimulatedPhone, second: SimulatedPhone, isInRange: boolean): void {
    if (first.neighbors.has(second) === isInRange) return;
    first.setNeighbor(second, isInRange);
    second.setNeighbor(first, isInRange);
  }

  /** Rebuilds the range graph from each phone's `position`. */
  applyPositions(rangeMeters: number): void {
    for (const phone of this.phones) {
      for (const neighbor of phone.neighbors) {
        if (phone.getDistanceMeters(neighbor) > rangeMeters) this.setInRange(phone, neighbor, false);
      }
    }
    const phones = [...this.phones].sort((first, second) => first.position.x - second.position.x);
    phones.forEach((phone, index) => {
      for (let other = phones[++index]; other; other = phones[++index]) {
        if (other.position.x - phone.position.x > rangeMeters) break;
        if (phone.getDistanceMeters(other) <= rangeMeters) this.setInRange(phone, other, true);
      }
    });
  }
}
