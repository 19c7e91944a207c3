import { useEffect, useMemo, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAlertLists } from '../store/hooks';

/** Reads each new Critical alert to screen-reader users, on any screen and whatever the category filter. */
export function CriticalAlertAnnouncer(): null {
  const { visibleAlerts, filteredAlerts } = useAlertLists();
  const criticalAlerts = useMemo(
    () =>
      [...visibleAlerts, ...filteredAlerts]
        .filter(({ alert, verification }) => alert.severity === 'critical' && verification === 'verified')
        .map(({ alert }) => alert),
    [visibleAlerts, filteredAlerts],
  );
  const knownIds = useRef(new Set(criticalAlerts.map(({ id }) => id)));

  useEffect(() => {
    const newAlerts = criticalAlerts.filter(({ id }) => !knownIds.current.has(id));
    if (newAlerts.length > 0) {
      newAlerts.forEach(({ id }) => knownIds.current.add(id));
      // One announcement, because a second one would interrupt the first.
      AccessibilityInfo.announceForAccessibility(
        newAlerts.map(({ title, body }) => `Critical alert: ${title}. ${body}`).join(' '),
      );
    }
  }, [criticalAlerts]);

  return null;
}
