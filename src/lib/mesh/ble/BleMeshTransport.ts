import type { Clock } from '../../system/Clock';
import type { ReportError, Unsubscribe } from '../../system/events';
import type { RandomSource } from '../../system/RandomSource';
import { BaseMeshTransport } from '../BaseMeshTransport';
import type { LinkId, MeshTransport, ScanMode } from '../MeshTransport';
import { createMonotonicClock } from '../monotonicClock';
import type { BleCentral, BleState } from './BleCentral';
import type { BlePeripheral } from './BlePeripheral';
import { LinkManager } from './LinkManager';
import { LocalPeer } from './LocalPeer';
import { Scanner } from './Scanner';

interface BleMeshTransportOptions {
  central: BleCentral;
  peripheral: BlePeripheral;
  clock: Clock;
  random: RandomSource;
  logError: ReportError;
}

/** The mesh over GATT connections, with this phone as both central and peripheral. See docs/mesh.md. */
export class BleMeshTransport extends BaseMeshTransport implements MeshTransport {
  private readonly options: BleMeshTransportOptions;
  private readonly localPeer: LocalPeer;
  private readonly scanner: Scanner;
  /** Null unless the status is `active`. */
  private linkManager: LinkManager | null = null;
  private unsubscribeFromState: Unsubscribe | null = null;
  private isStarted = false;
  private nextLinkId = 1;

  constructor(options: BleMeshTransportOptions) {
    super();
    this.options = { ...options, clock: createMonotonicClock(options.clock) };
    const { central, clock, random, logError } = this.options;
    this.localPeer = new LocalPeer(central.platform === 'ios', clock, random);
    this.scanner = new Scanner({
      central,
      clock,
      logError,
      onAdvertisement: (advertisement) => this.linkManager?.handleAdvertisement(advertisement),
    });
  }

  /** The first use of the radio, which makes iOS ask for the Bluetooth permission. */
  start(): void {
    if (this.isStarted) return;
    this.isStarted = true;
    this.unsubscribeFromState = this.options.central.onState((state) => this.handleState(state));
  }

  stop(): void {
    this.isStarted = false;
    this.unsubscribeFromState?.();
    this.unsubscribeFromState = null;
    this.deactivate();
    this.setStatus({ state: 'stopped' });
  }

  setScanMode(scanMode: ScanMode): void {
    this.scanner.setMode(scanMode);
  }

  requestScan(): void {
    this.scanner.openWindow();
  }

  getPeerId(): string {
    return this.localPeer.peerId;
  }

  broadcast(packet: Uint8Array): void {
    for (const link of this.linkManager?.links.listLinks() ?? []) {
      link.sendPacket(packet).catch((error) => this.options.logError('broadcast a packet', error));
    }
  }

  async send(linkId: LinkId, packet: Uint8Array): Promise<boolean> {
    return this.linkManager?.links.getLink(linkId)?.sendPacket(packet) ?? false;
  }

  markLinkProductive(linkId: LinkId): void {
    this.linkManager?.links.getLink(linkId)?.endProbation();
  }

  dropLink(linkId: LinkId): void {
    this.linkManager?.links.getLink(linkId)?.close();
  }

  setInventoryDigest(digest: Uint8Array, isRelayEnabled: boolean): void {
    if (this.localPeer.setInventoryDigest(digest, isRelayEnabled)) this.linkManager?.handleDigestChange();
  }

  private handleState(state: BleState): void {
    if (!this.isStarted) return;
    if (state === 'on') {
      this.activate();
      this.setStatus({ state: 'active' });
    } else {
      this.deactivate();
      this.setStatus({ state: 'unavailable', reason: state });
    }
  }

  private activate(): void {
    if (this.linkManager) return;
    this.linkManager = new LinkManager({
      ...this.options,
      localPeer: this.localPeer,
      scanner: this.scanner,
      allocateLinkId: () => this.nextLinkId++,
      onPeer: (event) => this.events.emit('peer', event),
      onPacket: (packet, linkId) => this.events.emit('packet', packet, linkId),
      onNearbyPeerCount: (peerCount) => this.setNearbyPeerCount(peerCount),
    });
    this.scanner.start();
  }

  private deactivate(): void {
    const { linkManager } = this;
    if (!linkManager) return;
    this.linkManager = null;
    this.scanner.stop();
    linkManager.stop();
    this.localPeer.rotatePeerId();
    this.setNearbyPeerCount(0);
  }
}
