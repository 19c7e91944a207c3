import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import type { LatLng, MapStyleElement, Region } from 'react-native-maps';
import { AREA_FILL_OPACITY, AREA_OUTLINE_WIDTH, USER_MARKER_COLORS } from '../components/map/mapStyle';
import type { TileMapProps } from '../components/map/TileMapProps';
import { applyOpacity, colors, mapColors, radii, spacing } from '../design-system';
import type { Coordinates } from '../lib/geo/coordinates';
import { calculateBounds, calculateKmPerPoint, hasPanned } from '../lib/geo/map/camera';
import type { MapCamera, Size } from '../lib/geo/map/camera';

/** Google Maps only. Apple Maps cannot be styled, and takes its own dark appearance. */
const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.water }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.coast }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
];

const MIN_ZOOM_CHANGE = 0.05;

function createLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function createRegion(camera: MapCamera, size: Size): Region {
  const { south, north, halfWidth } = calculateBounds(camera, size);
  return {
    // Android fits the bounds, whose middle latitude is not the middle of a Mercator view.
    latitude: Platform.OS === 'android' ? (south + north) / 2 : camera.center.lat,
    longitude: camera.center.lon,
    latitudeDelta: north - south,
    longitudeDelta: 2 * halfWidth,
  };
}

export function NativeTileMap({
  camera,
  size,
  area,
  color,
  userLocations,
  onCameraChange,
}: TileMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const knownCamera = useRef(camera);
  // Apple Maps does not tell a gesture from a programmatic move, so the later of the two owns the camera.
  const isUserControlled = useRef(false);
  useEffect(() => {
    isUserControlled.current &&= !hasPanned(knownCamera.current, camera);
    knownCamera.current = camera;
  }, [camera]);

  async function reportCamera({ longitudeDelta }: Region): Promise<void> {
    if (!isUserControlled.current || !mapRef.current) {
      return;
    }
    // On Android the event has the middle of the bounds, not the point under the pin.
    const { latitude, longitude } = (await mapRef.current.getCamera()).center;
    const center = { lat: latitude, lon: longitude };
    // The span is negative across longitude 180°.
    const kmPerPoint = calculateKmPerPoint(center, longitudeDelta + (longitudeDelta < 0 ? 360 : 0), size);
    const nextCamera = { center, kmPerPoint };
    // Applying a reported camera fires this event again, with a rounding difference.
    if (hasPanned(camera, nextCamera) || Math.abs(kmPerPoint / camera.kmPerPoint - 1) > MIN_ZOOM_CHANGE) {
      knownCamera.current = nextCamera;
      onCameraChange?.(nextCamera);
    }
  }

  const isMovable = onCameraChange !== undefined;
  return (
    <MapView
      ref={mapRef}
      testID="tile-map"
      region={createRegion(camera, size)}
      onTouchStart={() => (isUserControlled.current = true)}
      onRegionChangeComplete={(region) => void reportCamera(region)}
      scrollEnabled={isMovable}
      zoomEnabled={isMovable}
      scrollDuringRotateOrZoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      userInterfaceStyle="dark"
      customMapStyle={DARK_MAP_STYLE}
      style={StyleSheet.absoluteFill}
    >
      {area && (
        <Circle
          center={createLatLng(area.center)}
          radius={area.radiusKm * 1000}
          fillColor={applyOpacity(color, AREA_FILL_OPACITY)}
          strokeColor={color}
          strokeWidth={AREA_OUTLINE_WIDTH}
        />
      )}
      {(['home', 'live'] as const).map((kind) => {
        const location = userLocations[kind];
        return (
          location && (
            <Marker key={kind} coordinate={createLatLng(location)} anchor={{ x: 0.5, y: 0.5 }}>
              <View style={[styles.marker, { backgroundColor: USER_MARKER_COLORS[kind] }]} />
            </Marker>
          )
        );
      })}
    </MapView>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: spacing.lg,
    height: spacing.lg,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.full,
  },
});
