import { DEV_LOGIN, expect, test } from '../harness';

test('sign-in states', async ({ openPhone, stubApi, allowConsoleMessage }) => {
  allowConsoleMessage(/status of 401/);
  const phone = await openPhone();
  const signInButton = phone.getButton(/^Sign in$/);
  await phone.openTab('Settings');
  await phone.getButton('Issuer sign-in').click();
  await expect(signInButton).toBeVisible();
  await phone.captureScreenshot('issuer-sign-in-empty');

  await signInButton.click();
  await expect(phone.getText('Enter your password.')).toBeVisible();
  await phone.captureScreenshot('issuer-sign-in-field-errors');

  await phone.page.getByRole('textbox', { name: 'Email' }).fill(DEV_LOGIN.email);
  await phone.page.getByLabel('Password', { exact: true }).fill('wrong-password');
  await signInButton.click();
  await expect(phone.page.getByRole('alert')).toContainText(/email or password/i);
  await phone.captureScreenshot('issuer-sign-in-refused');

  await stubApi('POST /auth/login', 'unreachable');
  await signInButton.click();
  await expect(phone.getText("Can't reach the server")).toBeInViewport();
  await phone.captureScreenshot('issuer-sign-in-unreachable');

  await stubApi('POST /auth/login', 'pending');
  await signInButton.click();
  await expect(phone.getButton('Signing in…')).toBeVisible();
  await phone.captureScreenshot('issuer-sign-in-submitting');
});
