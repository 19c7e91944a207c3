import { encode } from '@msgpack/msgpack';
import { bytesToHex } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { LARGEST_ALERT } from '../../../test/mesh/largestAlert';
import { createRevocation, createSignedAlert } from '../../../test/signedFixtures';
import type { Alert } from '../alerts/alert';
import { MAX_HASHES_PER_PACKET, MAX_HOP_COUNT, MAX_PACKET_BYTE_COUNT } from './constants';
import { decodePacket, encodeAlertPacket, encodePacket } from './packetCodec';
import type { Packet } from './packetCodec';

const HASH = '0123456789abcdef';
const SENDER_ID = 'a1a2a3a4a5a6a7a8';
const ALERT = createSignedAlert();

function encodeAlert(alert: Alert, hops = 1): Uint8Array {
  return encodeAlertPacket({ alert, hops, senderDeviceId: SENDER_ID });
}

it.each<[Packet, string]>([
  [{ type: 'digest', digest: HASH }, `930100c408${HASH}`],
  [{ type: 'inventory', entries: [{ hash: HASH, priority: 5 }] }, `930101c40905${HASH}`],
  [{ type: 'offer', entries: [{ hash: HASH, priority: 2 }] }, `930102c40902${HASH}`],
  [{ type: 'request', hashes: [HASH] }, `930103c408${HASH}`],
])('encodes and decodes %j as documented', (packet, expectedHex) => {
  const bytes = encodePacket(packet);

  expect([bytesToHex(bytes), decodePacket(bytes)]).toEqual([expectedHex, packet]);
});

it('decodes an alert packet to a MeshPacket', () => {
  expect(decodePacket(encodeAlert(ALERT, 3))).toEqual({
    type: 'alert',
    version: 1,
    alert: ALERT,
    hops: 3,
    senderDeviceId: SENDER_ID,
  });
});

it('restores a key record', () => {
  const packet: Packet = { type: 'issuerKey', issuerKey: createRevocation() };

  expect(decodePacket(encodePacket(packet))).toEqual(packet);
});

it.each<[string, Partial<Alert>]>([
  ['a timestamp without milliseconds', { issuedAt: '2027-03-01T09:00:00Z' }],
  ['an uppercase UUID', { id: ALERT.id.toUpperCase() }],
  ['a long body that starts with U+FEFF', { body: `\uFEFF${'x'.repeat(400)}` }],
  ['a coordinate that needs 64 bits', { centerLat: 0.1 + 0.2 }],
])('keeps %s unchanged', (_, fields) => {
  const alert = { ...ALERT, ...fields };

  expect(decodePacket(encodeAlert(alert))).toMatchObject({ alert });
});

it('keeps any text unchanged, in any field', () => {
  const fieldNames = ['id', 'title', 'issuedAt', 'keyId', 'signature'];

  fc.assert(
    fc.property(fc.constantFrom(...fieldNames), fc.string({ unit: 'binary' }), (name, text) => {
      const alert = { ...ALERT, [name]: text };
      expect(decodePacket(encodeAlert(alert))).toMatchObject({ alert });
    }),
    { seed: 1 },
  );
});

it('fits the largest valid alert in one packet', () => {
  expect(encodeAlert(LARGEST_ALERT, MAX_HOP_COUNT).length).toBeLessThan(MAX_PACKET_BYTE_COUNT);
});

it('saturates an inflated hop count', () => {
  expect(decodePacket(encodeAlert(ALERT, Number.MAX_SAFE_INTEGER))).toMatchObject({ hops: MAX_HOP_COUNT });
});

it.each([
  ['an unknown version', encode([2, 0, new Uint8Array(8)])],
  ['an unknown type', encode([1, 99])],
  ['a partial hash', encode([1, 3, new Uint8Array(12)])],
  ['too many hashes', encode([1, 3, new Uint8Array(8 * (MAX_HASHES_PER_PACKET + 1))])],
  ['a negative hop count', encodeAlert(ALERT, -1)],
  ['a coordinate that is NaN', encodeAlert({ ...ALERT, centerLat: NaN })],
  ['over 4 KB', encodeAlert({ ...ALERT, body: 'x'.repeat(MAX_PACKET_BYTE_COUNT) })],
  ['a huge declared array', Uint8Array.of(0xdd, 0xff, 0xff, 0xff, 0xff)],
  ['no bytes', new Uint8Array()],
])('ignores a packet with %s', (_, bytes) => {
  expect(decodePacket(bytes)).toBeNull();
});

it('decodes a valid packet after a truncated one', () => {
  decodePacket(encodeAlert(ALERT).subarray(0, 100));

  expect(decodePacket(encodeAlert(ALERT))).toMatchObject({ alert: ALERT });
});
