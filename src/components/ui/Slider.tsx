import NativeSlider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, playHaptic, sizes, spacing } from '../../design-system';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SliderProps {
  label: string;
  /** The selectable values in ascending order. They are evenly spaced on the track. */
  steps: readonly number[];
  value: number;
  formatValue(value: number): string;
  onChange(value: number): void;
  color?: string;
}

export function Slider({
  label,
  steps,
  value,
  formatValue,
  onChange,
  color = colors.accent,
}: SliderProps): ReactElement {
  const previousValue = steps.filter((step) => step < value).at(-1);
  const nextValue = steps.find((step) => step > value);
  const stepIndex = Math.min(steps.filter((step) => step < value).length, steps.length - 1);

  function selectValue(selectedValue: number | undefined): void {
    if (selectedValue !== undefined && selectedValue !== value) {
      playHaptic('selection');
      onChange(selectedValue);
    }
  }

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="rowTitle">{label}</Text>
        <Text variant="rowTitle" color={color}>
          {formatValue(value)}
        </Text>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={Minus}
          label={`Decrease: ${label}`}
          disabled={previousValue === undefined}
          onPress={() => selectValue(previousValue)}
        />
        <NativeSlider
          // Only core components translate the aria-* props for the OS.
          accessibilityLabel={label}
          accessibilityValue={{ text: formatValue(value) }}
          minimumValue={0}
          maximumValue={steps.length - 1}
          step={1}
          value={stepIndex}
          onValueChange={(index) => selectValue(steps[Math.round(index)])}
          minimumTrackTintColor={color}
          maximumTrackTintColor={colors.controlBorder}
          thumbTintColor={colors.textPrimary}
          tapToSeek
          style={styles.slider}
        />
        <IconButton
          icon={Plus}
          label={`Increase: ${label}`}
          disabled={nextValue === undefined}
          onPress={() => selectValue(nextValue)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
    marginBottom: -spacing.sm,
  },
  slider: { flex: 1, height: sizes.touchTarget },
});
