import { openGeodata } from '../../../../test/geodata';
import type { Coordinates } from '../coordinates';
import type { Geodata } from '../Geodata';
import { fitCamera } from './camera';
import { createMapScene } from './mapScene';
import type { MapScene } from './mapScene';

const SIZE = { width: 360, height: 200 };
const SAN_FRANCISCO = { lat: 37.77, lon: -122.45 };

let geodata: Geodata;
beforeAll(async () => {
  geodata = await openGeodata();
});

function createScene(center: Coordinates, radiusKm: number, source: Geodata | null = geodata): MapScene {
  const area = { center, radiusKm };
  const userLocations = { home: center, live: null };
  return createMapScene(source, {
    camera: fitCamera(area, SIZE),
    size: SIZE,
    area,
    userLocations,
    obstacles: [],
  });
}

function listWaterPaths(scene: MapScene): (string | null)[] {
  return [...new Set(scene.tileLayer?.tiles.map(({ waterPath }) => waterPath))];
}

it.each([
  ['a coast', SAN_FRANCISCO],
  ['a large lake', { lat: 41.88, lon: -87.62 }],
])('draws the shore of %s', (_, center) => {
  expect(listWaterPaths(createScene(center, 2))).toContainEqual(expect.stringMatching(/^M/));
});

it('draws only land far inland', () => {
  expect(listWaterPaths(createScene({ lat: 40.42, lon: -3.7 }, 2))).toEqual(['']);
});

it.each([
  ['at longitude 180°', { lat: 40, lon: 180 }, 20],
  ['in a wide view', { lat: -50, lon: -135 }, 400],
])('draws only water in the open sea %s', (_, center, radiusKm) => {
  expect(listWaterPaths(createScene(center, radiusKm))).toEqual([null]);
});

it.each([
  ['at close range', SAN_FRANCISCO, 0.1],
  ['at a pole', { lat: 90, lon: 0 }, 200],
])('replaces the coast with distance rings %s', (_, center, radiusKm) => {
  const scene = createScene(center, radiusKm);

  expect(scene.tileLayer).toBeNull();
  expect(scene.rings).not.toEqual([]);
});

it('draws the area while the asset is opening', () => {
  expect(createScene(SAN_FRANCISCO, 20, null).areaPath).toMatch(/^M/);
});

it('draws a true circle around a pole', () => {
  expect(createScene({ lat: -90, lon: 0 }, 0.1).areaPath).toMatch(/^M180,100m0,80a80,80 /);
});

it('draws a circle across longitude 180° as one ring of the right radius', () => {
  const vertices = createScene({ lat: -16.8, lon: 180 }, 200).areaPath!.slice(1, -1).split('L');

  const radii = vertices.map((vertex) => {
    const [x, y] = vertex.split(',').map(Number);
    return Math.round(Math.hypot(x! - SIZE.width / 2, y! - SIZE.height / 2));
  });

  expect(new Set(radii)).toEqual(new Set([80]));
});

it('labels the largest city first', () => {
  expect(createScene({ lat: 48.5, lon: 1.5 }, 200).localities[0]?.label.text).toBe('Paris');
});

it('labels a locality across longitude 180°', () => {
  expect(createScene({ lat: -17, lon: -179.9 }, 200).localities.map(({ label }) => label.text)).toContain(
    'Labasa',
  );
});

it('marks the home', () => {
  expect(createScene(SAN_FRANCISCO, 2).markers).toMatchObject([{ kind: 'home', label: { text: 'Home' } }]);
});

it('gives the scale bar a round distance and its true length', () => {
  expect(createScene(SAN_FRANCISCO, 8).scaleBar).toEqual({ text: '5 km', length: 50 });
});
