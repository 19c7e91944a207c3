import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { applyOpacity, colors, playHaptic, radii, sizes, spacing } from '../../design-system';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

/** From this scale on, four segments no longer fit on one line. */
const TWO_COLUMN_FONT_SCALE = 1.5;

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; color?: string }[];
  value: Value | null;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(({ color = colors.accent, ...option }) => {
        const isSelected = option.value === value;
        const selection = {
          backgroundColor: applyOpacity(color, 0.12),
          borderColor: applyOpacity(color, 0.45),
        };
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={[styles.touchTarget, fontScale >= TWO_COLUMN_FONT_SCALE && styles.halfWidth]}
          >
            <View style={[styles.segment, isSelected && selection]}>
              <Text variant="control" weight="semibold" color={isSelected ? color : colors.textSecondary}>
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xxs,
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.button,
  },
  touchTarget: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 1,
    paddingVertical: 3,
  },
  halfWidth: { minWidth: '47%' },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm - spacing.xxs,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.tile,
  },
});
