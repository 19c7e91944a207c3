import { BleMeshTransport } from '../../src/lib/mesh/ble/BleMeshTransport';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/lib/system/durations';
import { createSignedAlert } from '../signedFixtures';
import { BleTestMesh } from './BleTestMesh';
import type { TestNode } from './BleTestMesh';
import { measureRetainedSize } from './measureRetainedSize';

const ALERT = createSignedAlert();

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
