import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Radar from 'lucide-react-native/icons/radar';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { bindUnitsToNumbers } from '../../components/bindUnitsToNumbers';
import { formatTimestamp } from '../../components/time/formatTime';
import { EmptyState } from '../../components/ui';
import { colors } from '../../design-system';
import { useAppStore, useTime } from '../../store/hooks';

const NO_ALERTS_TITLE = 'No active alerts in your area.';

/** Green only while the server confirms that the list is current. */
export function AlertsEmptyState({ hasFilteredAlerts }: { hasFilteredAlerts: boolean }): ReactElement {
  const { isConnecting, lastContactAtMs, mode } = useAppStore((state) => state.connectivity);
  const isMeshOff = useAppStore((state) => state.meshStatus.state === 'unavailable');
  const isCaughtUp = useAppStore((state) => state.isCaughtUp);
  const lastCheck = useTime((nowMs) =>
    lastContactAtMs === null
      ? 'Not checked online yet.'
      : `Last checked ${bindUnitsToNumbers(formatTimestamp(lastContactAtMs, nowMs))}.`,
  );

  if (hasFilteredAlerts) {
    return (
      <EmptyState
        icon={ListFilter}
        color={colors.textSecondary}
        title="No alerts in these categories."
        message="Your filters hide the rest."
      />
    );
  }
  if (mode === 'online' && isCaughtUp) {
    const message = isMeshOff
      ? 'You will be warned here while you are online.'
      : 'You will be warned here, online or through phones nearby.';
    return <EmptyState icon={ShieldCheck} title={NO_ALERTS_TITLE} message={message} />;
  }
  if (mode === 'mesh') {
    const message = `${lastCheck} Phones nearby can still pass alerts to you.`;
    return <EmptyState icon={Waypoints} color={colors.mesh} title={NO_ALERTS_TITLE} message={message} />;
  }
  if (isConnecting || mode === 'online') {
    return <EmptyState icon={Radar} color={colors.textSecondary} title="Checking for alerts…" />;
  }
  const remedy = isMeshOff ? 'you are back online' : 'you are online or near another phone';
  const message = `${lastCheck} New alerts can't reach you until ${remedy}.`;
  return <EmptyState icon={CloudOff} color={colors.warning} title={NO_ALERTS_TITLE} message={message} />;
}
