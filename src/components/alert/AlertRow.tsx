import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { getAlertArea } from '../../lib/alerts/alert';
import type { ReceivedAlert } from '../../lib/alerts/ReceivedAlert';
import { describeProximity } from '../../lib/geo/proximity';
import { SECOND_MS } from '../../lib/system/durations';
import { useTime } from '../../store/hooks';
import { formatCount } from '../formatCount';
import { useAreaName } from '../map/useAreaName';
import { useUserLocations } from '../map/useUserLocations';
import { formatTimeAgo } from '../time/formatTime';
import { FadeInView, PressableScale } from '../ui';
import { CATEGORY_LABELS, ROUTE_APPEARANCES, SEVERITY_LABELS } from './alertAppearance';
import { AlertCard } from './AlertCard';

/** An active alert that opens Alert detail. A screen reader reads it as one sentence. */
export const AlertRow = memo(function AlertRow({
  receivedAlert,
}: {
  receivedAlert: ReceivedAlert;
}): ReactElement {
  const { alert, hops, read, receivedAtMs, verification, via } = receivedAlert;
  const navigation = useNavigation();
  const { serverClock } = useServices();
  const area = getAlertArea(alert);
  const areaName = useAreaName(area);
  const proximity = describeProximity(area, useUserLocations());
  const timeLabel = useTime((nowMs) => formatTimeAgo(receivedAtMs, nowMs));
  const hasJustArrived = useMemo(
    () => serverClock.getTimeMs() - receivedAtMs < SECOND_MS,
    [serverClock, receivedAtMs],
  );

  const isVerified = verification === 'verified';
  const isUnread = isVerified && !read;
  const subtitleParts = [areaName, isVerified ? proximity?.phrase : 'sender could not be confirmed'].filter(
    Boolean,
  );
  const kind = `${isVerified ? SEVERITY_LABELS[alert.severity] : 'Unverified'} ${CATEGORY_LABELS[alert.category]}`;
  const accessibleName = [
    `${kind} alert: ${alert.title}`,
    ...subtitleParts,
    `received ${timeLabel} via ${ROUTE_APPEARANCES[via].label}`,
    formatCount(hops, 'hop'),
    ...(isUnread ? ['unread'] : []),
  ].join(', ');

  const row = (
    <PressableScale
      aria-label={accessibleName}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
    >
      <AlertCard
        alert={alert}
        subtitle={subtitleParts.join(' · ')}
        via={via}
        hops={hops}
        timeLabel={timeLabel}
        isVerified={isVerified}
        isUnread={isUnread}
      />
    </PressableScale>
  );
  // The key restarts the animation when the list recycles this row for a new alert.
  return hasJustArrived ? <FadeInView key={alert.id}>{row}</FadeInView> : row;
});
