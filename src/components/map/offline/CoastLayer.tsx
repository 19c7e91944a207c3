import { memo, useId } from 'react';
import type { ReactElement } from 'react';
import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { mapColors } from '../../../design-system';
import type { TileLayer } from '../../../lib/geo/map/visibleTiles';

/** Tiles overlap by this share of their size, or anti-aliasing would show a seam between them. */
const OVERLAP_RATIO = 1 / 128;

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
  const clipId = useId();
  const overlap = extent * OVERLAP_RATIO;
  const square = { x: -overlap, y: -overlap, width: extent + 2 * overlap, height: extent + 2 * overlap };
  // Rounding keeps floating-point noise from invalidating the memo.
  const strokeWidth = Number((1 / pointsPerUnit).toPrecision(2));

  return (
    <G>
      <Defs>
        <ClipPath id={clipId}>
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
                <Water path={waterPath} strokeWidth={strokeWidth} />
              )}
            </G>
          </G>
        ))}
    </G>
  );
}
