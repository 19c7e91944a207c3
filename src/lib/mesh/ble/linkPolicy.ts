import {
  LINK_IDLE_MS,
  MAX_HELD_LINKS,
  MAX_HELD_OUTBOUND_LINKS,
  MAX_LINKS,
  RESYNC_DELAY_MS,
} from './constants';
import type { LocalPeer } from './LocalPeer';
import type { KnownPeer } from './PeerTable';
import type { LinkDirection } from './Session';

export interface LinkSummary {
  direction: LinkDirection;
  peerId: string;
  isIos: boolean;
  usedAtMs: number;
  probationEndMs: number;
}

export interface LinkRequest {
  direction: LinkDirection;
  peerId: string;
  isDigestDifferent: boolean;
}

type Admission<Link> = { isAdmitted: false } | { isAdmitted: true; replacedLink?: Link };

function filterByDirection<Link extends LinkSummary>(links: Link[], direction: LinkDirection): Link[] {
  return links.filter((link) => link.direction === direction);
}

/** Links to iPhones are kept longest, because a notification is the only way to wake a locked one. */
function selectLeastValuableLink<Link extends LinkSummary>(links: Link[], nowMs: number): Link | undefined {
  return links
    .filter((link) => nowMs >= link.usedAtMs + LINK_IDLE_MS)
    .sort(
      (first, second) => Number(first.isIos) - Number(second.isIos) || first.usedAtMs - second.usedAtMs,
    )[0];
}

/** Whether one more link in `direction` could be held while idle. */
export function canHoldLink(links: LinkSummary[], direction: LinkDirection): boolean {
  if (links.length >= MAX_HELD_LINKS) return false;
  return direction === 'inbound' || filterByDirection(links, 'outbound').length < MAX_HELD_OUTBOUND_LINKS;
}

/** Both ends of a pair reach the same decision about a second link, each from its own side. */
function shouldReplaceDuplicate(existingLink: LinkSummary, request: LinkRequest, ownPeerId: string): boolean {
  // A central dials again only after it has lost the first link.
  if (existingLink.direction === request.direction) return true;
  const hasLowerPeerId = ownPeerId < request.peerId;
  return hasLowerPeerId === (request.direction === 'outbound');
}

export function decideAdmission<Link extends LinkSummary>(
  links: Link[],
  request: LinkRequest,
  ownPeerId: string,
  nowMs: number,
): Admission<Link> {
  const duplicateLink = links.find((link) => link.peerId === request.peerId);
  if (duplicateLink) {
    return shouldReplaceDuplicate(duplicateLink, request, ownPeerId)
      ? { isAdmitted: true, replacedLink: duplicateLink }
      : { isAdmitted: false };
  }
  if (canHoldLink(links, request.direction)) return { isAdmitted: true };
  if (!request.isDigestDifferent) return { isAdmitted: false };

  // Inbound sessions never take the last slot, so a flood of them cannot stop this phone from dialling out.
  const inboundLinks = filterByDirection(links, 'inbound');
  const isInboundFull = request.direction === 'inbound' && inboundLinks.length >= MAX_HELD_LINKS;
  if (links.length < MAX_LINKS && !isInboundFull) return { isAdmitted: true };

  const replacedLink = selectLeastValuableLink(inboundLinks, nowMs);
  return replacedLink ? { isAdmitted: true, replacedLink } : { isAdmitted: false };
}

/** The links of which one must close before the phone is back within the number that it holds. */
export function listSurplusLinks<Link extends LinkSummary>(links: Link[]): Link[] {
  const outboundLinks = filterByDirection(links, 'outbound');
  if (outboundLinks.length > MAX_HELD_OUTBOUND_LINKS) return outboundLinks;
  return links.length > MAX_HELD_LINKS ? links : [];
}

/**
 * A surplus link that has moved no item goes first. Were it to displace a held link, a peer whose digest
 * differs for good would set off a chain of reconnections at every recheck.
 */
export function selectLinkToEvict<Link extends LinkSummary>(links: Link[], nowMs: number): Link | undefined {
  const surplusLinks = listSurplusLinks(links);
  const probationLinks = surplusLinks.filter((link) => nowMs < link.probationEndMs);
  return selectLeastValuableLink(probationLinks.length > 0 ? probationLinks : surplusLinks, nowMs);
}

/**
 * Peers compare whole inventories only on a new link. If a fault has left a held link out of sync, closing it
 * leads to a new link and so to that comparison.
 */
export function needsResync(
  link: LinkSummary,
  peer: KnownPeer,
  localPeer: Pick<LocalPeer, 'digestPrefix' | 'digestChangedAtMs'>,
  nowMs: number,
): boolean {
  const unchangedSinceMs = Math.max(link.usedAtMs, peer.digestSeenAtMs, localPeer.digestChangedAtMs);
  return (
    peer.advertisement?.digestPrefix !== localPeer.digestPrefix && nowMs - unchangedSinceMs >= RESYNC_DELAY_MS
  );
}
