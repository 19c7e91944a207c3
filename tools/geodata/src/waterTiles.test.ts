import { describe, expect, it } from 'vitest';
import { getTileId } from '../../../src/lib/geo/geodataFormat';
import { decodeTile } from '../../../src/lib/geo/tileCodec';
import { createWaterTiles } from './waterTiles';

/** Returns the path of a tile at zoom 2 of a world with one rectangular sea, or undefined if it is left out. */
function createTilePath(sea: { west: number; east: number }, column: number): string | undefined {
  const ring = [
    [sea.west, -80],
    [sea.east, -80],
    [sea.east, 80],
    [sea.west, 80],
    [sea.west, -80],
  ];
  const tiles = createWaterTiles([[ring]], { zoom: 2, extent: 64 }, 1);
  const tile = tiles.find(({ id }) => id === getTileId(2, column, 1));
  return tile && decodeTile(tile.rings);
}

describe('createWaterTiles', () => {
  it('leaves out a tile of water only', () => {
    expect(createTilePath({ west: -100, east: 45 }, 1)).toBeUndefined();
  });

  it('gives a tile of land only no rings', () => {
    expect(createTilePath({ west: -100, east: 45 }, 3)).toBe('');
  });

  it('cuts a coastal tile one buffer width outside its edges', () => {
    expect(createTilePath({ west: -100, east: 45 }, 2)).toBe('M32,65l-33,0,0,-66,33,0z');
  });

  it('keeps the direction of a coast that reaches longitude 180°', () => {
    // prettier-ignore
    const ring = [[135, 0], [180, 0], [180, 41], [135, 0]];

    const tiles = createWaterTiles([[ring]], { zoom: 0, extent: 64 }, 0);

    expect(decodeTile(tiles[0]!.rings)).toContain('l8,-8,1,0,0,8,-1,0z');
  });

  it('draws no coast along longitude 180°', () => {
    expect(createTilePath({ west: 80, east: 180 }, 3)).toBeUndefined();
  });
});
