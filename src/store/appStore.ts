import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Engine } from '../lib/engine/createEngine';
import type { Coordinates } from '../lib/geo/coordinates';
import type { Draft } from '../lib/issuer/draft';
import type { IssuerProfile } from '../lib/issuer/IssuerAccount';
import type { MeshStatus } from '../lib/mesh/MeshTransport';
import type { Settings } from '../lib/settings/settings';
import type { ConnectivityStatus } from '../lib/sync/Connectivity';
import type { Permissions } from '../lib/system/DeviceAccess';
import { ObservableValue } from '../lib/system/ObservableValue';
import type { ReadonlyValue } from '../lib/system/ObservableValue';
import type { SystemRestrictions } from '../lib/system/SystemSettings';

export interface AppState {
  settings: Settings;
  draft: Draft;
  connectivity: ConnectivityStatus;
  /** Whether the last feed pull succeeded and the network has stayed up since. */
  isCaughtUp: boolean;
  meshStatus: MeshStatus;
  permissions: Permissions;
  restrictions: SystemRestrictions | null;
  /** Null on iOS, which has no such service. */
  isBackgroundServiceRunning: boolean | null;
  liveLocation: Coordinates | null;
  issuerProfile: IssuerProfile | null;
  storageFailure: { operation: string } | null;
  invalidSignatureCount: number;
  relayedAlertCount: number;
  recentPeerCount: number;
}

/** Mirrors the engine's observable values. Screens change them by calling the engine. */
export function createAppStore(engine: Engine): StoreApi<AppState> {
  return createStore<AppState>((setState) => {
    function mirrorValue<Key extends keyof AppState>(
      key: Key,
      source: ReadonlyValue<AppState[Key]>,
    ): AppState[Key] {
      source.onChange((value) => setState({ [key]: value }));
      return source.getValue();
    }
    return {
      settings: mirrorValue('settings', engine.settings),
      draft: mirrorValue('draft', engine.draft),
      connectivity: mirrorValue('connectivity', engine.connectivity.status),
      isCaughtUp: mirrorValue('isCaughtUp', engine.onlineSync.isCaughtUp),
      meshStatus: mirrorValue('meshStatus', engine.meshController.status),
      permissions: mirrorValue('permissions', engine.deviceAccess.permissions),
      restrictions: mirrorValue('restrictions', engine.deviceAccess.restrictions),
      isBackgroundServiceRunning: mirrorValue(
        'isBackgroundServiceRunning',
        engine.backgroundServiceController?.isRunning ?? new ObservableValue(null),
      ),
      liveLocation: mirrorValue('liveLocation', engine.liveLocation),
      issuerProfile: mirrorValue('issuerProfile', engine.issuerAccount.profile),
      storageFailure: mirrorValue('storageFailure', engine.errors.storageFailure),
      invalidSignatureCount: mirrorValue('invalidSignatureCount', engine.invalidSignatureCounter),
      relayedAlertCount: mirrorValue('relayedAlertCount', engine.relayedAlertCounter),
      recentPeerCount: mirrorValue('recentPeerCount', engine.peerSightings.recentPeerCount),
    };
  });
}
