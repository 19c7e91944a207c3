import { format, subDays } from 'date-fns';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/system/durations';
import { swipeLeft } from '../acceptance/actions';
import { expect, SAMPLE_ALERTS, test } from '../harness';
import type { AlertSeed, Phone } from '../harness';

const ALERTS: AlertSeed[] = [
  { ...SAMPLE_ALERTS.tsunami, via: 'mesh', hops: 3 },
  { ...SAMPLE_ALERTS.policeActivity, ageMs: 40 * MINUTE_MS, isCancelled: true },
  { ...SAMPLE_ALERTS.wildfire, ageMs: 2 * HOUR_MS, inArea: false },
  { ...SAMPLE_ALERTS.fog, ageMs: DAY_MS },
  {
    ...SAMPLE_ALERTS.gasFire,
    title: 'Free fuel at the depot',
    ageMs: DAY_MS + HOUR_MS,
    verification: 'unknownKey',
  },
  { ...SAMPLE_ALERTS.gasFire, ageMs: 4 * DAY_MS },
  { ...SAMPLE_ALERTS.boilWater, ageMs: 12 * DAY_MS },
];

async function expectCount(phone: Phone, text: string): Promise<void> {
  await expect(phone.getText(text)).toBeVisible();
}

test('empty', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.openTab('History');
  await expect(phone.getText('No alerts received yet.')).toBeVisible();
  await phone.captureScreenshot('history-empty');
});

test('grouped by day, and deleting', async ({ openPhone }) => {
  const phone = await openPhone({ alerts: ALERTS });
  await phone.openTab('History');
  await expect(phone.getButton(/Tsunami.*San Francisco/)).toBeVisible();
  await phone.captureScreenshot('history-grouped');
  await phone.captureScreenshot('history-grouped-full', { isFullHeight: true });

  await phone.getButton('Edit').click();
  await expect(phone.getButton('Delete Tsunami')).toBeVisible();
  await phone.captureScreenshot('history-editing');
  await phone.getButton('Done').click();

  await phone.getButton('Clear history').click();
  await expect(phone.getText('Clear history?')).toBeVisible();
  await phone.captureScreenshot('history-clear-confirmation');
  await phone.getButton('Keep history').click();

  await swipeLeft(phone.getButton('Police activity'));
  await expect(phone.getButton(/^Delete$/)).toBeVisible();
  await phone.captureScreenshot('history-swiped');
  await phone.getButton(/^Delete$/).click();
  await expect(phone.getText('Deleted from this phone.')).toBeVisible();
  await phone.captureScreenshot('history-deleted');
});

test('search and filters', async ({ openPhone }) => {
  const phone = await openPhone({ alerts: ALERTS });
  const { page } = phone;
  await phone.openTab('History');

  await page.getByRole('textbox', { name: 'Search titles' }).fill('fire');
  await expectCount(phone, '2 of 7 alerts');
  await phone.captureScreenshot('history-search');

  await page.getByRole('combobox', { name: 'Severity' }).selectOption('low');
  await expect(phone.getText('No alerts match.')).toBeVisible();
  await phone.captureScreenshot('history-no-matches');
  await phone.getButton('Show all alerts').click();

  await page.getByRole('combobox', { name: 'Category' }).selectOption('fire');
  await expectCount(phone, '3 of 7 alerts');
  await phone.captureScreenshot('history-category');
  await page.getByRole('combobox', { name: 'Category' }).selectOption('any');

  await page.getByRole('combobox', { name: 'Severity' }).selectOption('medium');
  await expectCount(phone, '2 of 7 alerts');
  await phone.captureScreenshot('history-severity');
});

test('date range', async ({ openPhone }) => {
  const phone = await openPhone({ alerts: ALERTS });
  await phone.openTab('History');

  await phone.getButton('Date range').click();
  await expect(phone.page.getByRole('radio', { name: 'Any date' })).toBeChecked();
  await phone.captureScreenshot('history-date-presets');

  await phone.page.getByRole('radio', { name: 'Exact dates' }).click();
  await phone.page.getByLabel('From', { exact: true }).fill(format(subDays(Date.now(), 20), 'yyyy-MM-dd'));
  await phone.page.getByLabel('To', { exact: true }).fill(format(subDays(Date.now(), 3), 'yyyy-MM-dd'));
  await phone.captureScreenshot('history-date-exact');

  await phone.getButton('Done').click();
  await expectCount(phone, '2 of 7 alerts');
  await phone.captureScreenshot('history-date-range');
});
