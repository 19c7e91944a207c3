import { BleMeshTransport } from '../../src/lib/mesh/ble/BleMeshTransport';
import type { MeshInventory } from '../../src/lib/mesh/MeshInventory';
import { MeshRelay } from '../../src/lib/mesh/MeshRelay';
import type { ScanMode } from '../../src/lib/mesh/MeshTransport';
import type { ReportError } from '../../src/lib/system/events';
import type { AppProcess, SimulatedPhone } from './SimulatedPhone';

export interface MeshApp extends AppProcess {
  transport: BleMeshTransport;
  relay: MeshRelay;
}

function throwError(operation: string, error: unknown): never {
  throw new Error(`Failed to ${operation}`, { cause: error });
}

/** Launches the production relay and transport on `phone`, in place of any process that runs there. */
export function startMeshApp(
  phone: SimulatedPhone,
  inventory: MeshInventory,
  scanMode: ScanMode,
  logError: ReportError = throwError,
): MeshApp {
  const { central, peripheral, clock } = phone.launchApp();
  const { random } = phone.network;
  const transport = new BleMeshTransport({ central, peripheral, clock, random, logError });
  const relay = new MeshRelay({ transport, inventory, clock, random });
  relay.start();
  transport.setScanMode(scanMode);
  transport.start();
  return { central, peripheral, clock, transport, relay };
}
