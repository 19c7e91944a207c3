import type { Clock } from '../../system/Clock';
import type { RandomSource } from '../../system/RandomSource';
import type { LinkId } from '../MeshTransport';
import { LINK_IDLE_MS } from './constants';
import type { Identity } from './frameCodec';
import { Link } from './Link';
import type { LinkListener } from './Link';
import { decideAdmission, listSurplusLinks, selectLinkToEvict } from './linkPolicy';
import type { Session } from './Session';

interface LinkTableOptions {
  clock: Clock;
  random: RandomSource;
  listener: LinkListener;
  getIdentity(): Identity;
  allocateLinkId(): LinkId;
}

/** The open links, kept within the limits of `linkPolicy`. */
export class LinkTable {
  private readonly links = new Map<LinkId, Link>();

  constructor(private readonly options: LinkTableOptions) {}

  getLink(linkId: LinkId): Link | undefined {
    return this.links.get(linkId);
  }

  listLinks(): Link[] {
    return [...this.links.values()];
  }

  /** Returns null if the session is refused. */
  openLink(session: Session): Link | null {
    const { clock, random, listener, getIdentity, allocateLinkId } = this.options;
    const { direction, remoteIdentity } = session;
    const identity = getIdentity();
    const isDigestDifferent = remoteIdentity.digestPrefix !== identity.digestPrefix;
    const request = { direction, peerId: remoteIdentity.peerId, isDigestDifferent };
    const admission = decideAdmission(this.listLinks(), request, identity.peerId, clock.getTimeMs());
    if (!admission.isAdmitted) return null;

    const link = new Link({
      id: allocateLinkId(),
      session,
      clock,
      random,
      canDelayAcks: !identity.isIos,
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
    return Math.min(...listSurplusLinks(this.listLinks()).map(({ usedAtMs }) => usedAtMs + LINK_IDLE_MS));
  }
}
