import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { decodeFrame, encodeFrame, readSessionTag } from './frameCodec';
import type { Frame } from './frameCodec';

const TAG = 0xbeef;
const IDENTITY = { peerId: 'a1a2a3a4a5a6a7a8', digestPrefix: 0x012344, isIos: true };

it.each<[Frame['kind'], object, string]>([
  ['open', { frameSize: 244, identity: IDENTITY }, '00beef01f401012344a1a2a3a4a5a6a7a8'],
  [
    'accept',
    { frameSize: 20, identity: { ...IDENTITY, isIos: false } },
    '01beef011400012344a1a2a3a4a5a6a7a8',
  ],
  ['close', {}, '02beef'],
  ['reset', {}, '08beef'],
  ['ack', { ack: 7 }, '03beef07'],
  ['fragment', { ack: 7, sequence: 255, payload: Uint8Array.of(0x93) }, '04beef07ff93'],
  ['lastFragment', { ack: 7, sequence: 0, payload: Uint8Array.of(1) }, '05beef070001'],
  ['ping', { ack: 7, sequence: 1, payload: new Uint8Array() }, '06beef0701'],
  ['peerId', { ack: 7, sequence: 2, payload: hexToBytes(IDENTITY.peerId) }, '07beef0702a1a2a3a4a5a6a7a8'],
])('encodes and decodes a frame of kind %s as documented', (kind, fields, expectedHex) => {
  const frame = { kind, ...fields } as Frame;

  const bytes = encodeFrame(TAG, frame);

  expect([bytesToHex(bytes), readSessionTag(bytes), decodeFrame(bytes)]).toEqual([expectedHex, TAG, frame]);
});

it.each([
  ['an unknown kind', '09beef0000'],
  ['an unknown link version', '00beef02f401012344a1a2a3a4a5a6a7a8'],
  ['a frame size below 20', '00beef010501012344a1a2a3a4a5a6a7a8'],
  ['a truncated handshake', '00beef01f401012344a1'],
  ['a truncated header', '04beef07'],
  ['over 244 bytes', `04beef0700${'00'.repeat(240)}`],
])('ignores a frame with %s', (_, hex) => {
  expect(decodeFrame(hexToBytes(hex))).toBeNull();
});
