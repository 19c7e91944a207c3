import { expect, SAMPLE_ALERTS, test } from '../harness';
import type { AlertSeed } from '../harness';

const HOUR_MS = 3_600_000;
const LONGEST_TITLE = 'Evacuation order: leave the Sunset, Richmond and Parkside districts before 6 PM.';
const LONGEST_BODY = [
  'A wildfire is moving east from the Presidio and will reach these districts this evening. Leave now by 19th Avenue or Sunset Boulevard, heading south. Do not use the Great Highway.',
  'Take medicine, documents, water, chargers and pets. Close all windows and doors, and turn off the gas if you can do so safely.',
  'Shelters are open at the Cow Palace and at Skyline College. If you cannot leave by yourself, call 911 and hang a white cloth on your front door, so that rescue teams can find you more quickly.',
].join('\n');

const STATES: Record<string, AlertSeed> = {
  inside: { ...SAMPLE_ALERTS.tsunami, via: 'mesh', hops: 3, ageMs: 180_000 },
  near: SAMPLE_ALERTS.gasFire,
  outside: { ...SAMPLE_ALERTS.wildfire, inArea: false },
  expired: { ...SAMPLE_ALERTS.fog, ageMs: 7 * HOUR_MS, lifetimeMs: 6 * HOUR_MS },
  cancelled: { ...SAMPLE_ALERTS.policeActivity, isCancelled: true, ageMs: HOUR_MS },
  unverified: {
    ...SAMPLE_ALERTS.gasFire,
    title: 'Free fuel at the depot',
    body: 'Bring your own containers before noon.',
    verification: 'unknownKey',
    via: 'mesh',
    hops: 1,
  },
  revoked: { ...SAMPLE_ALERTS.gasFire, title: 'Warehouse fire on Folsom Street', verification: 'revokedKey' },
  read: { ...SAMPLE_ALERTS.boilWater, read: true },
  longest: { ...SAMPLE_ALERTS.tsunami, category: 'fire', title: LONGEST_TITLE, body: LONGEST_BODY },
  'right-to-left': {
    ...SAMPLE_ALERTS.boilWater,
    title: 'اغلِ ماء الصنبور قبل الشرب 🚱',
    body: 'اغلِ الماء لمدة دقيقة واحدة قبل الشرب أو الطبخ أو تنظيف الأسنان. 💧🔥 للمساعدة اتصل بالرقم 311.',
  },
};

test('each state of a received alert', async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone({ alerts: Object.values(STATES), settings: { useLiveLocation: false } });
  await phone.openTab('History');

  for (const [stateName, { title }] of Object.entries(STATES)) {
    await phone.page.getByRole('textbox', { name: 'Search titles' }).fill(title);
    await phone.getButton(title).click();
    await expect(phone.getText('Offline map').first()).toBeVisible();
    await phone.captureScreenshot(`alert-detail-${stateName}`, { isFullHeight: stateName === 'longest' });
    await phone.getButton('Back').click();
  }
});

test('no longer stored', async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(phone.getText('Online')).toBeVisible();
  await phone.page.evaluate(() => {
    const notification = { id: 'deleted', title: '', subtitle: null, body: '', sound: null };
    window.previewPhone.notifier.tapNotification({ ...notification, alertId: crypto.randomUUID() });
  });
  await expect(phone.getText('This alert is no longer stored.')).toBeVisible();
  await phone.captureScreenshot('alert-detail-not-stored');
});

test('own alert', async ({ openPhone }) => {
  const phone = await openPhone({ isSignedIn: true, alerts: [{ ...SAMPLE_ALERTS.tsunami, isOwn: true }] });
  await phone.getButton(SAMPLE_ALERTS.tsunami.title).click();
  await expect(phone.getText('San Francisco · 9 km radius')).toBeVisible();
  await phone.captureScreenshot('alert-detail-own');

  await phone.getButton('Cancel alert').click();
  await expect(phone.getText('Cancel this alert?')).toBeVisible();
  await phone.captureScreenshot('alert-detail-cancel-confirmation');
});
