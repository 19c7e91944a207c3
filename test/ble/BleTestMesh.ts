import type { ScanMode } from '../../src/lib/mesh/MeshTransport';
import { SECOND_MS } from '../../src/lib/system/durations';
import type { ReportError } from '../../src/lib/system/events';
import { MemoryInventory } from '../mesh/MemoryInventory';
import { SeededRandom } from '../SeededRandom';
import { DEFAULT_ISSUER } from '../signedFixtures';
import { VirtualClock } from '../VirtualClock';
import type { RadioConditions } from './radioModel';
import { RadioNetwork } from './RadioNetwork';
import type { PhoneOptions, SimulatedPhone } from './SimulatedPhone';
import { startMeshApp } from './startMeshApp';
import type { MeshApp } from './startMeshApp';

export interface TestNode extends MeshApp {
  phone: SimulatedPhone;
  inventory: MemoryInventory;
}

interface TestNodeOptions extends Partial<PhoneOptions> {
  scanMode?: ScanMode;
  logError?: ReportError;
}

const POLL_INTERVAL_MS = 10;

/** Production relays and transports over simulated radios, for tests. */
export class BleTestMesh {
  readonly clock = new VirtualClock();
  readonly network: RadioNetwork;

  constructor(conditions: Partial<RadioConditions> = {}, seed = 1) {
    this.network = new RadioNetwork(this.clock, new SeededRandom(seed), conditions);
  }

  /** A running phone that holds the default issuer's key. */
  createNode({ scanMode = 'balanced', logError, ...phoneOptions }: TestNodeOptions = {}): TestNode {
    const phone = this.network.createPhone(phoneOptions);
    phone.setForeground(scanMode === 'foreground');
    const inventory = new MemoryInventory(this.clock);
    inventory.publish(DEFAULT_ISSUER.issuerKey);
    return { phone, inventory, ...startMeshApp(phone, inventory, scanMode, logError) };
  }

  /** Nodes of which each is in range of the next one only. */
  createLine(nodeCount: number, options: TestNodeOptions = {}): TestNode[] {
    const nodes = Array.from({ length: nodeCount }, () => this.createNode(options));
    nodes.slice(1).forEach((node, index) => this.setInRange(nodes[index]!, node, true));
    return nodes;
  }

  /** Nodes that are all in range of each other. */
  createCrowd(nodeCount: number): TestNode[] {
    const nodes = Array.from({ length: nodeCount }, () => this.createNode());
    nodes.forEach((node, index) =>
      nodes.slice(0, index).forEach((other) => this.setInRange(node, other, true)),
    );
    return nodes;
  }

  setInRange(first: { phone: SimulatedPhone }, second: { phone: SimulatedPhone }, isInRange: boolean): void {
    this.network.setInRange(first.phone, second.phone, isInRange);
  }

  /** Advances the clock until `condition` holds, and throws after `timeoutMs` of simulated time. */
  async waitUntil(condition: () => boolean, timeoutMs = 60 * SECOND_MS): Promise<void> {
    for (let elapsedMs = 0; !condition(); elapsedMs += POLL_INTERVAL_MS) {
      if (elapsedMs >= timeoutMs) throw new Error(`The condition was still false after ${timeoutMs} ms`);
      await this.clock.advanceBy(POLL_INTERVAL_MS);
    }
  }
}
