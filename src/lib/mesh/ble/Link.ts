import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import type { Clock } from '../../system/Clock';
import type { RandomSource } from '../../system/RandomSource';
import { Timer } from '../../system/Timer';
import { MAX_PACKET_BYTE_COUNT, PEER_ID_BYTE_COUNT } from '../constants';
import type { LinkId } from '../MeshTransport';
import { getPeerKey } from './advertisementCodec';
import {
  KEEPALIVE_INTERVALS_MS,
  LINK_PROBATION_MS,
  MAX_QUEUED_BYTES_PER_LINK,
  MIN_SIGHTING_INTERVAL_MS,
  REASSEMBLY_TIMEOUT_MS,
} from './constants';
import { SEGMENT_HEADER_BYTE_COUNT } from './frameCodec';
import type { Frame, Segment } from './frameCodec';
import { ReliableChannel } from './ReliableChannel';
import type { LinkDirection, Session, SessionListener } from './Session';

/** `closed` is a decision of either side; `lost` is a failure of the radio link. */
export type CloseReason = 'closed' | 'lost';

export interface LinkListener {
  onPacket(link: Link, packet: Uint8Array): void;
  /** A frame has arrived. Fires at most once in `MIN_SIGHTING_INTERVAL_MS`. */
  onActivity(link: Link): void;
  onPeerIdChange(link: Link, previousPeerKey: string): void;
  onClose(link: Link, reason: CloseReason): void;
}

interface LinkOptions {
  id: LinkId;
  session: Session;
  listener: LinkListener;
  clock: Clock;
  random: RandomSource;
  canDelayAcks: boolean;
  /** Whether the link exceeds the number that the phone holds. */
  isSurplus: boolean;
}

const NO_BYTES = new Uint8Array();

/** Carries whole packets to and from one peer, and finds out when that peer has left. */
export class Link implements SessionListener {
  readonly id: LinkId;
  readonly direction: LinkDirection;
  readonly isIos: boolean;
  peerId: string;
  peerKey: string;
  /** When packet data last moved in either direction. */
  usedAtMs: number;
  probationEndMs: number;
  private receivedAtMs: number;
  private reportedAtMs: number;
  private readonly channel: ReliableChannel;
  private readonly keepaliveTimer: Timer;
  private readonly reassemblyTimer: Timer;
  private partialPacket: Uint8Array = NO_BYTES;
  private isClosed = false;

  constructor(private readonly options: LinkOptions) {
    const { id, session, clock, random, canDelayAcks, isSurplus } = options;
    this.id = id;
    this.direction = session.direction;
    this.isIos = session.remoteIdentity.isIos;
    this.peerId = session.remoteIdentity.peerId;
    this.peerKey = getPeerKey(this.peerId);
    this.usedAtMs = this.receivedAtMs = this.reportedAtMs = clock.getTimeMs();
    this.probationEndMs = isSurplus ? this.usedAtMs + LINK_PROBATION_MS : -Infinity;
    this.channel = new ReliableChannel({
      clock,
      random,
      canDelayAcks,
      writeFrame: (frame) => {
        if (frame.kind === 'fragment' || frame.kind === 'lastFragment') this.usedAtMs = clock.getTimeMs();
        return session.writeFrame(frame);
      },
      onSegment: (segment) => this.handleSegment(segment),
      onTimeout: () => this.finish('lost', true),
    });
    this.reassemblyTimer = new Timer(clock, () => this.close());
    this.keepaliveTimer = new Timer(clock, () => this.pingIfSilentSince(Infinity));
    this.keepaliveTimer.restart(KEEPALIVE_INTERVALS_MS[this.direction]);
  }

  /** Resolves with whether the peer acknowledged the whole packet. */
  async sendPacket(packet: Uint8Array): Promise<boolean> {
    if (packet.length > MAX_PACKET_BYTE_COUNT) {
      throw new RangeError(
        `packet must be at most ${MAX_PACKET_BYTE_COUNT} bytes, received ${packet.length}`,
      );
    }
    if (this.isClosed || this.channel.getPendingByteCount() + packet.length > MAX_QUEUED_BYTES_PER_LINK) {
      return false;
    }

    const payloadSize = this.options.session.frameSize - SEGMENT_HEADER_BYTE_COUNT;
    let remainder = packet;
    for (; remainder.length > payloadSize; remainder = remainder.subarray(payloadSize)) {
      this.channel.sendSegment({ kind: 'fragment', payload: remainder.subarray(0, payloadSize) });
    }
    return new Promise((resolve) =>
      this.channel.sendSegment({ kind: 'lastFragment', payload: remainder }, resolve),
    );
  }

  endProbation(): void {
    this.probationEndMs = -Infinity;
  }

  announcePeerId(peerId: string): void {
    this.channel.sendSegment({ kind: 'peerId', payload: hexToBytes(peerId) });
  }

  /** The link closes unless the peer acknowledges the ping, or the segments that are already pending. */
  pingIfSilentSince(timeMs: number): void {
    if (this.receivedAtMs >= timeMs || this.channel.hasPendingSegments()) return;
    this.channel.sendSegment({ kind: 'ping', payload: NO_BYTES });
  }

  close(): void {
    this.finish('closed', true);
  }

  handleDisconnect(): void {
    this.finish('lost', false);
  }

  handleFrame(frame: Frame): void {
    if (this.isClosed || 'identity' in frame) return;
    if (frame.kind === 'close' || frame.kind === 'reset') {
      this.finish(frame.kind === 'close' ? 'closed' : 'lost', false);
      return;
    }
    this.receivedAtMs = this.options.clock.getTimeMs();
    this.keepaliveTimer.restart(KEEPALIVE_INTERVALS_MS[this.direction]);
    if (this.receivedAtMs - this.reportedAtMs >= MIN_SIGHTING_INTERVAL_MS) {
      this.reportedAtMs = this.receivedAtMs;
      this.options.listener.onActivity(this);
    }
    this.channel.handleFrame(frame);
  }

  private handleSegment({ kind, payload }: Segment): void {
    if (kind === 'fragment' || kind === 'lastFragment') {
      this.appendFragment(payload, kind === 'lastFragment');
    } else if (kind === 'peerId' && payload.length === PEER_ID_BYTE_COUNT) {
      const previousPeerKey = this.peerKey;
      this.peerId = bytesToHex(payload);
      this.peerKey = getPeerKey(this.peerId);
      this.options.listener.onPeerIdChange(this, previousPeerKey);
    }
  }

  private appendFragment(payload: Uint8Array, isLast: boolean): void {
    this.usedAtMs = this.options.clock.getTimeMs();
    const packet = concatBytes(this.partialPacket, payload);
    if (packet.length > MAX_PACKET_BYTE_COUNT) {
      this.close();
    } else if (isLast) {
      this.partialPacket = NO_BYTES;
      this.reassemblyTimer.cancel();
      this.options.listener.onPacket(this, packet);
    } else {
      this.partialPacket = packet;
      this.reassemblyTimer.fireBy(this.usedAtMs + REASSEMBLY_TIMEOUT_MS);
    }
  }

  private finish(reason: CloseReason, notifiesPeer: boolean): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.keepaliveTimer.cancel();
    this.reassemblyTimer.cancel();
    this.channel.close();
    this.options.session.close(notifiesPeer);
    this.options.listener.onClose(this, reason);
  }
}
