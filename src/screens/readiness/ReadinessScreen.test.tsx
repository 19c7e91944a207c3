import { screen } from '@testing-library/react-native';
import { HOME } from '../../../test/homeSettings';
import { renderApp } from '../../../test/ui/renderApp';
import type { RenderAppOptions, TestApp } from '../../../test/ui/renderApp';
import { HOUR_MS } from '../../lib/system/durations';
import type { SystemRestrictions } from '../../lib/system/SystemSettings';

async function renderReadiness(options: RenderAppOptions = {}): Promise<TestApp> {
  const app = await renderApp({ ...options, settings: { ...HOME, ...options.settings } });
  await app.openTab('Settings');
  await app.press(/^Ready|could stop an alert/);
  return app;
}

function renderRestricted(restriction: keyof SystemRestrictions): Promise<TestApp> {
  return renderReadiness({
    platform: 'android',
    beforeRender: ({ device }) => (device.systemSettings.restrictions[restriction] = true),
  });
}

it.each([
  ['android', 'Ready for alerts'],
  ['ios', 'Ready, with limits'],
] as const)('on %s says "%s" when nothing fails', async (platform, expectedTitle) => {
  await renderReadiness({ platform });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('counts the problems', async () => {
  await renderReadiness({ permissions: { notifications: 'denied', bluetooth: 'denied' } });

  expect(screen.getByRole('heading', { name: '2 things could stop an alert' })).toBeOnTheScreen();
});

it.each([
  ['ios', 1],
  ['android', 0],
] as const)('on %s shows the iPhone limit %i times', async (platform, expectedCount) => {
  await renderReadiness({ platform });

  expect(screen.queryAllByText(/online alerts arrive only when iOS wakes it/)).toHaveLength(expectedCount);
});

describe('fixes', () => {
  it.each([
    ['notifications', 'Allow notifications'],
    ['bluetooth', 'Allow Bluetooth'],
    ['location', 'Allow location'],
    ['backgroundLocation', 'Allow all the time'],
  ])('requests the undetermined %s permission', async (name, buttonName) => {
    const app = await renderReadiness({ permissions: { [name]: 'undetermined' } });

    await app.press(buttonName);

    expect(screen.getByRole('heading', { name: /^Ready/ })).toBeOnTheScreen();
  });

  it('opens the system settings for a denied permission', async () => {
    const app = await renderReadiness({ permissions: { bluetooth: 'denied' } });

    await app.press('Allow Bluetooth');

    expect(app.device.systemSettings.openedPages).toEqual(['app']);
  });

  it.each([
    ['isAlarmMuted', 'Open notification settings', 'notifications'],
    ['isDoNotDisturbBlocking', 'Let alerts through', 'doNotDisturb'],
    ['isBatteryOptimized', 'Remove battery limits', 'batteryOptimization'],
    ['isLocationOff', 'Turn on location', 'location'],
  ] as const)('opens the page that changes %s', async (restriction, buttonName, expectedPage) => {
    const app = await renderRestricted(restriction);

    await app.press(buttonName);

    expect(app.device.systemSettings.openedPages).toEqual([expectedPage]);
  });

  it('reads the restrictions again on return from the system settings', async () => {
    const { device, runAndSettle } = await renderRestricted('isBatteryOptimized');
    await runAndSettle(() => device.appStateMonitor.setValue(false));
    device.systemSettings.restrictions.isBatteryOptimized = false;

    await runAndSettle(() => device.appStateMonitor.setValue(true));

    expect(screen.getByRole('heading', { name: /^Ready/ })).toBeOnTheScreen();
  });

  it('opens the Bluetooth settings when the radio is off', async () => {
    const app = await renderReadiness();
    await app.runAndSettle(() => app.device.transport.setBluetoothState('off'));

    await app.press('Turn on Bluetooth');

    expect(app.device.systemSettings.openedPages).toEqual(['bluetooth']);
  });

  it('tells an iPhone user where the Bluetooth switch is', async () => {
    const app = await renderReadiness({ platform: 'ios' });

    await app.runAndSettle(() => app.device.transport.setBluetoothState('off'));

    expect(screen.getByText(/The switch is in Settings, under Bluetooth\.$/)).toBeOnTheScreen();
  });

  it('opens Home area when none is set', async () => {
    const app = await renderReadiness({ settings: { homeLat: null, homeLon: null, homeLabel: null } });

    await app.press('Set home area');

    expect(screen.getByRole('button', { name: 'Save home area' })).toBeOnTheScreen();
  });

  it('stops warning about a denied location once the user goes without it', async () => {
    const app = await renderReadiness({ permissions: { location: 'denied' } });

    await app.press('Go without it');

    expect(screen.getByRole('heading', { name: /^Ready/ })).toBeOnTheScreen();
  });
});

describe('a stopped background service', () => {
  async function renderStopped(): Promise<TestApp> {
    return renderReadiness({
      platform: 'android',
      beforeRender: ({ device, services }) => {
        Object.assign(device.backgroundService!, { statusText: null, canStart: false });
        return services.backgroundServiceController!.startService();
      },
    });
  }

  it('starts from its button', async () => {
    const app = await renderStopped();
    app.device.backgroundService!.canStart = true;

    await app.press('Start it now');

    expect(screen.getByText('Running in the background')).toBeOnTheScreen();
  });

  it('reports a refusal to start', async () => {
    const app = await renderStopped();

    await app.press('Start it now');

    expect(screen.getByText(/^Your phone didn't allow it/)).toBeOnTheScreen();
  });
});

describe('a stale feed', () => {
  it('gives the age of the last contact', async () => {
    const app = await renderReadiness();
    await app.runAndSettle(() => app.device.networkMonitor.setValue(false));

    await app.advanceTime(HOUR_MS);

    expect(screen.getByText(/The last contact was 1 h ago\.$/)).toBeOnTheScreen();
  });

  it('reports a check that fails', async () => {
    const app = await renderReadiness({ isOnline: false });

    await app.press('Check for alerts');

    expect(screen.getByText(/^Can't reach the server/)).toBeOnTheScreen();
  });

  it('passes after a check that succeeds', async () => {
    const app = await renderReadiness({ isOnline: false });
    // The network returns without an event, so only the button can cause the pull.
    app.device.networkMonitor.value = true;

    await app.press('Check for alerts');

    expect(screen.getByText('Alerts are up to date')).toBeOnTheScreen();
  });
});

describe('test alarm', () => {
  it('sounds a Critical notification that is labelled as a test', async () => {
    const app = await renderReadiness();

    await app.press('Sound test alarm');

    expect(app.device.notifier.history).toEqual([
      expect.objectContaining({ title: expect.stringMatching(/^Test alarm/), sound: 'critical' }),
    ]);
  });

  it('reaches neither a phone nearby nor the server', async () => {
    const app = await renderReadiness();
    const peer = await app.world.launchDevice({ isOnline: false });
    await app.runAndSettle(() => app.world.setInRange(app.device, peer));

    await app.press('Sound test alarm');

    expect(peer.engine.alertRepository.countRows()).toBe(0);
    expect(app.world.server.feed).toEqual([]);
  });

  it('explains that it needs notifications', async () => {
    const app = await renderReadiness({ permissions: { notifications: 'denied' } });

    await app.press('Sound test alarm');

    expect(screen.getByText(/^Allow notifications first/)).toBeOnTheScreen();
  });

  it('reports a failure of the notifier', async () => {
    const app = await renderReadiness();
    jest.spyOn(app.device.notifier, 'showNotification').mockRejectedValue(new Error('notifier failed'));

    await app.press('Sound test alarm');

    expect(screen.getByText("Couldn't sound the test alarm. Try again.")).toBeOnTheScreen();
  });
});
