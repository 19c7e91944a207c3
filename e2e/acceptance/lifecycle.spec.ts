import { signAlert } from '../../dev/signing';
import { MINUTE_MS } from '../../src/lib/system/durations';
import { expect, SAMPLE_ALERTS, test } from '../harness';
import { createDraft, getAlertRow, getAlertRows, openDeviceInfo, sendDraft, swipeLeft } from './actions';

const { boilWater, fog, gasFire } = SAMPLE_ALERTS;

test('Expiry: after 15 minutes an alert leaves Alerts, shows as Expired and is not relayed', async ({
  context,
  openPhone,
}) => {
  await context.clock.install();
  // An online phone would correct its clock to the server's.
  const issuer = await openPhone({
    deviceName: 'a',
    isNetworkOn: false,
    isSignedIn: true,
    draft: createDraft(gasFire),
    alerts: [fog],
  });
  await issuer.openTab('Compose');
  await issuer.getButton(/^Expires/).click();
  await issuer.page.getByRole('radio', { name: '15 minutes' }).click();
  await sendDraft(issuer);
  await issuer.getButton('Back').click();
  await issuer.openTab('Alerts');
  await expect(getAlertRow(issuer, gasFire.title)).toBeVisible();

  await context.clock.fastForward(15 * MINUTE_MS);

  await expect(getAlertRows(issuer)).toHaveText([new RegExp(fog.title)]);
  await issuer.openTab('History');
  await expect(getAlertRow(issuer, gasFire.title)).toContainText('Expired');
  // The mesh sends by severity, so the expired High alert would arrive before the active Low one.
  const neighbor = await openPhone({ deviceName: 'b', isNetworkOn: false });
  await neighbor.openTab('History');
  await expect(getAlertRows(neighbor)).toHaveText([new RegExp(fog.title)]);
  await openDeviceInfo(issuer);
  await expect(issuer.page.getByLabel('Alerts relayed: 1')).toBeVisible();
});

test('Cancellation: recipients see the alert as cancelled, online and on the mesh', async ({ openPhone }) => {
  const issuer = await openPhone({ deviceName: 'a', isSignedIn: true, draft: createDraft(gasFire) });
  const recipients = [
    await openPhone({ deviceName: 'b', isNetworkOn: false }),
    await openPhone({ deviceName: 'c', isBluetoothOn: false }),
  ];
  await sendDraft(issuer);
  for (const recipient of recipients) {
    await expect(getAlertRow(recipient, gasFire.title)).toBeVisible();
  }

  await issuer.getButton('Cancel alert').click();
  await issuer.getButton('Send cancellation').click();

  for (const recipient of recipients) {
    await expect(getAlertRows(recipient)).toHaveCount(0);
    await recipient.openTab('History');
    await expect(getAlertRow(recipient, gasFire.title)).toContainText('Cancelled');
  }
});

test('a revocation reaches an offline phone over the mesh', async ({ openPhone, server }) => {
  const issuer = await server.signIn();
  await server.publishAlert(signAlert(gasFire, issuer), issuer);
  await openPhone({ deviceName: 'a' });
  const offlinePhone = await openPhone({ deviceName: 'b', isNetworkOn: false });
  await getAlertRow(offlinePhone, gasFire.title).click();
  await expect(offlinePhone.getText('Verified')).toBeVisible();

  await server.revokeKeys();

  await expect(offlinePhone.getText('Sender no longer trusted')).toBeVisible();
});

test('Delete history: a swipe deletes one alert, and Clear history deletes the rest', async ({
  openPhone,
  server,
}) => {
  const issuer = await server.signIn();
  for (const content of [gasFire, boilWater, fog]) {
    await server.publishAlert(signAlert(content, issuer), issuer);
  }
  const phone = await openPhone();
  await phone.openTab('History');
  await expect(getAlertRows(phone)).toHaveCount(3);

  await swipeLeft(getAlertRow(phone, boilWater.title));
  await phone.getButton(/^Delete$/).click();
  await expect(getAlertRow(phone, boilWater.title)).toBeHidden();

  await expect(getAlertRows(phone)).toHaveCount(2);
  await phone.getButton('Clear history').click();
  await phone.getButton('Delete all').click();
  await expect(phone.getText('No alerts received yet.')).toBeVisible();
});
