import type { Clock } from '../../system/Clock';
import type { RandomSource } from '../../system/RandomSource';
import type { LinkId } from '../MeshTransport';
import { getPeerKey } from './advertisementCodec';
import { EVICTION_RETRY_INTERVAL_MS, LINK_IDLE_MS } from './constants';
import { Link } from './Link';
import type { LinkListener } from './Link';
import { canHoldLink, decideAdmission, listSurplusLinks, selectLinkToEvict } from './linkPolicy';
import type { LocalPeer } from './LocalPeer';
import type { Session } from './Session';

interface LinkTableOptions {
  clock: Clock;
  random: RandomSource;
  listener: LinkListener;
  localPeer: LocalPeer;
  allocateLinkId(): LinkId;
}

/** The open links, kept within the limits of `linkPolicy`. */
export class LinkTable {
  private readonly links = new Map<LinkId, Link>();

  constructor(private readonly options: LinkTableOptions) {}

  getLink(linkId: LinkId): Link | undefined {
    return this.links.get(linkId);
  }

  findLink(peerKey: string): Link | undefined {
    for (const link of this.links.values()) {
      if (link.peerKey === peerKey) return link;
    }
    return undefined;
  }

  listLinks(): Link[] {
    return [...this.links.values()];
  }

  /** Returns null if the session is refused. */
  openLink(session: Session): Link | null {
    const { clock, random, listener, localPeer, allocateLinkId } = this.options;
    const { direction, remoteIdentity } = session;
    const isDigestDifferent = remoteIdentity.digestPrefix !== localPeer.digestPrefix;
    const request = { direction, peerId: remoteIdentity.peerId, isDigestDifferent };
    const admission = decideAdmission(this.listLinks(), request, localPeer.peerId, clock.getTimeMs());
    if (!admission.isAdmitted) {
      // A linked peer that connects again may have closed the first link unheard.
      this.findLink(getPeerKey(request.peerId))?.pingIfSilentSince(clock.getTimeMs() - LINK_IDLE_MS);
      return null;
    }

    const link = new Link({
      id: allocateLinkId(),
      session,
      clock,
      random,
      canDelayAcks: !localPeer.isIos,
      isSurplus: !canHoldLink(this.listLinks(), direction),
      listener: {
        ...listener,
        onClose: (closedLink, reason) => {
          this.links.delete(closedLink.id);
          listener.onClose(closedLink, reason);
        },
      },
    });
    this.links.set(link.id, link);
    admission.replacedLink?.close();
    return link;
  }

  /** Closes idle links beyond the held number. Returns when to try again, or Infinity if none is surplus. */
  evictSurplusLinks(): number {
    const nowMs = this.options.clock.getTimeMs();
    let link: Link | undefined;
    while ((link = selectLinkToEvict(this.listLinks(), nowMs))) link.close();
    return listSurplusLinks(this.listLinks()).length > 0 ? nowMs + EVICTION_RETRY_INTERVAL_MS : Infinity;
  }
}
