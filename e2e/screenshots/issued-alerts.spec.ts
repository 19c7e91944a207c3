import { HOUR_MS, MINUTE_MS } from '../../src/lib/system/durations';
import { expect, SAMPLE_ALERTS, test } from '../harness';
import type { AlertSeed, Phone } from '../harness';

const FAILED_UPLOAD = {
  uploadState: 'failed',
  uploadFailureMessage: "This phone's clock is wrong.",
} as const;

function markAsOwn(seeds: AlertSeed[]): AlertSeed[] {
  return seeds.map((seed) => ({ ...seed, isOwn: true }));
}

async function openIssuedAlerts(phone: Phone): Promise<void> {
  await phone.openTab('Compose');
  await phone.getButton('My alerts').click();
  await expect(phone.getText('My issued alerts')).toBeVisible();
  // An area is shown as coordinates until the geodata has opened.
  await expect(phone.getText(/° N/)).toHaveCount(0);
}

test('empty', async ({ openPhone }) => {
  const phone = await openPhone({ isSignedIn: true });
  await openIssuedAlerts(phone);
  await expect(phone.getText('No alerts issued yet')).toBeVisible();
  await phone.captureScreenshot('issued-alerts-empty');
});

test('waiting, active, failed, cancelled and expired', async ({ openPhone }) => {
  const phone = await openPhone({
    isSignedIn: true,
    isNetworkOn: false,
    alerts: markAsOwn([
      { ...SAMPLE_ALERTS.tsunami, uploadState: 'queued', relayCount: 4 },
      { ...SAMPLE_ALERTS.boilWater, ageMs: 20 * MINUTE_MS, lifetimeMs: 24 * HOUR_MS, relayCount: 2 },
      { ...SAMPLE_ALERTS.gasFire, ageMs: HOUR_MS, relayCount: 1, ...FAILED_UPLOAD },
      { ...SAMPLE_ALERTS.policeActivity, ageMs: 2 * HOUR_MS, isCancelled: true },
      { ...SAMPLE_ALERTS.fog, ageMs: 30 * HOUR_MS },
    ]),
  });
  await openIssuedAlerts(phone);
  await expect(phone.getText('Waiting to upload')).toBeVisible();
  await phone.captureScreenshot('issued-alerts-populated', { isFullHeight: true });
});

test('cancellations that the server lacks', async ({ openPhone }) => {
  const phone = await openPhone({
    isSignedIn: true,
    isNetworkOn: false,
    alerts: markAsOwn([
      { ...SAMPLE_ALERTS.gasFire, isCancelled: true, uploadState: 'queued' },
      { ...SAMPLE_ALERTS.policeActivity, ageMs: HOUR_MS, isCancelled: true, ...FAILED_UPLOAD },
    ]),
  });
  await openIssuedAlerts(phone);
  await expect(phone.getText('Cancellation waiting')).toBeVisible();
  await phone.captureScreenshot('issued-alerts-cancellations');
});
