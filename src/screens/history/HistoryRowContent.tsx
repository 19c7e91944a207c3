import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  CATEGORY_ICONS,
  CATEGORY_LABELS,
  getAlertColor,
  isAlertInForce,
  ROUTE_APPEARANCES,
  SEVERITY_LABELS,
} from '../../components/alert/alertAppearance';
import { SeverityPill } from '../../components/alert/SeverityPill';
import { SourceBadge } from '../../components/alert/SourceBadge';
import { STATE_PILLS, StatePill } from '../../components/alert/StatePill';
import { bindUnitsToNumbers } from '../../components/bindUnitsToNumbers';
import { formatCount } from '../../components/formatCount';
import { useAreaName } from '../../components/map/useAreaName';
import { useUserLocations } from '../../components/map/useUserLocations';
import { formatClockTime, formatDay } from '../../components/time/formatTime';
import { IconTile, PillRow, Text } from '../../components/ui';
import { colors, spacing } from '../../design-system';
import { getAlertArea } from '../../lib/alerts/alert';
import type { ReceivedAlert } from '../../lib/alerts/ReceivedAlert';
import { describeProximity } from '../../lib/geo/proximity';
import { useStartOfToday } from './useStartOfToday';

/** In a narrower window the title takes the whole line, and the time joins the subtitle. */
const MIN_WIDTH_FOR_TIME_COLUMN = 360;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

type PillState = keyof typeof STATE_PILLS;

/** Empty for an alert that is in force in the user's area. */
function listPillStates({ inArea, state, verification }: ReceivedAlert): PillState[] {
  const trustStates: PillState[] = verification === 'verified' ? [] : ['unverified'];
  if (state !== 'active') {
    return [...trustStates, state];
  }
  return inArea ? trustStates : [...trustStates, 'outOfArea'];
}

interface HistoryRowContentProps {
  received: ReceivedAlert;
  onPress(): void;
  onDelete(): void;
}

/** A screen reader reads the row as one sentence. */
export function HistoryRowContent({ received, onPress, onDelete }: HistoryRowContentProps): ReactElement {
  const { alert, hops, receivedAtMs, verification, via } = received;
  const { fontScale, width } = useWindowDimensions();
  const hasTimeColumn = width >= MIN_WIDTH_FOR_TIME_COLUMN * fontScale;
  const todayMs = useStartOfToday();
  const area = getAlertArea(alert);
  const areaName = useAreaName(area);
  const userLocations = useUserLocations();

  const isVerified = verification === 'verified';
  const pillStates = listPillStates(received);
  const proximity = pillStates.includes('outOfArea') ? describeProximity(area, userLocations) : null;
  const subtitleParts = isVerified
    ? [areaName, ...(proximity ? [proximity.phrase] : [])]
    : ['Sender could not be confirmed'];
  const clockTime = formatClockTime(receivedAtMs);
  const accessibleName = [
    `${isVerified ? `${SEVERITY_LABELS[alert.severity]} ` : ''}${CATEGORY_LABELS[alert.category]} alert: ${alert.title}`,
    ...pillStates.map((state) => STATE_PILLS[state].label),
    ...subtitleParts,
    `received ${formatDay(receivedAtMs, todayMs)} at ${clockTime} via ${ROUTE_APPEARANCES[via].label}`,
    formatCount(hops, 'hop'),
  ].join(', ');

  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <IconTile icon={CATEGORY_ICONS[alert.category]} color={getAlertColor(alert.severity, received)} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            variant="rowTitle"
            color={isAlertInForce(received) ? colors.textPrimary : colors.textSecondary}
          >
            {alert.title}
          </Text>
          {hasTimeColumn && (
            <Text variant="caption" style={styles.time}>
              {clockTime}
            </Text>
          )}
        </View>
        <Text variant="caption" style={styles.subtitle}>
          {bindUnitsToNumbers((hasTimeColumn ? subtitleParts : [clockTime, ...subtitleParts]).join(' · '))}
        </Text>
        <PillRow>
          {isVerified && <SeverityPill severity={alert.severity} isMuted={!isAlertInForce(received)} />}
          {pillStates.map((state) => (
            <StatePill key={state} state={state} />
          ))}
          {pillStates.length === 0 && <SourceBadge via={via} hops={hops} />}
        </PillRow>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.overlay },
  texts: { flex: 1, gap: spacing.xxs },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  time: { flexShrink: 0 },
  subtitle: { marginBottom: spacing.xs },
});
