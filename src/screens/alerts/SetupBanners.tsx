import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import House from 'lucide-react-native/icons/house';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { useUserLocations } from '../../components/map/useUserLocations';
import { Banner } from '../../components/ui';
import { useOpenSystemSettings } from '../../components/useOpenSystemSettings';
import { colors } from '../../design-system';
import { useAppStore } from '../../store/hooks';

const PERMISSION_BANNERS = {
  notifications: { icon: BellOff, title: 'Notifications are off', message: "Alerts won't make a sound." },
  bluetooth: {
    icon: BluetoothOff,
    title: 'Bluetooth is not allowed',
    message: 'Alerts need internet to reach you.',
  },
  location: {
    icon: MapPinOff,
    title: 'Location is not allowed',
    message: "Alerts can't follow where you go.",
  },
};

function PermissionBanner({ name }: { name: keyof typeof PERMISSION_BANNERS }): ReactElement | null {
  const { deviceAccess } = useServices();
  const openSystemSettings = useOpenSystemSettings();
  const status = useAppStore((state) => state.permissions[name]);
  if (status === 'granted') {
    return null;
  }
  // The system settings list a permission only after the app has requested it.
  const action =
    status === 'undetermined'
      ? { label: 'Allow', onPress: () => void deviceAccess.requestPermission(name) }
      : { label: 'Settings', onPress: () => openSystemSettings('app') };
  return <Banner {...PERMISSION_BANNERS[name]} action={action} />;
}

/** Lists what keeps alerts from reaching this phone, each with its remedy. */
export function SetupBanners(): ReactElement {
  const navigation = useNavigation();
  const { errors } = useServices();
  const openSystemSettings = useOpenSystemSettings();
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
        <Banner
          {...PERMISSION_BANNERS.bluetooth}
          title="Bluetooth is off"
          action={{ label: 'Turn on', onPress: () => openSystemSettings('bluetooth') }}
        />
      )}
      {meshProblem === 'unsupported' && (
        <Banner {...PERMISSION_BANNERS.bluetooth} title="This phone can't use the mesh" />
      )}
      {isLiveLocationEnabled && <PermissionBanner name="location" />}
      {home === null && live === null && (
        <Banner
          icon={House}
          color={colors.textSecondary}
          title="No home area"
          message="You get alerts for every area."
          action={{ label: 'Set area', onPress: () => navigation.navigate('HomeArea') }}
        />
      )}
    </>
  );
}
