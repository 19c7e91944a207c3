import { FakeMesh } from '../../../test/FakeMesh';
import { generatePeerId } from '../../../test/mesh/FakeMeshTransport';
import { MemoryInventory } from '../../../test/mesh/MemoryInventory';
import { SeededRandom } from '../../../test/SeededRandom';
import {
  createSignedAlert,
  createSignedCancellation,
  createTestIssuer,
  DEFAULT_ISSUER,
} from '../../../test/signedFixtures';
import { VirtualClock } from '../../../test/VirtualClock';
import type { Alert } from '../alerts/alert';
import { hashMeshItem } from '../crypto/canonicalJson';
import { MINUTE_MS, SECOND_MS } from '../system/durations';
import { MAX_REQUESTS_PER_LINK, MAX_VERIFICATIONS_PER_SECOND, REQUEST_TIMEOUT_MS } from './constants';
import { MeshRelay } from './MeshRelay';
import { decodePacket, encodeAlertPacket, encodePacket } from './packetCodec';
import type { Packet } from './packetCodec';

let clock: VirtualClock;
let mesh: FakeMesh;

beforeEach(() => {
  clock = new VirtualClock();
  mesh = new FakeMesh(clock);
});

function createNode(name: string, ...neighborNames: string[]) {
  const transport = mesh.createTransport(name);
  const inventory = new MemoryInventory(clock);
  const relay = new MeshRelay({ transport, inventory, clock, random: new SeededRandom(1) });
  relay.start();
  transport.start();
  for (const neighborName of neighborNames) mesh.setInRange(name, neighborName, true);
  return { transport, inventory, relay };
}

/** A peer without a relay, which sends only what the test tells it to. */
function createScriptedPeer(name: string, neighborName: string) {
  const transport = mesh.createTransport(name);
  const packets: Packet[] = [];
  transport.onPacket((bytes) => packets.push(decodePacket(bytes)!));
  transport.start();
  mesh.setInRange(name, neighborName, true);
  return {
    transport,
    listPackets: (type: Packet['type']) => packets.filter((packet) => packet.type === type),
    sendPacket: (packet: Packet) => transport.broadcast(encodePacket(packet)),
    offerAlert: (alert: Alert) =>
      transport.broadcast(
        encodePacket({ type: 'offer', entries: [{ hash: hashMeshItem(alert), priority: 2 }] }),
      ),
    sendAlert: (alert: Alert) =>
      transport.broadcast(encodeAlertPacket({ alert, hops: 1, senderDeviceId: generatePeerId() })),
  };
}

const ISSUER_KEY = DEFAULT_ISSUER.issuerKey;
const ALERT = createSignedAlert();
const TAMPERED_ALERT = { ...ALERT, body: 'All clear.' };
const REQUEST_FOR_ALERT: Packet = { type: 'request', hashes: [hashMeshItem(ALERT)] };

/** Copies of one signed alert with distinct signatures, since signing thousands would take seconds. */
function createBacklog(alertCount: number): Alert[] {
  const original = createSignedAlert({ severity: 'low' });
  const random = new SeededRandom(alertCount);
  return Array.from({ length: alertCount }, () => {
    const id = random.generateUuid();
    return { ...original, id, signature: `${original.id}:${id}` };
  });
}

