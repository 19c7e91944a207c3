import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { formatCount } from '../../components/formatCount';
import { Banner } from '../../components/ui';
import { colors } from '../../design-system';
import { useAppStore } from '../../store/hooks';

/** Warns, before the issuer sends, that one or both routes are unavailable. */
export function DeliveryBanner(): ReactElement | null {
  const isOnline = useAppStore((state) => state.connectivity.mode === 'online');
  const nearbyPeerCount = useAppStore((state) => state.connectivity.nearbyPeerCount);
  const isMeshActive = useAppStore((state) => state.meshStatus.state === 'active');

  if (isOnline) {
    return isMeshActive ? null : (
      <Banner
        icon={BluetoothOff}
        title="Bluetooth is unavailable"
        message="This phone will send the alert online only."
      />
    );
  }
  if (!isMeshActive) {
    return (
      <Banner
        icon={CloudOff}
        color={colors.danger}
        title="No connection and no Bluetooth"
        message="The alert will wait on this phone until one of them returns."
      />
    );
  }
  return nearbyPeerCount > 0 ? (
    <Banner
      icon={Bluetooth}
      color={colors.mesh}
      title={`No connection, ${formatCount(nearbyPeerCount, 'phone')} nearby`}
      message="The alert will go out over the mesh now, and upload when you are online."
    />
  ) : (
    <Banner
      icon={CloudOff}
      title="No connection and no phones nearby"
      message="The alert will go out as soon as a phone comes into range or you are online."
    />
  );
}
