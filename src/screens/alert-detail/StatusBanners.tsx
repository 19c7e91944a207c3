import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { Banner } from '../../components/ui';
import { colors } from '../../design-system';
import type { ReceivedAlert } from '../../lib/alerts/ReceivedAlert';

const UNVERIFIED_ADVICE = 'It may be fake. Check an official source before you act on it.';

export function StatusBanners({ receivedAlert }: { receivedAlert: ReceivedAlert }): ReactElement {
  const { uploadQueue } = useServices();
  const { alert, isOwn, state, uploadFailureMessage, uploadState, verification } = receivedAlert;
  const isOwnActiveAlert = isOwn && state === 'active';
  return (
    <>
      {verification === 'unknownKey' && (
        <Banner icon={ShieldQuestionMark} title="Sender could not be confirmed" message={UNVERIFIED_ADVICE} />
      )}
      {verification === 'revokedKey' && (
        <Banner icon={ShieldX} title="Sender no longer trusted" message={UNVERIFIED_ADVICE} />
      )}
      {state === 'expired' && (
        <Banner
          icon={Clock}
          color={colors.textSecondary}
          title="Expired"
          message="The alert has ended. There may still be danger."
          isAnnounced
        />
      )}
      {state === 'cancelled' && (
        <Banner
          icon={Ban}
          color={colors.textSecondary}
          title="Cancelled"
          message="The sender says it no longer applies."
          isAnnounced
        />
      )}
      {isOwnActiveAlert && uploadState === 'queued' && (
        <Banner
          icon={CloudUpload}
          title="Waiting to upload"
          message="People who are online may not have it yet."
        />
      )}
      {isOwnActiveAlert && uploadState === 'failed' && (
        <Banner
          icon={CircleAlert}
          color={colors.danger}
          title="Upload failed"
          message={uploadFailureMessage ?? undefined}
          action={{ label: 'Retry', onPress: () => uploadQueue.retryFailedUpload(alert.id) }}
        />
      )}
    </>
  );
}
