import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { describeIssuerFailure } from '../../components/alert/describeIssuerFailure';
import { showSendResultToast } from '../../components/alert/showSendResultToast';
import { playHaptic } from '../../design-system';
import type { RootScreenProps } from '../../navigation/routes';

interface SendAction {
  isSending: boolean;
  /** Why the alert could not be signed. A failed upload is reported by the result toast instead. */
  failureMessage: string | null;
  sendAlert(): Promise<void>;
}

export function useSendAlert({ navigation, route }: RootScreenProps<'Preview'>): SendAction {
  const { alertSender, errors, random } = useServices();
  // One id for each Preview makes a repeated Send idempotent.
  const [alertId] = useState(() => random.generateUuid());
  const [isSending, setIsSending] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  // During the upload the issuer can leave Preview, or a notification can open another screen above it.
  function replacePreviewWithDetail(): void {
    const stack = navigation.getState();
    if (stack.routes.some(({ key }) => key === route.key)) {
      const action = StackActions.replace('AlertDetail', { alertId });
      navigation.dispatch({ ...action, source: route.key, target: stack.key });
    }
  }

  async function sendAlert(): Promise<void> {
    setIsSending(true);
    setFailureMessage(null);
    try {
      showSendResultToast(await alertSender.sendAlert(alertId, route.params.draft));
      replacePreviewWithDetail();
    } catch (error) {
      playHaptic('error');
      setFailureMessage(describeIssuerFailure('send alert', error, errors));
      setIsSending(false);
    }
  }

  return { isSending, failureMessage, sendAlert };
}
