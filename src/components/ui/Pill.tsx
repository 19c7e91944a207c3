import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, getTintStyle, radii, sizes, spacing } from '../../design-system';
import { Icon } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  color?: string;
  icon?: LucideIcon;
  /** A graphic to show in place of `icon`. */
  leading?: ReactNode;
  isSolid?: boolean;
}

export function Pill({
  label,
  color = colors.textSecondary,
  icon,
  leading,
  isSolid,
}: PillProps): ReactElement {
  const contentColor = isSolid ? colors.textOnFill : color;
  return (
    <View
      style={[styles.pill, isSolid ? { backgroundColor: color, borderColor: color } : getTintStyle(color)]}
    >
      {icon ? <Icon icon={icon} color={contentColor} size="xs" /> : leading}
      <Text variant="pill" weight={isSolid ? 'bold' : undefined} color={contentColor}>
        {label}
      </Text>
    </View>
  );
}

export function PillRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - spacing.xxs,
    maxWidth: '100%',
    minHeight: sizes.pill,
    paddingHorizontal: spacing.md - spacing.xxs,
    paddingVertical: spacing.xxs,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