describe('spreading items', () => {
  it('carries an alert and its key over two hops to a phone that knows neither', async () => {
    const [a, , c] = [createNode('a'), createNode('b', 'a'), createNode('c', 'b')];

    a.inventory.publish(ISSUER_KEY, ALERT);
    await clock.advanceBy(SECOND_MS);

    expect(c.inventory.getHops(ALERT)).toBe(2);
  });

  it('syncs both ways over one new link', async () => {
    const [a, b] = [createNode('a'), createNode('b')];
    const otherAlert = createSignedAlert();
    a.inventory.publish(ISSUER_KEY, ALERT);
    b.inventory.publish(ISSUER_KEY, otherAlert);

    mesh.setInRange('a', 'b', true);
    await clock.advanceBy(SECOND_MS);

    expect([a.inventory.getHops(otherAlert), b.inventory.getHops(ALERT)]).toEqual([1, 1]);
  });

  it('receives an alert once when several peers offer it', async () => {
    for (const name of ['a', 'b', 'c']) createNode(name).inventory.publish(ISSUER_KEY, ALERT);

    const receiver = createNode('receiver', 'a', 'b', 'c');
    await clock.advanceBy(MINUTE_MS);

    expect(receiver.inventory.outcomes).toEqual(['accepted', 'accepted']);
  });

  it('records a relay for each delivered alert', async () => {
    const [a] = [createNode('a'), createNode('b', 'a'), createNode('c', 'a')];

    a.inventory.publish(ISSUER_KEY, ALERT);
    await clock.advanceBy(SECOND_MS);

    expect(a.inventory.relayedAlertIds).toEqual([ALERT.id, ALERT.id]);
  });

  it('sends no inventory to a peer with the same digest', async () => {
    const [a, b] = [createNode('a'), createNode('b')];
    a.inventory.publish(ISSUER_KEY, ALERT);
    b.inventory.publish(ALERT, ISSUER_KEY);
    b.inventory.deleteAlert(ALERT.id);
    const packetTypes: unknown[] = [];
    b.transport.onPacket((bytes) => packetTypes.push(decodePacket(bytes)?.type));

    mesh.setInRange('a', 'b', true);
    await clock.advanceBy(SECOND_MS);

    expect(packetTypes).toEqual(['digest']);
  });

  it('does not offer an alert back to the peer that offered it', async () => {
    createNode('a').inventory.publish(ISSUER_KEY);
    createNode('origin').inventory.publish(ALERT);
    const peer = createScriptedPeer('peer', 'a');

    peer.offerAlert(ALERT);
    peer.sendAlert(ALERT);
    await clock.advanceBy(SECOND_MS);

    expect(peer.listPackets('offer')).toEqual([]);
  });

  it('receives but passes nothing on while relay is off', async () => {
    const [a, b, c] = [createNode('a'), createNode('b', 'a'), createNode('c', 'b')];
    b.inventory.setRelayEnabled(false);

    a.inventory.publish(ISSUER_KEY, ALERT);
    await clock.advanceBy(MINUTE_MS);

    expect([b.inventory.getHops(ALERT), c.inventory.getHops(ALERT)]).toEqual([1, undefined]);
  });

  it('offers what it withheld once relay is switched on', async () => {
    const [a, b] = [createNode('a'), createNode('b', 'a')];
    a.inventory.setRelayEnabled(false);
    a.inventory.publish(ISSUER_KEY, ALERT);
    await clock.advanceBy(MINUTE_MS);

    a.inventory.setRelayEnabled(true);
    await clock.advanceBy(SECOND_MS);

    expect(b.inventory.getHops(ALERT)).toBe(1);
  });

  it('leaves no timer after it stops', async () => {
    const node = createNode('a');
    createScriptedPeer('peer', 'a').offerAlert(ALERT);
    await clock.advanceBy(SECOND_MS);

    node.relay.stop();

    expect(clock.getPendingTimerCount()).toBe(0);
  });
});

describe('order', () => {
  it('sends cancellations, then by severity, then the newest', async () => {
    const cancellation = createSignedCancellation(createSignedAlert({ severity: 'low' }));
    const critical = createSignedAlert({ severity: 'critical' });
    const newerHigh = createSignedAlert({ severity: 'high', issuedAt: '2027-03-01T08:59:00Z' });
    const olderHigh = createSignedAlert({ severity: 'high', issuedAt: '2027-03-01T08:00:00Z' });
    createNode('a').inventory.publish(olderHigh, newerHigh, critical, cancellation, ISSUER_KEY);

    const b = createNode('b', 'a');
    await clock.advanceBy(SECOND_MS);

    expect(b.inventory.listAlerts().map(({ alert }) => alert)).toEqual([
      cancellation,
      critical,
      newerHigh,
      olderHigh,
    ]);
  });

  it('lets a new Critical alert overtake a backlog of 5,000', async () => {
    const a = createNode('a');
    a.inventory.publish(ISSUER_KEY, ...createBacklog(5_000));
    const b = createNode('b', 'a');
    await clock.advanceBy(2 * SECOND_MS);
    const critical = createSignedAlert({ severity: 'critical' });

    a.inventory.publish(critical);
    await clock.advanceBy(SECOND_MS);

    expect(b.inventory.getHops(critical)).toBe(1);
  });

  it('transfers a backlog that spans several inventory pages', async () => {
    createNode('a').inventory.publish(ISSUER_KEY, ...createBacklog(300));

    const b = createNode('b', 'a');
    await clock.advanceBy(MINUTE_MS);

    expect(b.inventory.outcomes).toEqual(Array(301).fill('accepted'));
  });
});

