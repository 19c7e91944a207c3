import type { PermissionStatus } from '../../lib/system/PermissionProvider';

export interface SystemPermission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}
