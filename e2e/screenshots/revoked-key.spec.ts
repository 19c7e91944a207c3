import { expect, SAMPLE_ALERTS, test } from '../harness';

test("the issuer's screens after its key is revoked", async ({ openPhone, server }) => {
  const phone = await openPhone({ isSignedIn: true, alerts: [{ ...SAMPLE_ALERTS.gasFire, isOwn: true }] });
  await expect(phone.page.getByLabel(/^Online, /)).toBeVisible();
  await server.revokeKeys();

  await phone.openTab('Compose');
  await expect(phone.getText("This phone can't send alerts")).toBeVisible();
  await phone.captureScreenshot('compose-key-revoked');

  await phone.getButton('My alerts').click();
  await expect(phone.getText('Key revoked')).toBeVisible();
  await phone.captureScreenshot('issued-alerts-revoked');

  await phone.getButton(/^Back$/).click();
  await phone.openTab('Settings');
  await expect(phone.getButton(/^Sign in again, /)).toBeVisible();
  await phone.captureScreenshot('settings-key-revoked', { isFullHeight: true });
});
