import { formatDistance, formatRadius } from './formatGeography';

it.each([
  [0.1, '100 m'],
  [0.1 + 0.2, '300 m'],
  [2.5, '2.5 km'],
  [200, '200 km'],
])('formats the radius %d as %s', (radiusKm, expectedText) => {
  expect(formatRadius(radiusKm)).toBe(expectedText);
});

it.each([
  [0.001, '10 m'],
  [0.999, '990 m'],
  [4.9, '4 km'],
  [12_345, '12,345 km'],
])('formats the distance %d as %s', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});
