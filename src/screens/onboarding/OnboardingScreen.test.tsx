import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderApp } from '../../../test/ui/renderApp';
import type { TestApp } from '../../../test/ui/renderApp';

async function startOnboarding(...buttonNames: string[]): Promise<TestApp> {
  const app = await renderApp({
    settings: { hasCompletedOnboarding: false },
    permissions: {
      notifications: 'undetermined',
      bluetooth: 'undetermined',
      location: 'undetermined',
      backgroundLocation: 'undetermined',
    },
  });
  for (const buttonName of buttonNames) {
    await app.press(buttonName);
  }
  return app;
}

function listGrantedPermissions({ device }: TestApp): string[] {
  return Object.entries(device.permissionProvider.statuses)
    .filter(([, status]) => status === 'granted')
    .map(([name]) => name);
}

it('explains relaying before it requests a permission', async () => {
  const app = await startOnboarding();

  expect(screen.getByText(/from phone to phone over Bluetooth/)).toBeOnTheScreen();
  expect(listGrantedPermissions(app)).toEqual([]);
});

it('requests one permission at a time', async () => {
  const app = await startOnboarding('Get started', 'Allow notifications');

  expect(listGrantedPermissions(app)).toEqual(['notifications']);
  expect(screen.getByRole('button', { name: 'Allow Bluetooth' })).toBeOnTheScreen();
});

it('offers background location after location is granted', async () => {
  const app = await startOnboarding(
    'Get started',
    'Not now',
    'Not now',
    'Allow location',
    'Allow all the time',
  );

  expect(listGrantedPermissions(app)).toEqual(['location', 'backgroundLocation']);
});

it('states the consequence of a refusal and links to the system settings', async () => {
  const app = await startOnboarding('Get started');
  app.device.permissionProvider.promptAnswer = 'denied';

  await app.press('Allow notifications');
  await app.press('Open settings');

  expect(screen.getByText(/Without notifications/)).toBeOnTheScreen();
  expect(app.device.systemSettings.openedPages).toEqual(['app']);
});

it('offers the prompt again while the system still allows it', async () => {
  const app = await startOnboarding('Get started');
  app.device.permissionProvider.promptAnswer = 'undetermined';
  await app.press('Allow notifications');
  app.device.permissionProvider.promptAnswer = 'granted';

  await app.press('Allow notifications');

  expect(listGrantedPermissions(app)).toEqual(['notifications']);
});

it('states the background limit on an iPhone only', async () => {
  await startOnboarding('Get started');

  expect(screen.queryAllByText(/only when iOS wakes the app/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

if (Platform.OS === 'android') {
  it('returns to the previous step on the hardware back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await startOnboarding('Get started', 'Allow notifications');

    await app.runAndSettle(addEventListener.mock.lastCall?.[1]);

    expect(screen.getByText('Notifications are allowed.')).toBeOnTheScreen();
  });
}

it('leads to Alerts with a banner for each skipped permission', async () => {
  const app = await startOnboarding('Get started', 'Not now', 'Not now', 'Not now', 'Skip');

  expect(app.services.settings.getValue().hasCompletedOnboarding).toBe(true);
  expect(screen.getAllByRole('button', { name: / Allow$/ })).toHaveLength(3);
});

it('confirms the home area that was set', async () => {
  const app = await startOnboarding('Get started', 'Not now', 'Not now', 'Not now', 'Set home area');
  await app.runAndSettle(() =>
    app.services.settings.updateFields({ homeLat: 37.76, homeLon: -122.49, homeLabel: 'Sunset' }),
  );

  await app.press('Back');
  await app.press('Finish');

  expect(screen.getByText('Sunset · 5 km')).toBeOnTheScreen();
});
