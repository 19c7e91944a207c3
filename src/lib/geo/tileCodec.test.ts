import { decodeTile, encodeTile } from './tileCodec';
import type { TilePoint } from './tileCodec';

// prettier-ignore
const TRIANGLE: TilePoint[] = [[-32, 2080], [0, 2080], [0, 2000], [-32, 2080]];

it('decodes each ring to a subpath', () => {
  expect(decodeTile(encodeTile([TRIANGLE, TRIANGLE]))).toBe('M-32,2080l32,0,0,-80z'.repeat(2));
});

it('splits an edge that exceeds one byte', () => {
  // prettier-ignore
  const ring: TilePoint[] = [[0, 0], [-301, 3], [-301, 10], [0, 0]];

  expect(decodeTile(encodeTile([ring]))).toBe('M0,0l-100,1,-101,1,-100,1,0,7z');
});

it('decodes a view into a larger buffer', () => {
  const bytes = Uint8Array.from([9, ...encodeTile([TRIANGLE]), 9]).subarray(1, -1);

  expect(decodeTile(bytes)).toBe('M-32,2080l32,0,0,-80z');
});
