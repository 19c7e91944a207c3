import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { motion, radii } from '../../design-system';

// An endless animation would keep the display at its full refresh rate and drain the battery.
const PULSE_COUNT = 6;
const DOT_SIZE = 8;
const HALO_SIZE = 20;

/** Pulses after it mounts and after `color` changes. */
export function PulsingDot({ color }: { color: string }): ReactElement {
  const haloScale = useSharedValue(1);
  useEffect(() => {
    haloScale.set(1);
    haloScale.set(
      withRepeat(withTiming(0.5, { duration: motion.pulseDurationMs / 2 }), 2 * PULSE_COUNT, true),
    );
  }, [color, haloScale]);
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: haloScale.get() }] }));

  return (
    <View style={styles.container}>
      <Animated.View style={[styles.halo, { backgroundColor: color }, haloStyle]} />
      <View style={[styles.dot, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: HALO_SIZE, height: HALO_SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', inset: 0, opacity: 0.22, borderRadius: radii.full },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full },
});
