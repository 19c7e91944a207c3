import { SAN_FRANCISCO } from './signedFixtures';

/** A home area inside the default area of `createSignedAlert`. */
export const HOME = {
  homeLat: SAN_FRANCISCO.lat,
  homeLon: SAN_FRANCISCO.lon,
  homeLabel: 'San Francisco 94110',
};
