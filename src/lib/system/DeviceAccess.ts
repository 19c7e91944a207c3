import type { ErrorReporter } from './ErrorReporter';
import { ObservableValue } from './ObservableValue';
import type { PermissionName, PermissionProvider, PermissionStatus } from './PermissionProvider';
import type { SystemRestrictions, SystemSettings } from './SystemSettings';

export type Permissions = Record<PermissionName, PermissionStatus>;

/** What the OS lets the app do. The OS sends no event for a change, so callers `refresh` it. */
export class DeviceAccess {
  readonly permissions = new ObservableValue<Permissions>({
    notifications: 'undetermined',
    bluetooth: 'undetermined',
    location: 'undetermined',
    backgroundLocation: 'undetermined',
  });
  /** Null until the first successful read. */
  readonly restrictions = new ObservableValue<SystemRestrictions | null>(null);

  constructor(
    private readonly permissionProvider: PermissionProvider,
    private readonly systemSettings: SystemSettings,
    private readonly errors: ErrorReporter,
  ) {}

  /** Never rejects: a value that cannot be read keeps its last state. */
  async refresh(): Promise<void> {
    const names = Object.keys(this.permissions.getValue()) as PermissionName[];
    const reads = [...names.map((name) => this.readPermission(name)), this.readRestrictions()];
    for (const result of await Promise.allSettled(reads)) {
      if (result.status === 'rejected') {
        this.errors.logError('read permissions and restrictions', result.reason);
      }
    }
  }

  /** Never rejects: a request that fails leaves the status unchanged. */
  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    try {
      await this.permissionProvider.requestPermission(name);
    } catch (error) {
      this.errors.logError(`request permission ${name}`, error);
    }
    await this.refresh();
    return this.permissions.getValue()[name];
  }

  private async readPermission(name: PermissionName): Promise<void> {
    const status = await this.permissionProvider.getStatus(name);
    if (status !== this.permissions.getValue()[name]) {
      this.permissions.setValue({ ...this.permissions.getValue(), [name]: status });
    }
  }

  private async readRestrictions(): Promise<void> {
    this.restrictions.setValue(await this.systemSettings.getRestrictions());
  }
}
