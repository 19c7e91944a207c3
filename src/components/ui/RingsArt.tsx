import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, radii } from '../../design-system';

const RINGS = [
  { diameter: '100%', fillOpacity: 0.03, borderOpacity: 0.12 },
  { diameter: '74%', fillOpacity: 0.04, borderOpacity: 0.26 },
  { diameter: '48%', fillOpacity: 0.1, borderOpacity: 0.6 },
] as const;
const MIN_SIZE = 72;

interface RingsArtProps {
  icon: LucideIcon;
  color: string;
  size: number;
  /** Takes only the free height of its column, up to `size`, so that the text below stays on screen. */
  canShrink?: boolean;
}

export function RingsArt({ icon: Glyph, color, size, canShrink = false }: RingsArtProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, { minHeight: canShrink ? MIN_SIZE : size, maxHeight: size }]}>
      <View style={styles.square}>
        {RINGS.map(({ diameter, fillOpacity, borderOpacity }) => (
          <View
            key={diameter}
            style={[
              styles.ring,
              {
                width: diameter,
                height: diameter,
                backgroundColor: applyOpacity(color, fillOpacity),
                borderColor: applyOpacity(color, borderOpacity),
              },
            ]}
          />
        ))}
        <View style={styles.icon}>
          <Glyph color={color} size="100%" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center' },
  square: {
    position: 'absolute',
    height: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', borderWidth: 1, borderRadius: radii.full },
  icon: { position: 'absolute', width: '24%', height: '24%' },
});
