import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../design-system';
import type { CircularArea } from '../../lib/geo/coordinates';
import { formatRadius } from '../../lib/geo/formatGeography';
import { fitCamera } from '../../lib/geo/map/camera';
import { BaseMap } from './BaseMap';
import { useAreaName } from './useAreaName';
import { useLayoutSize } from './useLayoutSize';
import { useUserLocations } from './useUserLocations';

interface AreaMapProps {
  area: CircularArea;
  color: string;
  height?: number;
}

const DEFAULT_HEIGHT = 210;

/** A fixed view of an area, with the user's home and position where they are near it. */
export function AreaMap({ area, color, height = DEFAULT_HEIGHT }: AreaMapProps): ReactElement {
  const { size, onLayout } = useLayoutSize();
  const areaName = useAreaName(area);
  const userLocations = useUserLocations();
  const locations = [userLocations.home, userLocations.live].filter((location) => location !== null);

  return (
    <View
      accessible
      role="img"
      aria-label={`Map: ${areaName}, ${formatRadius(area.radiusKm)} radius`}
      testID="map-frame"
      onLayout={onLayout}
      style={[styles.frame, { height }]}
    >
      {size && (
        <BaseMap
          camera={fitCamera(area, size, locations)}
          size={size}
          area={area}
          color={color}
          userLocations={userLocations}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: colors.raised },
});
