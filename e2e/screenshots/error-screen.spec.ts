import { expect, test } from '../harness';

test('start-up failure', async ({ allowConsoleMessage, context, openPhone }) => {
  allowConsoleMessage(/./);
  await context.route('**/*.wasm*', (route) => route.abort());
  const phone = await openPhone();
  await expect(phone.getButton('Restart')).toBeVisible();
  await phone.captureScreenshot('error-screen');
});
