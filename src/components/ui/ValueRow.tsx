import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../design-system';
import { Icon } from './Icon';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  icon?: LucideIcon;
  iconColor?: string;
  /** Shows `value` in the monospaced font and lets the user copy it. */
  isIdentifier?: boolean;
}

export function ValueRow({ label, value, icon, iconColor, isIdentifier }: ValueRowProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <Text variant="control" weight="regular" color={colors.textSecondary}>
        {label}
      </Text>
      <View style={styles.value}>
        {icon && <Icon icon={icon} color={iconColor} size="sm" />}
        <Text
          variant={isIdentifier ? 'mono' : 'control'}
          color={colors.textPrimary}
          selectable={isIdentifier}
        >
          {value}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - spacing.xxs,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm - spacing.xxs, maxWidth: '100%' },
});
