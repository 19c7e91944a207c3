import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createSignedAlert, createTestIssuer, SAN_FRANCISCO } from '../../../test/signedFixtures';
import { renderApp } from '../../../test/ui/renderApp';
import { HOUR_MS, MINUTE_MS } from '../../lib/system/durations';

const HOME = { homeLat: SAN_FRANCISCO.lat, homeLon: SAN_FRANCISCO.lon, homeLabel: 'San Francisco 94110' };
const NO_ALERTS_TITLE = 'No active alerts in your area.';

function listRowNames(): string[] {
  return screen.getAllByRole('button', { name: / alert: / }).map((row) => row.props.accessibilityLabel);
}

describe('rows', () => {
  it('reads a pushed alert as one sentence', async () => {
    const app = await renderApp({ settings: HOME });

    await app.publishAlerts(createSignedAlert());

    expect(listRowNames()).toEqual([
      expect.stringMatching(
        /^High Weather alert: Flash flood warning, .+, your home is inside this area, received just now via Online, 0 hops, unread$/,
      ),
    ]);
  });

  it('shows the route and hop count of a mesh alert', async () => {
    const app = await renderApp();
    await app.runAndSettle(() => app.device.networkMonitor.setValue(false));

    await app.runAndSettle(() => app.device.transport.injectAlert(createSignedAlert(), 2));

    expect(screen.getByText('Mesh · 2 hops')).toBeOnTheScreen();
  });

  it('lists the most severe alert first', async () => {
    await renderApp({
      alerts: [createSignedAlert({ severity: 'low' }), createSignedAlert({ severity: 'critical' })],
    });

    expect(listRowNames()).toEqual([expect.stringMatching(/^Critical/), expect.stringMatching(/^Low/)]);
  });

  it('shows the instructions of a Critical alert only', async () => {
    await renderApp({
      alerts: [
        createSignedAlert({ severity: 'critical', body: 'Leave now.' }),
        createSignedAlert({ body: 'Stay in.' }),
      ],
    });

    expect(screen.getByText('Leave now.')).toBeOnTheScreen();
    expect(screen.queryByText('Stay in.')).toBeNull();
  });

  it('does not present an unverified alert as Critical', async () => {
    const app = await renderApp();
    const alert = createSignedAlert({ severity: 'critical' }, createTestIssuer());

    await app.runAndSettle(() => app.device.transport.injectAlert(alert));

    expect(screen.getByText('Unverified')).toBeOnTheScreen();
    expect(screen.queryByText('Critical')).toBeNull();
    expect(screen.queryByText(alert.body)).toBeNull();
  });

  it('updates the time received as time passes', async () => {
    const app = await renderApp({ alerts: [createSignedAlert()] });

    await app.advanceTime(3 * MINUTE_MS);

    expect(screen.getByText('3 min ago')).toBeOnTheScreen();
  });

  it('removes an alert when it expires', async () => {
    const app = await renderApp({ alerts: [createSignedAlert({ expiresAt: '2027-03-01T09:15:00Z' })] });

    await app.advanceTime(16 * MINUTE_MS);

    expect(screen.getByText(NO_ALERTS_TITLE)).toBeOnTheScreen();
  });
});

