import type { Permissions } from '../../../src/lib/system/DeviceAccess';
import type {
  PermissionName,
  PermissionProvider,
  PermissionStatus,
} from '../../../src/lib/system/PermissionProvider';

export class FakePermissionProvider implements PermissionProvider {
  /** The engine sees a change at its next `deviceAccess.refresh()`. */
  readonly statuses: Permissions;
  /** What the user answers to a prompt. */
  promptAnswer: PermissionStatus = 'granted';

  constructor(statuses: Partial<Permissions> = {}) {
    this.statuses = {
      notifications: 'granted',
      bluetooth: 'granted',
      location: 'granted',
      backgroundLocation: 'granted',
      ...statuses,
    };
  }

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.statuses[name] === 'undetermined') {
      this.statuses[name] = this.promptAnswer;
    }
    return this.statuses[name];
  }
}
