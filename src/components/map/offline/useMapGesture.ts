import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { ComposedGesture } from 'react-native-gesture-handler';
import { panCamera, zoomCamera } from '../../../lib/geo/map/camera';
import type { MapCamera } from '../../../lib/geo/map/camera';

/** Less than the distance at which the surrounding scroll view takes over. */
const MIN_PAN_DISTANCE = 3;

/**
 * One finger pans. Two fingers zoom about the centre, so that zooming never moves the pin.
 * `gestureCamera` is null while no gesture is running.
 */
export function useMapGesture(
  camera: MapCamera,
  onCameraChange: (camera: MapCamera) => void,
): { gesture: ComposedGesture; gestureCamera: MapCamera | null } {
  const [gestureCamera, setGestureCamera] = useState<MapCamera | null>(null);

  const gesture = useMemo(() => {
    const applyPan = (event: { translationX: number; translationY: number }): MapCamera =>
      panCamera(camera, { x: event.translationX, y: event.translationY });
    const finishGesture = (finalCamera: MapCamera, isCompleted: boolean): void => {
      setGestureCamera(null);
      if (isCompleted) {
        onCameraChange(finalCamera);
      }
    };

    // Each frame reads tiles and labels from SQLite, which a worklet cannot do.
    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .runOnJS(true)
      .minDistance(MIN_PAN_DISTANCE)
      .maxPointers(1)
      .onUpdate((event) => setGestureCamera(applyPan(event)))
      .onEnd((event, isCompleted) => finishGesture(applyPan(event), isCompleted));
    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .runOnJS(true)
      .onUpdate(({ scale }) => setGestureCamera(zoomCamera(camera, scale)))
      .onEnd(({ scale }, isCompleted) => finishGesture(zoomCamera(camera, scale), isCompleted));
    return Gesture.Simultaneous(pan, pinch);
  }, [camera, onCameraChange]);

  return { gesture, gestureCamera };
}
