import type { PeerEvent } from '../../src/lib/mesh/MeshTransport';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/lib/system/durations';
import { createSignedAlert } from '../signedFixtures';
import { BleTestMesh } from './BleTestMesh';
import type { TestNode } from './BleTestMesh';

const ALERT = createSignedAlert();

function recordPeerEvents({ transport }: TestNode): PeerEvent[] {
  const events: PeerEvent[] = [];
  transport.onPeer((event) => events.push(event));
  return events;
}

function measureScanSeconds({ phone, central }: TestNode): number {
  central.updateScanTime();
  return phone.counters.scanTimeMs / SECOND_MS;
}

describe('nearby peers', () => {
  it('drops a departed peer from the count at both ends of the link', async () => {
    const mesh = new BleTestMesh();
    const nodes = mesh.createLine(2);
    const readCounts = () => nodes.map(({ transport }) => transport.getNearbyPeerCount());
    await mesh.clock.advanceBy(MINUTE_MS);
    const countsInRange = readCounts();

    mesh.setInRange(nodes[0], nodes[1], false);
    await mesh.clock.advanceBy(90 * SECOND_MS);

    expect([countsInRange, readCounts()]).toEqual([
      [1, 1],
      [0, 0],
    ]);
  });

  it('drops a departed central that never advertised, at its next keepalive', async () => {
    const mesh = new BleTestMesh();
    const [android, iphone] = [mesh.createNode(), mesh.createNode({ platform: 'ios' })];
    mesh.setInRange(android, iphone, true);
    await mesh.waitUntil(() => android.transport.getNearbyPeerCount() === 1, 5 * MINUTE_MS);

    mesh.setInRange(android, iphone, false);
    await mesh.clock.advanceBy(6 * MINUTE_MS);

    expect(android.transport.getNearbyPeerCount()).toBe(0);
  });

  it.each(['android', 'ios'] as const)(
    'counts a linked %s peer once while its id rotates',
    async (platform) => {
      const mesh = new BleTestMesh();
      const [a, b] = [mesh.createNode(), mesh.createNode({ platform, scanMode: 'foreground' })];
      mesh.setInRange(a, b, true);
      await mesh.clock.advanceBy(5 * MINUTE_MS);
      const onNearbyPeerCount = jest.fn();
      a.transport.onNearbyPeerCount(onNearbyPeerCount);

      await mesh.clock.advanceBy(HOUR_MS);

      expect(a.transport.getNearbyPeerCount()).toBe(1);
      expect(onNearbyPeerCount).not.toHaveBeenCalled();
    },
  );

  it('reports a sighting with its RSSI and the prefix of the peer id', async () => {
    const mesh = new BleTestMesh();
    const [a, b] = mesh.createLine(2);
    b.phone.position = { x: 10, y: 0 };
    const events = recordPeerEvents(a);

    await mesh.clock.advanceBy(3 * SECOND_MS);

    expect(events).toContainEqual({
      type: 'sighted',
      peerId: b.transport.getPeerId().slice(0, 6),
      rssi: -75,
    });
  });

  it('reports a repeating advertisement at most every 5 seconds', async () => {
    const mesh = new BleTestMesh({ repeatsAdvertisements: true });
    const [a] = mesh.createLine(2, { scanMode: 'foreground' });
    await mesh.clock.advanceBy(MINUTE_MS);
    const events = recordPeerEvents(a);

    await mesh.clock.advanceBy(MINUTE_MS);

    expect(events.length).toBeLessThanOrEqual(12);
  });

  it('takes a new peer id every 15 minutes', async () => {
    const mesh = new BleTestMesh();
    const { transport } = mesh.createNode();
    const peerIds = new Set<string>();

    for (let index = 0; index < 4; index++) {
      await mesh.clock.advanceBy(15 * MINUTE_MS);
      peerIds.add(transport.getPeerId());
    }

    expect(peerIds.size).toBe(4);
  });
});

describe('scanning', () => {
  it.each([
    { platform: 'android', scanMode: 'foreground', expectedSeconds: 3_600 },
    { platform: 'android', scanMode: 'balanced', expectedSeconds: 1_200 },
    { platform: 'android', scanMode: 'saver', expectedSeconds: 300 },
    { platform: 'ios', scanMode: 'saver', expectedSeconds: 3_600 },
  ] as const)(
    'scans $expectedSeconds s an hour on $platform in $scanMode',
    async ({ expectedSeconds, ...options }) => {
      const mesh = new BleTestMesh();
      const node = mesh.createNode(options);

      await mesh.clock.advanceBy(HOUR_MS);

      expect(measureScanSeconds(node)).toBe(expectedSeconds);
    },
  );

  it('opens a window at once for a new alert', async () => {
    const mesh = new BleTestMesh();
    const node = mesh.createNode({ scanMode: 'saver' });
    await mesh.clock.advanceBy(MINUTE_MS);

    node.inventory.publish(ALERT);

    expect(node.central.isScanning()).toBe(true);
  });

  it("stays within Android's limit on scan starts", async () => {
    const mesh = new BleTestMesh();
    const { phone, transport } = mesh.createNode();

    for (let index = 0; index < 100; index++) {
      transport.setScanMode(index % 2 === 0 ? 'foreground' : 'balanced');
      phone.setBluetoothState(index % 7 === 0 ? 'off' : 'on');
      transport.requestScan();
      await mesh.clock.advanceBy(SECOND_MS);
    }

    expect(phone.counters.ignoredScanCount).toBe(0);
  });

  it.each(['android', 'ios'] as const)('scans again on %s after a scan has failed', async (platform) => {
    const mesh = new BleTestMesh({ iosWakeDurationMs: MINUTE_MS });
    const node = mesh.createNode({ platform, logError: () => {} });
    jest
      .spyOn(node.central, 'startScan')
      .mockImplementationOnce((_, onError) => onError(new Error('Scan failed')));

    await mesh.clock.advanceBy(31 * SECOND_MS);

    expect(node.central.isScanning()).toBe(true);
  });
});
