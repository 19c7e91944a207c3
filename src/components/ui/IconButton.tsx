import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../design-system';
import type { iconSizes } from '../../design-system';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress(): void;
  color?: string;
  size?: keyof typeof iconSizes;
  /** A filled button stays visible on top of a map. */
  isFilled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = colors.textPrimary,
  size = 'md',
  isFilled = false,
  disabled = false,
}: IconButtonProps): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isFilled && styles.filled, disabled && styles.disabled]}
    >
      <Icon icon={icon} color={color} size={size} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  filled: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.controlBorder },
  disabled: { opacity: 0.4 },
});
