import { bytesToHex } from '@noble/hashes/utils.js';
import type { Clock } from '../../system/Clock';
import type { RandomSource } from '../../system/RandomSource';
import { PEER_ID_BYTE_COUNT } from '../constants';
import { getDigestPrefix, getPeerKey } from './advertisementCodec';
import type { MeshAdvertisement } from './advertisementCodec';
import type { Identity } from './frameCodec';

/** What this phone tells its peers about itself. */
export class LocalPeer {
  peerId = '';
  digestPrefix = 0;
  digestChangedAtMs = -Infinity;
  isRelayEnabled = true;

  constructor(
    readonly isIos: boolean,
    private readonly clock: Clock,
    private readonly random: RandomSource,
  ) {
    this.rotatePeerId();
  }

  getIdentity(): Identity {
    return { peerId: this.peerId, digestPrefix: this.digestPrefix, isIos: this.isIos };
  }

  getAdvertisement(hasFreeSlot: boolean): MeshAdvertisement {
    const { peerId, digestPrefix, isRelayEnabled } = this;
    return { peerKey: getPeerKey(peerId), digestPrefix, hasFreeSlot, isRelayEnabled };
  }

  rotatePeerId(): void {
    this.peerId = bytesToHex(this.random.generateBytes(PEER_ID_BYTE_COUNT));
  }

  /** Returns whether anything that peers can see has changed. */
  setInventoryDigest(digest: Uint8Array, isRelayEnabled: boolean): boolean {
    const digestPrefix = getDigestPrefix(digest);
    if (digestPrefix === this.digestPrefix && isRelayEnabled === this.isRelayEnabled) return false;
    this.digestPrefix = digestPrefix;
    this.isRelayEnabled = isRelayEnabled;
    this.digestChangedAtMs = this.clock.getTimeMs();
    return true;
  }
}