describe('redelivery', () => {
  it('delivers an alert to one peer at most once in 10 minutes', async () => {
    createNode('a').inventory.publish(ISSUER_KEY, ALERT);
    const peer = createScriptedPeer('peer', 'a');
    const deliveryCounts: number[] = [];

    for (const delayMs of [9 * MINUTE_MS, 2 * MINUTE_MS, SECOND_MS]) {
      peer.sendPacket(REQUEST_FOR_ALERT);
      await clock.advanceBy(delayMs);
      deliveryCounts.push(peer.listPackets('alert').length);
    }

    expect(deliveryCounts).toEqual([1, 1, 2]);
  });

  it('does not count a failed transfer', async () => {
    const a = createNode('a');
    a.inventory.publish(ISSUER_KEY, ALERT);
    const peer = createScriptedPeer('peer', 'a');
    jest.spyOn(a.transport, 'send').mockResolvedValueOnce(false);
    peer.sendPacket(REQUEST_FOR_ALERT);
    await clock.advanceBy(SECOND_MS);

    peer.sendPacket(REQUEST_FOR_ALERT);
    await clock.advanceBy(SECOND_MS);

    expect(peer.listPackets('alert')).toHaveLength(1);
  });

  it('requests an alert with an unknown key again once the key is known', async () => {
    const issuer = createTestIssuer();
    const alert = createSignedAlert({}, issuer);
    createNode('holder').inventory.publish(alert);
    const receiver = createNode('receiver', 'holder');
    await clock.advanceBy(SECOND_MS);

    createNode('keyHolder', 'receiver').inventory.publish(issuer.issuerKey);
    await clock.advanceBy(20 * MINUTE_MS);

    expect(receiver.inventory.outcomes).toEqual(['unknownKey', 'accepted', 'accepted']);
  });

  it('requests an alert with an unknown key again after the inventory has discarded it', async () => {
    const issuer = createTestIssuer();
    const alert = createSignedAlert({}, issuer);
    createNode('holder').inventory.publish(alert);
    const receiver = createNode('receiver', 'holder');
    await clock.advanceBy(SECOND_MS);
    const isStored = jest.spyOn(receiver.inventory, 'isStored').mockReturnValue(true);
    await clock.advanceBy(2 * MINUTE_MS);

    isStored.mockRestore();
    receiver.inventory.publish(issuer.issuerKey);
    await clock.advanceBy(20 * MINUTE_MS);

    expect(receiver.inventory.getHops(alert)).toBe(1);
  });

  it('does not request a deleted alert', async () => {
    const a = createNode('a');
    a.inventory.publish(ISSUER_KEY, ALERT);
    a.inventory.deleteAlert(ALERT.id);
    const peer = createScriptedPeer('peer', 'a');

    peer.offerAlert(ALERT);
    await clock.advanceBy(SECOND_MS);

    expect(peer.listPackets('request')).toEqual([]);
  });
});

describe('a misbehaving peer', () => {
  let receiver: ReturnType<typeof createNode>;
  let peer: ReturnType<typeof createScriptedPeer>;

  beforeEach(() => {
    createNode('holder').inventory.publish(ISSUER_KEY, ALERT);
    receiver = createNode('receiver');
    receiver.inventory.publish(ISSUER_KEY);
    peer = createScriptedPeer('peer', 'receiver');
  });

  it('delays an alert that it withholds by one timeout', async () => {
    peer.offerAlert(ALERT);
    mesh.setInRange('holder', 'receiver', true);

    await clock.advanceBy(REQUEST_TIMEOUT_MS + SECOND_MS);

    expect(receiver.inventory.getHops(ALERT)).toBe(1);
  });

  it('cannot block a genuine hash by sending junk under it', async () => {
    peer.offerAlert(ALERT);
    peer.sendAlert(TAMPERED_ALERT);
    mesh.setInRange('holder', 'receiver', true);

    await clock.advanceBy(SECOND_MS);

    expect(receiver.inventory.outcomes).toEqual(['invalid', 'accepted']);
  });

  it('is not asked again for an invalid item', async () => {
    peer.sendAlert(TAMPERED_ALERT);
    await clock.advanceBy(SECOND_MS);

    peer.offerAlert(TAMPERED_ALERT);
    await clock.advanceBy(SECOND_MS);

    expect(peer.listPackets('request')).toEqual([]);
  });

  it('gets no invalid item offered onward', async () => {
    const observer = createScriptedPeer('observer', 'receiver');

    peer.sendAlert(TAMPERED_ALERT);
    await clock.advanceBy(SECOND_MS);

    expect(observer.listPackets('offer')).toEqual([]);
  });

  it('loses its link at the third invalid signature', async () => {
    const peerCounts: number[] = [];

    for (const body of ['One', 'Two', 'Three']) {
      peer.sendAlert({ ...ALERT, body });
      await clock.advanceBy(SECOND_MS);
      peerCounts.push(receiver.transport.getNearbyPeerCount());
    }

    expect(peerCounts).toEqual([1, 1, 0]);
  });

  it('gets a bounded number of requests for the hashes that it invents', async () => {
    const entries = createBacklog(100).map((alert) => ({ hash: hashMeshItem(alert), priority: 0 }));

    peer.sendPacket({ type: 'offer', entries });
    await clock.advanceBy(SECOND_MS);

    const hashes = entries.slice(0, MAX_REQUESTS_PER_LINK).map(({ hash }) => hash);
    expect(peer.listPackets('request')).toEqual([{ type: 'request', hashes }]);
  });

  it('gets a bounded number of verifications per second', async () => {
    const ingestAlert = jest.spyOn(receiver.inventory, 'ingestAlert').mockResolvedValue('unknownKey');

    for (const alert of createBacklog(200)) peer.sendAlert(alert);
    await clock.advanceBy(SECOND_MS);

    expect(ingestAlert).toHaveBeenCalledTimes(MAX_VERIFICATIONS_PER_SECOND);
  });
});
