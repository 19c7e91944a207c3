import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../design-system';
import type { ReceivedAlert } from '../../lib/alerts/ReceivedAlert';
import { formatCount } from '../formatCount';
import { Icon, Text } from '../ui';
import { ROUTE_APPEARANCES } from './alertAppearance';

export function SourceBadge({ via, hops }: Pick<ReceivedAlert, 'via' | 'hops'>): ReactElement {
  const { label, icon, color } = ROUTE_APPEARANCES[via];
  return (
    <View style={styles.badge}>
      <Icon icon={icon} color={color} size="xs" />
      <Text variant="caption">
        <Text variant="caption" weight="semibold" color={colors.textPrimary}>
          {label}
        </Text>
        {` · ${formatCount(hops, 'hop')}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
});
