import type { AxiosInstance } from 'axios';
import type { SqliteDatabase } from '../db/SqliteDatabase';
import type { LocationProvider } from '../location/LocationProvider';
import type { MeshTransport } from '../mesh/MeshTransport';
import type { Notifier } from '../notifications/Notifier';
import type { PushChannel, PushChannelOptions } from '../sync/PushChannel';
import type { AppStateMonitor } from '../system/AppStateMonitor';
import type { BackgroundService } from '../system/BackgroundService';
import type { Clock } from '../system/Clock';
import type { ReportError } from '../system/events';
import type { KeyValueStorage } from '../system/KeyValueStorage';
import type { NetworkMonitor } from '../system/NetworkMonitor';
import type { PermissionProvider } from '../system/PermissionProvider';
import type { RandomSource } from '../system/RandomSource';
import type { SystemSettings } from '../system/SystemSettings';

export interface EngineDependencies {
  /** The key, in base64, that signs every issuer key record. */
  authorityPublicKey: string;
  /** An axios instance whose `baseURL` is the server's address. */
  httpClient: AxiosInstance;
  createPushChannel: (options: PushChannelOptions) => PushChannel;
  meshTransport: MeshTransport;
  /** Opens the phone's database and applies src/lib/db/migrations. */
  openDatabase: () => Promise<SqliteDatabase>;
  settingsStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  notifier: Notifier;
  locationProvider: LocationProvider;
  permissionProvider: PermissionProvider;
  networkMonitor: NetworkMonitor;
  appStateMonitor: AppStateMonitor;
  systemSettings: SystemSettings;
  /** Null on iOS, which has no such service. */
  backgroundService: BackgroundService | null;
  clock: Clock;
  random: RandomSource;
  logError: ReportError;
}
