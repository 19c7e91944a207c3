import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_LABELS } from '../../components/alert/alertAppearance';
import { Select, TextField } from '../../components/ui';
import { spacing } from '../../design-system';
import { CATEGORIES, SEVERITIES } from '../../lib/alerts/alert';
import type { Category, Severity } from '../../lib/alerts/alert';
import { MAX_TITLE_LENGTH } from '../../lib/issuer/draftValidation';
import { SEVERITY_LABELS } from '../../lib/notifications/notificationContent';
import { ANY_DATE } from './dateRange';
import type { DateRange } from './dateRange';
import { DateRangeFilter } from './DateRangeFilter';

export interface FilterValues {
  searchText: string;
  category: Category | 'any';
  severity: Severity | 'any';
  dateRange: DateRange;
}

export const NO_FILTERS: FilterValues = {
  searchText: '',
  category: 'any',
  severity: 'any',
  dateRange: ANY_DATE,
};

const CATEGORY_OPTIONS = [
  { value: 'any', label: 'Any category' } as const,
  ...CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] })),
];

const SEVERITY_OPTIONS = [
  { value: 'any', label: 'Any severity' } as const,
  ...SEVERITIES.map((value) => ({ value, label: SEVERITY_LABELS[value] })),
];

interface HistoryFiltersProps {
  values: FilterValues;
  onChange(changedValues: Partial<FilterValues>): void;
}

export function HistoryFilters({ values, onChange }: HistoryFiltersProps): ReactElement {
  return (
    <View style={styles.filters}>
      <TextField
        label="Search titles"
        isLabelHidden
        placeholder="Search titles"
        icon={Search}
        value={values.searchText}
        onChangeText={(searchText) => onChange({ searchText })}
        onClear={() => onChange({ searchText: '' })}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
      />
      <View style={styles.chips}>
        <Select
          variant="chip"
          label="Category"
          options={CATEGORY_OPTIONS}
          value={values.category}
          displayText={values.category === 'any' ? 'Category' : undefined}
          isActive={values.category !== 'any'}
          onChange={(category) => onChange({ category })}
        />
        <Select
          variant="chip"
          label="Severity"
          options={SEVERITY_OPTIONS}
          value={values.severity}
          displayText={values.severity === 'any' ? 'Severity' : undefined}
          isActive={values.severity !== 'any'}
          onChange={(severity) => onChange({ severity })}
        />
        <DateRangeFilter range={values.dateRange} onChange={(dateRange) => onChange({ dateRange })} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm },
  // The chips wrap, because one that had scrolled out of view would hide an active filter.
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm - spacing.xxs },
});
