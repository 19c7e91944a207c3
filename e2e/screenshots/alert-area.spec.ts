import { expect, test } from '../harness';

test('area picker', async ({ openPhone }) => {
  const phone = await openPhone({ isSignedIn: true, draft: { severity: 'critical' } });
  await phone.openTab('Compose');
  await phone.getButton(/^Area/).click();
  await expect(phone.page.getByLabel('Country')).toBeAttached();
  await phone.captureScreenshot('alert-area-empty');

  await phone.page.getByRole('textbox', { name: 'Postal code' }).fill('96740');
  await expect(phone.getText(/^People will see/)).toBeVisible();
  await phone.captureScreenshot('alert-area-chosen', { isFullHeight: true });

  for (let pressCount = 0; pressCount < 11; pressCount++) {
    await phone.getButton('Decrease: Radius').click();
  }
  await expect(phone.getButton('Decrease: Radius')).toBeDisabled();
  await phone.captureScreenshot('alert-area-smallest-radius');
});
