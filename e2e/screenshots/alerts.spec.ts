import { expect, NO_HOME_AREA, SAMPLE_ALERTS, test } from '../harness';
import type { AlertSeed } from '../harness';

const MINUTE_MS = 60_000;
const ROUTINE_ALERTS: AlertSeed[] = [
  { ...SAMPLE_ALERTS.gasFire, via: 'mesh', hops: 1, ageMs: 18 * MINUTE_MS },
  { ...SAMPLE_ALERTS.boilWater, ageMs: 70 * MINUTE_MS, read: true },
  { ...SAMPLE_ALERTS.fog, ageMs: 130 * MINUTE_MS, read: true },
];
const CRITICAL_ALERT: AlertSeed = { ...SAMPLE_ALERTS.tsunami, via: 'mesh', hops: 3, ageMs: 2 * MINUTE_MS };

test('loading', async ({ openPhone, stubApi }) => {
  await stubApi('GET /alerts', 'pending');
  await stubApi('GET /issuer-keys', 'pending');
  await stubApi('POST /devices', 'pending');
  const phone = await openPhone();
  await expect(phone.getText('Connecting…')).toBeVisible();
  await phone.captureScreenshot('alerts-loading');
});

test('empty in each mode', async ({ openPhone }) => {
  const phone = await openPhone({ silentPeerCount: 2 });
  await expect(phone.getText('Online')).toBeVisible();
  await phone.captureScreenshot('alerts-empty-online');

  await phone.setState({ isNetworkOn: false });
  await expect(phone.getText('Mesh only')).toBeVisible();
  await phone.captureScreenshot('alerts-empty-mesh-only');

  await phone.setState({ isBluetoothOn: false });
  await expect(phone.getText('Bluetooth is off')).toBeVisible();
  await phone.captureScreenshot('alerts-bluetooth-off');
});

test('offline and refresh failed', async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(phone.getText('Online')).toBeVisible();
  await phone.setState({ isNetworkOn: false });
  await expect(phone.getText('Offline')).toBeVisible();
  await phone.captureScreenshot('alerts-empty-offline');

  await phone.getButton('Check for new alerts').click();
  await expect(phone.getText(/Couldn't check/)).toBeVisible();
  await phone.captureScreenshot('alerts-refresh-failed');
});

test('populated and refreshing', async ({ openPhone, stubApi }) => {
  const phone = await openPhone({ silentPeerCount: 2, alerts: ROUTINE_ALERTS });
  await expect(phone.getText('Checked just now')).toBeVisible();
  await expect(phone.getText(/^(San Francisco|Mission District) · /).first()).toBeVisible();
  await phone.captureScreenshot('alerts-populated');

  await stubApi('GET /alerts', 'pending');
  await phone.getButton('Check for new alerts').click();
  await expect(phone.getText('Checking for alerts…')).toBeVisible();
  await phone.captureScreenshot('alerts-refreshing');
});

test('Critical and hidden by filters', async ({ openPhone }) => {
  const phone = await openPhone({ silentPeerCount: 4, alerts: [CRITICAL_ALERT, ...ROUTINE_ALERTS] });
  await expect(phone.getText('Checked just now')).toBeVisible();
  await expect(phone.getText(/^(San Francisco|Mission District) · /).first()).toBeVisible();
  await phone.setState({ isNetworkOn: false });
  await expect(phone.getText('Mesh only')).toBeVisible();
  await phone.captureScreenshot('alerts-critical');

  await phone.page.getByRole('checkbox', { name: 'Public safety' }).click();
  await phone.page.getByRole('checkbox', { name: 'Weather' }).click();
  await phone.captureScreenshot('alerts-hidden-by-filters');

  await phone.getButton('2 alerts hidden by filters').click();
  await expect(phone.getButton('Show all categories')).toBeVisible();
  await phone.captureScreenshot('filtered-alerts');
});

test('unverified row', async ({ openPhone }) => {
  const phone = await openPhone({
    alerts: [
      { ...SAMPLE_ALERTS.boilWater, ageMs: 70 * MINUTE_MS },
      {
        ...SAMPLE_ALERTS.gasFire,
        title: 'Free fuel at the depot',
        verification: 'unknownKey',
        via: 'mesh',
        hops: 1,
      },
    ],
  });
  await expect(phone.getText(/^Mission District/)).toBeVisible();
  await phone.captureScreenshot('alerts-unverified', { isFullHeight: true });
});

for (const permissionName of ['notifications', 'bluetooth', 'location']) {
  test(`${permissionName} denied`, async ({ openPhone }) => {
    const phone = await openPhone({ permissions: { [permissionName]: 'denied' } });
    await expect(phone.getText('Online')).toBeVisible();
    await phone.captureScreenshot(`alerts-${permissionName}-denied`);
  });
}

test('Critical with setup banners', async ({ openPhone }) => {
  const phone = await openPhone({
    alerts: [CRITICAL_ALERT],
    permissions: { notifications: 'denied', bluetooth: 'denied' },
  });
  await expect(phone.getText(/^San Francisco · /)).toBeVisible();
  await phone.captureScreenshot('alerts-critical-with-banners', { isFullHeight: true });
});

test('no home area', async ({ openPhone }) => {
  const phone = await openPhone({ settings: { ...NO_HOME_AREA, useLiveLocation: false } });
  await expect(phone.getText('Online')).toBeVisible();
  await phone.captureScreenshot('alerts-no-home-area');
});
