import { expect, NO_HOME_AREA, test } from '../harness';
import type { Phone } from '../harness';

async function openHomeArea(phone: Phone): Promise<void> {
  await phone.getButton('Change home area').click();
  await expect(phone.page.getByLabel('Country')).toBeAttached();
}

test('postal code', async ({ openPhone }) => {
  const phone = await openPhone({ settings: { ...NO_HOME_AREA, useLiveLocation: false } });
  await openHomeArea(phone);
  await phone.captureScreenshot('home-area-empty');

  const field = phone.page.getByRole('textbox', { name: 'Postal code' });
  await field.fill('00000');
  await field.press('Enter');
  await expect(phone.getText('Postal code not found.')).toBeVisible();
  await phone.captureScreenshot('home-area-postal-code-not-found');

  await field.fill('94122');
  await expect(phone.getText('San Francisco, California')).toBeVisible();
  await phone.captureScreenshot('home-area-postal-code-found', { isFullHeight: true });

  await phone.getButton('Back').click();
  await expect(phone.getText('Discard your changes?')).toBeVisible();
  await phone.captureScreenshot('home-area-discard-confirmation');
});

test('town search', async ({ openPhone }) => {
  const phone = await openPhone({ settings: NO_HOME_AREA });
  await openHomeArea(phone);
  await phone.page.getByLabel('Country').selectOption('NZ');
  await expect(phone.getButton('Search by town')).toBeVisible();
  await phone.captureScreenshot('home-area-country-without-postal-codes');

  await phone.getButton('Search by town').click();
  const field = phone.page.getByRole('textbox', { name: 'Town or city' });
  await field.fill('Welliq');
  await expect(phone.getText('No town found')).toBeVisible();
  await phone.captureScreenshot('home-area-town-not-found');

  await field.fill('Welling');
  await expect(phone.getButton('Wellington, Wellington Region')).toBeVisible();
  await phone.captureScreenshot('home-area-town-search');

  await phone.getButton('Wellington, Wellington Region').click();
  await phone.captureScreenshot('home-area-town-chosen');
});

test('locating', async ({ openPhone }) => {
  const phone = await openPhone({ location: null });
  await openHomeArea(phone);
  await phone.page.getByRole('radio', { name: 'My location' }).click();
  await expect(phone.getText('Finding your location…')).toBeVisible();
  await phone.captureScreenshot('home-area-locating');

  await phone.setState({ location: { lat: 37.8044, lon: -122.2712 } });
  await expect(phone.getButton('Update my location')).toBeVisible();
  await phone.captureScreenshot('home-area-located');
});

test('location denied', async ({ openPhone }) => {
  const phone = await openPhone({ permissions: { location: 'denied' } });
  await openHomeArea(phone);
  await phone.page.getByRole('radio', { name: 'My location' }).click();
  await expect(phone.getText('Location access is off')).toBeVisible();
  await phone.captureScreenshot('home-area-location-denied');
});

test('map pin and radius', async ({ openPhone }) => {
  const phone = await openPhone();
  await openHomeArea(phone);
  const { mouse } = phone.page;
  const map = phone.page.getByRole('img', { name: 'Map with a movable pin' });
  await map.hover({ position: { x: 150, y: 60 } });
  await mouse.down();
  await map.hover({ position: { x: 140, y: 60 } });
  await map.hover({ position: { x: 80, y: 60 } });
  await mouse.up();
  await expect(phone.getText('San Francisco 94122')).toBeHidden();
  await phone.captureScreenshot('home-area-map-pin');

  for (let pressCount = 0; pressCount < 12; pressCount++) {
    await phone.getButton('Increase').click();
  }
  await expect(phone.getText('50 km').last()).toBeVisible();
  await phone.captureScreenshot('home-area-radius');

  await phone.getButton('Remove home area').click();
  await expect(phone.getText('Remove your home area?')).toBeVisible();
  await phone.captureScreenshot('home-area-remove-confirmation');
});
