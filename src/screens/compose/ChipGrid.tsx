import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/ui';
import { spacing } from '../../design-system';

interface ChipGridProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A radio group with three chips in a row, or fewer when their labels need more width. */
export function ChipGrid<Value>({ label, options, value, onChange }: ChipGridProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  chip: { flexGrow: 1, minWidth: '30%' },
});
