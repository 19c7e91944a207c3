import type { ReactElement } from 'react';
import { ROUTE_APPEARANCES } from '../../components/alert/alertAppearance';
import { formatCount } from '../../components/formatCount';
import { formatDayAndTime, formatDuration } from '../../components/time/formatTime';
import { RowGroup, ValueRow } from '../../components/ui';
import type { ReceivedAlert } from '../../lib/alerts/ReceivedAlert';
import { useTime } from '../../store/hooks';

function TimeRow({
  label,
  timeMs,
  hasCountdown,
}: {
  label: string;
  timeMs: number;
  hasCountdown?: boolean;
}): ReactElement {
  const value = useTime((nowMs) => {
    const dayAndTime = formatDayAndTime(timeMs, nowMs);
    return hasCountdown && timeMs > nowMs
      ? `${dayAndTime} · in ${formatDuration(timeMs - nowMs)}`
      : dayAndTime;
  });
  return <ValueRow label={label} value={value} />;
}

export function AlertFacts({ receivedAlert }: { receivedAlert: ReceivedAlert }): ReactElement {
  const { alert, cancelledAtMs, expiresAtMs, hops, state, via } = receivedAlert;
  const route = ROUTE_APPEARANCES[via];
  return (
    <RowGroup>
      <TimeRow label="Issued" timeMs={Date.parse(alert.issuedAt)} />
      {cancelledAtMs !== null && <TimeRow label="Cancelled at" timeMs={cancelledAtMs} />}
      <TimeRow
        label={state === 'active' ? 'Expires' : 'Expiry time'}
        timeMs={expiresAtMs}
        hasCountdown={state === 'active'}
      />
      <ValueRow
        label="Received via"
        value={`${route.label} · ${formatCount(hops, 'hop')}`}
        icon={route.icon}
        iconColor={route.color}
      />
    </RowGroup>
  );
}
