import { openGeodata } from '../../../test/geodata';
import { calculateDistanceKm } from './coordinates';
import type { Geodata } from './Geodata';

let geodata: Geodata;
beforeAll(async () => {
  geodata = await openGeodata();
});

describe('findPostalCode', () => {
  it.each([
    ['US', '94122', 'San Francisco', 37.76, -122.48],
    ['US', ' 94122-1234 ', 'San Francisco', 37.76, -122.48],
    ['US', '９４１２２', 'San Francisco', 37.76, -122.48],
    ['US', '02108', 'Boston', 42.36, -71.06],
    ['US', '96910', 'Hagatna', 13.47, 144.75],
    ['PR', '00901', 'San Juan', 18.42, -66.07],
    ['IN', '110 001', 'New Delhi', 28.64, 77.22],
    ['AU', '2000', 'Sydney', -33.87, 151.21],
    ['CA', 'M5V 2T6', 'Toronto', 43.65, -79.38],
    ['CA', 'v1y 1z4', 'Kelowna', 49.88, -119.47],
  ])('finds %s "%s" in %s', (countryCode, code, expectedName, lat, lon) => {
    const postalArea = geodata.findPostalCode(countryCode, code);

    expect(postalArea?.name).toBe(expectedName);
    expect(calculateDistanceKm(postalArea!.center, { lat, lon })).toBeLessThan(3);
  });

  it.each(['00000', '', '9412', '941221', '9412%', "94122' OR 1=1", '9'.repeat(10_000)])(
    'misses the invalid code %#',
    (code) => {
      expect(geodata.findPostalCode('US', code)).toBeNull();
    },
  );

  it('misses a code of another country', () => {
    expect(geodata.findPostalCode('AU', '94122')).toBeNull();
  });
});

describe('listCountries', () => {
  it.each([
    ['US', 'numeric'],
    ['CA', 'alphanumeric'],
    ['AE', null],
  ])('gives %s the postal code format %s', (countryCode, expectedFormat) => {
    const country = geodata.listCountries().find(({ code }) => code === countryCode);

    expect(country?.postalCodeFormat).toBe(expectedFormat);
  });
});

describe('searchTowns', () => {
  it.each([
    ['san fran', 'San Francisco'],
    ['SAO PAULO', 'São Paulo'],
    ['lodz', 'Łódź'],
    ['istanbul', 'Istanbul'],
    ['saint louis, mo', 'St. Louis'],
    ['winston salem', 'Winston-Salem'],
    ['München', 'Munich'],
    ['東京', 'Tokyo'],
  ])('ranks first for "%s": %s', (query, expectedName) => {
    expect(geodata.searchTowns(query)[0]?.name).toBe(expectedName);
  });

  it('lists towns of the same name by population', () => {
    const countryNames = geodata.searchTowns('London').map(({ countryName }) => countryName);

    expect(countryNames.slice(0, 1)).toEqual(['United Kingdom']);
    expect(countryNames).toContain('Canada');
  });

  it.each(['Springfield, Oregon', 'springfield, OR'])('narrows "%s" by region', (query) => {
    expect(geodata.searchTowns(query)).toMatchObject([{ name: 'Springfield', regionName: 'Oregon' }]);
  });

  it('keeps a small town whose whole name begins many larger ones', () => {
    expect(geodata.searchTowns('San')).toContainEqual(expect.objectContaining({ name: 'San' }));
  });

  it.each(['', ' ', '%', 'qqqq'])('finds nothing for "%s"', (query) => {
    expect(geodata.searchTowns(query)).toEqual([]);
  });
});

describe('getAreaName', () => {
  it.each([
    ['the nearest locality of a small circle', 37.76, -122.42, 1, 'Mission District'],
    ['the largest locality in a large circle', 37.76, -122.42, 9, 'San Francisco'],
    ['a larger city once the circle reaches it', 37.76, -122.42, 100, 'San Jose'],
    ['a nearby locality off the coast', 37.46, -122.65, 1, 'Near Moss Beach'],
    ['a locality across longitude 180°', -16.5, -179.9, 100, 'Labasa'],
    ['coordinates in the open sea', 30, -140, 200, '30.00° N, 140.00° W'],
    ['coordinates at a pole', -90, 0, 200, '90.00° S, 0.00° E'],
  ])('gives %s', (_, lat, lon, radiusKm, expectedName) => {
    expect(geodata.getAreaName({ center: { lat, lon }, radiusKm })).toBe(expectedName);
  });
});
