import { SECOND_MS } from '../../src/lib/system/durations';
import type { RandomSource } from '../../src/lib/system/RandomSource';

export interface RadioConditions {
  connectFailureRate: number;
  frameLossRate: number;
  /** Android reports a known advertiser over and over. False reports it once a scan, which is far cheaper. */
  repeatsAdvertisements: boolean;
  /** How long the timers of a backgrounded iPhone run after a Bluetooth event. Apple documents about 10 s. */
  iosWakeDurationMs: number;
}

export const DEFAULT_CONDITIONS: RadioConditions = {
  connectFailureRate: 0.1,
  frameLossRate: 0,
  repeatsAdvertisements: false,
  iosWakeDurationMs: 5 * SECOND_MS,
};

export const FRAME_LATENCY_MS = 45;
export const FRAME_INTERVAL_MS = 15;
export const FRAME_OVERHEAD_BYTE_COUNT = 10;
export const NOTIFICATION_QUEUE_LENGTH = 16;
export const MAX_CONNECTIONS_PER_PHONE = 7;
/** How long a central takes to notice that a peer has gone silent. */
export const SUPERVISION_TIMEOUT_MS = 5 * SECOND_MS;
export const ANDROID_SCAN_START_LIMIT = { startCount: 5, windowMs: 30 * SECOND_MS };

/** The cumulative distribution of the connect time. The last 1% outlasts any connect timeout. */
const CONNECT_TIME_BANDS = [
  { cumulativeRatio: 0.58, minMs: 100, maxMs: 1_000 },
  { cumulativeRatio: 0.89, minMs: 1_000, maxMs: 2_000 },
  { cumulativeRatio: 0.96, minMs: 2_000, maxMs: 3_000 },
  { cumulativeRatio: 0.99, minMs: 3_000, maxMs: 5_000 },
  { cumulativeRatio: 1, minMs: 5_000, maxMs: 15_000 },
];

export function drawDurationMs(random: RandomSource, minMs: number, maxMs: number): number {
  return Math.round(minMs + random.generateFraction() * (maxMs - minMs));
}

export function drawConnectTimeMs(random: RandomSource): number {
  const fraction = random.generateFraction();
  const { minMs, maxMs } = CONNECT_TIME_BANDS.find((band) => fraction < band.cumulativeRatio)!;
  return drawDurationMs(random, minMs, maxMs);
}

/** Service discovery, MTU negotiation and subscribing. */
export function drawSetupTimeMs(random: RandomSource): number {
  return drawDurationMs(random, 500, 2_000);
}

export function drawDiscoveryTimeMs(random: RandomSource, involvesBackgroundedIphone: boolean): number {
  return involvesBackgroundedIphone
    ? drawDurationMs(random, 5_000, 60_000)
    : drawDurationMs(random, 200, 2_000);
}
