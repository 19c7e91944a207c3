import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../components/ui';
import { SCREEN_MARGIN, spacing } from '../../design-system';

const COLUMN_GAP = spacing.sm - spacing.xxs;

interface ChipGridProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  /** The width that each column needs at font scale 1. If they do not fit, every chip gets the largest. */
  columnWidths: readonly number[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A radio group of chips. */
export function ChipGrid<Value>({
  label,
  options,
  columnWidths,
  value,
  onChange,
}: ChipGridProps<Value>): ReactElement {
  const { fontScale, width } = useWindowDimensions();
  const scaledWidths = columnWidths.map((columnWidth) => columnWidth * fontScale);
  const rowWidth = scaledWidths.reduce((sum, columnWidth) => sum + COLUMN_GAP + columnWidth);
  const chipWidths = rowWidth <= width - 2 * SCREEN_MARGIN ? scaledWidths : [Math.max(...scaledWidths)];
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option, index) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.chip, { flexBasis: chipWidths[index % chipWidths.length] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the padding that extends a chip's touch target.
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: COLUMN_GAP, marginVertical: -spacing.xs },
  chip: { flexGrow: 1 },
});
