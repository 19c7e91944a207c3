import { endOfDay, max, min, subDays } from 'date-fns';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../bootstrap/ServicesProvider';
import { BottomSheet, Button, Chip, OptionRow, RowGroup, Section } from '../../components/ui';
import { spacing } from '../../design-system';
import { ANY_DATE, DATE_PRESETS, formatDateRange, isExactRange } from './dateRange';
import type { DateRange, ExactDates } from './dateRange';
import { useStartOfToday } from './useStartOfToday';

const INITIAL_EXACT_DAY_COUNT = 7;

interface DateRangeFilterProps {
  range: DateRange;
  onChange(range: DateRange): void;
}

export function DateRangeFilter({ range, onChange }: DateRangeFilterProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const todayMs = useStartOfToday();
  const label = formatDateRange(range, todayMs);
  const isExact = isExactRange(range);
  const closeSheet = (): void => setIsSheetOpen(false);

  function selectExactDates(): void {
    if (!isExact) {
      onChange({ firstDay: subDays(todayMs, INITIAL_EXACT_DAY_COUNT - 1), lastDay: new Date(todayMs) });
    }
  }

  return (
    <>
      <Chip
        label={label}
        aria-label={`Date range, ${label}`}
        trailingIcon={ChevronDown}
        isSelected={range !== ANY_DATE}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        title="Date range"
        isVisible={isSheetOpen}
        onClose={closeSheet}
        footer={isExact && <Button label="Done" onPress={closeSheet} />}
      >
        <RowGroup role="radiogroup" aria-label="Date range">
          {DATE_PRESETS.map((preset) => (
            <OptionRow
              key={preset.label}
              title={preset.label}
              isSelected={range === preset}
              onPress={() => {
                onChange(preset);
                closeSheet();
              }}
            />
          ))}
          <OptionRow title="Exact dates" isSelected={isExact} onPress={selectExactDates} />
        </RowGroup>
        {isExact && <ExactDateFields dates={range} maximumDate={endOfDay(todayMs)} onChange={onChange} />}
      </BottomSheet>
    </>
  );
}

interface ExactDateFieldsProps {
  dates: ExactDates;
  maximumDate: Date;
  onChange(dates: ExactDates): void;
}

/** A date beyond the other end moves that end too, so the range is never reversed. */
function ExactDateFields({ dates, maximumDate, onChange }: ExactDateFieldsProps): ReactElement {
  const { DateTimePicker } = useServices().views;
  return (
    <View style={styles.fields}>
      <View style={styles.field}>
        <Section label="From">
          <DateTimePicker
            mode="date"
            accessibilityLabel="From"
            value={dates.firstDay}
            maximumDate={maximumDate}
            onChange={(firstDay) => onChange({ firstDay, lastDay: max([firstDay, dates.lastDay]) })}
          />
        </Section>
      </View>
      <View style={styles.field}>
        <Section label="To">
          <DateTimePicker
            mode="date"
            accessibilityLabel="To"
            value={dates.lastDay}
            maximumDate={maximumDate}
            onChange={(lastDay) => onChange({ firstDay: min([dates.firstDay, lastDay]), lastDay })}
          />
        </Section>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1 },
});
