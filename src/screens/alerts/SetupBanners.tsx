import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { useUserLocations } from '../../components/map/useUserLocations';
import { FINDING_DESCRIPTIONS } from '../../components/readiness/findingDescriptions';
import { useApplyFix } from '../../components/readiness/useApplyFix';
import { Banner } from '../../components/ui';
import { colors } from '../../design-system';
import type { FindingId, Fix } from '../../lib/readiness/findings';
import { useAppStore } from '../../store/hooks';

const MESH_OFF_MESSAGE = 'Alerts reach you only while you are online.';

const PERMISSION_BANNERS = {
  notifications: {
    findingId: 'notificationsDenied',
    message: 'You see alerts only when you open Beaconline.',
  },
  bluetooth: { findingId: 'bluetoothDenied', message: MESH_OFF_MESSAGE },
  location: { findingId: 'locationDenied', message: 'You may miss alerts when you are away from home.' },
} as const;

interface FindingBannerProps {
  findingId: FindingId;
  message: string;
  color?: string;
  action?: { label: string; fix: Fix };
}

/** Has the icon and the title that the Readiness check gives the same problem. */
function FindingBanner({ findingId, message, color, action }: FindingBannerProps): ReactElement {
  const applyFix = useApplyFix();
  const { icon, title } = FINDING_DESCRIPTIONS[findingId];
  return (
    <Banner
      icon={icon}
      color={color}
      title={title}
      message={message}
      action={action && { label: action.label, onPress: () => void applyFix(action.fix) }}
    />
  );
}

function PermissionBanner({ name }: { name: keyof typeof PERMISSION_BANNERS }): ReactElement | null {
  const status = useAppStore((state) => state.permissions[name]);
  if (status === 'granted') {
    return null;
  }
  const label = status === 'denied' ? 'Open settings' : 'Allow';
  return (
    <FindingBanner {...PERMISSION_BANNERS[name]} action={{ label, fix: { type: 'grantPermission', name } }} />
  );
}

/** Lists what keeps alerts from reaching this phone, each with its remedy. */
export function SetupBanners(): ReactElement {
  const { errors } = useServices();
  const hasStorageFailed = useAppStore((state) => state.storageFailure !== null);
  const isLiveLocationEnabled = useAppStore((state) => state.settings.useLiveLocation);
  const meshProblem = useAppStore(
    ({ meshStatus }) => meshStatus.state === 'unavailable' && meshStatus.reason,
  );
  const { home, live } = useUserLocations();
  return (
    <>
      {hasStorageFailed && (
        <Banner
          icon={HardDrive}
          color={colors.danger}
          title="Storage problem"
          message="Recent alerts and changes may be lost when the app closes. Free up some space."
          action={{ label: 'Dismiss', onPress: () => errors.storageFailure.setValue(null) }}
        />
      )}
      <PermissionBanner name="notifications" />
      <PermissionBanner name="bluetooth" />
      {meshProblem === 'off' && (
        <FindingBanner
          findingId="bluetoothOff"
          message={MESH_OFF_MESSAGE}
          action={{ label: 'Turn on', fix: { type: 'openSystemSettings', page: 'bluetooth' } }}
        />
      )}
      {meshProblem === 'unsupported' && (
        <FindingBanner findingId="bluetoothUnsupported" message={MESH_OFF_MESSAGE} />
      )}
      {isLiveLocationEnabled && <PermissionBanner name="location" />}
      {home === null && live === null && (
        <FindingBanner
          findingId="homeAreaMissing"
          color={colors.textSecondary}
          message="You get alerts for every area."
          action={{ label: 'Set area', fix: { type: 'openScreen', screen: 'HomeArea' } }}
        />
      )}
    </>
  );
}
