import { HOUR_MS, MINUTE_MS } from '../../src/lib/system/durations';
import { createDraft } from '../acceptance/actions';
import { expect, SAMPLE_ALERTS, test } from '../harness';

const draft = createDraft(SAMPLE_ALERTS.tsunami);

test('empty, missing fields and a template', async ({ openPhone }) => {
  const phone = await openPhone({ isSignedIn: true });
  await phone.openTab('Compose');
  await expect(phone.getText('0/80')).toBeVisible();
  await phone.captureScreenshot('compose-empty');

  await phone.getButton('Preview').click();
  await expect(phone.getText('Enter a title.')).toBeInViewport();
  await phone.captureScreenshot('compose-errors-missing', { isFullHeight: true });

  await phone.getButton('Templates').click();
  await expect(phone.getText('Start from a template')).toBeVisible();
  await phone.captureScreenshot('compose-template-picker');

  await phone.getButton('Evacuate').click();
  await phone.captureScreenshot('compose-template', { isFullHeight: true });

  await phone.getButton('Preview').click();
  await expect(phone.getText('Choose the area.')).toBeInViewport();
  await phone.captureScreenshot('compose-error-area');
});

test('a complete draft, its expiry picker and its confirmations', async ({ openPhone }) => {
  const phone = await openPhone({ isSignedIn: true, draft });
  await phone.openTab('Compose');
  await expect(phone.getText('San Francisco · 9 km radius')).toBeVisible();
  await phone.captureScreenshot('compose-filled');

  await phone.getButton('Templates').click();
  await phone.getButton('Lockdown').click();
  await expect(phone.getText('Replace your text?')).toBeVisible();
  await phone.captureScreenshot('compose-replace-confirmation');
  await phone.getButton('Keep my text').click();

  await phone.getButton(/^Expires/).click();
  await expect(phone.page.getByLabel('Exact expiry time')).toBeVisible();
  await phone.captureScreenshot('compose-expiry-picker');
  await phone.getButton('Done').click();

  await phone.getButton('Discard draft').click();
  await expect(phone.getText('Discard this draft?')).toBeVisible();
  await phone.captureScreenshot('compose-discard-confirmation');
});

test('values out of range', async ({ openPhone }) => {
  const { title, body } = SAMPLE_ALERTS.tsunami;
  const phone = await openPhone({
    isSignedIn: true,
    draft: {
      ...draft,
      title: `${title}. `.repeat(3),
      body: `${body} `.repeat(5),
      expiry: { kind: 'time', timeMs: Date.now() - HOUR_MS },
    },
  });
  await phone.openTab('Compose');
  await expect(phone.getText('Choose an expiry time in the future.')).toBeVisible();
  await phone.captureScreenshot('compose-errors-out-of-range', { isFullHeight: true });
});

const EXPIRY_ERRORS = [
  { name: 'too-soon', lifetimeMs: 10 * MINUTE_MS, message: /at least 15 minutes from now/ },
  { name: 'too-late', lifetimeMs: 80 * HOUR_MS, message: /at most 72 hours from now/ },
];

for (const { name, lifetimeMs, message } of EXPIRY_ERRORS) {
  test(`expiry error: ${name}`, async ({ openPhone }) => {
    const phone = await openPhone({
      isSignedIn: true,
      draft: { ...draft, expiry: { kind: 'time', timeMs: Date.now() + lifetimeMs } },
    });
    await phone.openTab('Compose');
    await expect(phone.getText('San Francisco · 9 km radius')).toBeVisible();
    await phone.getButton('Preview').click();
    await expect(phone.getText(message)).toBeInViewport();
    await phone.captureScreenshot(`compose-error-expiry-${name}`);
  });
}

test('an expired sign-in', async ({ openPhone, stubApi }) => {
  await stubApi('POST /alerts', { status: 401, json: { message: 'Sign in again.' } });
  const phone = await openPhone({
    isSignedIn: true,
    alerts: [{ ...SAMPLE_ALERTS.boilWater, isOwn: true, uploadState: 'queued' }],
  });
  await phone.openTab('Compose');
  await expect(phone.getText('Your sign-in has expired')).toBeVisible();
  await phone.captureScreenshot('compose-sign-in-expired');
});
