import type { Clock } from '../../system/Clock';
import type { ReportError } from '../../system/events';
import { Timer } from '../../system/Timer';
import type { ScanMode } from '../MeshTransport';
import type { BleAdvertisement, BleCentral } from './BleCentral';
import { MIN_SCAN_RESTART_INTERVAL_MS, SCAN_SCHEDULES } from './constants';

interface ScannerOptions {
  central: BleCentral;
  clock: Clock;
  logError: ReportError;
  onAdvertisement(advertisement: BleAdvertisement): void;
}

/** Runs the scan schedule. It outlives a Bluetooth restart, as Android's count of scan starts does. */
export class Scanner {
  private readonly openTimer: Timer;
  private readonly closeTimer: Timer;
  private mode: ScanMode = 'balanced';
  private startedAtMs = -Infinity;
  private isEnabled = false;
  private isScanning = false;

  constructor(private readonly options: ScannerOptions) {
    this.openTimer = new Timer(options.clock, () => this.openWindow());
    this.closeTimer = new Timer(options.clock, () => this.closeWindow());
  }

  start(): void {
    this.isEnabled = true;
    this.openWindow();
  }

  stop(): void {
    this.isEnabled = false;
    this.openTimer.cancel();
    this.closeWindow();
  }

  setMode(mode: ScanMode): void {
    if (mode === this.mode) return;
    this.mode = mode;
    this.closeTimer.cancel();
    this.openWindow();
  }

  getPeriodMs(): number {
    return SCAN_SCHEDULES[this.mode].periodMs;
  }

  /** A suspended iOS app could not start the next window, so it leaves one scan running. */
  isScheduled(): boolean {
    return this.options.central.platform === 'android' || this.mode === 'foreground';
  }

  /** Starts a window as soon as the platform allows. A restart makes iOS report known devices again. */
  openWindow(): void {
    if (!this.isEnabled) return;
    const { central, clock, onAdvertisement } = this.options;
    const allowedAtMs = this.startedAtMs + MIN_SCAN_RESTART_INTERVAL_MS;
    if (clock.getTimeMs() < allowedAtMs) {
      this.openTimer.fireBy(allowedAtMs);
      return;
    }

    this.closeWindow();
    this.startedAtMs = clock.getTimeMs();
    this.isScanning = true;
    const { windowMs, periodMs } = SCAN_SCHEDULES[this.mode];
    this.openTimer.restart(this.isScheduled() ? periodMs : Infinity);
    if (this.isScheduled() && windowMs < periodMs) this.closeTimer.restart(windowMs);
    central.startScan(onAdvertisement, (error) => this.handleError(error));
  }

  private closeWindow(): void {
    this.closeTimer.cancel();
    if (this.isScanning) this.options.central.stopScan();
    this.isScanning = false;
  }

  private handleError(error: Error): void {
    this.options.logError('scan for peers', error);
    if (!this.isEnabled) return;
    this.isScanning = false;
    this.openTimer.fireBy(this.startedAtMs + this.getPeriodMs());
  }
}