describe('mode', () => {
  it('promises warnings while online', async () => {
    await renderApp();

    expect(screen.getByLabelText('Online, Checked just now, 0 phones nearby')).toBeOnTheScreen();
    expect(screen.getByText(NO_ALERTS_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/You will be warned here/)).toBeOnTheScreen();
  });

  it('does not claim that there are no alerts before the first answer', async () => {
    await renderApp({
      isOnline: false,
      beforeRender: ({ device, world }) => {
        world.server.stubbedResponses.set('GET /alerts', 'timeout').set('GET /issuer-keys', 'timeout');
        world.server.stubbedResponses.set('POST /devices', 'timeout');
        device.networkMonitor.setValue(true);
      },
    });

    expect(screen.getByText('Checking for alerts…')).toBeOnTheScreen();
    expect(screen.queryByText(NO_ALERTS_TITLE)).toBeNull();
  });

  it('does not claim that there are no alerts while the server answers but the feed fails', async () => {
    const app = await renderApp({ isOnline: false });
    app.world.server.stubbedResponses.set('GET /alerts', { status: 500 });

    await app.runAndSettle(() => app.device.networkMonitor.setValue(true));

    expect(screen.getByText('Online')).toBeOnTheScreen();
    expect(screen.queryByText(NO_ALERTS_TITLE)).toBeNull();
  });

  it('gives the time of last contact while offline', async () => {
    const app = await renderApp();

    await app.runAndSettle(() => app.device.networkMonitor.setValue(false));
    await app.advanceTime(HOUR_MS / 6);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText(/^Last checked .*\d:\d\d\. New alerts can't reach you/)).toBeOnTheScreen();
  });

  it('counts the phones nearby in Mesh only mode', async () => {
    const app = await renderApp({ isOnline: false });
    const neighbor = await app.world.launchDevice({ isOnline: false });

    await app.runAndSettle(() => app.world.setInRange(app.device, neighbor));

    expect(screen.getByLabelText('Mesh only, Not online yet, 1 phone nearby')).toBeOnTheScreen();
  });
});

describe('refresh', () => {
  it('fetches the feed when the list is pulled', async () => {
    const app = await renderApp();
    app.world.server.storeAlert(createSignedAlert());

    await app.runAndSettle(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(screen.getByText('Flash flood warning')).toBeOnTheScreen();
  });

  it('reports a refresh that fails', async () => {
    const app = await renderApp({ isOnline: false });

    await app.press('Check for new alerts');

    expect(screen.getByText(/Couldn't check for new alerts/)).toBeOnTheScreen();
  });
});

describe('category filter', () => {
  it('saves an unchecked category to the settings', async () => {
    const app = await renderApp();

    await app.press('Security', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Security' })).not.toBeChecked();
    expect(app.services.settings.getValue().categories).not.toContain('security');
  });

  it('does not claim that there are no alerts while a filter hides one', async () => {
    const app = await renderApp({ alerts: [createSignedAlert()] });

    await app.press('Weather', 'checkbox');

    expect(screen.getByText('1 alert hidden by filters')).toBeOnTheScreen();
    expect(screen.queryByText('Flash flood warning')).toBeNull();
    expect(screen.queryByText(NO_ALERTS_TITLE)).toBeNull();
  });

  it('says when a hidden alert is Critical', async () => {
    await renderApp({ alerts: [createSignedAlert({ severity: 'critical' })], settings: { categories: [] } });

    expect(screen.getByText('Includes 1 Critical alert.')).toBeOnTheScreen();
  });
});

describe('banners', () => {
  it.each([
    ['notifications', /Notifications are off/, 'notifications'],
    ['bluetooth', /Bluetooth is not allowed/, 'app'],
    ['location', /Location is not allowed/, 'app'],
  ])('opens the system settings when %s is denied', async (permissionName, bannerName, expectedPage) => {
    const app = await renderApp({ permissions: { [permissionName]: 'denied' } });

    await app.press(bannerName);

    expect(app.device.systemSettings.openedPages).toEqual([expectedPage]);
  });

  it('requests a permission that was skipped', async () => {
    const app = await renderApp({ permissions: { notifications: 'undetermined' } });

    await app.press(/Notifications are off/);

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('omits the location banner while live location is turned off', async () => {
    await renderApp({ permissions: { location: 'denied' }, settings: { useLiveLocation: false } });

    expect(screen.queryByText('Location is not allowed')).toBeNull();
  });

  it('opens the Bluetooth settings when the radio is off', async () => {
    const app = await renderApp();
    await app.runAndSettle(() => app.device.transport.setBluetoothState('off'));

    await app.press(/Bluetooth is off/);

    expect(app.device.systemSettings.openedPages).toEqual(['bluetooth']);
  });

  it('leads to Home area when no location is known', async () => {
    const app = await renderApp();

    await app.press(/No home area/);

    expect(screen.getByRole('heading', { name: 'Home area' })).toBeOnTheScreen();
  });

  it('places banners after an urgent alert', async () => {
    await renderApp({ alerts: [createSignedAlert()], permissions: { notifications: 'denied' } });

    const [firstText] = screen.getAllByText(/Flash flood warning|Notifications are off/);

    expect(firstText).toHaveTextContent('Flash flood warning');
  });
});
