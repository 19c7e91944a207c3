import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { layOutMap, listMapTexts, performMapGesture, typeText } from '../../../test/ui/mapActions';
import { renderApp } from '../../../test/ui/renderApp';
import type { RenderAppOptions, TestApp } from '../../../test/ui/renderApp';

jest.mock('expo-localization', () => ({ ...jest.requireActual('expo-localization'), useLocales: jest.fn() }));

const NO_HOME = { homeLat: null, homeLon: null, homeLabel: null };
const HOME = { homeLat: 37.7593, homeLon: -122.4836, homeLabel: 'San Francisco 94122' };
const OAKLAND = { lat: 37.8044, lon: -122.2712 };

async function openHomeArea({
  regionCode = 'US',
  ...options
}: RenderAppOptions & { regionCode?: string } = {}) {
  jest.mocked(useLocales).mockReturnValue([{ regionCode }] as unknown as ReturnType<typeof useLocales>);
  const app = await renderApp({ settings: NO_HOME, ...options });
  await app.press(/^Change home area/);
  await layOutMap(app);
  return app;
}

async function saveHomeArea(app: TestApp) {
  await app.press('Save home area');
  return app.services.settings.getValue();
}

async function selectCountry(app: TestApp, countryCode: string) {
  if (Platform.OS === 'ios') {
    await app.press(/^Country/);
  }
  await app.runAndSettle(() => fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', countryCode));
  if (Platform.OS === 'ios') {
    await app.press('Done');
  }
}

describe('postal code', () => {
  it('sets the home label and coordinates', async () => {
    const app = await openHomeArea();

    await typeText(app, 'Postal code', '94122-1234');

    expect(await saveHomeArea(app)).toMatchObject(HOME);
  });

  it('reports a miss only after a pause in typing', async () => {
    const app = await openHomeArea();
    await typeText(app, 'Postal code', '00000');
    expect(screen.queryByText('Postal code not found.')).toBeNull();

    await app.advanceTime(1500);

    expect(screen.getByText('Postal code not found.')).toBeOnTheScreen();
  });

  it('refuses to save the previous point while the field holds an unknown code', async () => {
    const app = await openHomeArea();
    await typeText(app, 'Postal code', '94122');
    await typeText(app, 'Postal code', '941229');

    expect(await saveHomeArea(app)).toMatchObject(NO_HOME);
    expect(screen.getByText('Postal code not found.')).toBeOnTheScreen();
  });

  it("defaults to the phone's region", async () => {
    const app = await openHomeArea({ regionCode: 'AU' });

    await typeText(app, 'Postal code', '2000');

    expect((await saveHomeArea(app)).homeLabel).toBe('Sydney 2000');
  });

  it('looks the typed code up again in another country', async () => {
    const app = await openHomeArea();
    await typeText(app, 'Postal code', '3000');

    await selectCountry(app, 'AU');

    expect(screen.getByText('Melbourne, VIC')).toBeOnTheScreen();
  });

  it('offers town search for a country without postal codes', async () => {
    const app = await openHomeArea();
    await selectCountry(app, 'QA');

    await app.press(/Search by town$/);

    expect(screen.getByLabelText('Town or city')).toBeOnTheScreen();
  });
});

describe('town', () => {
  it("opens first where the phone's region has no postal codes", async () => {
    await openHomeArea({ regionCode: 'QA' });

    expect(screen.getByRole('radio', { name: 'Town' })).toBeChecked();
  });

  it('saves the chosen result', async () => {
    const app = await openHomeArea({ regionCode: 'QA' });
    await typeText(app, 'Town or city', 'sao pau');

    await app.press('São Paulo, São Paulo, Brazil');

    expect(await saveHomeArea(app)).toMatchObject({ homeLabel: 'São Paulo', homeLat: -23.5475 });
  });

  it('says when nothing matches', async () => {
    const app = await openHomeArea({ regionCode: 'QA' });

    await typeText(app, 'Town or city', 'qqqq');

    expect(screen.getByText('No town found')).toBeOnTheScreen();
  });
});

describe('my location', () => {
  it('asks for the permission and saves the position', async () => {
    const app = await openHomeArea({ permissions: { location: 'undetermined' } });
    app.device.locationProvider.setLocation(OAKLAND);

    await app.press('My location', 'radio');

    expect(await saveHomeArea(app)).toMatchObject({ homeLabel: 'Oakland', homeLat: OAKLAND.lat });
  });

  it('links to the system settings when the permission is denied', async () => {
    const app = await openHomeArea({ permissions: { location: 'denied' } });
    await app.press('My location', 'radio');

    await app.press(/^Location access is off/);

    expect(app.device.systemSettings.openedPages).toEqual(['app']);
  });

  it('resumes once the permission is granted in the system settings', async () => {
    const app = await openHomeArea({ permissions: { location: 'denied' } });
    await app.press('My location', 'radio');
    app.device.locationProvider.setLocation(OAKLAND);
    app.device.permissionProvider.statuses.location = 'granted';

    await app.runAndSettle(() => app.services.deviceAccess.refresh());

    expect(screen.getByText('Oakland')).toBeOnTheScreen();
  });

  it('offers another try after a failure', async () => {
    const app = await openHomeArea();
    await app.press('My location', 'radio');
    await app.runAndSettle(() => app.device.locationProvider.setLocation(OAKLAND));

    await app.press(/^Couldn't find your location.*Try again$/);

    expect(screen.getByText('Oakland')).toBeOnTheScreen();
  });

  it('drops a position that arrives after the user has chosen another way', async () => {
    const app = await openHomeArea();
    let resolveLocation = (_: typeof OAKLAND) => {};
    app.device.locationProvider.getCurrentLocation = () =>
      new Promise((resolve) => (resolveLocation = resolve));
    await app.press('My location', 'radio');
    await app.press('Town', 'radio');

    await app.runAndSettle(() => resolveLocation(OAKLAND));

    expect(screen.getByText('No place chosen')).toBeOnTheScreen();
  });
});

describe('map', () => {
  it('moves and renames the pin when dragged', async () => {
    const app = await openHomeArea({ settings: HOME });

    await performMapGesture(app, 'pan', { translationX: -95, translationY: 0 });

    expect((await saveHomeArea(app)).homeLabel).toBe('Mission District');
  });

  it('zooms on a pinch and keeps the pin', async () => {
    const app = await openHomeArea({ settings: HOME });

    await performMapGesture(app, 'pinch', { scale: 0.1 });

    expect(listMapTexts()).toContain('50 km');
    expect(await saveHomeArea(app)).toMatchObject(HOME);
  });

  it('zooms with a button', async () => {
    const app = await openHomeArea({ settings: HOME });

    await app.press('Zoom in');

    expect(listMapTexts()).toContain('2 km');
  });

  it("moves the pin by a screen reader's action", async () => {
    const app = await openHomeArea({ settings: HOME });
    const map = screen.getByLabelText('Map with a movable pin');

    await app.runAndSettle(() =>
      fireEvent(map, 'accessibilityAction', { nativeEvent: { actionName: 'north' } }),
    );

    expect((await saveHomeArea(app)).homeLat).toBeCloseTo(HOME.homeLat + 0.013, 3);
  });
});

it('disables saving until a place is chosen', async () => {
  await openHomeArea();

  expect(screen.getByRole('button', { name: 'Save home area' })).toBeDisabled();
});

it('saves the radius and goes back', async () => {
  const app = await openHomeArea({ settings: HOME });

  await app.press(/^Increase/);

  expect(await saveHomeArea(app)).toMatchObject({ ...HOME, radiusKm: 6 });
  expect(screen.queryByText('Also warn me within')).toBeNull();
});

it('discards a change only after confirmation', async () => {
  const app = await openHomeArea();
  await typeText(app, 'Postal code', '94122');
  await app.press('Back');

  await app.press('Discard');

  expect(screen.queryByText('Also warn me within')).toBeNull();
  expect(app.services.settings.getValue()).toMatchObject(NO_HOME);
});

it('removes the home area after confirmation', async () => {
  const app = await openHomeArea({ settings: HOME });
  await app.press('Remove home area');

  await app.press('Remove');

  expect(app.services.settings.getValue()).toMatchObject(NO_HOME);
});
