import { getDescription, getHeadline } from './capDocument.js';
import type { CapMessage } from './capMessages.js';
import { serializeXml } from './serializeXml.js';

export const ATOM_MEDIA_TYPE = 'application/atom+xml';
export const CAP_MEDIA_TYPE = 'application/cap+xml';

export function renderAtomFeed(messages: CapMessage[], origin: string): string {
  const feedUrl = `${origin}/cap/feed.atom`;
  return serializeXml({
    feed: {
      '@xmlns': 'http://www.w3.org/2005/Atom',
      id: feedUrl,
      title: 'Beaconline alerts',
      // An expiry also changes the feed, so the newest entry's time would be too early.
      updated: new Date().toISOString(),
      link: { '@rel': 'self', '@type': ATOM_MEDIA_TYPE, '@href': feedUrl },
      entry: messages.map((message) => {
        // A revocation changes the document, and consumers that remember a URL do not fetch it twice.
        const query = message.type === 'revocation' ? '?revoked=true' : '';
        const url = `${origin}/cap/alerts/${message.alert.id}.xml${query}`;
        return {
          id: url,
          title: getHeadline(message),
          updated: message.updatedAt.toISOString(),
          author: { name: message.alert.issuerName },
          summary: getDescription(message),
          link: { '@rel': 'alternate', '@type': CAP_MEDIA_TYPE, '@href': url },
        };
      }),
    },
  });
}
