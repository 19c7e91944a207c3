import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, mapColors, spacing } from '../../../design-system';
import type { Size } from '../../../lib/geo/map/camera';
import type { Rectangle } from '../../../lib/geo/map/labelLayout';
import { MAJOR_LOCALITY_COUNT, USER_MARKER_RADIUS } from '../../../lib/geo/map/mapScene';
import type { Distance, LocalityLabel, MapScene, UserMarker } from '../../../lib/geo/map/mapScene';
import { AREA_FILL_OPACITY, AREA_OUTLINE_WIDTH, USER_MARKER_COLORS } from '../mapStyle';
import { CoastLayer } from './CoastLayer';
import { MapText } from './MapText';

const MARGIN = spacing.md;

/** The corners that hold the scale bar and the caption. */
export function listLegendRectangles({ width, height }: Size): Rectangle[] {
  return [
    { x: 0, y: height - 36, width: 100, height: 36 },
    { x: width - 84, y: height - 28, width: 84, height: 28 },
  ];
}

interface MapSceneViewProps {
  scene: MapScene;
  size: Size;
  color: string;
}

export function MapSceneView({ scene, size, color }: MapSceneViewProps): ReactElement {
  const { tileLayer, rings, areaPath, markers, localities, scaleBar } = scene;
  return (
    <Svg {...size} aria-hidden testID="offline-map">
      <Rect {...size} fill={tileLayer ? mapColors.land : colors.raised} />
      {tileLayer && <CoastLayer {...tileLayer} />}
      <DistanceRings rings={rings} />
      {areaPath !== null && (
        <Path
          d={areaPath}
          fill={color}
          fillOpacity={AREA_FILL_OPACITY}
          stroke={color}
          strokeWidth={AREA_OUTLINE_WIDTH}
          strokeLinejoin="round"
        />
      )}
      {rings.map(({ label }) => label && <MapText key={label.text} {...label} />)}
      {localities.map((locality, index) => (
        <Locality key={locality.id} locality={locality} isMajor={index < MAJOR_LOCALITY_COUNT} />
      ))}
      {markers.map((marker) => (
        <Marker key={marker.kind} marker={marker} />
      ))}
      <ScaleBar distance={scaleBar} bottom={size.height - MARGIN} />
      <MapText
        x={size.width - MARGIN}
        y={size.height - MARGIN - spacing.xs}
        anchor="end"
        text="Offline map"
      />
    </Svg>
  );
}

function DistanceRings({ rings }: Pick<MapScene, 'rings'>): ReactElement | null {
  const outerRing = rings.at(-1);
  if (!outerRing) {
    return null;
  }
  const { x, y, radius: length } = outerRing;
  return (
    <G fill="none" stroke={mapColors.coast}>
      <Path d={`M${x - length} ${y}H${x + length}M${x} ${y - length}V${y + length}`} strokeDasharray="2 4" />
      {rings.map(({ radius }, index) => (
        <Circle key={index} cx={x} cy={y} r={radius} />
      ))}
    </G>
  );
}

function Locality({ locality, isMajor }: { locality: LocalityLabel; isMajor: boolean }): ReactElement {
  const color = isMajor ? colors.textPrimary : colors.textSecondary;
  return (
    <G>
      <Circle cx={locality.x} cy={locality.y} r={2} fill={color} />
      <MapText {...locality.label} color={color} weight={isMajor ? 'semibold' : 'medium'} />
    </G>
  );
}

function Marker({ marker: { kind, x, y, label } }: { marker: UserMarker }): ReactElement {
  const color = USER_MARKER_COLORS[kind];
  return (
    <G>
      <Circle cx={x} cy={y} r={USER_MARKER_RADIUS} fill={color} fillOpacity={0.2} />
      <Circle
        cx={x}
        cy={y}
        r={USER_MARKER_RADIUS / 2}
        fill={color}
        stroke={colors.background}
        strokeWidth={2}
      />
      {label && <MapText {...label} color={color} weight="semibold" />}
    </G>
  );
}

function ScaleBar({ distance, bottom }: { distance: Distance; bottom: number }): ReactElement {
  const tickHeight = spacing.xs;
  return (
    <G>
      <Path
        d={`M${MARGIN} ${bottom - tickHeight}v${tickHeight}h${distance.length}v${-tickHeight}`}
        fill="none"
        stroke={colors.textSecondary}
      />
      <MapText x={MARGIN} y={bottom - spacing.md - spacing.xxs} anchor="start" text={distance.text} />
    </G>
  );
}
