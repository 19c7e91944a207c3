import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { STATE_PILLS } from '../../components/alert/StatePill';
import { colors } from '../../design-system';
import type { UploadState } from '../../lib/alerts/ReceivedAlert';
import type { IssuedAlert, IssuedAlertStatus } from '../../lib/issuer/issuedAlert';

interface StatusPill {
  label: string;
  icon: LucideIcon;
  color?: string;
}

const STATUS_PILLS: Record<IssuedAlertStatus, StatusPill> = {
  ...STATE_PILLS,
  waiting: { label: 'Waiting to upload', icon: CloudUpload, color: colors.warning },
  failed: { label: 'Failed', icon: CircleAlert, color: colors.danger },
  revoked: { label: 'Key revoked', icon: ShieldOff },
};

// Until its cancellation is uploaded, an alert is still in force on phones that the mesh does not reach.
const CANCELLATION_PILLS: Record<UploadState, StatusPill> = {
  queued: { ...STATUS_PILLS.waiting, label: 'Cancellation waiting' },
  failed: { ...STATUS_PILLS.failed, label: 'Cancellation failed' },
  uploaded: STATUS_PILLS.cancelled,
};

export function getStatusPill({ status, upload }: IssuedAlert): StatusPill {
  return status === 'cancelled' ? CANCELLATION_PILLS[upload.state] : STATUS_PILLS[status];
}
