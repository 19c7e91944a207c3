import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { colors, playHaptic } from '../../design-system';
import type { SendResult } from '../../lib/issuer/AlertSender';
import { showErrorToast, showToast } from '../ui';

/** Reports the routes by which an alert or a cancellation has really left the phone. */
export function showSendResultToast({ uploadState, uploadFailureMessage, isOnMesh }: SendResult): void {
  if (uploadState === 'failed') {
    const outcome = isOnMesh ? 'Mesh only – upload failed.' : 'Not sent.';
    showErrorToast(`${outcome} ${uploadFailureMessage ?? 'The server refused it.'}`);
  } else if (uploadState === 'uploaded') {
    playHaptic('success');
    showToast(
      isOnMesh
        ? { message: 'Sent online and mesh' }
        : { message: 'Sent online only – Bluetooth is off', icon: BluetoothOff, color: colors.warning },
    );
  } else if (isOnMesh) {
    playHaptic('success');
    showToast({ message: 'Mesh only – will upload when online', icon: Bluetooth, color: colors.mesh });
  } else {
    playHaptic('error');
    showToast({
      message: 'Not sent yet – Bluetooth is off. Will upload when online',
      icon: CloudOff,
      color: colors.warning,
    });
  }
}
