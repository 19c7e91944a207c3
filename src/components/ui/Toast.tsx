import { NavigationContext } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext, useEffect } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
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

interface ToastAnchor {
  /** The height of the tab bar or of the bottom safe area. The keyboard covers it. */
  bottomInset: number;
  footerHeight: number;
}

const TOAST_DURATION_MS = 6_000;

const useToastStore = create<{ toast: Toast | null; anchor: ToastAnchor }>(() => ({
  toast: null,
  anchor: { bottomInset: 0, footerHeight: 0 },
}));

/** Keeps toasts above the calling screen's footer while that screen has the focus. */
export function useToastAnchor({ bottomInset, footerHeight }: ToastAnchor): void {
  // The error screen is outside the navigator, where `useFocusEffect` throws.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const setAnchor = (): void => useToastStore.setState({ anchor: { bottomInset, footerHeight } });
    if (navigation?.isFocused()) {
      setAnchor();
    }
    return navigation?.addListener('focus', setAnchor);
  }, [navigation, bottomInset, footerHeight]);
}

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
  const { bottomInset, footerHeight } = useToastStore((state) => state.anchor);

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
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.host, { bottom: bottomInset + Math.max(footerHeight, spacing.md) }]}
    >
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
