import MapPin from 'lucide-react-native/icons/map-pin';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../design-system';
import type { Coordinates } from '../../lib/geo/coordinates';
import { fitCamera, hasPanned, panCamera, zoomCamera } from '../../lib/geo/map/camera';
import type { MapCamera, Size } from '../../lib/geo/map/camera';
import { createSquare } from '../../lib/geo/map/labelLayout';
import { IconButton } from '../ui';
import { BaseMap } from './BaseMap';
import { useLayoutSize } from './useLayoutSize';
import { useUserLocations } from './useUserLocations';

interface AreaPickerProps {
  /** Null until the user has chosen a point. */
  center: Coordinates | null;
  radiusKm: number;
  /** The middle of the wide view that shows while `center` is null. */
  overviewCenter: Coordinates;
  color: string;
  onCenterChange(center: Coordinates): void;
}

const PIN_SIZE = 32;
const ZOOM_BUTTONS_SIZE = {
  width: sizes.touchTarget + spacing.sm,
  height: 2 * (sizes.touchTarget + spacing.sm),
};
const ZOOM_FACTOR = 2;
const OVERVIEW_KM_PER_POINT = 12;
/** Leaves more of the surroundings visible than a fixed view does. */
const FITTED_ZOOM_FACTOR = 0.7;
const PIN_STEP_DISTANCE = 24;
const MOVE_PIN_ACTIONS = [
  { name: 'north', label: 'Move pin north', x: 0, y: PIN_STEP_DISTANCE },
  { name: 'south', label: 'Move pin south', x: 0, y: -PIN_STEP_DISTANCE },
  { name: 'east', label: 'Move pin east', x: -PIN_STEP_DISTANCE, y: 0 },
  { name: 'west', label: 'Move pin west', x: PIN_STEP_DISTANCE, y: 0 },
];

/** A map that moves under a fixed pin. It takes the height that its parent leaves. */
export function AreaPicker(props: AreaPickerProps): ReactElement {
  const { size, onLayout } = useLayoutSize();
  return (
    <View testID="map-frame" onLayout={onLayout} style={styles.frame}>
      {size && <PickerContent {...props} size={size} />}
    </View>
  );
}

function PickerContent({
  center,
  radiusKm,
  overviewCenter,
  color,
  onCenterChange,
  size,
}: AreaPickerProps & { size: Size }): ReactElement {
  const { live } = useUserLocations();
  const area = center && { center, radiusKm };
  // The user's own view lasts until a search or the radius changes the area.
  const [userView, setUserView] = useState<{
    center: Coordinates | null;
    radiusKm: number;
    camera: MapCamera;
  }>();
  const defaultCamera = area
    ? zoomCamera(fitCamera(area, size), FITTED_ZOOM_FACTOR)
    : zoomCamera({ center: overviewCenter, kmPerPoint: OVERVIEW_KM_PER_POINT }, 1);
  const camera =
    userView?.center === center && userView.radiusKm === radiusKm ? userView.camera : defaultCamera;

  function moveCamera(nextCamera: MapCamera): void {
    const hasMoved = hasPanned(camera, nextCamera);
    setUserView({ center: hasMoved ? nextCamera.center : center, radiusKm, camera: nextCamera });
    if (hasMoved) {
      onCenterChange(nextCamera.center);
    }
  }

  function movePin(actionName: string): void {
    const action = MOVE_PIN_ACTIONS.find(({ name }) => name === actionName);
    if (action) {
      moveCamera(panCamera(camera, action));
    }
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label="Map with a movable pin"
        accessibilityActions={MOVE_PIN_ACTIONS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={(event) => movePin(event.nativeEvent.actionName)}
        style={StyleSheet.absoluteFill}
      >
        <BaseMap
          camera={camera}
          size={size}
          area={area}
          color={color}
          userLocations={{ home: null, live }}
          obstacles={[{ ...ZOOM_BUTTONS_SIZE, x: size.width - ZOOM_BUTTONS_SIZE.width, y: 0 }]}
          pin={createSquare({ x: size.width / 2, y: (size.height - PIN_SIZE) / 2 }, PIN_SIZE / 2)}
          onCameraChange={moveCamera}
        />
      </View>
      <View aria-hidden style={styles.pin}>
        <MapPin size={PIN_SIZE} color={area ? color : colors.textSecondary} fill={colors.background} />
      </View>
      <View style={styles.zoomButtons}>
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          isFilled
          onPress={() => moveCamera(zoomCamera(camera, ZOOM_FACTOR))}
        />
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          isFilled
          onPress={() => moveCamera(zoomCamera(camera, 1 / ZOOM_FACTOR))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 190, overflow: 'hidden', backgroundColor: colors.raised },
  pin: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    // The tip of the icon lies at 22/24 of its height.
    marginTop: (-PIN_SIZE * 22) / 24,
    marginLeft: -PIN_SIZE / 2,
    pointerEvents: 'none',
  },
  zoomButtons: { position: 'absolute', top: spacing.sm, right: spacing.sm, gap: spacing.xs },
});
