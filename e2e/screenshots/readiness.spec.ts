import { HOUR_MS } from '../../src/lib/system/durations';
import { expect, NO_HOME_AREA, test } from '../harness';
import type { Phone } from '../harness';

async function openReadinessCheck(phone: Phone, summary: string): Promise<void> {
  await phone.openTab('Settings');
  await phone.getButton(summary).click();
  await expect(phone.getText('Readiness check')).toBeVisible();
}

test('all well, and the test alarm', async ({ openPhone }) => {
  const phone = await openPhone();
  await openReadinessCheck(phone, 'Ready for alerts');
  await phone.captureScreenshot('readiness-ready');
  await phone.captureScreenshot('readiness-ready-full', { isFullHeight: true });

  await phone.getButton('Sound test alarm').click();
  await expect(phone.getText(/^Test alarm started/)).toBeVisible();
  await phone.captureScreenshot('readiness-test-alarm');
});

test('with problems', async ({ openPhone }) => {
  const phone = await openPhone({
    isNetworkOn: false,
    isBluetoothOn: false,
    permissions: { location: 'denied' },
    restrictions: { isDoNotDisturbBlocking: true, isBatteryOptimized: true },
    settings: { ...NO_HOME_AREA, lastSyncAt: new Date(Date.now() - 3 * HOUR_MS).toISOString() },
  });
  await openReadinessCheck(phone, '6 things could stop an alert');
  await phone.captureScreenshot('readiness-problems');
  await phone.captureScreenshot('readiness-problems-full', { isFullHeight: true });
});

test('iPhone', async ({ openPhone }) => {
  const phone = await openPhone({ platform: 'ios' });
  await openReadinessCheck(phone, 'Ready, with limits');
  await phone.captureScreenshot('readiness-iphone', { isFullHeight: true });
});
