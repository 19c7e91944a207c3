import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { colors, getTintStyle, playHaptic, radii, SCREEN_MARGIN, sizes, spacing } from '../../design-system';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipSurfaceProps {
  label: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
}

export function ChipSurface({ label, icon, trailingIcon, isSelected }: ChipSurfaceProps): ReactElement {
  const iconColor = isSelected === false ? colors.textSecondary : colors.accent;
  return (
    <View style={[styles.surface, isSelected && getTintStyle(colors.accent)]}>
      {icon && <Icon icon={icon} color={iconColor} size="sm" />}
      <Text variant="control" color={isSelected === false ? colors.textSecondary : colors.textPrimary}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={iconColor} size="sm" />}
    </View>
  );
}

interface ChipProps extends ChipSurfaceProps {
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio';
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  onPress,
  role = 'button',
  'aria-label': accessibleName,
  style,
  ...surfaceProps
}: ChipProps): ReactElement {
  return (
    <PressableScale
      role={role}
      aria-label={accessibleName ?? surfaceProps.label}
      aria-checked={role === 'button' ? undefined : surfaceProps.isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[styles.touchTarget, style]}
    >
      <ChipSurface {...surfaceProps} />
    </PressableScale>
  );
}

/** A horizontally scrolling row that extends through the screen margins. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: '100%', paddingVertical: (sizes.touchTarget - sizes.chip) / 2 },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm - spacing.xxs,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.full,
  },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
