import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../design-system';

interface ModalBackdropProps {
  label: string;
  isVisible: boolean;
  position: 'center' | 'flex-end';
  /** Called for a press outside the content, Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

export function ModalBackdrop({
  label,
  isVisible,
  position,
  onClose,
  children,
}: ModalBackdropProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, { justifyContent: position, paddingTop: insets.top + spacing.lg }]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
});
