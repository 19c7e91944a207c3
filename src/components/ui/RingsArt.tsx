import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, radii } from '../../design-system';

const RINGS = [
  { diameterRatio: 1, fillOpacity: 0.03, borderOpacity: 0.12 },
  { diameterRatio: 0.74, fillOpacity: 0.04, borderOpacity: 0.26 },
  { diameterRatio: 0.48, fillOpacity: 0.1, borderOpacity: 0.6 },
];
const ICON_SIZE_RATIO = 0.22;

interface RingsArtProps {
  icon: LucideIcon;
  color: string;
  size: number;
}

export function RingsArt({ icon: Glyph, color, size }: RingsArtProps): ReactElement {
  return (
    <View aria-hidden style={[styles.art, { width: size, height: size }]}>
      {RINGS.map(({ diameterRatio, fillOpacity, borderOpacity }) => (
        <View
          key={diameterRatio}
          style={[
            styles.ring,
            {
              width: size * diameterRatio,
              height: size * diameterRatio,
              backgroundColor: applyOpacity(color, fillOpacity),
              borderColor: applyOpacity(color, borderOpacity),
            },
          ]}
        />
      ))}
      <View>
        <Glyph color={color} size={size * ICON_SIZE_RATIO} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  art: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderWidth: 1, borderRadius: radii.full },
});
