import { format, isValid, parseISO } from 'date-fns';
import type { CSSProperties, ReactElement } from 'react';
import type { DateTimePickerProps } from '../../src/bootstrap/AppDependencies';
import { colors, fontFamilies, radii, spacing } from '../../src/design-system';

const INPUT_BY_MODE = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

const style: CSSProperties = {
  boxSizing: 'border-box',
  maxWidth: '100%',
  minHeight: 44,
  padding: `0 ${spacing.md}px`,
  border: `1px solid ${colors.controlBorder}`,
  borderRadius: radii.input,
  background: colors.raised,
  color: colors.textPrimary,
  font: `15px ${fontFamilies.regular}`,
};

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, accessibilityLabel, value, minimumDate, maximumDate, onChange } = props;
  const { type, pattern } = INPUT_BY_MODE[mode];
  return (
    <input
      type={type}
      aria-label={accessibilityLabel}
      value={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      style={style}
      onChange={(event) => {
        const date = parseISO(event.target.value);
        if (isValid(date)) {
          onChange(date);
        }
      }}
    />
  );
}
