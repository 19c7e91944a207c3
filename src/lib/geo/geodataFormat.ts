// tools/geodata imports this file to write the asset, so it must not import a package.

/** Latitudes and longitudes are stored as integers, in steps of about 11 m. */
export const COORDINATE_SCALE = 10_000;

/** The width in points of the Web Mercator world at zoom 0. It doubles with each zoom level. */
export const WORLD_SIZE = 256;

/** From this zoom on, every locality is a label candidate. */
export const MAX_LABEL_ZOOM = 10;

export interface TileLevel {
  zoom: number;
  /** The side length of a tile in the units of its path. */
  extent: number;
}

/** In ascending order. A level is drawn from its zoom up to that of the next level. */
export const TILE_LEVELS = [
  { zoom: 0, extent: 1024 },
  { zoom: 2, extent: 1024 },
  { zoom: 4, extent: 1024 },
  { zoom: 6, extent: 1024 },
  { zoom: 8, extent: 2048 },
] as const satisfies TileLevel[];

export function encodeDegrees(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE);
}

/** Numbers the tiles of all zoom levels consecutively, row by row. */
export function getTileId(zoom: number, column: number, row: number): number {
  return (4 ** zoom - 1) / 3 + row * 2 ** zoom + column;
}
