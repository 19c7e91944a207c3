import { calculateDistanceKm } from '../coordinates';
import { calculateZoom, createProjection, fitCamera, panCamera, projectPoint, zoomCamera } from './camera';

const SIZE = { width: 300, height: 200 };
const CAMERA = { center: { lat: 60, lon: 179.99 }, kmPerPoint: 0.1 };

describe('panCamera', () => {
  it.each([0, 60, 90])('moves by the dragged ground distance at latitude %d', (lat) => {
    const camera = { ...CAMERA, center: { lat, lon: 10 } };

    const { center } = panCamera(camera, { x: 30, y: -40 });

    expect(calculateDistanceKm(camera.center, center)).toBeCloseTo(5, 1);
  });

  it('wraps at longitude 180°', () => {
    expect(panCamera(CAMERA, { x: -100, y: 0 }).center.lon).toBeCloseTo(-179.83);
  });

  it('keeps the zoom level', () => {
    expect(calculateZoom(panCamera(CAMERA, { x: 0, y: 5000 }))).toBeCloseTo(calculateZoom(CAMERA));
  });
});

describe('zoomCamera', () => {
  it('stops at the world view', () => {
    expect(calculateZoom(zoomCamera(CAMERA, 1e-9))).toBeCloseTo(1);
  });

  it('stops at half a metre per point', () => {
    expect(zoomCamera(CAMERA, 1e9).kmPerPoint).toBe(0.0005);
  });
});

describe('fitCamera', () => {
  const area = { center: { lat: 40, lon: 0 }, radiusKm: 8 };

  it('fits the circle to the shorter side', () => {
    expect(fitCamera(area, SIZE)).toEqual({ center: area.center, kmPerPoint: 0.1 });
  });

  it('widens to show a nearby location', () => {
    const location = { lat: 40.3, lon: 0 };

    const { y } = projectPoint(createProjection(fitCamera(area, SIZE, [location]), SIZE), location);

    expect(y).toBeCloseTo(20, 0);
  });

  it('ignores a distant location', () => {
    expect(fitCamera(area, SIZE, [{ lat: 45, lon: 0 }])).toEqual(fitCamera(area, SIZE));
  });
});
