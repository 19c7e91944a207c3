import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Share } from 'react-native';
import { useServices } from '../../bootstrap/ServicesProvider';
import { isAlertInForce } from '../../components/alert/alertAppearance';
import { useAreaLabel } from '../../components/alert/useAreaLabel';
import { Button, ButtonRow, showErrorToast } from '../../components/ui';
import { playHaptic } from '../../design-system';
import { getAlertArea } from '../../lib/alerts/alert';
import type { ReceivedAlert } from '../../lib/alerts/ReceivedAlert';
import { buildSharedText } from './alertText';

export function RecipientActions({ receivedAlert }: { receivedAlert: ReceivedAlert }): ReactElement {
  const { alert, read, verification } = receivedAlert;
  const { history, serverClock } = useServices();
  const areaLabel = useAreaLabel(getAlertArea(alert));

  function shareAlert(): void {
    const message = buildSharedText(receivedAlert, areaLabel, serverClock.getTimeMs());
    Share.share({ message }).catch(() => showErrorToast("Couldn't open sharing on this phone."));
  }

  function markAlertRead(): void {
    playHaptic('selection');
    history.markAlertRead(alert.id);
  }

  return (
    <ButtonRow>
      {verification === 'verified' && (
        <Button label="Share" icon={ShareIcon} variant="secondary" onPress={shareAlert} />
      )}
      <Button
        label={read ? 'Marked read' : 'Mark as read'}
        icon={read ? CheckCheck : Check}
        variant={isAlertInForce(receivedAlert) ? 'primary' : 'secondary'}
        disabled={read}
        onPress={markAlertRead}
      />
    </ButtonRow>
  );
}
