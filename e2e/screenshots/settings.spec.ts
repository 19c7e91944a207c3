import { createDraft, sendDraft } from '../acceptance/actions';
import { expect, SAMPLE_ALERTS, test } from '../harness';

test('recipient', async ({ openPhone }) => {
  const phone = await openPhone({ restrictions: { isDoNotDisturbBlocking: true } });
  await phone.openTab('Settings');
  await expect(phone.getText('1 thing could stop an alert')).toBeVisible();
  await phone.captureScreenshot('settings-recipient');
  await phone.captureScreenshot('settings-recipient-full', { isFullHeight: true });
});

test('signed-in issuer', async ({ openPhone }) => {
  const phone = await openPhone({ isSignedIn: true });
  await phone.openTab('Settings');
  await expect(phone.getText('Ready for alerts')).toBeVisible();
  await phone.captureScreenshot('settings-issuer', { isFullHeight: true });

  await phone.getButton('Sign out').click();
  await expect(phone.getText('Sign out?')).toBeVisible();
  await phone.captureScreenshot('settings-sign-out');
});

test('issuer whose sign-in has expired', async ({ openPhone, stubApi }) => {
  await stubApi('POST /alerts', { status: 401, json: { message: 'Sign in again.' } });
  const phone = await openPhone({ isSignedIn: true, draft: createDraft(SAMPLE_ALERTS.fog) });
  await sendDraft(phone);
  await phone.getButton(/^Back$/).click();
  await phone.openTab('Settings');
  await expect(phone.getButton(/^Sign in again, /)).toBeVisible();
  await expect(phone.page.getByRole('status')).toBeHidden();
  await phone.captureScreenshot('settings-sign-in-again', { isFullHeight: true });
});

test('live location only while open', async ({ openPhone }) => {
  const phone = await openPhone({ permissions: { backgroundLocation: 'undetermined' } });
  await phone.openTab('Settings');
  await expect(phone.getButton('Allow all the time')).toBeVisible();
  await phone.captureScreenshot('settings-location-limited');
});

test('categories', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.openTab('Settings');
  await phone.getButton('Categories').click();
  await phone.page.getByRole('switch', { name: 'Security' }).click();
  await expect(phone.page.getByRole('switch', { name: 'Security' })).not.toBeChecked();
  await phone.captureScreenshot('settings-categories', { isFullHeight: true });
});

test('device info', async ({ openPhone }) => {
  const phone = await openPhone({ isSignedIn: true, silentPeerCount: 3 });
  await phone.openTab('Settings');
  await phone.getButton('Device info').click();
  await expect(phone.page.getByLabel('Peers seen in the last 10 min: 3')).toBeVisible();
  await phone.captureScreenshot('settings-device-info', { isFullHeight: true });
});

test('about', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.openTab('Settings');
  await phone.getButton('About').click();
  await expect(phone.getText('GeoNames')).toBeVisible();
  await phone.captureScreenshot('settings-about', { isFullHeight: true });
});
