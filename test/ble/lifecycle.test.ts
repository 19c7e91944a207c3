import { BleMeshTransport } from '../../src/lib/mesh/ble/BleMeshTransport';
import { MAX_HELD_LINKS, MAX_HELD_OUTBOUND_LINKS } from '../../src/lib/mesh/ble/constants';
import type { PeerEvent } from '../../src/lib/mesh/MeshTransport';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/lib/system/durations';
import { createSignedAlert } from '../signedFixtures';
import { BleTestMesh } from './BleTestMesh';
import type { TestNode } from './BleTestMesh';
import { measureRetainedSize } from './measureRetainedSize';

const ALERT = createSignedAlert();

function recordPeerEvents({ transport }: TestNode): PeerEvent[] {
  const events: PeerEvent[] = [];
  transport.onPeer((event) => events.push(event));
  return events;
}

function countAttempts(nodes: TestNode[]): number {
  return nodes.reduce((count, { phone }) => count + phone.counters.connectAttemptCount, 0);
}

function measureScanSeconds({ phone, central }: TestNode): number {
  central.updateScanTime();
  return phone.counters.scanTimeMs / SECOND_MS;
}

describe('availability', () => {
  it('does not use the radio before start', () => {
    const { network } = new BleTestMesh();
    const { central, peripheral, clock } = network.createPhone().launchApp();
    const spies = [
      jest.spyOn(central, 'onState'),
      jest.spyOn(central, 'startScan'),
      jest.spyOn(central, 'stopScan'),
      jest.spyOn(peripheral, 'advertise'),
      jest.spyOn(peripheral, 'onWrite'),
      jest.spyOn(peripheral, 'stop'),
    ];
    const transport = new BleMeshTransport({
      central,
      peripheral,
      clock,
      random: network.random,
      logError: jest.fn(),
    });

    transport.setScanMode('foreground');
    transport.setInventoryDigest(Uint8Array.of(1, 2, 3, 4, 5, 6, 7, 8), true);
    transport.requestScan();
    transport.stop();

    for (const spy of spies) expect(spy).not.toHaveBeenCalled();
  });

  it.each(['off', 'denied', 'unsupported'] as const)(
    'is unavailable while Bluetooth is %s',
    async (reason) => {
      const mesh = new BleTestMesh();
      const node = mesh.createNode();
      await mesh.clock.advanceBy(SECOND_MS);

      node.phone.setBluetoothState(reason);

      expect(node.transport.getStatus()).toEqual({ state: 'unavailable', reason });
    },
  );

  it('starts when Bluetooth, off at launch, is switched on', async () => {
    const mesh = new BleTestMesh();
    const [a, b] = mesh.createLine(2);
    b.phone.setBluetoothState('off');
    a.inventory.publish(ALERT);
    await mesh.clock.advanceBy(HOUR_MS);
    const hopsWhileOff = b.inventory.getHops(ALERT);

    b.phone.setBluetoothState('on');
    await mesh.clock.advanceBy(MINUTE_MS);

    expect([hopsWhileOff, b.inventory.getHops(ALERT)]).toEqual([undefined, 1]);
  });

  it('works as a central on a phone that cannot advertise, and logs that once', async () => {
    const mesh = new BleTestMesh();
    const logError = jest.fn();
    const [a, b] = [mesh.createNode({ canAdvertise: false, logError }), mesh.createNode()];
    mesh.setInRange(a, b, true);

    a.inventory.publish(ALERT);
    await mesh.clock.advanceBy(HOUR_MS);

    expect(b.inventory.getHops(ALERT)).toBe(1);
    expect(logError).toHaveBeenCalledTimes(1);
  });

  it('keeps connecting after the clock is set back', async () => {
    const mesh = new BleTestMesh();
    const [a, b] = [mesh.createNode(), mesh.createNode()];
    await mesh.clock.advanceBy(MINUTE_MS);
    a.clock.skewMs = b.clock.skewMs = -DAY_MS;

    mesh.setInRange(a, b, true);
    a.inventory.publish(ALERT);
    await mesh.clock.advanceBy(MINUTE_MS);

    expect(b.inventory.getHops(ALERT)).toBe(1);
  });
});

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

