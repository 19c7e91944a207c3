import type { Locality } from './localities';
import type { PostalRow } from './postalFile';

export function createPostalRow(fields: Partial<PostalRow> = {}): PostalRow {
  return { countryCode: 'DE', code: '01945', name: 'Ruhland', regionName: null, lat: 51, lon: 13, ...fields };
}

export function createLocality(fields: Partial<Locality> = {}): Locality {
  const names = { name: 'Ruhland', countryCode: 'DE', regionName: null, regionCode: null, aliases: [] };
  return { ...names, population: 4000, lat: 51, lon: 13, ...fields };
}
