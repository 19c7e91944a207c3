import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { applyOpacity, colors, radii, severityColors, spacing } from '../../design-system';
import type { Alert } from '../../lib/alerts/alert';
import type { DeliveryRoute } from '../../lib/alerts/ReceivedAlert';
import { bindUnitsToNumbers } from '../bindUnitsToNumbers';
import { Card, IconTile, PillRow, Text } from '../ui';
import { CATEGORY_ICONS } from './alertAppearance';
import { SeverityPill } from './SeverityPill';
import { SourceBadge } from './SourceBadge';
import { StatePill } from './StatePill';

/** The route and time move below the pill when less than this width remains. */
const MIN_DELIVERY_WIDTH = 120;
/** Multiplied by the font scale, so that large text shows as many words. */
const CRITICAL_BODY_LINE_COUNT = 4;
const CRITICAL_GRADIENT = [
  applyOpacity(severityColors.critical, 0.2),
  applyOpacity(severityColors.critical, 0.02),
] as const;

interface AlertCardProps {
  alert: Pick<Alert, 'title' | 'body' | 'severity' | 'category'>;
  subtitle: string;
  via: DeliveryRoute;
  hops: number;
  timeLabel: string;
  isVerified?: boolean;
  isUnread?: boolean;
  /** Shows the whole body at any severity. */
  isExpanded?: boolean;
}

/** A verified Critical alert also shows its instructions, so the reader need not open it. */
export function AlertCard({
  alert,
  subtitle,
  via,
  hops,
  timeLabel,
  isVerified = true,
  isUnread = false,
  isExpanded = false,
}: AlertCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isCritical = isVerified && alert.severity === 'critical';
  const color = isVerified ? severityColors[alert.severity] : colors.textSecondary;
  return (
    <Card style={[isCritical && styles.critical, !isVerified && styles.unverified]}>
      {isCritical && <LinearGradient colors={CRITICAL_GRADIENT} style={StyleSheet.absoluteFill} />}
      <View style={styles.heading}>
        <IconTile icon={CATEGORY_ICONS[alert.category]} color={color} size="lg" />
        <View style={styles.texts}>
          <Text
            variant={isCritical ? 'headline' : 'rowTitle'}
            color={isVerified ? colors.textPrimary : colors.textSecondary}
          >
            {alert.title}
          </Text>
          <Text variant="caption">{bindUnitsToNumbers(subtitle)}</Text>
        </View>
        {isUnread && <View style={styles.unreadDot} />}
      </View>
      {(isCritical || isExpanded) && (
        <Text numberOfLines={isExpanded ? undefined : Math.ceil(CRITICAL_BODY_LINE_COUNT * fontScale)}>
          {alert.body}
        </Text>
      )}
      <PillRow>
        {isVerified ? <SeverityPill severity={alert.severity} /> : <StatePill state="unverified" />}
        <View
          style={[
            styles.delivery,
            { flexBasis: MIN_DELIVERY_WIDTH * fontScale, columnGap: spacing.sm * fontScale },
          ]}
        >
          <SourceBadge via={via} hops={hops} />
          <Text variant="caption">{timeLabel}</Text>
        </View>
      </PillRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  critical: { borderColor: applyOpacity(severityColors.critical, 0.6) },
  unverified: {
    backgroundColor: colors.background,
    borderColor: colors.controlBorder,
    borderStyle: 'dashed',
  },
  heading: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    marginTop: spacing.sm,
    backgroundColor: colors.textPrimary,
    borderRadius: radii.full,
  },
  delivery: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
  },
});
