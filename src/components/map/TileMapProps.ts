import type { CircularArea } from '../../lib/geo/coordinates';
import type { MapCamera, Size } from '../../lib/geo/map/camera';
import type { UserLocations } from '../../lib/geo/proximity';

/** The props of the online map, which the offline map also takes. Both fill their parent. */
export interface TileMapProps {
  camera: MapCamera;
  /** The size of the parent. */
  size: Size;
  area: CircularArea | null;
  color: string;
  userLocations: UserLocations;
  /** Makes the map pan and zoom. Called when a gesture has ended, never for a change of `camera`. */
  onCameraChange?(camera: MapCamera): void;
}
