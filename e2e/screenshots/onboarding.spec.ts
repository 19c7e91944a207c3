import { expect, test } from '../harness';

test('every permission granted and a home area set', async ({ openPhone }) => {
  const phone = await openPhone({ isFreshInstall: true });
  await expect(phone.getButton('Get started')).toBeVisible();
  await phone.captureScreenshot('onboarding-welcome');
  await phone.getButton('Get started').click();

  for (const [stepName, buttonName] of [
    ['notifications', 'Allow notifications'],
    ['bluetooth', 'Allow Bluetooth'],
    ['location', 'Allow location'],
    ['background-location', 'Allow all the time'],
    ['home-area', 'Set home area'],
  ] as const) {
    await expect(phone.getButton(buttonName)).toBeVisible();
    await phone.captureScreenshot(`onboarding-${stepName}`);
    await phone.getButton(buttonName).click();
  }

  await phone.page.getByRole('textbox', { name: 'Postal code' }).fill('94122');
  await expect(phone.getText(/San Francisco.*(94122|California)/).first()).toBeVisible();
  await phone.getButton('Save home area').click();
  await expect(phone.getButton('Finish')).toBeVisible();
  await phone.captureScreenshot('onboarding-home-area-set');
});

test('every permission declined and the home area skipped', async ({ openPhone }) => {
  const phone = await openPhone({ isFreshInstall: true, promptResponse: 'denied', platform: 'ios' });
  await phone.getButton('Get started').click();
  await phone.captureScreenshot('onboarding-notifications-iphone');

  for (const permissionName of ['notifications', 'bluetooth', 'location']) {
    await phone.getButton(`Allow ${permissionName}`).click();
    await expect(phone.getButton('Open settings')).toBeVisible();
    await phone.captureScreenshot(`onboarding-${permissionName}-declined`);
    await phone.getButton('Continue').click();
  }

  await phone.getButton('Skip').click();
  await expect(phone.getText('No home area')).toBeVisible();
  await phone.captureScreenshot('onboarding-skipped');
});

test('every permission already granted', async ({ openPhone }) => {
  const phone = await openPhone({ settings: { hasCompletedOnboarding: false } });
  await phone.getButton('Get started').click();

  for (const permissionName of ['notifications', 'bluetooth', 'location']) {
    await expect(phone.getText(new RegExp(`^${permissionName} (is|are) allowed`, 'i'))).toBeVisible();
    await phone.captureScreenshot(`onboarding-${permissionName}-granted`);
    await phone.getButton('Continue').click();
  }
});
