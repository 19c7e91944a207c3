import { signAlert } from '../../dev/signing';
import { expect, SAMPLE_ALERTS, test } from '../harness';
import {
  completeOnboarding,
  composeWeatherAlert,
  createDraft,
  getAlertRow,
  getAlertRows,
  listNotifiedTitles,
  openDeviceInfo,
  sendDraft,
  signIn,
  waitForNearbyCount,
} from './actions';

const { boilWater, fog, gasFire, tsunami } = SAMPLE_ALERTS;
const FLOOD_TITLE = 'Flash flood warning';

test('Empty start: a fresh install has no active alerts', async ({ openPhone }) => {
  const phone = await openPhone({ isFreshInstall: true });

  await completeOnboarding(phone);

  await expect(phone.getText('No active alerts in your area.')).toBeVisible();
  await expect(phone.getText('Online')).toBeVisible();
});

test('Push delivery: a recipient gets one notification and a row with Online and 0 hops', async ({
  openPhone,
  stubApi,
}) => {
  // Phones a and c are out of each other's Bluetooth range.
  const issuer = await openPhone({ deviceName: 'a' });
  await signIn(issuer);
  await composeWeatherAlert(issuer, FLOOD_TITLE);
  const recipient = await openPhone({ deviceName: 'c' });
  await recipient.waitForPushSubscription();
  // With the feed silent, only the push can deliver the alert.
  await stubApi('GET /alerts', 'pending');

  const toastText = await sendDraft(issuer);

  expect(toastText).toBe('Sent online and mesh');
  await expect(getAlertRow(recipient, FLOOD_TITLE)).toHaveAccessibleName(/^High Weather alert/);
  await expect(getAlertRow(recipient, FLOOD_TITLE)).toContainText('Online · 0 hops');
  await expect
    .poll(() => recipient.listNotifications())
    .toMatchObject([{ title: FLOOD_TITLE, sound: 'high' }]);
});

test('Mesh delivery: a phone that has never been online verifies an alert from two hops away', async ({
  openPhone,
  server,
}) => {
  const phoneA = await openPhone({ deviceName: 'a', isNetworkOn: false, isSignedIn: true });
  const phoneB = await openPhone({ deviceName: 'b', isNetworkOn: false });
  const phoneC = await openPhone({ deviceName: 'c', isNetworkOn: false, isFreshInstall: true });
  await completeOnboarding(phoneC);
  await waitForNearbyCount(phoneB, 2);
  await composeWeatherAlert(phoneA, FLOOD_TITLE);

  const toastText = await sendDraft(phoneA);

  expect(toastText).toBe('Mesh only – will upload when online');
  await expect(getAlertRow(phoneB, FLOOD_TITLE)).toContainText('Mesh · 1 hop');
  await expect(getAlertRow(phoneC, FLOOD_TITLE)).toContainText('Mesh · 2 hops');
  await getAlertRow(phoneC, FLOOD_TITLE).click();
  await expect(phoneC.getText('Verified')).toBeVisible();
  expect(await server.listAlerts()).toEqual([]);
});

test('a recipient that regains the network uploads an alert that it has from the mesh', async ({
  openPhone,
  server,
}) => {
  const issuer = await openPhone({
    deviceName: 'a',
    isNetworkOn: false,
    isSignedIn: true,
    draft: createDraft(tsunami),
  });
  const recipient = await openPhone({ deviceName: 'b', isNetworkOn: false });
  await sendDraft(issuer);
  await expect(getAlertRow(recipient, tsunami.title)).toBeVisible();

  await recipient.setState({ isNetworkOn: true });

  await expect.poll(() => server.listAlerts()).toMatchObject([{ title: tsunami.title }]);
});

test('the feed delivers when push registration fails', async ({ openPhone, server }) => {
  const issuer = await server.signIn();
  const phone = await openPhone({ isPushRegistrationFailing: true });
  await expect(phone.getText('Online')).toBeVisible();
  await server.publishAlert(signAlert(fog, issuer), issuer);

  await phone.getButton('Check for new alerts').click();

  await expect(getAlertRow(phone, fog.title)).toBeVisible();
  expect(phone.hasPushSubscription()).toBe(false);
});

test('De-duplication: an alert that arrives by both routes gives one row and one notification', async ({
  openPhone,
  server,
}) => {
  const issuer = await server.signIn();
  const alert = signAlert(gasFire, issuer);
  const phone = await openPhone();
  await server.publishAlert(alert, issuer);
  await expect(getAlertRow(phone, gasFire.title)).toBeVisible();

  await phone.receiveMeshAlert(alert, 1);

  // Packets are processed in order, so the notification of a later alert follows any for the duplicate.
  const laterAlert = signAlert(boilWater, issuer);
  await phone.receiveMeshAlert(laterAlert, 1);
  await expect.poll(() => listNotifiedTitles(phone)).toEqual([gasFire.title, boilWater.title]);
  await expect(getAlertRows(phone)).toHaveCount(2);
  await expect(getAlertRow(phone, gasFire.title)).toContainText('Online · 0 hops');
});

test('Tampered alert: a packet with an altered body is dropped and counted', async ({
  openPhone,
  server,
}) => {
  const issuer = await server.signIn();
  const alert = signAlert(tsunami, issuer);
  const phone = await openPhone({ isNetworkOn: false });
  await openDeviceInfo(phone);
  await expect(phone.page.getByLabel('Invalid signatures: 0')).toBeVisible();

  await phone.receiveMeshPacket({ type: 'issuerKey', issuerKey: issuer.issuerKey });
  await phone.receiveMeshAlert({ ...alert, body: 'All clear.' }, 1);

  await expect(phone.page.getByLabel('Invalid signatures: 1')).toBeVisible();
  await phone.getButton('Back').click();
  await phone.openTab('History');
  await expect(phone.getText('No alerts received yet.')).toBeVisible();
  expect(await phone.listNotifications()).toEqual([]);
});
