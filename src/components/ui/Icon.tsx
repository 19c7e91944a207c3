import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, iconSizes } from '../../design-system';

interface IconProps {
  icon: LucideIcon;
  color?: string;
  size?: keyof typeof iconSizes;
}

/** A decorative icon. The surrounding control supplies the accessible name. */
export function Icon({ icon: Glyph, color = colors.textSecondary, size = 'md' }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={color} size={iconSizes[size]} />
    </View>
  );
}
