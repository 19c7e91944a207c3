import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_ACCOUNT } from '../../../test/engine/FakeServer';
import { HOME } from '../../../test/homeSettings';
import { DEFAULT_ISSUER } from '../../../test/signedFixtures';
import { revokeOwnKey, sendAlert } from '../../../test/ui/issuerActions';
import { renderApp } from '../../../test/ui/renderApp';
import type { RenderAppOptions, TestApp } from '../../../test/ui/renderApp';

const LIVE_LOCATION = /^Use live location/;

async function renderSettings(options?: RenderAppOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await app.openTab('Settings');
  return app;
}

it('names the most harmful problem in the readiness summary', async () => {
  await renderSettings({ permissions: { notifications: 'denied' } });

  expect(
    screen.getByRole('button', { name: '2 things could stop an alert, Notifications are off' }),
  ).toBeOnTheScreen();
});

describe('home area', () => {
  it('shows the label and the radius', async () => {
    await renderSettings({ settings: { ...HOME, radiusKm: 20 } });

    expect(screen.getByRole('button', { name: 'Home area, San Francisco 94110 · 20 km' })).toBeOnTheScreen();
  });

  it('opens the editor', async () => {
    const app = await renderSettings();

    await app.press('Home area, Not set');

    expect(screen.getByRole('button', { name: 'Save home area' })).toBeOnTheScreen();
  });
});

describe('live location', () => {
  it('turns off', async () => {
    const app = await renderSettings();

    await app.press(LIVE_LOCATION, 'switch');

    expect(app.services.settings.getValue().useLiveLocation).toBe(false);
  });

  it('turns on once the user grants the permission', async () => {
    const app = await renderSettings({
      settings: { useLiveLocation: false },
      permissions: { location: 'undetermined' },
    });

    await app.press(LIVE_LOCATION, 'switch');

    expect(screen.getByRole('switch', { name: LIVE_LOCATION })).toBeChecked();
  });

  it('stays off when the user declines the permission', async () => {
    const app = await renderSettings({ permissions: { location: 'undetermined' } });
    app.device.permissionProvider.promptAnswer = 'denied';

    await app.press(LIVE_LOCATION, 'switch');

    expect(screen.getByRole('switch', { name: /Allow it in your phone's settings/ })).not.toBeChecked();
  });

  it('opens the system settings when the permission is denied', async () => {
    const app = await renderSettings({ permissions: { location: 'denied' } });

    await app.press(LIVE_LOCATION, 'switch');

    expect(app.device.systemSettings.openedPages).toEqual(['app']);
  });

  it('offers the background permission', async () => {
    const app = await renderSettings({ permissions: { backgroundLocation: 'undetermined' } });

    await app.press('Allow all the time');

    expect(app.device.permissionProvider.statuses.backgroundLocation).toBe('granted');
  });
});

describe('preferences', () => {
  it('starts with the defaults', async () => {
    await renderSettings();

    expect(screen.getByRole('radio', { name: 'Medium' })).toBeChecked();
    expect(screen.getByRole('switch', { name: /^Mesh relay/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Balanced' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Categories, All 6' })).toBeOnTheScreen();
  });

  it.each([
    ['High', 'radio', { soundMinSeverity: 'high' }],
    [/^Mesh relay/, 'switch', { relayEnabled: false }],
    ['Saver', 'radio', { batteryMode: 'saver' }],
  ])('saves a press on %s', async (name, role, expectedFields) => {
    const app = await renderSettings();

    await app.press(name, role);

    expect(JSON.parse(app.device.settingsStorage.items.get('settings')!).value).toMatchObject(expectedFields);
  });

  it('promises no scan schedule on an iPhone', async () => {
    await renderSettings({ platform: 'ios' });

    expect(screen.getByText(/iOS decides how often/)).toBeOnTheScreen();
  });
});

describe('issuer', () => {
  it('opens the sign-in form for a recipient', async () => {
    const app = await renderSettings();

    await app.press(/^Issuer sign-in/);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('shows who is signed in', async () => {
    await renderSettings({ isSignedIn: true });

    expect(screen.getByText(DEFAULT_ISSUER.issuerKey.issuerName)).toBeOnTheScreen();
    expect(screen.getByText(TEST_ACCOUNT.email)).toBeOnTheScreen();
  });

  it('opens My issued alerts', async () => {
    const app = await renderSettings({ isSignedIn: true });

    await app.press('My issued alerts');

    expect(screen.getByRole('heading', { name: 'My issued alerts' })).toBeOnTheScreen();
  });

  it('signs out after a confirmation', async () => {
    const app = await renderSettings({ isSignedIn: true });
    await app.press('Sign out');

    await app.runAndSettle(() =>
      fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!),
    );

    expect(screen.getByRole('button', { name: /^Issuer sign-in/ })).toBeOnTheScreen();
  });

  it('stays signed in when the confirmation is dismissed', async () => {
    const app = await renderSettings({ isSignedIn: true });
    await app.press('Sign out');

    await app.press('Stay signed in');

    expect(app.services.issuerAccount.profile.getValue()).not.toBeNull();
  });

  it('asks for a new sign-in after the server refuses the token', async () => {
    const app = await renderSettings({ isSignedIn: true });
    app.world.server.sessionTokens.clear();

    await sendAlert(app);

    expect(
      screen.getByRole('button', { name: /^Sign in again.*You can still send alerts/ }),
    ).toBeOnTheScreen();
  });

  it('leads to the sign-in form after the key is revoked', async () => {
    const app = await renderSettings({ isSignedIn: true });
    await revokeOwnKey(app);

    await app.press(/^Sign in again.*no longer trusted/);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
