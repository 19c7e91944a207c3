import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { max, min } from 'date-fns';
import { getCalendars } from 'expo-localization';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../../bootstrap/AppDependencies';
import { formatDate, formatDayAndTime } from '../../components/time/formatTime';
import { Icon, PressableScale, Text } from '../../components/ui';
import { fieldStyles } from '../../components/ui/fieldStyles';
import { useTime } from '../../store/hooks';

/** Android has no inline picker, and separate dialogs for the date and the time. */
export function AndroidDateTimePicker({
  mode,
  accessibilityLabel,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const formatValue = mode === 'date' ? formatDate : formatDayAndTime;
  const valueLabel = useTime((nowMs) => formatValue(value.getTime(), nowMs));

  // The dialogs limit only the day, so a time on the first or last day can be out of range.
  const commitValue = (date: Date): void => {
    const lowerBoundedDate = max([date, minimumDate ?? date]);
    onChange(min([lowerBoundedDate, maximumDate ?? lowerBoundedDate]));
  };

  const openTimeDialog = (date: Date): void =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, dateAndTime) => commitValue(dateAndTime),
    });

  const openDateDialog = (): void =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => (mode === 'date' ? commitValue(date) : openTimeDialog(date)),
    });

  return (
    <PressableScale
      aria-label={`${accessibilityLabel}, ${valueLabel}`}
      onPress={openDateDialog}
      style={fieldStyles.box}
    >
      <Icon icon={CalendarClock} size="sm" />
      <Text variant="rowTitle" weight="regular" style={styles.value}>
        {valueLabel}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});
