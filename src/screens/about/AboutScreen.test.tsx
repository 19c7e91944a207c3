import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { View } from 'react-native';
import { renderApp } from '../../../test/ui/renderApp';
import type { RenderAppOptions, TestApp } from '../../../test/ui/renderApp';
import { DATA_CREDITS } from '../../lib/geo/dataCredits';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

async function renderAbout(options?: RenderAppOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await app.openTab('Settings');
  await app.press(/^About/);
  return app;
}

it('shows the version', async () => {
  await renderAbout();

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

it('credits every data source with its license', async () => {
  await renderAbout();

  for (const { name, usage, license } of DATA_CREDITS) {
    expect(screen.getByRole('button', { name: `${name}, ${usage} · ${license}` })).toBeOnTheScreen();
  }
});

it("opens a source's web page", async () => {
  const app = await renderAbout();

  await app.press(/OpenStreetMap/);

  expect(openURL).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});

it('reports a web page that cannot be opened', async () => {
  const app = await renderAbout();
  jest.mocked(openURL).mockRejectedValueOnce(new Error('no browser is installed'));

  await app.press(/OpenStreetMap/);

  expect(screen.getByText(/^Couldn't open https:/)).toBeOnTheScreen();
});

it.each([
  ['ios', 'To Apple Maps'],
  ['android', 'To Google Maps'],
] as const)('discloses the tile provider of %s', async (platform, expectedTitle) => {
  await renderAbout({ platform, beforeRender: ({ services }) => (services.views.TileMap = View) });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('names no tile provider in a build without tiles', async () => {
  await renderAbout();

  expect(screen.queryByText(/^To \w+ Maps$/)).toBeNull();
});
