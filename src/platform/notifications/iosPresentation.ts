import { getPermissionsAsync } from 'expo-notifications';
import type { NotificationContentInput } from 'expo-notifications';
import type { Severity } from '../../lib/alerts/alert';
import { ALARM_SOUND_FILE } from './alarmSound';

type IosPresentation = Pick<NotificationContentInput, 'sound' | 'interruptionLevel'>;

const TIME_SENSITIVE_ALARM: IosPresentation = { sound: ALARM_SOUND_FILE, interruptionLevel: 'timeSensitive' };
// Only a critical sound plays in Silent mode, and expo-notifications offers no critical sound but the system's.
const CRITICAL_ALARM: IosPresentation = { sound: 'defaultCritical', interruptionLevel: 'critical' };

export async function getIosPresentation(severity: Severity | null): Promise<IosPresentation> {
  switch (severity) {
    case 'critical': {
      // Null without the entitlement, and false when the user has declined critical alerts.
      const { ios } = await getPermissionsAsync();
      return ios?.allowsCriticalAlerts ? CRITICAL_ALARM : TIME_SENSITIVE_ALARM;
    }
    case 'high':
      return TIME_SENSITIVE_ALARM;
    case 'medium':
    case 'low':
      return { sound: true, interruptionLevel: 'active' };
    case null:
      return { sound: false, interruptionLevel: 'passive' };
  }
}
