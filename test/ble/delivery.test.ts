import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/lib/system/durations';
import { LARGEST_ALERT, LONGEST_NAME_ISSUER } from '../mesh/largestAlert';
import { createSignedAlert, createSignedCancellation } from '../signedFixtures';
import { START_TIME_MS } from '../VirtualClock';
import { BleTestMesh } from './BleTestMesh';
import type { TestNode } from './BleTestMesh';
import { startMeshApp } from './startMeshApp';

const ALERT = createSignedAlert();
const SEEDS = [1, 2, 3, 4, 5];

function listAlerts(node: TestNode) {
  return node.inventory.listAlerts().map(({ alert }) => alert);
}

describe('hops', () => {
  it.each([
    { nodeCount: 3, expectedHops: 2 },
    { nodeCount: 50, expectedHops: 49 },
  ])('counts $expectedHops hops along a line of $nodeCount phones', async ({ nodeCount, expectedHops }) => {
    const mesh = new BleTestMesh();
    const nodes = mesh.createLine(nodeCount);

    nodes[0].inventory.publish(ALERT);
    await mesh.clock.advanceBy(2 * MINUTE_MS);

    expect(nodes.at(-1).inventory.getHops(ALERT)).toBe(expectedHops);
  });

  it('crosses held links within a second, between the scan windows of Saver', async () => {
    const mesh = new BleTestMesh();
    const [a, , c] = mesh.createLine(3, { scanMode: 'saver' });
    await mesh.clock.advanceBy(5 * MINUTE_MS);

    a.inventory.publish(ALERT);
    await mesh.clock.advanceBy(SECOND_MS);

    expect(c.inventory.getHops(ALERT)).toBe(2);
  });

  it('reaches a crowd whose phones all hold their full number of links', async () => {
    const mesh = new BleTestMesh();
    const crowd = mesh.createCrowd(12);
    await mesh.clock.advanceBy(5 * MINUTE_MS);
    const addedNode = mesh.createNode();
    addedNode.inventory.publish(ALERT);

    mesh.setInRange(
      addedNode,
      crowd.find((node) => node.phone.connections.size === 6),
      true,
    );
    await mesh.clock.advanceBy(MINUTE_MS);

    expect(crowd.map(listAlerts)).toEqual(crowd.map(() => [ALERT]));
  });
});

describe('a poor link', () => {
  it.each([
    { name: 'MTU 23', mtu: 23, frameLossRate: 0 },
    { name: '20% frame loss', mtu: 247, frameLossRate: 0.2 },
    { name: 'MTU 23 and 20% frame loss', mtu: 23, frameLossRate: 0.2 },
  ])('carries the largest valid alert with $name', async ({ mtu, frameLossRate }) => {
    for (const seed of SEEDS) {
      const mesh = new BleTestMesh({ frameLossRate }, seed);
      const [a, b] = mesh.createLine(2, { mtu });

      a.inventory.publish(LONGEST_NAME_ISSUER.issuerKey, LARGEST_ALERT);
      await mesh.clock.advanceBy(2 * MINUTE_MS);

      expect(listAlerts(b)).toEqual([LARGEST_ALERT]);
    }
  });

  it('loses nothing when the link drops in the middle of a transfer', async () => {
    const mesh = new BleTestMesh();
    const [a, b] = mesh.createLine(2, { mtu: 23 });
    a.inventory.publish(LONGEST_NAME_ISSUER.issuerKey);
    await mesh.clock.advanceBy(MINUTE_MS);
    const halfwayByteCount = a.phone.counters.sentByteCount + 2_500;
    a.inventory.publish(LARGEST_ALERT);
    await mesh.waitUntil(() => a.phone.counters.sentByteCount > halfwayByteCount);

    mesh.setInRange(a, b, false);
    await mesh.clock.advanceBy(SECOND_MS);
    const alertsAtDrop = listAlerts(b);
    mesh.setInRange(a, b, true);
    await mesh.clock.advanceBy(MINUTE_MS);

    expect([alertsAtDrop, listAlerts(b)]).toEqual([[], [LARGEST_ALERT]]);
  });

  it.each(['android', 'ios'] as const)(
    'delivers to an %s central that missed the close of its link',
    async (platform) => {
      const mesh = new BleTestMesh({ connectFailureRate: 0 });
      const peripheral = mesh.createNode();
      const central = mesh.createNode({ platform, canAdvertise: false, logError: () => {} });
      let linkId = 0;
      peripheral.transport.onPeer((event) => (linkId = event.type === 'linked' ? event.linkId : linkId));
      mesh.setInRange(peripheral, central, true);
      await mesh.clock.advanceBy(2 * MINUTE_MS);
      jest.spyOn(peripheral.peripheral, 'notify').mockResolvedValueOnce();
      peripheral.transport.dropLink(linkId);

      peripheral.inventory.publish(ALERT);
      await mesh.clock.advanceBy(70 * SECOND_MS);

      expect(central.inventory.getHops(ALERT)).toBe(1);
    },
  );

  it('repairs a held link on which an offer went missing', async () => {
    const mesh = new BleTestMesh();
    const [a, b] = mesh.createLine(2);
    await mesh.clock.advanceBy(MINUTE_MS);
    jest.spyOn(a.transport, 'send').mockResolvedValueOnce(false);

    a.inventory.publish(ALERT);
    await mesh.clock.advanceBy(30 * MINUTE_MS);

    expect(listAlerts(b)).toEqual([ALERT]);
  });

  it('delivers to a phone whose app was killed and restarted', async () => {
    const mesh = new BleTestMesh();
    const [a, b] = mesh.createLine(2);
    await mesh.clock.advanceBy(MINUTE_MS);
    b.relay.stop();

    b.phone.killApp();
    a.inventory.publish(ALERT);
    startMeshApp(b.phone, b.inventory, 'balanced');
    await mesh.clock.advanceBy(MINUTE_MS);

    expect(listAlerts(b)).toEqual([ALERT]);
  });
});

