import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { describeIssuerFailure } from '../../components/alert/describeIssuerFailure';
import { showSendResultToast } from '../../components/alert/showSendResultToast';
import { Button, ButtonRow, ConfirmationDialog, showErrorToast } from '../../components/ui';
import { colors } from '../../design-system';
import type { ReceivedAlert } from '../../lib/alerts/ReceivedAlert';
import { isCancellableBy, isIssuedBy } from '../../lib/issuer/AlertSender';
import { createDraftFromAlert } from '../../lib/issuer/draft';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppStore } from '../../store/hooks';

/** Renders nothing unless the signed-in issuer sent the alert. */
export function IssuerActions({ receivedAlert }: { receivedAlert: ReceivedAlert }): ReactElement | null {
  const { alert } = receivedAlert;
  const navigation = useNavigation<RootScreenProps<'AlertDetail'>['navigation']>();
  const { alertSender, draft, errors } = useServices();
  const issuerProfile = useAppStore((state) => state.issuerProfile);
  const hasDraftText = useAppStore((state) => state.draft.title !== '' || state.draft.body !== '');
  const [openDialog, setOpenDialog] = useState<'cancelAlert' | 'replaceDraft' | null>(null);

  if (!isIssuedBy(receivedAlert, issuerProfile)) {
    return null;
  }

  async function cancelAlert(): Promise<void> {
    setOpenDialog(null);
    try {
      showSendResultToast(await alertSender.cancelAlert(alert.id));
    } catch (error) {
      showErrorToast(describeIssuerFailure(`cancel alert ${alert.id}`, error, errors));
    }
  }

  function composeAgain(): void {
    setOpenDialog(null);
    void draft.setValue(createDraftFromAlert(alert));
    navigation.popTo('Tabs', { screen: 'Compose' });
  }

  return (
    <>
      <ButtonRow>
        <Button
          label="Send again"
          icon={Repeat}
          variant="secondary"
          size="small"
          onPress={hasDraftText ? () => setOpenDialog('replaceDraft') : composeAgain}
        />
        {isCancellableBy(receivedAlert, issuerProfile) && (
          <Button
            label="Cancel alert"
            icon={Ban}
            variant="tinted"
            size="small"
            color={colors.danger}
            onPress={() => setOpenDialog('cancelAlert')}
          />
        )}
      </ButtonRow>
      <ConfirmationDialog
        isVisible={openDialog === 'cancelAlert'}
        icon={Ban}
        title="Cancel this alert?"
        message={`Phones that the cancellation reaches will show that “${alert.title}” no longer applies. You can't undo this.`}
        confirmLabel="Send cancellation"
        dismissLabel="Keep alert"
        onConfirm={cancelAlert}
        onDismiss={() => setOpenDialog(null)}
      />
      <ConfirmationDialog
        isVisible={openDialog === 'replaceDraft'}
        icon={Repeat}
        color={colors.accent}
        title="Replace your draft?"
        message="Compose has an alert that you haven't sent. A copy of this one will replace it."
        confirmLabel="Replace draft"
        dismissLabel="Keep draft"
        onConfirm={composeAgain}
        onDismiss={() => setOpenDialog(null)}
      />
    </>
  );
}
