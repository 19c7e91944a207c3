import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button, ConfirmationDialog } from '../../components/ui';
import { colors } from '../../design-system';

export function DiscardDraftButton({ onDiscard }: { onDiscard(): void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Discard draft"
        variant="plain"
        size="small"
        color={colors.textSecondary}
        icon={Trash}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        isVisible={isConfirming}
        icon={Trash}
        title="Discard this draft?"
        message="Its text, area and other choices will be cleared. Nothing has been sent."
        confirmLabel="Discard"
        dismissLabel="Keep draft"
        onConfirm={() => {
          setIsConfirming(false);
          onDiscard();
        }}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