describe('one peripheral', () => {
  it('serves four centrals at once without mixing their frames', async () => {
    const mesh = new BleTestMesh();
    const hub = mesh.createNode();
    // A phone that cannot advertise can only be the central of its link.
    const centrals = [23, 64, 185, 247].map((mtu) =>
      mesh.createNode({ mtu, canAdvertise: false, logError: () => {} }),
    );
    for (const central of centrals) mesh.setInRange(hub, central, true);
    await mesh.clock.advanceBy(2 * MINUTE_MS);
    const alerts = centrals.map((_, index) => createSignedAlert({ body: String(index).repeat(500) }));

    centrals.forEach((central, index) => central.inventory.publish(alerts[index]));
    await mesh.clock.advanceBy(30 * SECOND_MS);

    for (const node of [hub, ...centrals]) {
      expect(new Set(listAlerts(node))).toEqual(new Set(alerts));
      expect(node.inventory.outcomes).not.toContain('invalid');
    }
  });
});

describe('a phone that arrives an hour later', () => {
  it('gets every active alert, Critical first, and no expired or cancelled one', async () => {
    const mesh = new BleTestMesh();
    const [low, critical, medium, cancelled] = (['low', 'critical', 'medium', 'critical'] as const).map(
      (severity) => createSignedAlert({ severity }),
    );
    const expired = createSignedAlert({ expiresAt: new Date(START_TIME_MS + 30 * MINUTE_MS).toISOString() });
    const cancellation = createSignedCancellation(cancelled);
    const [issuer, relay] = mesh.createLine(2);
    issuer.inventory.publish(low, expired, critical, cancelled, medium);
    await mesh.clock.advanceBy(MINUTE_MS);
    issuer.inventory.publish(cancellation);
    await mesh.clock.advanceBy(HOUR_MS);
    relay.inventory.refreshSnapshot();

    const lateNode = mesh.createNode();
    mesh.setInRange(relay, lateNode, true);
    await mesh.clock.advanceBy(MINUTE_MS);

    expect(listAlerts(lateNode)).toEqual([cancellation, critical, medium, low]);
  });
});

describe('iPhones', () => {
  it('exchanges alerts both ways between an Android phone and a locked iPhone that runs no timer', async () => {
    const mesh = new BleTestMesh({ iosWakeDurationMs: 0, connectFailureRate: 0 });
    const [android, iphone] = [mesh.createNode(), mesh.createNode({ platform: 'ios' })];
    const iphoneAlert = createSignedAlert();
    android.inventory.publish(ALERT);
    iphone.inventory.publish(iphoneAlert);

    mesh.setInRange(android, iphone, true);
    await mesh.clock.advanceBy(2 * MINUTE_MS);

    expect([iphone.inventory.getHops(ALERT), android.inventory.getHops(iphoneAlert)]).toEqual([1, 1]);
  });

  it('wakes a locked iPhone with an alert after hours of silence', async () => {
    const mesh = new BleTestMesh();
    const [android, iphone] = [mesh.createNode(), mesh.createNode({ platform: 'ios' })];
    mesh.setInRange(android, iphone, true);
    await mesh.clock.advanceBy(3 * HOUR_MS);

    android.inventory.publish(ALERT);
    await mesh.clock.advanceBy(SECOND_MS);

    expect(iphone.inventory.getHops(ALERT)).toBe(1);
  });

  it('connects two locked iPhones through an Android phone', async () => {
    const mesh = new BleTestMesh();
    const [first, second] = mesh.createLine(2, { platform: 'ios' });
    const android = mesh.createNode();
    mesh.setInRange(android, first, true);
    mesh.setInRange(android, second, true);

    first.inventory.publish(ALERT);
    await mesh.clock.advanceBy(5 * MINUTE_MS);

    expect(second.inventory.getHops(ALERT)).toBe(2);
  });

  it('connects an open iPhone to a locked one', async () => {
    const mesh = new BleTestMesh();
    const open = mesh.createNode({ platform: 'ios', scanMode: 'foreground' });
    const locked = mesh.createNode({ platform: 'ios' });
    mesh.setInRange(open, locked, true);

    open.inventory.publish(ALERT);
    await mesh.clock.advanceBy(5 * MINUTE_MS);

    expect(locked.inventory.getHops(ALERT)).toBe(1);
  });
});
