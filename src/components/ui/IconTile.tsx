import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, getTintStyle, radii } from '../../design-system';

const TILE_SIZES = { sm: 32, md: 36, lg: 40, xl: 56 } as const;

interface IconTileProps {
  icon: LucideIcon;
  color?: string;
  size?: keyof typeof TILE_SIZES;
}

export function IconTile({ icon: Glyph, color = colors.accent, size = 'md' }: IconTileProps): ReactElement {
  const sideLength = TILE_SIZES[size];
  return (
    <View aria-hidden style={[styles.tile, getTintStyle(color), { width: sideLength, height: sideLength }]}>
      <Glyph color={color} size={sideLength / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: radii.tile },
});
