import { useEffect } from 'react';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion, spacing } from '../../design-system';

/** Eases its children in on mount. Reanimated skips the animation under Reduce Motion. */
export function FadeInView({ style, ...props }: ViewProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: motion.enterDurationMs }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.lg }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
