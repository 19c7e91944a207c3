import { screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createSignedAlert, SAN_FRANCISCO } from '../../../test/signedFixtures';
import { layOutMap, listMapTexts } from '../../../test/ui/mapActions';
import { renderApp } from '../../../test/ui/renderApp';
import type { NativeViews } from '../../bootstrap/AppDependencies';

const ALERT = createSignedAlert({ centerLat: SAN_FRANCISCO.lat, centerLon: SAN_FRANCISCO.lon, radiusKm: 20 });

function FakeTileMap() {
  return <View testID="tile-map" />;
}

async function openAlertMap(TileMap: NativeViews['TileMap']) {
  const app = await renderApp({
    alerts: [ALERT],
    settings: { homeLat: 37.8, homeLon: -122.1, homeLabel: 'Moraga', radiusKm: 20 },
    beforeRender: ({ services }) => (services.views.TileMap = TileMap),
  });
  await app.press(new RegExp(ALERT.title));
  await layOutMap(app);
  return app;
}

it('describes the area to a screen reader', async () => {
  await openAlertMap(null);

  expect(screen.getByLabelText('Map: San Francisco, 20 km radius')).toBeOnTheScreen();
});

it('labels the city and the home offline', async () => {
  await openAlertMap(null);

  expect(listMapTexts()).toEqual(expect.arrayContaining(['San Francisco', 'Home', 'Offline map']));
});

it('uses the tile map while online', async () => {
  await openAlertMap(FakeTileMap);

  expect(screen.getByTestId('tile-map')).toBeOnTheScreen();
});

it('changes to the offline map when the network goes down', async () => {
  const app = await openAlertMap(FakeTileMap);

  await app.runAndSettle(() => app.device.networkMonitor.setValue(false));

  expect(listMapTexts()).toContain('Offline map');
});

it('keeps the alert readable when the map fails', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  await openAlertMap(() => {
    throw new Error('the map view is unavailable');
  });

  expect(screen.getByText(ALERT.body)).toBeOnTheScreen();
  consoleError.mockRestore();
});
