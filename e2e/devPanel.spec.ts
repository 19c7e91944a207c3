import type { FrameLocator, Locator } from '@playwright/test';
import { signAlert } from '../dev/signing';
import { expect, SAMPLE_ALERTS, test } from './harness';
import type { Phone } from './harness';

const { tsunami, wildfire } = SAMPLE_ALERTS;

test.use({ viewport: { width: 1280, height: 900 } });

function locatePanelLayout({ page }: Phone): { screen: FrameLocator; panel: Locator } {
  return {
    screen: page.frameLocator('iframe'),
    panel: page.getByRole('complementary', { name: 'Dev panel' }),
  };
}

test('the panel is absent at phone width', async ({ openPhone }) => {
  const phone = await openPhone();
  const { panel } = locatePanelLayout(phone);
  await expect(panel.getByText('Phone A', { exact: true })).toBeVisible();

  await phone.page.setViewportSize({ width: 390, height: 844 });

  await expect(phone.getText('No active alerts in your area.')).toBeVisible();
  await expect(panel).toHaveCount(0);
});

test('switching the network off cuts the socket and HTTP until it is back on', async ({
  openPhone,
  server,
}) => {
  const issuer = await server.signIn();
  const phone = await openPhone();
  const { screen, panel } = locatePanelLayout(phone);
  await phone.waitForPushSubscription();

  await panel.getByLabel('Network').uncheck();

  await expect.poll(() => phone.hasPushSubscription()).toBe(false);
  await server.publishAlert(signAlert(tsunami, issuer), issuer);
  await screen.getByRole('button', { name: 'Check for new alerts' }).click();
  await expect(screen.getByRole('status')).toBeVisible();
  await expect(screen.getByText(tsunami.title)).toBeHidden();
  await panel.getByLabel('Network').check();
  await expect(screen.getByText(tsunami.title)).toBeVisible();
});

test('switching Bluetooth off takes a phone out of the mesh', async ({ openPhone }) => {
  const phoneA = locatePanelLayout(await openPhone({ deviceName: 'a' }));
  const phoneB = locatePanelLayout(await openPhone({ deviceName: 'b' }));
  await expect(phoneB.screen.getByText('1 nearby')).toBeVisible();

  await phoneA.panel.getByLabel('Bluetooth', { exact: true }).uncheck();

  await expect(phoneA.screen.getByText('Mesh off')).toBeVisible();
  await expect(phoneB.screen.getByText('0 nearby')).toBeVisible();
});

test('a permission change reaches the running app', async ({ openPhone }) => {
  const { screen, panel } = locatePanelLayout(await openPhone({ permissions: { bluetooth: 'denied' } }));
  await expect(screen.getByText('Mesh off')).toBeVisible();

  await panel.getByLabel('Bluetooth permission').selectOption('granted');

  await expect(screen.getByText('0 nearby')).toBeVisible();
});

test('a new position brings an alert into the area', async ({ openPhone }) => {
  const { screen, panel } = locatePanelLayout(await openPhone({ alerts: [wildfire] }));
  await expect(screen.getByText('No active alerts in your area.')).toBeVisible();

  await panel.getByLabel('Position').selectOption('San Luis Obispo');

  await expect(screen.getByText(wildfire.title)).toBeVisible();
});

test('a tap on the notification of a sample alert opens Alert detail', async ({ openPhone }) => {
  const phone = await openPhone();
  const { screen, panel } = locatePanelLayout(phone);
  await phone.waitForPushSubscription();
  await panel.getByRole('button', { name: 'Load samples' }).click();

  await panel.getByRole('button', { name: tsunami.title }).click();

  await expect(screen.getByText('Verified', { exact: true })).toBeVisible();
});

test('an injected tampered packet is counted', async ({ openPhone }) => {
  const { screen, panel } = locatePanelLayout(await openPhone());
  await screen.getByRole('tab', { name: 'Settings' }).click();
  await screen.getByRole('button', { name: 'Device info' }).click();

  await panel.getByRole('button', { name: 'Inject tampered packet' }).click();

  await expect(screen.getByLabel('Invalid signatures: 1')).toBeVisible();
});

test("a phone's data survives a reload and stays out of other phones", async ({ openPhone }) => {
  const phone = await openPhone({ deviceName: 'a' });
  const { screen, panel } = locatePanelLayout(phone);
  await phone.waitForPushSubscription();
  await panel.getByRole('button', { name: 'Load samples' }).click();
  await expect(screen.getByText(tsunami.title)).toBeVisible();

  await phone.page.reload();

  await expect(screen.getByText(tsunami.title)).toBeVisible();
  const pendingPage = phone.page.waitForEvent('popup');
  await panel.getByRole('link', { name: 'Open phone C' }).click();
  await expect((await pendingPage).frameLocator('iframe').getByText('Get started')).toBeVisible();
});
