export type PermissionName = 'notifications' | 'bluetooth' | 'location' | 'backgroundLocation';

/** `undetermined`: a request shows the system prompt. `denied`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionProvider {
  /** Never shows a prompt. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
}
