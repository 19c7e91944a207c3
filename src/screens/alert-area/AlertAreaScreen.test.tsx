import { screen } from '@testing-library/react-native';
import { renderCompose } from '../../../test/ui/issuerActions';
import { typeText } from '../../../test/ui/mapActions';
import type { CircularArea } from '../../lib/geo/coordinates';

const MISSION_DISTRICT = { lat: 37.76, lon: -122.42 };

async function openAlertArea(area: CircularArea | null) {
  const app = await renderCompose({ area });
  await app.press(/^Area/);
  return app;
}

it('preselects no area', async () => {
  await openAlertArea(null);

  expect(screen.getByRole('button', { name: 'Use this area' })).toBeDisabled();
});

it('writes the chosen area to the draft', async () => {
  const app = await openAlertArea(null);
  await typeText(app, 'Postal code', '94122');

  await app.press('Use this area');

  expect(app.services.draft.getValue().area).toEqual({
    center: { lat: 37.7593, lon: -122.4836 },
    radiusKm: 5,
  });
});

it('shows the name that recipients will see', async () => {
  await openAlertArea({ center: MISSION_DISTRICT, radiusKm: 100 });

  expect(screen.getByText('People will see “San Jose”')).toBeOnTheScreen();
});

it.each([
  ['Decrease', 0.2, 0.1],
  ['Increase', 150, 200],
])('stops "%s" from %d km at %d km', async (action, radiusKm, expectedRadiusKm) => {
  const app = await openAlertArea({ center: MISSION_DISTRICT, radiusKm });
  await app.press(`${action}: Radius`);
  await app.press(`${action}: Radius`);

  await app.press('Use this area');

  expect(app.services.draft.getValue().area?.radiusKm).toBe(expectedRadiusKm);
});
