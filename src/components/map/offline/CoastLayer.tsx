import { memo, useId } from 'react';
import type { ReactElement } from 'react';
import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { mapColors } from '../../../design-system';
import type { TileLayer } from '../../../lib/geo/map/visibleTiles';

/** Memoized, so that panning changes only a transform and the path is not parsed again. */
const Water = memo(function Water({ path, strokeWidth }: { path: string; strokeWidth: number }) {
  return (
    <Path
      d={path}
      fill={mapColors.water}
      stroke={mapColors.coast}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    />
  );
});

/** Draws the water over a background of land. */
export function CoastLayer({ extent, pointsPerUnit, tiles }: TileLayer): ReactElement {
  // Rounding keeps floating-point noise from invalidating the memo.
  const unitsPerPoint = Number((1 / pointsPerUnit).toPrecision(2));
  // Tiles overlap by one point, or anti-aliasing would show a seam between them.
  const sideLength = extent + 2 * unitsPerPoint;
  const square = { x: -unitsPerPoint, y: -unitsPerPoint, width: sideLength, height: sideLength };
  // A new id for each size keeps a native view from reusing a stale clip path.
  const clipId = `${useId()}${unitsPerPoint}`;

  return (
    <G>
      <Defs>
        <ClipPath key={clipId} id={clipId}>
          <Rect {...square} />
        </ClipPath>
      </Defs>
      {tiles
        .filter(({ waterPath }) => waterPath !== '')
        .map(({ key, x, y, waterPath }) => (
          <G key={key} transform={`translate(${x} ${y}) scale(${pointsPerUnit})`}>
            <G clipPath={`url(#${clipId})`}>
              {waterPath === null ? (
                <Rect {...square} fill={mapColors.water} />
              ) : (
                <Water path={waterPath} strokeWidth={unitsPerPoint} />
              )}
            </G>
          </G>
        ))}
    </G>
  );
}
