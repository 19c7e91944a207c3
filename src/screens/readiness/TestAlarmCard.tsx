import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { Button, Row, RowGroup, Section, showErrorToast, showToast } from '../../components/ui';
import { useAppStore } from '../../store/hooks';

export function TestAlarmCard(): ReactElement {
  const { errors, notifications } = useServices();
  const isPermitted = useAppStore((state) => state.permissions.notifications === 'granted');

  async function soundTestAlarm(): Promise<void> {
    // The OS discards a notification without an error when the permission is missing.
    if (!isPermitted) {
      showErrorToast('Allow notifications first. The alarm sounds through them.');
      return;
    }
    try {
      await notifications.soundTestAlarm();
      showToast({ message: "Test alarm started. If you can't hear it, check the volume.", icon: Volume2 });
    } catch (error) {
      errors.logError('sound the test alarm', error);
      showErrorToast("Couldn't sound the test alarm. Try again.");
    }
  }

  return (
    <Section label="Test alarm">
      <RowGroup>
        <Row
          icon={Volume2}
          title="Hear a Critical alert"
          subtitle="It is loud. It sounds on this phone only and is never passed on."
        >
          <Button
            label="Sound test alarm"
            variant="tinted"
            size="small"
            onPress={() => void soundTestAlarm()}
          />
        </Row>
      </RowGroup>
    </Section>
  );
}
