import type { MeshAdvertisement } from './advertisementCodec';
import { compareConnectPriority, getConnectTimeMs } from './connectPolicy';
import type { ConnectContext } from './connectPolicy';
import { DIGEST_SETTLE_MS } from './constants';
import type { KnownPeer } from './PeerTable';

const NOW_MS = 100_000;
const FULL_CONTEXT: ConnectContext = {
  nowMs: NOW_MS,
  digestPrefix: 4,
  digestChangedAtMs: 0,
  linkCount: 6,
  canHoldOutboundLink: false,
  canDelay: true,
};
const EMPTY_CONTEXT = { ...FULL_CONTEXT, linkCount: 0, canHoldOutboundLink: true };

function createPeer(
  advertised: Partial<MeshAdvertisement> | null,
  fields: Partial<KnownPeer> = {},
): KnownPeer {
  return {
    peerKey: 'a1a2a3',
    deviceId: 'device',
    advertisement: advertised && {
      peerKey: 'a1a2a3',
      digestPrefix: 4,
      hasFreeSlot: true,
      isRelayEnabled: true,
      ...advertised,
    },
    seenAtMs: NOW_MS,
    digestSeenAtMs: NOW_MS,
    jitterFraction: 0,
    failureCount: 0,
    recheckCount: 0,
    retryAtMs: 0,
    ...fields,
  };
}

describe('getConnectTimeMs', () => {
  it('fills a free slot at once', () => {
    expect(getConnectTimeMs(createPeer({}), EMPTY_CONTEXT)).toBe(NOW_MS);
  });

  it.each([
    ['has no free slot', createPeer({ hasFreeSlot: false })],
    ['has relay off', createPeer({ isRelayEnabled: false })],
    ['was last seen a minute ago', createPeer({}, { seenAtMs: NOW_MS - 60_000 })],
  ])('does not connect to a synchronized peer that %s', (_, peer) => {
    expect(getConnectTimeMs(peer, EMPTY_CONTEXT)).toBe(Infinity);
  });

  it('lets held links settle a differing digest before it connects', () => {
    expect(getConnectTimeMs(createPeer({ digestPrefix: 8 }), FULL_CONTEXT)).toBe(NOW_MS + DIGEST_SETTLE_MS);
  });

  it("ignores a digest that was seen before this phone's own changed", () => {
    const peer = createPeer({ digestPrefix: 8 }, { seenAtMs: NOW_MS - 1 });

    expect(getConnectTimeMs(peer, { ...FULL_CONTEXT, digestChangedAtMs: NOW_MS })).toBe(Infinity);
  });

  it('rechecks a peer without a digest when its backoff ends', () => {
    expect(getConnectTimeMs(createPeer(null, { retryAtMs: 160_000 }), FULL_CONTEXT)).toBe(160_000);
  });

  it('does not depend on a timer on iOS', () => {
    const peer = createPeer({ digestPrefix: 8 }, { jitterFraction: 0.9 });

    expect(getConnectTimeMs(peer, { ...FULL_CONTEXT, canDelay: false })).toBeLessThanOrEqual(NOW_MS);
  });
});

describe('compareConnectPriority', () => {
  it('prefers a differing digest, then an iPhone, and tries a failed peer last', () => {
    const peers = [
      createPeer({ digestPrefix: 8 }),
      createPeer(null),
      createPeer({}),
      createPeer({ digestPrefix: 8 }, { failureCount: 1 }),
    ];

    const sortedPeers = [...peers]
      .reverse()
      .sort((first, second) => compareConnectPriority(first, second, EMPTY_CONTEXT));

    expect(sortedPeers).toEqual(peers);
  });
});
