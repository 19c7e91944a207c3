import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import { createSignedAlert, createTestIssuer } from '../../test/signedFixtures';
import { renderApp } from '../../test/ui/renderApp';
import { App } from './App';

const ALERT = createSignedAlert();
const CRITICAL_ALERT = createSignedAlert({ severity: 'critical', title: 'Tsunami', body: 'Go inland.' });

beforeEach(() => jest.clearAllMocks());

describe('failures', () => {
  it('offers Restart when the services fail to start', async () => {
    const restartApp = jest.fn();
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    const pendingServices = Promise.reject(new Error('the database is locked'));
    pendingServices.catch(() => undefined);
    render(<App pendingServices={pendingServices} onRestart={restartApp} />);

    fireEvent.press(await screen.findByRole('button', { name: 'Restart' }));

    expect(screen.getByText('the database is locked')).toBeOnTheScreen();
    expect(restartApp).toHaveBeenCalledTimes(1);
  });

  it('reports a failed save at once', async () => {
    const app = await renderApp();
    app.device.settingsStorage.isFull = true;

    await app.press('Fire', 'checkbox');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  });

  it('keeps the report of a failed save on Alerts until it is dismissed', async () => {
    const app = await renderApp();
    await app.runAndSettle(() =>
      app.services.errors.reportStorageFailure('save alerts', new Error('disk full')),
    );
    await app.advanceTime(10_000);

    await app.press(/Storage problem/);

    expect(screen.queryByText(/Storage problem|Couldn't save/)).toBeNull();
  });
});

describe('navigation', () => {
  it.each([true, false])('shows the Compose tab only to an issuer (isSignedIn %s)', async (isSignedIn) => {
    await renderApp({ isSignedIn });

    expect(screen.queryAllByTestId('tab-Compose')).toHaveLength(Number(isSignedIn));
  });

  it('opens the alert whose notification launched the app, above Alerts', async () => {
    const app = await renderApp({
      alerts: [ALERT],
      beforeRender: ({ device }) => device.notifier.tapAlert(ALERT.id),
    });
    expect(screen.getByText(ALERT.body)).toBeOnTheScreen();

    await app.press('Back');

    expect(screen.getByRole('heading', { name: 'Alerts' })).toBeOnTheScreen();
  });

  it('replaces the open alert when another notification is tapped', async () => {
    const app = await renderApp({ alerts: [ALERT, CRITICAL_ALERT] });
    await app.press(/Flash flood warning/);

    await app.runAndSettle(() => app.device.notifier.tapAlert(CRITICAL_ALERT.id));

    expect(screen.getByRole('heading', { name: 'Tsunami' })).toBeOnTheScreen();
  });

  it('opens a tapped alert during Onboarding', async () => {
    const app = await renderApp({ alerts: [ALERT], settings: { hasCompletedOnboarding: false } });

    await app.runAndSettle(() => app.device.notifier.tapAlert(ALERT.id));

    expect(screen.getByText(ALERT.body)).toBeOnTheScreen();
  });

  it.each([
    [`beaconline://alerts/${ALERT.id}`, ALERT.title],
    ['beaconline://alerts/not-an-id', 'Alerts'],
  ])('launches from the link %s into "%s"', async (url, heading) => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);

    await renderApp({ alerts: [ALERT] });

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});

describe('screen reader announcements', () => {
  it('announces a new Critical alert once, even in a hidden category', async () => {
    const app = await renderApp({ settings: { categories: [] } });

    await app.publishAlerts(CRITICAL_ALERT);
    await app.publishAlerts(ALERT);

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      ['Critical alert: Tsunami. Go inland.'],
    ]);
  });

  it('announces neither a stored nor an unverified Critical alert', async () => {
    const app = await renderApp({ alerts: [CRITICAL_ALERT] });

    await app.publishAlerts(createSignedAlert({ severity: 'critical' }, createTestIssuer()));

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});
