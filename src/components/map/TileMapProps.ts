import type { CircularArea, Coordinates } from '../../lib/geo/coordinates';
import type { UserLocations } from '../../lib/geo/proximity';

/** What a map shows, independent of the library that draws it. */
export interface MapCamera {
  center: Coordinates;
  /** The ground distance that one point covers at `center`. */
  kmPerPoint: number;
}

/** The online map. It fills its parent. */
export interface TileMapProps {
  camera: MapCamera;
  /** The size of the parent in points. */
  size: { width: number; height: number };
  area: CircularArea | null;
  color: string;
  userLocations: UserLocations;
  /** Makes the map pan and zoom. Called when a gesture has ended, never for a change of `camera`. */
  onCameraChange?(camera: MapCamera): void;
  /** Called once the visible tiles are drawn. Until then the offline map covers this one. */
  onLoad(): void;
}
