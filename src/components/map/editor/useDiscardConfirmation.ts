import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface DiscardConfirmation {
  dialogProps: { isVisible: boolean; onConfirm(): void; onDismiss(): void };
  /** Goes back without asking. */
  closeScreen(): void;
}

/** Asks before Back, the swipe or Android's back button drops unsaved changes. */
export function useDiscardConfirmation(hasChanges: boolean): DiscardConfirmation {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isClosing = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    // Only going back asks. A tapped notification must open its alert at once.
    if (isClosing.current || !['GO_BACK', 'POP'].includes(data.action.type)) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    dialogProps: {
      isVisible: blockedAction !== null,
      onDismiss: () => setBlockedAction(null),
      onConfirm() {
        setBlockedAction(null);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      },
    },
    closeScreen() {
      if (!isClosing.current) {
        isClosing.current = true;
        navigation.goBack();
      }
    },
  };
}
