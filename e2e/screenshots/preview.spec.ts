import type { Locator } from '@playwright/test';
import { createDraft } from '../acceptance/actions';
import { expect, SAMPLE_ALERTS, test } from '../harness';
import type { Phone } from '../harness';

const draft = createDraft(SAMPLE_ALERTS.tsunami);

async function openPreview(phone: Phone): Promise<void> {
  await phone.openTab('Compose');
  // The area is shown as coordinates until the geodata has opened.
  await expect(phone.getButton(/^Area, [A-Z]/)).toBeVisible();
  await phone.getButton('Preview').click();
  await expect(phone.getText('What people will see')).toBeVisible();
}

async function expectToastAboveFooter(phone: Phone): Promise<void> {
  const readEdge = (locator: Locator, edge: 'top' | 'bottom'): Promise<number> =>
    locator.evaluate((element, edgeName) => element.getBoundingClientRect()[edgeName], edge);
  const footerTop = await readEdge(phone.getButton('Share'), 'top');
  await expect.poll(() => readEdge(phone.page.getByRole('status'), 'bottom')).toBeLessThan(footerTop);
}

const RESULTS = [
  { name: 'online-and-mesh', setup: {}, toast: 'Sent online and mesh' },
  { name: 'online-only', setup: { isBluetoothOn: false }, toast: /^Sent online only/ },
  {
    name: 'mesh-only',
    setup: { isNetworkOn: false, silentPeerCount: 4 },
    toast: 'Mesh only – will upload when online',
  },
  { name: 'no-route', setup: { isNetworkOn: false, isBluetoothOn: false }, toast: /^Not sent yet/ },
];

for (const { name, setup, toast } of RESULTS) {
  test(`preview and result: ${name}`, async ({ openPhone }) => {
    const phone = await openPhone({ isSignedIn: true, draft, ...setup });
    await openPreview(phone);
    await phone.captureScreenshot(`preview-${name}`);

    await phone.getButton('Send Critical alert').click();
    await expect(phone.page.getByRole('status')).toHaveText(toast);
    await expectToastAboveFooter(phone);
    await phone.captureScreenshot(`preview-result-${name}`);
  });
}

test('refused by the server', async ({ openPhone, stubApi }) => {
  await stubApi('POST /alerts', { status: 422, json: { message: "This phone's clock is wrong." } });
  const phone = await openPhone({ isSignedIn: true, draft: createDraft(SAMPLE_ALERTS.gasFire) });
  await openPreview(phone);
  await phone.captureScreenshot('preview-high', { isFullHeight: true });

  await phone.getButton('Send High alert').click();
  await expect(phone.page.getByRole('status')).toContainText("This phone's clock is wrong.");
  await phone.captureScreenshot('preview-result-refused');
});

test('sending', async ({ openPhone, stubApi }) => {
  await stubApi('POST /alerts', 'pending');
  const phone = await openPhone({ isSignedIn: true, draft: createDraft(SAMPLE_ALERTS.boilWater) });
  await openPreview(phone);

  await phone.getButton('Send Medium alert').click();
  await expect(phone.getButton('Sending…')).toBeVisible();
  await phone.captureScreenshot('preview-sending');
});
