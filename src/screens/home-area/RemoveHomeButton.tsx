import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { ConfirmationDialog, IconButton } from '../../components/ui';
import { colors } from '../../design-system';
import { useAppStore } from '../../store/hooks';

export function RemoveHomeButton({ onRemoved }: { onRemoved(): void }): ReactElement {
  const { settings } = useServices();
  const hasLiveLocation = useAppStore(({ liveLocation }) => liveLocation !== null);
  const [isConfirming, setIsConfirming] = useState(false);

  function removeHome(): void {
    setIsConfirming(false);
    settings.updateFields({ homeLat: null, homeLon: null, homeLabel: null });
    onRemoved();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label="Remove home area"
        color={colors.danger}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        isVisible={isConfirming}
        icon={Trash}
        title="Remove your home area?"
        message={
          hasLiveLocation
            ? 'You will be warned only about the place where your phone is.'
            : 'Without a location, you will be warned about every alert, however far away.'
        }
        confirmLabel="Remove"
        dismissLabel="Keep home area"
        onConfirm={removeHome}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
