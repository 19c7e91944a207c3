import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { colors, getGlowStyle, getTintStyle, radii, sizes, spacing } from '../../design-system';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'plain';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** The fill of a primary button, or the content color of a tinted or plain one. */
  color?: string;
  icon?: LucideIcon;
  size?: 'regular' | 'small';
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function getAppearance(variant: ButtonVariant, color: string): { surface: ViewStyle; contentColor: string } {
  switch (variant) {
    case 'primary':
      return { surface: { backgroundColor: color, ...getGlowStyle(color) }, contentColor: colors.textOnFill };
    case 'secondary':
      return { surface: styles.secondary, contentColor: colors.textPrimary };
    case 'tinted':
      return { surface: getTintStyle(color), contentColor: color };
    case 'plain':
      return { surface: styles.plain, contentColor: color };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  color = colors.accent,
  icon,
  size = 'regular',
  isLoading = false,
  disabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const { surface, contentColor } = disabled
    ? { surface: variant === 'plain' ? styles.plain : styles.secondary, contentColor: colors.textSecondary }
    : getAppearance(variant, color);
  const isSmall = size === 'small';
  return (
    <PressableScale
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.button, isSmall && styles.small, surface, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={contentColor} />}
      {!isLoading && icon && <Icon icon={icon} color={contentColor} size={isSmall ? 'sm' : 'md'} />}
      <Text
        variant={isSmall ? 'control' : 'rowTitle'}
        weight={variant === 'primary' ? 'bold' : 'semibold'}
        color={contentColor}
        align="center"
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.input },
  secondary: { backgroundColor: colors.card, borderColor: colors.controlBorder },
  plain: { paddingHorizontal: spacing.xs },
});
