import { hashMeshItem } from '../../src/lib/crypto/canonicalJson';
import {
  MAX_FRAME_SIZE,
  MAX_HELD_LINKS,
  MAX_KNOWN_PEERS,
  REASSEMBLY_TIMEOUT_MS,
} from '../../src/lib/mesh/ble/constants';
import { SEGMENT_HEADER_BYTE_COUNT } from '../../src/lib/mesh/ble/frameCodec';
import { MAX_HASHES_PER_PACKET, REQUEST_TIMEOUT_MS } from '../../src/lib/mesh/constants';
import type { LinkId } from '../../src/lib/mesh/MeshTransport';
import { encodeAlertPacket, encodePacket } from '../../src/lib/mesh/packetCodec';
import { MINUTE_MS, SECOND_MS } from '../../src/lib/system/durations';
import { MemoryInventory } from '../mesh/MemoryInventory';
import { SeededRandom } from '../SeededRandom';
import { createSignedAlert } from '../signedFixtures';
import { BleTestMesh } from './BleTestMesh';
import type { TestNode } from './BleTestMesh';
import { measureRetainedSize } from './measureRetainedSize';
import { FRAME_INTERVAL_MS } from './radioModel';
import { ScriptedCentral } from './ScriptedCentral';

const ALERT = createSignedAlert();
const FULL_PAYLOAD = new Uint8Array(MAX_FRAME_SIZE - SEGMENT_HEADER_BYTE_COUNT);
const TAG = 1;

let mesh: BleTestMesh;
let target: TestNode;
let genuinePeer: TestNode;
let random: SeededRandom;

beforeEach(async () => {
  mesh = new BleTestMesh({ connectFailureRate: 0 });
  random = new SeededRandom(7);
  [target, genuinePeer] = mesh.createLine(2);
  await mesh.clock.advanceBy(MINUTE_MS);
});

function drawInteger(limit: number): number {
  return Math.floor(random.generateFraction() * limit);
}

function measureTargetSize(): number {
  const { transport, relay, central, peripheral, clock, inventory } = target;
  return measureRetainedSize([transport, relay], [central, peripheral, clock, inventory]);
}

function repeatEvery(intervalMs: number, action: () => void): void {
  action();
  mesh.clock.scheduleTimeout(() => repeatEvery(intervalMs, action), intervalMs);
}

async function connectScriptedCentral(): Promise<ScriptedCentral> {
  const central = new ScriptedCentral(mesh, target);
  await central.connect();
  return central;
}

/** A linked peer with the production transport and no relay. */
async function linkPacketSender(): Promise<(packet: Uint8Array) => void> {
  const { phone, relay, transport } = mesh.createNode();
  relay.stop();
  let linkId: LinkId | undefined;
  transport.onPeer((event) => (linkId = event.type === 'linked' ? event.linkId : linkId));
  mesh.setInRange({ phone }, target, true);
  await mesh.waitUntil(() => linkId !== undefined);
  return (packet) => void transport.send(linkId, packet);
}

function createJunkOffer(): Uint8Array {
  const entries = Array.from({ length: MAX_HASHES_PER_PACKET }, () => ({
    hash: hashMeshItem({ id: random.generateUuid() }),
    priority: 0,
  }));
  return encodePacket({ type: 'offer', entries });
}

describe('random input', () => {
  it('never throws or grows beyond its bounds on random frames', async () => {
    const central = await connectScriptedCentral();
    const nextSequences = new Map<number, number>();
    let maxSize = 0;

    for (let index = 0; index < 20_000; index++) {
      // Uniformly random bytes would almost never get past the kind, the tag and the sequence number.
      const tag = drawInteger(10);
      const sequence = nextSequences.get(tag) ?? 0;
      const payload = random.generateBytes(drawInteger(FULL_PAYLOAD.length + 1));
      const choice = drawInteger(100);
      if (choice < 2) {
        central.openSession(tag);
        nextSequences.delete(tag);
      } else if (choice < 10) {
        central.writeBytes(payload);
      } else if (choice < 20) {
        central.writeBytes(Uint8Array.of(drawInteger(9), 0, tag, ...payload));
      } else {
        const kind = choice < 30 ? 'lastFragment' : 'fragment';
        central.writeFrame(tag, { kind, ack: drawInteger(3), sequence, payload });
        nextSequences.set(tag, (sequence + 1) % 256);
      }
      await mesh.clock.advanceBy(FRAME_INTERVAL_MS);
      if (index % 100 === 0) maxSize = Math.max(maxSize, measureTargetSize());
    }

    // Seven links, each with one packet in reassembly and one window out of order.
    expect(maxSize).toBeLessThan(7 * (4_096 + 8 * MAX_FRAME_SIZE));
  });

  it('never throws on mutated packets, and accepts none', async () => {
    const packet = encodeAlertPacket({ alert: ALERT, hops: 1, senderDeviceId: '00'.repeat(8) });
    const signedByteCount = packet.length - 11;
    const sendPacket = await linkPacketSender();
    jest.spyOn(target.transport, 'dropLink').mockImplementation(() => {});
    new MemoryInventory(mesh.clock).publish(ALERT);

    for (let index = 0; index < 2_000; index++) {
      const mutatedPacket = packet.slice();
      mutatedPacket[drawInteger(signedByteCount)] ^= 1 + drawInteger(255);
      sendPacket(mutatedPacket);
      await mesh.clock.advanceBy(100);
    }

    expect(new Set(target.inventory.outcomes)).toEqual(new Set(['invalid', 'unknownKey']));
  });

  it('keeps a bounded number of peers when advertisements are forged', async () => {
    const startScan = jest.spyOn(target.central, 'startScan');
    await mesh.waitUntil(() => startScan.mock.calls.length > 0);
    const [onAdvertisement] = startScan.mock.calls[0];

    for (let index = 0; index < 5_000; index++) {
      onAdvertisement({
        deviceId: `forged-${index}`,
        rssi: -50,
        manufacturerData: random.generateBytes(drawInteger(8)),
      });
    }
    await mesh.clock.advanceBy(0);

    expect(target.transport.getNearbyPeerCount()).toBeLessThanOrEqual(MAX_KNOWN_PEERS + 1);
  });
});

