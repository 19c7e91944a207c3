import type { ReactElement } from 'react';
import { G, Text } from 'react-native-svg';
import { colors, fontFamilies, mapColors, typography } from '../../../design-system';
import type { PlacedText } from '../../../lib/geo/map/labelLayout';

interface MapTextProps extends PlacedText {
  color?: string;
  weight?: 'regular' | 'medium' | 'semibold';
}

const BASELINE_OFFSET = 4;
const HALO_WIDTH = 3;

/** Text with a halo, which keeps it legible across a coast or an outline. */
export function MapText({
  x,
  y,
  anchor,
  color = colors.textSecondary,
  weight = 'regular',
  text,
}: MapTextProps): ReactElement {
  const textProps = {
    x,
    y: y + BASELINE_OFFSET,
    textAnchor: anchor,
    fontFamily: fontFamilies[weight],
    fontSize: typography.pill.fontSize,
  };
  return (
    <G>
      <Text
        {...textProps}
        fill="none"
        stroke={mapColors.water}
        strokeWidth={HALO_WIDTH}
        strokeLinejoin="round"
        // With `opacity`, Android allocates a bitmap of the whole map for each label in each frame.
        strokeOpacity={0.8}
      >
        {text}
      </Text>
      <Text {...textProps} fill={color}>
        {text}
      </Text>
    </G>
  );
}
