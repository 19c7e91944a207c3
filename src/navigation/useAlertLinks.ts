import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../bootstrap/ServicesProvider';

const ALERT_URL_PATTERN = /^beaconline:\/\/alerts\/([0-9a-f-]{36})\/?$/i;

/**
 * Calls `openAlert` for a tap on a notification and for a `beaconline://alerts/<id>` link, including the
 * one that launched the app. Pass null until the navigator is ready.
 */
export function useAlertLinks(openAlert: ((alertId: string) => void) | null): void {
  const { notifier } = useServices();
  useEffect(() => {
    if (openAlert === null) {
      return undefined;
    }
    const openUrl = (url: string | null): void => {
      const alertId = url?.match(ALERT_URL_PATTERN)?.[1];
      if (alertId !== undefined) {
        openAlert(alertId.toLowerCase());
      }
    };
    void Linking.getInitialURL().then(openUrl);
    const urlSubscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
    const unsubscribeFromTaps = notifier.onAlertTap(openAlert);
    return () => {
      urlSubscription.remove();
      unsubscribeFromTaps();
    };
  }, [notifier, openAlert]);
}