describe('links', () => {
  it('holds at most 3 outbound links and 6 in all, and one for each pair', async () => {
    const mesh = new BleTestMesh();
    const crowd = mesh.createCrowd(20);

    await mesh.clock.advanceBy(10 * MINUTE_MS);

    for (const { phone } of crowd) {
      const connections = [...phone.connections];
      const outboundConnections = connections.filter(({ centralPhone }) => centralPhone === phone);
      expect(outboundConnections.length).toBeLessThanOrEqual(MAX_HELD_OUTBOUND_LINKS);
      expect(connections.length).toBeLessThanOrEqual(MAX_HELD_LINKS);
      expect(new Set(connections.map((connection) => connection.getRemotePhone(phone))).size).toBe(
        connections.length,
      );
    }
  });

  it('makes no connection attempt in a settled crowd', async () => {
    const mesh = new BleTestMesh({ repeatsAdvertisements: true });
    const crowd = mesh.createCrowd(10);
    await mesh.clock.advanceBy(10 * MINUTE_MS);
    const attemptCount = countAttempts(crowd);

    await mesh.clock.advanceBy(HOUR_MS);

    expect(countAttempts(crowd)).toBe(attemptCount);
  });

  it('backs off from a peer that it can never connect to', async () => {
    const mesh = new BleTestMesh({ connectFailureRate: 1 });
    const [a] = mesh.createLine(2);

    await mesh.clock.advanceBy(HOUR_MS);

    expect(countAttempts([a])).toBeLessThan(60);
  });

  it('backs off when digests differ for good', async () => {
    const mesh = new BleTestMesh();
    const [relayOffNode, ...others] = mesh.createCrowd(10);
    relayOffNode.inventory.setRelayEnabled(false);
    relayOffNode.inventory.publish(ALERT);

    await mesh.clock.advanceBy(HOUR_MS);

    // Without a backoff each phone would dial in every one of its 120 scan windows.
    expect(countAttempts(others) / others.length).toBeLessThan(20);
  });

  it('sends a broadcast on every link', async () => {
    const mesh = new BleTestMesh();
    const [a, b, c] = mesh.createLine(3);
    await mesh.clock.advanceBy(MINUTE_MS);
    const packets: Uint8Array[] = [];
    for (const { transport } of [a, c]) transport.onPacket((packet) => packets.push(packet));

    b.transport.broadcast(Uint8Array.of(7));
    await mesh.clock.advanceBy(SECOND_MS);

    expect(packets).toEqual([Uint8Array.of(7), Uint8Array.of(7)]);
  });
});

describe('after 24 hours with changing peers', () => {
  let mesh: BleTestMesh;
  let nodes: TestNode[];
  let initialSizes: number[];

  const measureSizes = () =>
    nodes.map(({ transport, relay, central, peripheral, clock, inventory }) =>
      measureRetainedSize([transport, relay], [central, peripheral, clock, inventory, mesh.network.random]),
    );

  beforeAll(async () => {
    mesh = new BleTestMesh({ frameLossRate: 0.02, connectFailureRate: 0.3 });
    nodes = Array.from({ length: 12 }, (_, index) =>
      mesh.createNode({ platform: index % 4 === 0 ? 'ios' : 'android', mtu: index % 3 === 0 ? 23 : 247 }),
    );
    await mesh.clock.advanceBy(MINUTE_MS);
    initialSizes = measureSizes();

    const { random } = mesh.network;
    const pickNode = () => nodes[Math.floor(random.generateFraction() * nodes.length)];
    for (let minute = 0; minute < DAY_MS / MINUTE_MS; minute++) {
      pickNode().phone.position = { x: 250 * random.generateFraction(), y: 0 };
      mesh.network.applyPositions(100);
      if (minute % 10 === 0)
        pickNode().phone.setBluetoothState(random.generateFraction() < 0.2 ? 'off' : 'on');
      if (minute % 180 === 0) {
        pickNode().inventory.publish(
          createSignedAlert({ issuedAt: new Date(mesh.clock.getTimeMs()).toISOString() }),
        );
      }
      await mesh.clock.advanceBy(MINUTE_MS);
    }

    // Everyone leaves. The iPhones are unlocked so that their timers run.
    nodes.forEach(({ phone }, index) => {
      phone.position = { x: 1_000 * index, y: 0 };
      phone.setBluetoothState('on');
      phone.setForeground(true);
    });
    mesh.network.applyPositions(100);
    await mesh.clock.advanceBy(20 * MINUTE_MS);
  });

  it('has leaked no connection', () => {
    expect(nodes.map(({ central }) => central.getClientCount())).toEqual(nodes.map(() => 0));
    expect(nodes.map(({ transport }) => transport.getNearbyPeerCount())).toEqual(nodes.map(() => 0));
  });

  it('has leaked no timer', () => {
    // What remains is the rotation of the peer id, and the opening and closing of a scan window.
    for (const { clock } of nodes) expect(clock.getPendingTimerCount()).toBeLessThanOrEqual(3);
  });

  it('has leaked no buffer', () => {
    // The allowance is for the 8 alerts of the day and the peers of the last 5 minutes.
    measureSizes().forEach((size, index) => expect(size - initialSizes[index]).toBeLessThan(500));
  });
});

describe('stop', () => {
  it('releases every connection and timer', async () => {
    const mesh = new BleTestMesh();
    const [node] = mesh.createCrowd(8);
    await mesh.clock.advanceBy(6 * SECOND_MS);

    node.transport.stop();
    await mesh.clock.advanceBy(0);

    expect([
      node.phone.connections.size,
      node.central.getClientCount(),
      node.clock.getPendingTimerCount(),
    ]).toEqual([0, 0, 0]);
  });
});
