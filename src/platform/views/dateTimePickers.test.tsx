import '../../../test/native/views';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { describePlatform } from '../../../test/native/runtime';
import type { DateTimePickerProps } from '../../bootstrap/AppDependencies';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('../../store/hooks', () => ({
  useTime: (selectValue: (nowMs: number) => string) => selectValue(0),
}));

const MORNING = new Date(2027, 2, 1, 9, 0);
const NOON = new Date(2027, 2, 1, 12, 0);
const NEXT_NOON = new Date(2027, 2, 2, 12, 0);
const NEXT_EVENING = new Date(2027, 2, 2, 18, 30);

function createProps(overrides: Partial<DateTimePickerProps> = {}): DateTimePickerProps {
  return { mode: 'datetime', accessibilityLabel: 'Expires', value: NOON, onChange: jest.fn(), ...overrides };
}

describePlatform('android', () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});

  function pickInDialogs(props: DateTimePickerProps, ...dates: Date[]): void {
    openDialog.mockClear();
    render(<AndroidDateTimePicker {...props} />);
    fireEvent.press(screen.getByRole('button', { name: /^Expires, Mar 1/ }));
    dates.forEach((date, index) =>
      openDialog.mock.calls[index][0].onValueChange(
        { nativeEvent: { timestamp: +date, utcOffset: 0 } },
        date,
      ),
    );
  }

  it('asks only for the day in date mode', () => {
    const props = createProps({ mode: 'date' });

    pickInDialogs(props, NEXT_NOON);

    expect(props.onChange).toHaveBeenCalledWith(NEXT_NOON);
  });

  it('asks for the time of the chosen day in datetime mode', () => {
    const props = createProps();

    pickInDialogs(props, NEXT_NOON, NEXT_EVENING);

    expect(openDialog.mock.lastCall[0]).toMatchObject({ mode: 'time', value: NEXT_NOON });
    expect(jest.mocked(props.onChange).mock.calls).toEqual([[NEXT_EVENING]]);
  });

  it.each([
    ['minimumDate', NOON, MORNING],
    ['maximumDate', NEXT_NOON, NEXT_EVENING],
  ])('limits the time to %s', (limitName, limit, pickedDate) => {
    const props = createProps({ [limitName]: limit });

    pickInDialogs(props, limit, pickedDate);

    expect(props.onChange).toHaveBeenCalledWith(limit);
  });
});

describePlatform('ios', () => {
  it('reports the date that the system picker emits', () => {
    const props = createProps();
    render(<IosDateTimePicker {...props} />);

    screen
      .getByLabelText('Expires')
      .props.onChange({ nativeEvent: { timestamp: +NEXT_EVENING, utcOffset: 0 } });

    expect(props.onChange).toHaveBeenCalledWith(NEXT_EVENING);
  });
});
