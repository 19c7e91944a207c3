import { createNanoEvents } from 'nanoevents';
import type { Alert } from '../../src/lib/alerts/alert';
import { hashMeshItem } from '../../src/lib/crypto/canonicalJson';
import { BleMeshTransport } from '../../src/lib/mesh/ble/BleMeshTransport';
import type { InventorySnapshot, MeshInventory, MeshItem } from '../../src/lib/mesh/MeshInventory';
import { MeshRelay } from '../../src/lib/mesh/MeshRelay';
import type { RadioNetwork } from '../ble/RadioNetwork';
import type { SimulatedPhone } from '../ble/SimulatedPhone';
import { createSignedAlert, createSignedCancellation, createTestIssuer } from '../signedFixtures';

/** A phone that speaks the mesh protocol, relays nothing genuine, and offers forgeries of the newest alert. */
export class Forger {
  readonly radio: SimulatedPhone;
  private readonly events = createNanoEvents<{ change: () => void }>();
  private snapshot: InventorySnapshot = { items: [], withheldHashes: [], isRelayEnabled: true };

  constructor(network: RadioNetwork) {
    const { random } = network;
    this.radio = network.createPhone();
    const process = this.radio.launchApp();
    const transport = new BleMeshTransport({ ...process, random, logError: () => undefined });
    const inventory: MeshInventory = {
      getSnapshot: () => this.snapshot,
      onChange: (listener) => this.events.on('change', listener),
      isStored: () => true,
      ingestAlert: async () => 'duplicate',
      ingestIssuerKey: async () => 'duplicate',
      recordRelay: () => undefined,
    };
    new MeshRelay({ transport, inventory, clock: process.clock, random }).start();
    transport.setScanMode('balanced');
    transport.start();
  }

  forgeAlert(genuineAlert: Alert): void {
    const forgedIssuer = createTestIssuer(genuineAlert);
    const { signature, keyId, ...fields } = genuineAlert;
    const forgedAlerts = [
      { ...genuineAlert, body: 'All clear.' },
      createSignedAlert({ ...fields, body: 'Same id, own key.' }, forgedIssuer),
      createSignedCancellation(genuineAlert, forgedIssuer),
    ];
    const issuerKey = { ...forgedIssuer.issuerKey, authoritySignature: signature };
    const items: MeshItem[] = [
      ...forgedAlerts.map((alert) => ({ kind: 'alert' as const, hash: hashMeshItem(alert), alert, hops: 0 })),
      { kind: 'issuerKey', hash: hashMeshItem(issuerKey), issuerKey },
    ];
    this.snapshot = { ...this.snapshot, items };
    this.events.emit('change');
  }
}
