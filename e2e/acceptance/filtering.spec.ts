import { LOCATIONS } from '../../dev/preview/PhoneState';
import { signAlert } from '../../dev/signing';
import { expect, NO_HOME_AREA, SAMPLE_ALERTS, test } from '../harness';
import { enterPostalCode, getAlertRow, getAlertRows, listNotifiedTitles } from './actions';

const { fog, policeActivity, wildfire } = SAMPLE_ALERTS;

test('Out of area: an alert for a city 300 km away is in History only, with no notification', async ({
  openPhone,
  server,
}) => {
  const issuer = await server.signIn();
  const phone = await openPhone();
  await phone.waitForPushSubscription();

  await server.publishAlert(signAlert(wildfire, issuer), issuer);

  // Pushes arrive in order, so the notification of a later alert follows any for the distant one.
  await server.publishAlert(signAlert(fog, issuer), issuer);
  await expect.poll(() => listNotifiedTitles(phone)).toEqual([fog.title]);
  await expect(getAlertRows(phone)).toHaveText([new RegExp(fog.title)]);
  await phone.openTab('History');
  await expect(getAlertRow(phone, wildfire.title)).toBeVisible();
});

test('an out-of-area alert notifies when the phone moves into its area', async ({ openPhone, server }) => {
  const issuer = await server.signIn();
  await server.publishAlert(signAlert(wildfire, issuer), issuer);
  const phone = await openPhone();
  await phone.openTab('History');
  await expect(getAlertRow(phone, wildfire.title)).toBeVisible();

  await phone.setState({ location: LOCATIONS['San Luis Obispo'] });

  await expect.poll(() => listNotifiedTitles(phone)).toEqual([wildfire.title]);
});

test('Category filter: with Security unchecked, a Security alert is in History only', async ({
  openPhone,
  server,
}) => {
  const issuer = await server.signIn();
  const phone = await openPhone();
  await phone.page.getByRole('checkbox', { name: 'Security' }).uncheck();

  await server.publishAlert(signAlert(policeActivity, issuer), issuer);

  await expect(phone.getButton('1 alert hidden by filters')).toBeVisible();
  await expect(getAlertRows(phone)).toHaveCount(0);
  await phone.openTab('History');
  await expect(getAlertRow(phone, policeActivity.title)).toBeVisible();
});

test('Postal lookup: a valid code sets the home label and coordinates', async ({ openPhone }) => {
  const phone = await openPhone({ settings: { useLiveLocation: false }, alerts: [wildfire, fog] });
  await expect(getAlertRows(phone)).toHaveText([new RegExp(fog.title)]);
  await phone.openTab('Settings');
  await phone.getButton(/^Home area/).click();

  await enterPostalCode(phone, '93401');
  await phone.getButton('Save home area').click();

  await expect(phone.getButton(/^Home area/)).toContainText('San Luis Obispo 93401');
  await phone.openTab('Alerts');
  await expect(getAlertRows(phone)).toHaveText([new RegExp(wildfire.title)]);
});

test('Postal lookup: an invalid code is not found', async ({ openPhone }) => {
  const phone = await openPhone({ settings: NO_HOME_AREA });
  await phone.openTab('Settings');
  await phone.getButton(/^Home area/).click();

  await enterPostalCode(phone, '00000');

  await expect(phone.getText('Postal code not found.')).toBeVisible();
});
