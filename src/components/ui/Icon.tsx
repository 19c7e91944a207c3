import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import { colors, iconSizes, maxFontScales } from '../../design-system';

interface IconProps {
  icon: LucideIcon;
  color?: string;
  size?: keyof typeof iconSizes;
}

/** A decorative icon. The surrounding control supplies the accessible name. */
export function Icon({ icon: Glyph, color = colors.textSecondary, size = 'md' }: IconProps): ReactElement {
  // The small sizes stand beside text and grow with it.
  const isInline = size === 'xs' || size === 'sm';
  const scale = isInline ? Math.min(PixelRatio.getFontScale(), maxFontScales.inlineIcon) : 1;
  return (
    <View aria-hidden>
      <Glyph color={color} size={iconSizes[size] * scale} />
    </View>
  );
}
