import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { App } from '../../src/bootstrap/App';
import type { AppDependencies, DateTimePickerProps } from '../../src/bootstrap/AppDependencies';
import { createServices } from '../../src/bootstrap/createServices';
import type { Services } from '../../src/bootstrap/createServices';
import type { Alert } from '../../src/lib/alerts/alert';
import { SECOND_MS } from '../../src/lib/system/durations';
import type { TabParamList } from '../../src/navigation/routes';
import { TEST_ACCOUNT } from '../engine/FakeServer';
import type { TestDeviceOptions } from '../engine/TestDevice';
import { TestWorld } from '../engine/TestWorld';
import type { WorldDevice } from '../engine/TestWorld';
import { openGeodataDatabase } from '../geodata';

export interface TestApp {
  world: TestWorld;
  device: WorldDevice;
  services: Services;
  /** Runs `action`, then one second of virtual time, and renders the result. */
  runAndSettle(action?: () => unknown): Promise<void>;
  advanceTime(durationMs: number): Promise<void>;
  /** Publishes the alerts on the server, which pushes them to an online phone. */
  publishAlerts(...alerts: Alert[]): Promise<void>;
  /** Presses the control with this accessible name, then settles. */
  press(name: string | RegExp, role?: string): Promise<void>;
  openTab(name: keyof TabParamList): Promise<void>;
}

export interface RenderAppOptions extends TestDeviceOptions {
  isSignedIn?: boolean;
  /** In the server's feed before the launch. */
  alerts?: Alert[];
  /** Runs after the engine has started and before the UI mounts. */
  beforeRender?(app: Pick<TestApp, 'world' | 'device' | 'services'>): unknown;
}

/** Tests choose a date with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
function TestDateTimePicker(props: DateTimePickerProps) {
  return <View accessible {...props} />;
}

function createAppDependencies(device: WorldDevice, platform: 'android' | 'ios'): AppDependencies {
  return {
    ...device.createDependencies(),
    appInfo: { version: '1.2.3', platform },
    backgroundTaskScheduler: { registerTask: async () => undefined },
    openGeodataDatabase,
    restartApp: jest.fn(),
    views: { TileMap: null, DateTimePicker: TestDateTimePicker },
  };
}

/** Mounts the whole app, with its real engine and navigation, on a simulated phone of the preset's platform. */
export async function renderApp({
  isSignedIn = false,
  alerts = [],
  beforeRender,
  platform = Platform.OS as 'android' | 'ios',
  ...deviceOptions
}: RenderAppOptions = {}): Promise<TestApp> {
  const world = new TestWorld();
  alerts.forEach((alert) => world.server.storeAlert(alert));
  const { isOnline = true } = deviceOptions;
  const device = world.createDevice({ ...deviceOptions, platform, isOnline: isOnline || isSignedIn });
  const dependencies = createAppDependencies(device, platform);
  const [services] = await Promise.all([createServices(dependencies), openGeodataDatabase()]);
  device.engine = services;
  services.stores.geodata.getState().openGeodata();
  if (isSignedIn) {
    await services.issuerAccount.signIn(TEST_ACCOUNT.email, TEST_ACCOUNT.password);
    device.networkMonitor.setValue(isOnline);
  }
  await world.clock.advanceBy(0);
  await beforeRender?.({ world, device, services });

  // The engine runs on the virtual clock. Toasts, lists and navigation use the global timers.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    now: world.clock.getTimeMs(),
  });
  async function advanceTime(durationMs: number) {
    await act(() => world.clock.advanceBy(durationMs));
    await act(async () => jest.advanceTimersByTime(durationMs));
  }
  async function runAndSettle(action?: () => unknown) {
    await act(async () => void action?.());
    await advanceTime(SECOND_MS);
  }

  render(<App pendingServices={Promise.resolve(services)} onRestart={dependencies.restartApp} />);
  await advanceTime(0);
  await advanceTime(0);

  return {
    world,
    device,
    services,
    runAndSettle,
    advanceTime,
    publishAlerts: (...newAlerts) =>
      runAndSettle(() => newAlerts.forEach((alert) => world.server.publishAlert(alert))),
    press: (name, role = 'button') => runAndSettle(() => fireEvent.press(screen.getByRole(role, { name }))),
    openTab: (name) => runAndSettle(() => fireEvent.press(screen.getByTestId(`tab-${name}`))),
  };
}
