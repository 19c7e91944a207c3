import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, motion, radii } from '../../design-system';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** The graphic of a switch. The whole row around it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: motion.enterDurationMs }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.controlBorder }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.textOnFill : colors.textSecondary },
          thumbPosition,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full },
});
