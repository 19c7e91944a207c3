import { base64, hex, utf8 } from '@scure/base';
import type { Alert, IssuerKey } from '../alerts/alert';

type PackedString = Uint8Array | number;

/** A binary form of a string. Either function throws on input that is not in its format. */
interface StringFormat {
  pack(text: string): PackedString;
  unpack(packed: PackedString): string;
}

function createByteFormat(coder: Pick<typeof hex, 'encode' | 'decode'>): StringFormat {
  return { pack: (text) => coder.decode(text), unpack: (packed) => coder.encode(packed as Uint8Array) };
}

const HEX = createByteFormat(hex);
const BASE64 = createByteFormat(base64);
// The MessagePack decoder strips a leading U+FEFF from a long `str`, which would break the signature.
const TEXT = createByteFormat(utf8);
const UUID = createByteFormat({
  decode: (text) => hex.decode(text.replace(/-/g, '')),
  encode: (bytes) => hex.encode(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
});
const TIMESTAMP: StringFormat = {
  pack: (text) => Date.parse(text),
  unpack: (packed) => new Date(packed as number).toISOString(),
};

/** The fields in wire order. Null marks a field that travels as its own MessagePack value. */
type FieldLayout<Fields> = Record<keyof Fields, StringFormat | null>;

export const ALERT_LAYOUT: FieldLayout<Alert> = {
  id: UUID,
  issuerId: UUID,
  issuerName: TEXT,
  title: TEXT,
  body: TEXT,
  severity: null,
  category: null,
  centerLat: null,
  centerLon: null,
  radiusKm: null,
  issuedAt: TIMESTAMP,
  expiresAt: TIMESTAMP,
  cancelsId: UUID,
  keyId: HEX,
  signature: BASE64,
};

export const ISSUER_KEY_LAYOUT: FieldLayout<IssuerKey> = {
  keyId: HEX,
  issuerId: UUID,
  issuerName: TEXT,
  publicKey: BASE64,
  revoked: null,
  authoritySignature: BASE64,
};

/** Keeps `text` as it is unless the binary form restores it exactly, since the signature covers its spelling. */
function packString(text: string, format: StringFormat): PackedString | string {
  try {
    const packed = format.pack(text);
    return format.unpack(packed) === text ? packed : text;
  } catch {
    return text;
  }
}

function listFields<Fields>(layout: FieldLayout<Fields>): [keyof Fields, StringFormat | null][] {
  return Object.entries(layout) as [keyof Fields, StringFormat | null][];
}

export function packFields<Fields>(fields: Fields, layout: FieldLayout<Fields>): unknown[] {
  return listFields(layout).map(([name, format]) => {
    const value = fields[name];
    return format && typeof value === 'string' ? packString(value, format) : value;
  });
}

/** Restores the field names and spellings. The values are unchecked until the inventory ingests them. */
export function unpackFields<Fields>(values: unknown[], layout: FieldLayout<Fields>): Fields {
  const entries = listFields(layout).map(([name, format], index) => {
    const value = values[index];
    const isPacked = value instanceof Uint8Array || typeof value === 'number';
    return [name, format && isPacked ? format.unpack(value) : value];
  });
  return Object.fromEntries(entries) as Fields;
}
