import { Counter } from '../db/Counter';
import { MeshRelay } from '../mesh/MeshRelay';
import { MeshController } from '../relay/MeshController';
import { PeerSightings } from '../relay/PeerSightings';
import { StoredInventory } from '../relay/StoredInventory';
import type { AlertServices } from './createAlertServices';
import type { EngineContext } from './EngineContext';

/** Everything that talks to phones nearby. */
export interface MeshServices {
  inventory: StoredInventory;
  meshRelay: MeshRelay;
  meshController: MeshController;
  peerSightings: PeerSightings;
  relayedAlertCounter: Counter;
}

export function createMeshServices(context: EngineContext & AlertServices): MeshServices {
  const { clock, database, deviceAccess, errors, meshTransport, random, serverClock } = context;
  const relayedAlertCounter = new Counter('relayedAlerts', database, errors);
  const inventory = new StoredInventory({ ...context, relayedAlertCounter });
  return {
    inventory,
    relayedAlertCounter,
    meshRelay: new MeshRelay({ transport: meshTransport, inventory, clock, random }),
    meshController: new MeshController({ ...context, permissions: deviceAccess.permissions }),
    peerSightings: new PeerSightings(database, serverClock, errors),
  };
}
