import { describeProximity } from './proximity';

const AREA = { center: { lat: 0, lon: 0 }, radiusKm: 7 };
const INSIDE = { lat: 0, lon: 0.01 };
const NEAR = { lat: 0, lon: -0.1 };
const FAR = { lat: 1, lon: 1 };

it.each([
  ['the user inside', { home: INSIDE, live: INSIDE }, 'you are inside this area'],
  ['only the home inside', { home: INSIDE, live: FAR }, 'your home is inside this area'],
  ['the distance to the edge', { home: FAR, live: NEAR }, '4 km east'],
  ['a home without a live location', { home: FAR, live: null }, '150 km southwest'],
  ['a home that is nearer than the user', { home: NEAR, live: FAR }, '4 km east of home'],
])('describes %s', (_, locations, expectedPhrase) => {
  expect(describeProximity(AREA, locations)?.phrase).toBe(expectedPhrase);
});

it('names the origin in the sentence', () => {
  expect(describeProximity(AREA, { home: NEAR, live: null })?.sentence).toBe(
    'This area is 4 km east of your home',
  );
});

it('takes the short way across longitude 180°', () => {
  const area = { center: { lat: 0, lon: -179.95 }, radiusKm: 1 };

  expect(describeProximity(area, { home: null, live: { lat: 0, lon: 179.95 } })?.phrase).toBe('10 km east');
});

it('returns null when no location is known', () => {
  expect(describeProximity(AREA, { home: null, live: null })).toBeNull();
});
