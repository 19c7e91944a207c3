import { decideAdmission, selectLinkToEvict } from './linkPolicy';
import type { LinkRequest, LinkSummary } from './linkPolicy';

const NOW_MS = 100_000;

function createLink(fields: Partial<LinkSummary> = {}): LinkSummary {
  return { direction: 'inbound', peerId: 'cc', isIos: false, usedAtMs: 50_000, probationEndMs: 0, ...fields };
}

function createLinks(outboundCount: number, inboundCount: number, fields: Partial<LinkSummary> = {}) {
  return Array.from({ length: outboundCount + inboundCount }, (_, index) =>
    createLink({ direction: index < outboundCount ? 'outbound' : 'inbound', ...fields }),
  );
}

function decideForLinks(links: LinkSummary[], fields: Partial<LinkRequest> = {}, ownPeerId = 'aa') {
  return decideAdmission(
    links,
    { direction: 'inbound', peerId: 'bb', isDigestDifferent: false, ...fields },
    ownPeerId,
    NOW_MS,
  );
}

describe('decideAdmission', () => {
  it.each([true, false])(
    'gives the seventh slot away only if the digest differs (%s)',
    (isDigestDifferent) => {
      expect(decideForLinks(createLinks(3, 3), { isDigestDifferent }).isAdmitted).toBe(isDigestDifferent);
    },
  );

  it('refuses a fourth outbound link to a peer with the same digest', () => {
    expect(decideForLinks(createLinks(3, 0), { direction: 'outbound' }).isAdmitted).toBe(false);
  });

  it('replaces an idle inbound link rather than give inbound sessions the last slot', () => {
    const links = createLinks(0, 6);

    expect(decideForLinks(links, { isDigestDifferent: true })).toEqual({
      isAdmitted: true,
      replacedLink: links[0],
    });
  });

  it('does not interrupt a transfer to make room', () => {
    expect(
      decideForLinks(createLinks(0, 6, { usedAtMs: NOW_MS }), { isDigestDifferent: true }).isAdmitted,
    ).toBe(false);
  });

  it('keeps, at both ends, the link of a pair whose central has the lower peer id', () => {
    const atLowerId = decideForLinks(
      [createLink({ direction: 'outbound', peerId: 'bb' })],
      { peerId: 'bb' },
      'aa',
    );
    const atHigherId = decideForLinks(
      [createLink({ direction: 'outbound', peerId: 'aa' })],
      { peerId: 'aa' },
      'bb',
    );

    expect([atLowerId.isAdmitted, atHigherId.isAdmitted]).toEqual([false, true]);
  });

  it('replaces the link of a central that connects again', () => {
    const link = createLink({ peerId: 'bb' });

    expect(decideForLinks([link])).toEqual({ isAdmitted: true, replacedLink: link });
  });
});

describe('selectLinkToEvict', () => {
  it('evicts nothing within the held number', () => {
    expect(selectLinkToEvict(createLinks(3, 3), NOW_MS)).toBeUndefined();
  });

  it('evicts the link that has been idle longest', () => {
    const oldestLink = createLink({ usedAtMs: 0 });

    expect(selectLinkToEvict([...createLinks(3, 3), oldestLink], NOW_MS)).toBe(oldestLink);
  });

  it('keeps links to iPhones', () => {
    const androidLink = createLink({ usedAtMs: 90_000 });

    expect(selectLinkToEvict([...createLinks(3, 3, { isIos: true }), androidLink], NOW_MS)).toBe(androidLink);
  });

  it('evicts a surplus link that moved nothing', () => {
    const surplusLink = createLink({ usedAtMs: 90_000, probationEndMs: NOW_MS + 1 });

    expect(selectLinkToEvict([...createLinks(3, 3), surplusLink], NOW_MS)).toBe(surplusLink);
  });

  it('waits while a surplus link is still comparing inventories', () => {
    const surplusLink = createLink({ usedAtMs: NOW_MS, probationEndMs: NOW_MS + 1 });

    expect(selectLinkToEvict([...createLinks(3, 3), surplusLink], NOW_MS)).toBeUndefined();
  });
});
