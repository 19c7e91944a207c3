import BellRing from 'lucide-react-native/icons/bell-ring';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Navigation from 'lucide-react-native/icons/navigation';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { Banner, Button } from '../../components/ui';
import { useOpenSystemSettings } from '../../components/useOpenSystemSettings';
import { colors } from '../../design-system';
import { useAppStore } from '../../store/hooks';
import { StepExplanation, StepLayout } from './StepLayout';
import type { StepProps } from './StepLayout';

const PERMISSION_TEXTS = {
  notifications: {
    icon: BellRing,
    color: colors.accent,
    title: 'Hear alerts when your phone is locked',
    message: 'Your phone sounds for alerts in your area. You can silence the less serious ones.',
    requestLabel: 'Allow notifications',
    grantedText: 'Notifications are allowed.',
    declinedText: 'Without notifications, you only see alerts when you open Beaconline.',
  },
  bluetooth: {
    icon: Bluetooth,
    color: colors.mesh,
    title: 'Get alerts when the network is down',
    message:
      'Bluetooth lets your phone pick up alerts from phones nearby and pass them on. It never shares who or where you are.',
    requestLabel: 'Allow Bluetooth',
    grantedText: 'Bluetooth is allowed.',
    declinedText: "Without Bluetooth, alerts can't reach you when the internet is down.",
  },
  location: {
    icon: Navigation,
    color: colors.accent,
    title: 'Get alerts for where\u00A0you\u00A0are',
    message: 'Your location picks out the alerts that concern you. It stays on this phone.',
    requestLabel: 'Allow location',
    grantedText: 'Location is allowed.',
    declinedText: 'Without location, only your home area decides which alerts you get.',
  },
  backgroundLocation: {
    icon: Route,
    color: colors.accent,
    title: 'Stay covered while you are on the move',
    message: 'Allow location all the time, so that alerts follow you while Beaconline is closed.',
    requestLabel: 'Allow all the time',
    grantedText: 'Location is allowed all the time.',
    declinedText: 'Alerts will cover your home area and the last place where you opened Beaconline.',
  },
};

export function PermissionStep({
  name,
  progress,
  onContinue,
}: StepProps & { name: keyof typeof PERMISSION_TEXTS }): ReactElement {
  const { appInfo, deviceAccess } = useServices();
  const openSystemSettings = useOpenSystemSettings();
  const status = useAppStore((state) => state.permissions[name]);
  const [requestState, setRequestState] = useState<'idle' | 'pending' | 'declined'>('idle');
  const { requestLabel, grantedText, declinedText, ...explanation } = PERMISSION_TEXTS[name];

  async function requestPermission(): Promise<void> {
    setRequestState('pending');
    if ((await deviceAccess.requestPermission(name)) === 'granted') {
      onContinue();
    } else {
      setRequestState('declined');
    }
  }

  const isPending = requestState === 'pending';
  const isGranted = !isPending && status === 'granted';
  // After a first refusal, Android still reports the status `undetermined`.
  const isDeclined = !isPending && !isGranted && (status === 'denied' || requestState === 'declined');

  const outcome = isGranted ? (
    <Banner icon={CircleCheck} color={colors.accent} message={grantedText} />
  ) : (
    isDeclined && <Banner icon={TriangleAlert} message={declinedText} isAnnounced />
  );
  const footer =
    isGranted || isDeclined ? (
      <>
        <Button label="Continue" onPress={onContinue} />
        {isDeclined && status === 'denied' && (
          <Button label="Open settings" variant="plain" onPress={() => openSystemSettings('app')} />
        )}
        {isDeclined && status !== 'denied' && (
          <Button label={requestLabel} variant="plain" onPress={requestPermission} />
        )}
      </>
    ) : (
      <>
        <Button label={requestLabel} isLoading={isPending} onPress={requestPermission} />
        <Button
          label="Not now"
          variant="plain"
          color={colors.textSecondary}
          disabled={isPending}
          onPress={onContinue}
        />
      </>
    );

  return (
    <StepLayout progress={progress} footer={footer}>
      <StepExplanation {...explanation} message={outcome || explanation.message} />
      {name === 'notifications' && appInfo.platform === 'ios' && !isDeclined && (
        <Banner
          icon={Info}
          color={colors.textSecondary}
          message="In the background, online alerts come only when iOS wakes the app. Keep it open in an emergency."
        />
      )}
    </StepLayout>
  );
}
