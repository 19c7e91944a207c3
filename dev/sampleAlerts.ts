import type { UnsignedAlert } from '../src/lib/alerts/alert';

export type AlertContent = Pick<
  UnsignedAlert,
  'title' | 'body' | 'severity' | 'category' | 'centerLat' | 'centerLon' | 'radiusKm'
>;

/** All but `wildfire` reach a phone in San Francisco that has the default home radius. */
export const SAMPLE_ALERTS = {
  tsunami: {
    title: 'Tsunami warning: leave the coast now',
    body: 'Move to high ground or go inland now. Stay away from beaches, piers and harbors until officials say it is safe.',
    severity: 'critical',
    category: 'public_safety',
    centerLat: 37.7599,
    centerLon: -122.47,
    radiusKm: 9,
  },
  gasFire: {
    title: 'Gas fire: avoid the Mission',
    body: 'A gas main is burning at 24th Street and Valencia. Leave the area on foot and do not use open flames.',
    severity: 'high',
    category: 'fire',
    centerLat: 37.7522,
    centerLon: -122.4208,
    radiusKm: 1.5,
  },
  boilWater: {
    title: 'Boil tap water before drinking',
    body: 'Boil tap water for one minute before you drink it, cook with it or brush your teeth.',
    severity: 'medium',
    category: 'health',
    centerLat: 37.7058,
    centerLon: -122.4619,
    radiusKm: 4,
  },
  policeActivity: {
    title: 'Police activity in Golden Gate Park',
    body: 'Stay out of the park west of Crossover Drive. Follow the directions of officers.',
    severity: 'medium',
    category: 'security',
    centerLat: 37.7694,
    centerLon: -122.4862,
    radiusKm: 2,
  },
  fog: {
    title: 'Dense fog tonight',
    body: 'Visibility will fall below 400 m after 9 PM. Drive slowly and use low beams.',
    severity: 'low',
    category: 'weather',
    centerLat: 37.7749,
    centerLon: -122.4194,
    radiusKm: 25,
  },
  wildfire: {
    title: 'Wildfire: prepare to evacuate',
    body: 'Pack medicine, documents and water. Be ready to leave when the order comes.',
    severity: 'high',
    category: 'fire',
    centerLat: 35.2828,
    centerLon: -120.6596,
    radiusKm: 12,
  },
} satisfies Record<string, AlertContent>;
