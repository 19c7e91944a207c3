import { convertToRadians } from '../coordinates';
import type { Geodata } from '../Geodata';
import { getTileId, TILE_LEVELS, WORLD_SIZE } from '../geodataFormat';
import { calculateZoom } from './camera';
import type { MapCamera, Point, Size } from './camera';

/** `x` and `y` give the top left corner in points. */
interface VisibleTile extends Point {
  key: string;
  /** Null for the open sea. */
  waterPath: string | null;
}

export interface TileLayer {
  /** The side length of a tile in the units of its path. */
  extent: number;
  pointsPerUnit: number;
  tiles: VisibleTile[];
}

/** A level takes over this much before its own zoom, where the coarser one starts to look angular. */
const LEVEL_ZOOM_OFFSET = 0.5;

export function createTileLayer(geodata: Geodata, camera: MapCamera, size: Size): TileLayer {
  const zoom = calculateZoom(camera);
  const level = TILE_LEVELS.filter((each) => each.zoom <= zoom + LEVEL_ZOOM_OFFSET).at(-1) ?? TILE_LEVELS[0];
  const tileCount = 2 ** level.zoom;
  const worldSize = WORLD_SIZE * 2 ** zoom;
  const tileSize = worldSize / tileCount;

  const mercatorY = Math.asinh(Math.tan(convertToRadians(camera.center.lat)));
  const left = worldSize * (0.5 + camera.center.lon / 360) - size.width / 2;
  const top = worldSize * (0.5 - mercatorY / (2 * Math.PI)) - size.height / 2;

  function getWaterPath(column: number, row: number): string | null {
    // Beyond the tiles lie the Arctic Ocean and Antarctica.
    if (row < 0 || row >= tileCount) {
      return row < 0 ? null : '';
    }
    const wrappedColumn = ((column % tileCount) + tileCount) % tileCount;
    return geodata.getWaterPath(getTileId(level.zoom, wrappedColumn, row));
  }

  const tiles: VisibleTile[] = [];
  for (let row = Math.floor(top / tileSize); row * tileSize < top + size.height; row++) {
    for (let column = Math.floor(left / tileSize); column * tileSize < left + size.width; column++) {
      tiles.push({
        key: `${level.zoom}/${column}/${row}`,
        x: column * tileSize - left,
        y: row * tileSize - top,
        waterPath: getWaterPath(column, row),
      });
    }
  }
  return { extent: level.extent, pointsPerUnit: tileSize / level.extent, tiles };
}
