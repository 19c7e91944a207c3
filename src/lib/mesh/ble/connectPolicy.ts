import { DIGEST_SETTLE_MS, MAX_CONNECT_JITTER_MS, MAX_CONNECTABLE_SIGHTING_AGE_MS } from './constants';
import type { KnownPeer } from './PeerTable';

export interface ConnectContext {
  nowMs: number;
  digestPrefix: number;
  digestChangedAtMs: number;
  linkCount: number;
  canHoldOutboundLink: boolean;
  /** False on iOS, which can suspend the app before a timer fires. */
  canDelay: boolean;
}

function hasDifferentDigest({ advertisement }: KnownPeer, context: ConnectContext): boolean {
  return advertisement !== null && advertisement.digestPrefix !== context.digestPrefix;
}

/** A peer that relays nothing is of no use as a held link. It dials out for itself. */
function isWorthHolding({ advertisement }: KnownPeer, context: ConnectContext): boolean {
  const isAvailable = advertisement === null || (advertisement.hasFreeSlot && advertisement.isRelayEnabled);
  return context.canHoldOutboundLink && isAvailable;
}

/** An iPhone advertises no digest, so only a connection shows whether it differs. */
function needsSync(peer: KnownPeer, context: ConnectContext): boolean {
  // A sighting from before this phone's own change says nothing about what the peer holds now.
  const isCurrent = peer.seenAtMs >= context.digestChangedAtMs;
  return peer.advertisement === null || (isCurrent && hasDifferentDigest(peer, context));
}

/** The earliest time to dial an unlinked `peer`, or Infinity if there is no reason to. */
export function getConnectTimeMs(peer: KnownPeer, context: ConnectContext): number {
  if (context.nowMs - peer.seenAtMs > MAX_CONNECTABLE_SIGHTING_AGE_MS) return Infinity;

  let readyAtMs = peer.digestSeenAtMs;
  if (!isWorthHolding(peer, context)) {
    if (!needsSync(peer, context)) return Infinity;
    if (context.linkCount > 0) readyAtMs = Math.max(readyAtMs, context.digestChangedAtMs) + DIGEST_SETTLE_MS;
  }
  const delayedAtMs = readyAtMs + Math.round(peer.jitterFraction * MAX_CONNECT_JITTER_MS);
  return Math.max(peer.retryAtMs, context.canDelay ? delayedAtMs : -Infinity);
}

/** Orders the peers that are due: fewest failures, a differing digest, iPhones, then at random. */
export function compareConnectPriority(first: KnownPeer, second: KnownPeer, context: ConnectContext): number {
  return (
    first.failureCount + first.recheckCount - (second.failureCount + second.recheckCount) ||
    Number(hasDifferentDigest(second, context)) - Number(hasDifferentDigest(first, context)) ||
    Number(second.advertisement === null) - Number(first.advertisement === null) ||
    first.jitterFraction - second.jitterFraction
  );
}
