import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { PEER_ID_BYTE_COUNT } from '../constants';
import { encodeUint24, readUint24 } from './advertisementCodec';
import { LINK_VERSION, MAX_FRAME_SIZE, MIN_FRAME_SIZE } from './constants';

/** What each side says about itself when a session opens. */
export interface Identity {
  peerId: string;
  digestPrefix: number;
  isIos: boolean;
}

/** The unit of reliable, ordered delivery. A `peerId` segment announces a rotated id. */
export interface Segment {
  kind: 'fragment' | 'lastFragment' | 'ping' | 'peerId';
  payload: Uint8Array;
}

/** `ack` is the next sequence number that the frame's sender expects. */
export type ChannelFrame = { kind: 'ack'; ack: number } | (Segment & { ack: number; sequence: number });

export type HandshakeFrame = { kind: 'open' | 'accept'; frameSize: number; identity: Identity };

/** `reset` answers a segment of a session that the peripheral no longer has. */
export type Frame = HandshakeFrame | ChannelFrame | { kind: 'close' } | { kind: 'reset' };

/** The index of a kind is its code. */
const FRAME_KINDS = [
  'open',
  'accept',
  'close',
  'ack',
  'fragment',
  'lastFragment',
  'ping',
  'peerId',
  'reset',
] as const;
const COMMON_HEADER_BYTE_COUNT = 3;
const HANDSHAKE_PEER_ID_OFFSET = 6;
const IOS_FLAG = 0b1;

export const SEGMENT_HEADER_BYTE_COUNT = COMMON_HEADER_BYTE_COUNT + 2;
export const SESSION_TAG_COUNT = 2 ** 16;
export const SEQUENCE_NUMBER_COUNT = 2 ** 8;

function encodeBody(frame: Frame): Uint8Array {
  switch (frame.kind) {
    case 'open':
    case 'accept': {
      const { peerId, digestPrefix, isIos } = frame.identity;
      const flags = isIos ? IOS_FLAG : 0;
      return Uint8Array.of(
        LINK_VERSION,
        frame.frameSize,
        flags,
        ...encodeUint24(digestPrefix),
        ...hexToBytes(peerId),
      );
    }
    case 'close':
    case 'reset':
      return new Uint8Array();
    case 'ack':
      return Uint8Array.of(frame.ack);
    default:
      return concatBytes(Uint8Array.of(frame.ack, frame.sequence), frame.payload);
  }
}

function decodeHandshake(kind: HandshakeFrame['kind'], body: Uint8Array): HandshakeFrame | null {
  const [version, frameSize = 0, flags = 0] = body;
  const peerId = body.subarray(HANDSHAKE_PEER_ID_OFFSET, HANDSHAKE_PEER_ID_OFFSET + PEER_ID_BYTE_COUNT);
  if (version !== LINK_VERSION || peerId.length !== PEER_ID_BYTE_COUNT) return null;
  if (frameSize < MIN_FRAME_SIZE || frameSize > MAX_FRAME_SIZE) return null;

  const isIos = (flags & IOS_FLAG) !== 0;
  return {
    kind,
    frameSize,
    identity: { peerId: bytesToHex(peerId), digestPrefix: readUint24(body, 3), isIos },
  };
}

export function encodeFrame(sessionTag: number, frame: Frame): Uint8Array {
  const header = Uint8Array.of(FRAME_KINDS.indexOf(frame.kind), sessionTag >> 8, sessionTag & 0xff);
  return concatBytes(header, encodeBody(frame));
}

/** Separate from `decodeFrame`, because most notifications belong to another central's session. */
export function readSessionTag(bytes: Uint8Array): number | null {
  return bytes.length < COMMON_HEADER_BYTE_COUNT ? null : (bytes[1]! << 8) | bytes[2]!;
}

/** Returns null for a frame that is truncated, oversized, or of an unknown kind or version. */
export function decodeFrame(bytes: Uint8Array): Frame | null {
  if (bytes.length < COMMON_HEADER_BYTE_COUNT || bytes.length > MAX_FRAME_SIZE) return null;
  const kind = FRAME_KINDS[bytes[0]!];
  const body = bytes.subarray(COMMON_HEADER_BYTE_COUNT);
  const [ack, sequence] = body;

  switch (kind) {
    case undefined:
      return null;
    case 'open':
    case 'accept':
      return decodeHandshake(kind, body);
    case 'close':
    case 'reset':
      return { kind };
    case 'ack':
      return ack === undefined ? null : { kind, ack };
    default:
      if (ack === undefined || sequence === undefined) return null;
      return { kind, ack, sequence, payload: bytes.subarray(SEGMENT_HEADER_BYTE_COUNT) };
  }
}

/** How far `sequence` is ahead of `baseSequence`, in modular arithmetic. */
export function getSequenceOffset(sequence: number, baseSequence: number): number {
  return (sequence - baseSequence + SEQUENCE_NUMBER_COUNT) % SEQUENCE_NUMBER_COUNT;
}
