import type { ReceivedAlert } from '../../src/lib/alerts/ReceivedAlert';
import { createEngine } from '../../src/lib/engine/createEngine';
import type { Engine } from '../../src/lib/engine/createEngine';
import type { EngineDependencies } from '../../src/lib/engine/EngineDependencies';
import { startEngine } from '../../src/lib/engine/startEngine';
import type { MeshTransport } from '../../src/lib/mesh/MeshTransport';
import type { Settings } from '../../src/lib/settings/settings';
import { WebSocketPushChannel } from '../../src/lib/sync/WebSocketPushChannel';
import type { Clock } from '../../src/lib/system/Clock';
import type { Permissions } from '../../src/lib/system/DeviceAccess';
import type { RandomSource } from '../../src/lib/system/RandomSource';
import { AUTHORITY_PUBLIC_KEY } from '../signedFixtures';
import { FakeConnection } from './FakeConnection';
import { FakeBackgroundService } from './fakes/FakeBackgroundService';
import { FakeKeyValueStorage } from './fakes/FakeKeyValueStorage';
import { FakeLocationProvider } from './fakes/FakeLocationProvider';
import { FakeAppStateMonitor, FakeNetworkMonitor } from './fakes/FakeMonitor';
import { FakeNotifier } from './fakes/FakeNotifier';
import { FakePermissionProvider } from './fakes/FakePermissionProvider';
import { FakeSystemSettings } from './fakes/FakeSystemSettings';
import type { FakeServer } from './FakeServer';
import { TestDatabase } from './TestDatabase';

export interface TestDeviceOptions {
  isOnline?: boolean;
  /** Saved before the first launch. Onboarding is complete unless stated. */
  settings?: Partial<Settings>;
  permissions?: Partial<Permissions>;
  platform?: 'android' | 'ios';
  /** How far the phone's clock is ahead of the true time. */
  clockErrorMs?: number;
}

export interface TestEnvironment<Transport> {
  clock: Clock;
  server: FakeServer;
  random: RandomSource;
  /** Called at each launch, with that process's clock. */
  createTransport: (clock: Clock) => Transport;
}

/** One phone. Its storage and OS state outlive the process that `launch` starts and `kill` ends. */
export class TestDevice<Transport extends MeshTransport = MeshTransport> {
  readonly database = new TestDatabase();
  readonly settingsStorage = new FakeKeyValueStorage();
  readonly secureStorage = new FakeKeyValueStorage();
  readonly notifier = new FakeNotifier();
  readonly locationProvider = new FakeLocationProvider();
  readonly appStateMonitor = new FakeAppStateMonitor();
  readonly systemSettings = new FakeSystemSettings();
  readonly networkMonitor: FakeNetworkMonitor;
  readonly permissionProvider: FakePermissionProvider;
  readonly backgroundService: FakeBackgroundService | null;
  readonly loggedErrors: { operation: string; error: unknown }[] = [];
  clockErrorMs: number;
  engine!: Engine;
  transport!: Transport;
  connection!: FakeConnection;
  private process = { isAlive: false };

  constructor(
    private readonly environment: TestEnvironment<Transport>,
    {
      isOnline = true,
      settings,
      permissions,
      platform = 'android',
      clockErrorMs = 0,
    }: TestDeviceOptions = {},
  ) {
    this.networkMonitor = new FakeNetworkMonitor(isOnline);
    this.permissionProvider = new FakePermissionProvider(permissions);
    this.backgroundService = platform === 'android' ? new FakeBackgroundService() : null;
    this.clockErrorMs = clockErrorMs;
    const value = { hasCompletedOnboarding: true, ...settings };
    this.settingsStorage.items.set('settings', JSON.stringify({ version: 1, value }));
  }

  /** The dependencies of a new process. `launch` calls this; a UI test passes them to `createServices` instead. */
  createDependencies(): EngineDependencies {
    const { environment } = this;
    const process = (this.process = { isAlive: true });
    const clock: Clock = {
      getTimeMs: () => environment.clock.getTimeMs() + this.clockErrorMs,
      scheduleTimeout: (callback, delayMs) =>
        environment.clock.scheduleTimeout(() => process.isAlive && callback(), delayMs),
      yieldToEventLoop: () => environment.clock.yieldToEventLoop(),
    };
    const connection = new FakeConnection(
      environment.server,
      () => process.isAlive && this.networkMonitor.value,
    );
    this.connection = connection;
    this.transport = environment.createTransport(clock);
    return {
      authorityPublicKey: AUTHORITY_PUBLIC_KEY,
      httpClient: connection.httpClient,
      createPushChannel: (options) => new WebSocketPushChannel(options, () => connection.createSocket()),
      meshTransport: this.transport,
      openDatabase: () => this.database.openDatabase(() => process.isAlive),
      settingsStorage: restrictToProcess(this.settingsStorage, process),
      secureStorage: restrictToProcess(this.secureStorage, process),
      notifier: restrictToProcess(this.notifier, process),
      locationProvider: this.locationProvider,
      permissionProvider: this.permissionProvider,
      networkMonitor: this.networkMonitor,
      appStateMonitor: this.appStateMonitor,
      systemSettings: this.systemSettings,
      backgroundService: this.backgroundService,
      clock,
      random: environment.random,
      logError: (operation, error) => process.isAlive && this.loggedErrors.push({ operation, error }),
    };
  }

  async launch(): Promise<void> {
    this.engine = await createEngine(this.createDependencies());
    startEngine(this.engine);
  }

  isRunning(): boolean {
    return this.process.isAlive;
  }

  /** Ends the process at once: its timers, listeners, sockets and pending writes stop. */
  kill(): void {
    this.process.isAlive = false;
    this.connection.closeSockets();
    this.transport.stop();
    for (const { events } of [this.networkMonitor, this.appStateMonitor, this.locationProvider]) {
      events.events = {};
    }
    if (this.backgroundService) {
      this.backgroundService.statusText = null;
    }
  }

  /** Throws if the alert is not stored. */
  getReceivedAlert(alertId: string): ReceivedAlert {
    const stored = this.engine.alertStore.getAlert(alertId);
    if (!stored) {
      throw new Error(`alert ${alertId} is not stored`);
    }
    return stored;
  }
}

/** A killed process's pending promise chains still run in a test, so their calls must never reach the OS. */
function restrictToProcess<T extends object>(target: T, process: { isAlive: boolean }): T {
  return new Proxy(target, {
    get: (_target, name) =>
      process.isAlive ? Reflect.get(target, name) : () => new Promise(() => undefined),
  });
}