describe('limits', () => {
  it('closes a session whose packet exceeds 4 KB', async () => {
    const central = await connectScriptedCentral();
    central.openSession(TAG);

    for (let sequence = 0; sequence < 18; sequence++) {
      central.writeFrame(TAG, { kind: 'fragment', ack: 1, sequence, payload: FULL_PAYLOAD });
    }
    await mesh.clock.advanceBy(SECOND_MS);

    expect(central.listFrameKinds(TAG)).toContain('close');
  });

  it('closes a session that never completes its packet', async () => {
    const central = await connectScriptedCentral();
    central.openSession(TAG);
    central.writeFrame(TAG, { kind: 'fragment', ack: 1, sequence: 0, payload: FULL_PAYLOAD });
    await mesh.clock.advanceBy(REASSEMBLY_TIMEOUT_MS - SECOND_MS);
    const kindsBeforeTimeout = central.listFrameKinds(TAG);

    await mesh.clock.advanceBy(2 * SECOND_MS);

    expect(central.listFrameKinds(TAG).slice(kindsBeforeTimeout.length)).toEqual(['close']);
  });

  it('holds at most 6 inbound sessions', async () => {
    const central = await connectScriptedCentral();
    const tags = Array.from({ length: 10 }, (_, index) => index);

    for (const tag of tags) {
      central.openSession(tag);
      await mesh.clock.advanceBy(100);
    }
    await mesh.clock.advanceBy(SECOND_MS);

    expect(tags.filter((tag) => !central.listFrameKinds(tag).includes('close'))).toHaveLength(MAX_HELD_LINKS);
  });

  it('does not answer a second central that drew a tag in use', async () => {
    const central = await connectScriptedCentral();

    central.openSession(TAG);
    central.openSession(TAG);
    await mesh.clock.advanceBy(SECOND_MS);

    expect(central.listFrameKinds(TAG).filter((kind) => kind === 'accept')).toHaveLength(1);
  });
});

describe('a genuine alert from another peer', () => {
  it('arrives while a peer withholds it', async () => {
    const sendPacket = await linkPacketSender();
    sendPacket(encodePacket({ type: 'offer', entries: [{ hash: hashMeshItem(ALERT), priority: 0 }] }));
    await mesh.clock.advanceBy(100);

    genuinePeer.inventory.publish(ALERT);
    await mesh.clock.advanceBy(REQUEST_TIMEOUT_MS + SECOND_MS);

    expect(target.inventory.getHops(ALERT)).toBe(1);
  });

  it('arrives while a peer floods offers', async () => {
    const sendPacket = await linkPacketSender();
    repeatEvery(100, () => sendPacket(createJunkOffer()));
    await mesh.clock.advanceBy(20 * SECOND_MS);

    genuinePeer.inventory.publish(ALERT);
    await mesh.clock.advanceBy(SECOND_MS);

    expect(target.inventory.getHops(ALERT)).toBe(1);
  });

  it('arrives while a peer floods alerts with unknown keys', async () => {
    const sendPacket = await linkPacketSender();
    repeatEvery(30, () => {
      const alert = { ...ALERT, id: random.generateUuid(), keyId: 'ab'.repeat(16) };
      sendPacket(encodeAlertPacket({ alert, hops: 1, senderDeviceId: '00'.repeat(8) }));
    });
    await mesh.clock.advanceBy(20 * SECOND_MS);

    genuinePeer.inventory.publish(ALERT);
    await mesh.clock.advanceBy(SECOND_MS);

    expect(target.inventory.getHops(ALERT)).toBe(1);
  });

  it('arrives while a peer floods sessions', async () => {
    const central = await connectScriptedCentral();
    repeatEvery(FRAME_INTERVAL_MS, () => central.openSession(drawInteger(2 ** 16)));
    await mesh.clock.advanceBy(MINUTE_MS);

    genuinePeer.inventory.publish(ALERT);
    await mesh.clock.advanceBy(MINUTE_MS);

    expect(target.inventory.getHops(ALERT)).toBe(1);
  });
});
