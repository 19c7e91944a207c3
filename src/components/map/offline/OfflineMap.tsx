import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { MapCamera } from '../../../lib/geo/map/camera';
import { createMapScene } from '../../../lib/geo/map/mapScene';
import type { MapSceneOptions } from '../../../lib/geo/map/mapScene';
import { useGeodata } from '../../../store/hooks';
import type { TileMapProps } from '../TileMapProps';
import { listLegendRectangles, MapSceneView } from './MapSceneView';
import { useMapGesture } from './useMapGesture';

export type OfflineMapProps = TileMapProps & Partial<Pick<MapSceneOptions, 'obstacles' | 'pin'>>;

export function OfflineMap({ onCameraChange, ...props }: OfflineMapProps): ReactElement {
  return onCameraChange ? (
    <MovableMap {...props} onCameraChange={onCameraChange} />
  ) : (
    <StaticMap {...props} />
  );
}

function StaticMap({ color, obstacles = [], ...options }: OfflineMapProps): ReactElement {
  const scene = createMapScene(useGeodata(), {
    ...options,
    obstacles: [...obstacles, ...listLegendRectangles(options.size)],
  });
  return <MapSceneView scene={scene} size={options.size} color={color} />;
}

function MovableMap({
  camera,
  area,
  onCameraChange,
  ...props
}: OfflineMapProps & { onCameraChange(camera: MapCamera): void }): ReactElement {
  const { gesture, gestureCamera } = useMapGesture(camera, onCameraChange);
  const visibleCamera = gestureCamera ?? camera;
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <StaticMap
          {...props}
          camera={visibleCamera}
          area={area && { ...area, center: visibleCamera.center }}
        />
      </View>
    </GestureDetector>
  );
}
