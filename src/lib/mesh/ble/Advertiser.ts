import type { Clock } from '../../system/Clock';
import type { ReportError } from '../../system/events';
import { Timer } from '../../system/Timer';
import { calculateBackoffMs } from '../backoff';
import { encodeAdvertisement, isSameAdvertisement } from './advertisementCodec';
import type { MeshAdvertisement } from './advertisementCodec';
import type { BlePeripheral } from './BlePeripheral';
import { ADVERTISING_RETRY_BACKOFF, MIN_ADVERTISING_RESTART_INTERVAL_MS } from './constants';

interface AdvertiserOptions {
  peripheral: BlePeripheral;
  clock: Clock;
  logError: ReportError;
  /** False on iOS, where a restart would change nothing. */
  canAdvertiseData: boolean;
  getAdvertisement(): MeshAdvertisement;
}

/** Keeps the advertisement current. A phone that cannot advertise keeps working as a central. */
export class Advertiser {
  private readonly timer: Timer;
  private advertised: MeshAdvertisement | null = null;
  private nextStartAtMs = -Infinity;
  private failureCount = 0;
  private isStarting = false;
  private isStopped = false;

  constructor(private readonly options: AdvertiserOptions) {
    this.timer = new Timer(options.clock, () => this.refresh());
  }

  refresh(): void {
    const { clock, canAdvertiseData, getAdvertisement } = this.options;
    if (this.isStopped || this.isStarting || (this.advertised && !canAdvertiseData)) return;
    const advertisement = getAdvertisement();
    if (isSameAdvertisement(advertisement, this.advertised)) return;

    if (clock.getTimeMs() < this.nextStartAtMs) this.timer.fireBy(this.nextStartAtMs);
    else void this.startAdvertising(advertisement);
  }

  stop(): void {
    this.isStopped = true;
    this.timer.cancel();
    this.options.peripheral.stop().catch((error) => this.options.logError('stop advertising', error));
  }

  private async startAdvertising(advertisement: MeshAdvertisement): Promise<void> {
    const { peripheral, clock, logError } = this.options;
    this.isStarting = true;
    try {
      await peripheral.advertise(encodeAdvertisement(advertisement));
      this.advertised = advertisement;
      this.failureCount = 0;
      this.nextStartAtMs = clock.getTimeMs() + MIN_ADVERTISING_RESTART_INTERVAL_MS;
    } catch (error) {
      this.advertised = null;
      this.failureCount += 1;
      this.nextStartAtMs =
        clock.getTimeMs() + calculateBackoffMs(ADVERTISING_RETRY_BACKOFF, this.failureCount, 0);
      if (this.failureCount === 1) logError('start advertising', error);
    }
    this.isStarting = false;
    this.refresh();
  }
}
