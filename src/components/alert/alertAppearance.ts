import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Flame from 'lucide-react-native/icons/flame';
import Globe from 'lucide-react-native/icons/globe';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import Shield from 'lucide-react-native/icons/shield';
import Siren from 'lucide-react-native/icons/siren';
import { colors, severityColors } from '../../design-system';
import type { Category, Severity } from '../../lib/alerts/alert';
import type { DeliveryRoute, ReceivedAlert } from '../../lib/alerts/ReceivedAlert';

export { SEVERITY_LABELS } from '../../lib/notifications/notificationContent';

export const CATEGORY_LABELS: Record<Category, string> = {
  weather: 'Weather',
  security: 'Security',
  public_safety: 'Public safety',
  health: 'Health',
  fire: 'Fire',
  other: 'Other',
};

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  weather: CloudLightning,
  security: Shield,
  public_safety: Siren,
  health: HeartPulse,
  fire: Flame,
  other: Info,
};

export const ROUTE_APPEARANCES: Record<DeliveryRoute, { label: string; icon: LucideIcon; color: string }> = {
  online: { label: 'Online', icon: Globe, color: colors.accent },
  mesh: { label: 'Mesh', icon: Bluetooth, color: colors.mesh },
};

type AlertStatus = Pick<ReceivedAlert, 'verification' | 'state'>;

/** Only an alert that is in force is shown in its severity color. */
export function isAlertInForce({ verification, state }: AlertStatus): boolean {
  return verification === 'verified' && state === 'active';
}

export function getAlertColor(severity: Severity, status: AlertStatus): string {
  return isAlertInForce(status) ? severityColors[severity] : colors.textSecondary;
}
