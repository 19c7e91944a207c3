import { MAX_HELD_LINKS, MAX_HELD_OUTBOUND_LINKS } from '../../src/lib/mesh/ble/constants';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/lib/system/durations';
import { createSignedAlert } from '../signedFixtures';
import { BleTestMesh } from './BleTestMesh';
import type { TestNode } from './BleTestMesh';

const ALERT = createSignedAlert();

function countAttempts(nodes: TestNode[]): number {
  return nodes.reduce((count, { phone }) => count + phone.counters.connectAttemptCount, 0);
}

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
