import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { applyOpacity, colors, playHaptic, radii, SCREEN_MARGIN, sizes, spacing } from '../../design-system';
import { FadeInView } from './FadeInView';
import { Icon } from './Icon';
import { Text } from './Text';

interface Toast {
  message: string;
  icon: LucideIcon;
  color: string;
}

const TOAST_DURATION_MS = 6_000;
/** Clears a tab bar or a footer with one button. */
const BOTTOM_OFFSET = sizes.control + spacing.xxl;

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast, if any. */
export function showToast({
  message,
  icon = CircleCheck,
  color = colors.accent,
}: Partial<Toast> & Pick<Toast, 'message'>): void {
  useToastStore.setState({ toast: { message, icon, color } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  playHaptic('error');
  showToast({ message, icon: TriangleAlert, color: colors.danger });
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timeout = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (toast === null) {
    return null;
  }
  return (
    <KeyboardStickyView style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <FadeInView key={toast.message}>
        <View role="status" style={[styles.toast, { borderColor: applyOpacity(toast.color, 0.45) }]}>
          <Icon icon={toast.icon} color={toast.color} />
          <Text weight="medium" color={colors.textPrimary}>
            {toast.message}
          </Text>
        </View>
      </FadeInView>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.overlay,
    borderWidth: 1,
    borderRadius: radii.button,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
});
