import { Decoder, Encoder } from '@msgpack/msgpack';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { Alert, IssuerKey } from '../alerts/alert';
import { MESH_ITEM_HASH_BYTE_COUNT } from '../crypto/canonicalJson';
import {
  MAX_HASHES_PER_PACKET,
  MAX_HOP_COUNT,
  MAX_PACKET_BYTE_COUNT,
  PACKET_VERSION,
  PEER_ID_BYTE_COUNT,
} from './constants';
import { ALERT_LAYOUT, ISSUER_KEY_LAYOUT, packFields, unpackFields } from './signedFieldCodec';

export interface MeshPacket {
  version: typeof PACKET_VERSION;
  alert: Alert;
  hops: number;
  senderDeviceId: string;
}

export interface OfferEntry {
  hash: string;
  /** The result of `getItemPriority`. Lower is more urgent. */
  priority: number;
}

export type ItemPacket = ({ type: 'alert' } & MeshPacket) | { type: 'issuerKey'; issuerKey: IssuerKey };

export type Packet =
  | { type: 'digest'; digest: string }
  /** An inventory page lists what the sender already held; an offer lists what it has just gained. */
  | { type: 'inventory' | 'offer'; entries: OfferEntry[] }
  | { type: 'request'; hashes: string[] }
  | ItemPacket;

const TYPE_CODES = { digest: 0, inventory: 1, offer: 2, request: 3, alert: 4, issuerKey: 5 } as const;
const OFFER_ENTRY_BYTE_COUNT = 1 + MESH_ITEM_HASH_BYTE_COUNT;
const MAX_ARRAY_LENGTH = 32;

const encoder = new Encoder();
const decoder = new Decoder({ maxArrayLength: MAX_ARRAY_LENGTH, maxMapLength: 0, maxExtLength: 0 });

const bytesSchema = z.instanceof(Uint8Array);
const fieldsSchema = z.array(z.union([bytesSchema, z.string(), z.number(), z.boolean(), z.null()]));
// zod recognizes the second argument of `tuple` through Symbol.hasInstance, which Hermes ignores.
const envelopeSchema = z.tuple([z.literal(PACKET_VERSION), z.number()]).rest(z.unknown());
const hopsSchema = z.int().nonnegative();

function parseHex(value: unknown, byteCount: number): string {
  const bytes = bytesSchema.parse(value);
  if (bytes.length !== byteCount) {
    throw new RangeError(`Expected ${byteCount} bytes, received ${bytes.length}`);
  }
  return bytesToHex(bytes);
}

function splitRecords(value: unknown, recordByteCount: number): Uint8Array[] {
  const bytes = bytesSchema.parse(value);
  const recordCount = bytes.length / recordByteCount;
  if (!Number.isInteger(recordCount) || recordCount > MAX_HASHES_PER_PACKET) {
    throw new RangeError(`Expected 0 to ${MAX_HASHES_PER_PACKET} whole records, received ${recordCount}`);
  }
  return Array.from({ length: recordCount }, (_, index) =>
    bytes.subarray(index * recordByteCount, (index + 1) * recordByteCount),
  );
}

function parseOfferEntries(value: unknown): OfferEntry[] {
  return splitRecords(value, OFFER_ENTRY_BYTE_COUNT).map((record) => ({
    priority: record[0]!,
    hash: bytesToHex(record.subarray(1)),
  }));
}

function packBody(packet: Packet): unknown[] {
  switch (packet.type) {
    case 'digest':
      return [hexToBytes(packet.digest)];
    case 'inventory':
    case 'offer':
      return [
        Uint8Array.from(packet.entries.flatMap(({ hash, priority }) => [priority, ...hexToBytes(hash)])),
      ];
    case 'request':
      return [hexToBytes(packet.hashes.join(''))];
    case 'alert':
      return [packFields(packet.alert, ALERT_LAYOUT), packet.hops, hexToBytes(packet.senderDeviceId)];
    case 'issuerKey':
      return [packFields(packet.issuerKey, ISSUER_KEY_LAYOUT)];
  }
}

function unpackBody(typeCode: number, body: unknown[]): Packet | null {
  switch (typeCode) {
    case TYPE_CODES.digest:
      return { type: 'digest', digest: parseHex(body[0], MESH_ITEM_HASH_BYTE_COUNT) };
    case TYPE_CODES.inventory:
      return { type: 'inventory', entries: parseOfferEntries(body[0]) };
    case TYPE_CODES.offer:
      return { type: 'offer', entries: parseOfferEntries(body[0]) };
    case TYPE_CODES.request:
      return { type: 'request', hashes: splitRecords(body[0], MESH_ITEM_HASH_BYTE_COUNT).map(bytesToHex) };
    case TYPE_CODES.alert:
      return {
        type: 'alert',
        version: PACKET_VERSION,
        alert: unpackFields<Alert>(fieldsSchema.parse(body[0]), ALERT_LAYOUT),
        hops: Math.min(hopsSchema.parse(body[1]), MAX_HOP_COUNT),
        senderDeviceId: parseHex(body[2], PEER_ID_BYTE_COUNT),
      };
    case TYPE_CODES.issuerKey:
      return {
        type: 'issuerKey',
        issuerKey: unpackFields<IssuerKey>(fieldsSchema.parse(body[0]), ISSUER_KEY_LAYOUT),
      };
    default:
      return null;
  }
}

export function encodePacket(packet: Packet): Uint8Array {
  return encoder.encode([PACKET_VERSION, TYPE_CODES[packet.type], ...packBody(packet)]);
}

export function encodeAlertPacket(fields: Omit<MeshPacket, 'version'>): Uint8Array {
  return encodePacket({ type: 'alert', version: PACKET_VERSION, ...fields });
}

/** Returns null for a packet that is oversized, malformed, or of an unknown version or type. */
export function decodePacket(bytes: Uint8Array): Packet | null {
  if (bytes.length > MAX_PACKET_BYTE_COUNT) return null;
  try {
    const [, typeCode, ...body] = envelopeSchema.parse(decoder.decode(bytes));
    return unpackBody(typeCode, body);
  } catch {
    return null;
  }
}
