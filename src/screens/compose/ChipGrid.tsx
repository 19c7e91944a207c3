import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DimensionValue } from 'react-native';
import { Chip } from '../../components/ui';
import { spacing } from '../../design-system';

interface ChipGridProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  /** The minimum width of each column. Chips wrap earlier when their labels need more. */
  columnWidths: readonly DimensionValue[];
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
          style={[styles.chip, { minWidth: columnWidths[index % columnWidths.length] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm - spacing.xxs },
  chip: { flexGrow: 1 },
});
