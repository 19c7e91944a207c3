import type { MeshStatus, MeshTransport } from '../mesh/MeshTransport';
import type { Settings } from '../settings/settings';
import type { AppStateMonitor } from '../system/AppStateMonitor';
import type { Permissions } from '../system/DeviceAccess';
import { ObservableValue } from '../system/ObservableValue';
import type { ReadonlyValue } from '../system/ObservableValue';

interface MeshControllerOptions {
  meshTransport: MeshTransport;
  permissions: ReadonlyValue<Permissions>;
  settings: ReadonlyValue<Settings>;
  appStateMonitor: AppStateMonitor;
}

const DENIED_STATUS: MeshStatus = { state: 'unavailable', reason: 'denied' };

/** Runs the transport while Bluetooth is permitted, at the scan rate of the app state and the battery mode. */
export class MeshController {
  readonly status = new ObservableValue<MeshStatus>(DENIED_STATUS);
  private isTransportStarted = false;

  constructor(private readonly options: MeshControllerOptions) {}

  start(): void {
    const { appStateMonitor, meshTransport, permissions, settings } = this.options;
    meshTransport.onStatus(() => this.updateStatus());
    permissions.onChange(() => this.applyPermission());
    appStateMonitor.onChange(() => this.applyScanMode());
    settings.onChange(({ batteryMode }, previousSettings) => {
      if (batteryMode !== previousSettings.batteryMode) {
        this.applyScanMode();
      }
    });
    this.applyScanMode();
    this.applyPermission();
  }

  private applyScanMode(): void {
    const { appStateMonitor, meshTransport, settings } = this.options;
    meshTransport.setScanMode(
      appStateMonitor.isForeground() ? 'foreground' : settings.getValue().batteryMode,
    );
  }

  // Starting the transport without the permission would make iOS show its prompt unannounced.
  private applyPermission(): void {
    const { meshTransport, permissions } = this.options;
    const isPermitted = permissions.getValue().bluetooth === 'granted';
    if (isPermitted === this.isTransportStarted) {
      return;
    }
    this.isTransportStarted = isPermitted;
    if (isPermitted) {
      meshTransport.start();
    } else {
      meshTransport.stop();
    }
    this.updateStatus();
  }

  private updateStatus(): void {
    this.status.setValue(this.isTransportStarted ? this.options.meshTransport.getStatus() : DENIED_STATUS);
  }
}
