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
        <FilterSelect
          label="Category"
          choices={CATEGORIES}
          choiceLabels={CATEGORY_LABELS}
          value={values.category}
          onChange={(category) => onChange({ category })}
        />
        <FilterSelect
          label="Severity"
          choices={SEVERITIES}
          choiceLabels={SEVERITY_LABELS}
          value={values.severity}
          onChange={(severity) => onChange({ severity })}
        />
        <DateRangeFilter range={values.dateRange} onChange={(dateRange) => onChange({ dateRange })} />
      </View>
    </View>
  );
}

interface FilterSelectProps<Choice extends string> {
  label: string;
  choices: readonly Choice[];
  choiceLabels: Record<Choice, string>;
  value: Choice | 'any';
  onChange(value: Choice | 'any'): void;
}

function FilterSelect<Choice extends string>({
  label,
  choices,
  choiceLabels,
  value,
  onChange,
}: FilterSelectProps<Choice>): ReactElement {
  return (
    <Select<Choice | 'any'>
      variant="chip"
      label={label}
      options={[
        { value: 'any', label: `Any ${label.toLowerCase()}` },
        ...choices.map((choice) => ({ value: choice, label: choiceLabels[choice] })),
      ]}
      value={value}
      displayText={value === 'any' ? label : undefined}
      isActive={value !== 'any'}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm },
  // The chips wrap, because one that had scrolled out of view would hide an active filter.
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm - spacing.xxs },
});
