import { screen } from '@testing-library/react-native';
import { AUTHORITY_PUBLIC_KEY, createSignedAlert } from '../../../test/signedFixtures';
import { addNearbyPhone } from '../../../test/ui/issuerActions';
import { renderApp } from '../../../test/ui/renderApp';
import type { RenderAppOptions, TestApp } from '../../../test/ui/renderApp';
import { deriveKeyId } from '../../lib/crypto/signatures';

async function renderDeviceInfo(options?: RenderAppOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await app.openTab('Settings');
  await app.press(/^Device info/);
  return app;
}

function getFingerprintLabel(label: string, keyId: string): string {
  return `${label}: ${keyId.match(/.{4}/g)!.join(' ')}`;
}

it('shows the device ID and the app version', async () => {
  await renderDeviceInfo({ settings: { deviceId: 'stored-device-id' } });

  expect(screen.getByLabelText('Device ID: stored-device-id')).toBeOnTheScreen();
  expect(screen.getByLabelText('App version: 1.2.3')).toBeOnTheScreen();
});

it("shows a recipient only the authority's fingerprint", async () => {
  await renderDeviceInfo();

  expect(
    screen.getByLabelText(getFingerprintLabel('Authority key', deriveKeyId(AUTHORITY_PUBLIC_KEY))),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Your issuer key')).toBeNull();
});

it("shows a signed-in issuer's fingerprint", async () => {
  const { services } = await renderDeviceInfo({ isSignedIn: true });

  const { keyId } = services.issuerAccount.profile.getValue()!;
  expect(screen.getByLabelText(getFingerprintLabel('Your issuer key', keyId))).toBeOnTheScreen();
});

it('counts a peer that comes into range', async () => {
  const app = await renderDeviceInfo();

  await addNearbyPhone(app);

  expect(screen.getByLabelText('Peers seen in the last 10 min: 1')).toBeOnTheScreen();
});

it('counts a relayed alert', async () => {
  const app = await renderDeviceInfo({ alerts: [createSignedAlert()] });

  await addNearbyPhone(app);

  expect(screen.getByLabelText('Alerts relayed: 1')).toBeOnTheScreen();
});

it('counts an invalid signature', async () => {
  const app = await renderDeviceInfo();

  await app.runAndSettle(() => app.device.transport.injectAlert({ ...createSignedAlert(), body: 'Altered' }));

  expect(screen.getByLabelText('Invalid signatures: 1')).toBeOnTheScreen();
});

it('says that a phone that was never online has not synced', async () => {
  await renderDeviceInfo({ isOnline: false });

  expect(screen.getByLabelText('Last feed sync: Never')).toBeOnTheScreen();
});

it('shows the time of the last sync', async () => {
  await renderDeviceInfo();

  expect(screen.getByLabelText(/^Last feed sync: Today, \d+:\d\d/)).toBeOnTheScreen();
});
