import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyOpacity, colors, SCREEN_MARGIN, spacing } from '../../design-system';
import { useToastAnchor } from './Toast';

const GLOW_HEIGHT = 320;
const FOOTER_FADE_COLORS = [applyOpacity(colors.background, 0), colors.background] as const;

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls by itself. It then gets no padding. */
  isScrollable?: boolean;
  /** Tints the top of the screen. */
  glowColor?: string;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  glowColor,
  contentStyle,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar already includes the bottom inset.
  const paddingBottom = tabBarHeight === undefined ? insets.bottom : 0;
  const bottomInset = tabBarHeight ?? insets.bottom;
  useToastAnchor({ bottomInset, footerHeight: footer ? footerHeight : 0 });

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
      {glowColor !== undefined && (
        <LinearGradient
          colors={[applyOpacity(glowColor, 0.2), applyOpacity(glowColor, 0)]}
          style={styles.glow}
        />
      )}
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          style={styles.body}
          contentContainerStyle={[styles.content, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)} style={styles.footer}>
            <LinearGradient colors={FOOTER_FADE_COLORS} style={styles.footerFade} />
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** The margins of `Screen`, for the `contentContainerStyle` of a list. */
export const screenPadding = {
  paddingHorizontal: SCREEN_MARGIN,
  paddingTop: spacing.sm,
  paddingBottom: spacing.lg,
} as const;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: GLOW_HEIGHT },
  body: { flex: 1 },
  content: { ...screenPadding, flexGrow: 1, gap: spacing.md },
  footerFade: {
    position: 'absolute',
    top: -spacing.sm,
    left: 0,
    right: 0,
    height: spacing.sm,
    pointerEvents: 'none',
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
});
