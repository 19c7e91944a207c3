import { bytesToHex } from '@noble/hashes/utils.js';
import { MAX_FRAME_SIZE } from '../../src/lib/mesh/ble/constants';
import { decodeFrame, encodeFrame, readSessionTag } from '../../src/lib/mesh/ble/frameCodec';
import type { Frame } from '../../src/lib/mesh/ble/frameCodec';
import { PEER_ID_BYTE_COUNT } from '../../src/lib/mesh/constants';
import type { BleTestMesh, TestNode } from './BleTestMesh';
import type { AppProcess, SimulatedPhone } from './SimulatedPhone';

/** A phone without the app, connected to `target`, that writes only what a test tells it to. */
export class ScriptedCentral {
  readonly phone: SimulatedPhone;
  readonly notifications: { tag: number | null; frame: Frame | null }[] = [];
  private readonly process: AppProcess;
  private deviceId = '';

  constructor(
    private readonly mesh: BleTestMesh,
    private readonly target: TestNode,
  ) {
    this.phone = mesh.network.createPhone();
    this.process = this.phone.launchApp();
    mesh.setInRange(this, target, true);
  }

  /** Needs a `connectFailureRate` of 0. */
  async connect(): Promise<void> {
    await this.mesh.waitUntil(() => this.target.peripheral.advertisement !== null);
    this.deviceId = this.target.peripheral.advertisement!.deviceId;
    let isConnected = false;
    void this.process.central
      .connect(this.deviceId, {
        onNotification: (bytes) =>
          this.notifications.push({ tag: readSessionTag(bytes), frame: decodeFrame(bytes) }),
        onDisconnect: () => {},
      })
      .then(() => (isConnected = true));
    await this.mesh.waitUntil(() => isConnected);
  }

  writeBytes(bytes: Uint8Array): void {
    void this.process.central.write(this.deviceId, bytes);
  }

  writeFrame(tag: number, frame: Frame): void {
    this.writeBytes(encodeFrame(tag, frame));
  }

  /** Opens a session under a new peer id, with a digest that differs from the target's. */
  openSession(tag: number): void {
    const peerId = bytesToHex(this.mesh.network.random.generateBytes(PEER_ID_BYTE_COUNT));
    const identity = { peerId, digestPrefix: 0, isIos: false };
    this.writeFrame(tag, { kind: 'open', frameSize: MAX_FRAME_SIZE, identity });
  }

  listFrameKinds(tag: number): (Frame['kind'] | undefined)[] {
    return this.notifications
      .filter((notification) => notification.tag === tag)
      .map(({ frame }) => frame?.kind);
  }
}
