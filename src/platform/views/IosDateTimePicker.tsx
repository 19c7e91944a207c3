import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../../bootstrap/AppDependencies';
import { colors, sizes } from '../../design-system';

export function IosDateTimePicker({ onChange, ...props }: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...props}
      display="compact"
      themeVariant="dark"
      accentColor={colors.accent}
      onValueChange={(_event, value) => onChange(value)}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'flex-start', minHeight: sizes.touchTarget },
});
