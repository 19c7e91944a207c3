import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { Button, Select, showToast, Slider, SwitchRow, TextField, ToastHost } from '.';

describe('Button', () => {
  it('ignores presses while loading', () => {
    const onPress = jest.fn();
    render(<Button label="Send" isLoading onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Send', busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('SwitchRow', () => {
  it('is one switch that reports the opposite value', () => {
    const onChange = jest.fn();
    render(<SwitchRow title="Mesh relay" subtitle="Pass alerts on" value onChange={onChange} />);

    fireEvent.press(screen.getByRole('switch', { name: 'Mesh relay, Pass alerts on', checked: true }));

    expect(onChange).toHaveBeenCalledWith(false);
  });
});

describe('TextField', () => {
  it('reveals a password on request', () => {
    render(<TextField label="Password" secureTextEntry />);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('announces its error', () => {
    render(<TextField label="Title" error="Enter a title." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a title.');
  });
});

describe('Select', () => {
  it('reports the option chosen in the native picker', () => {
    const onChange = jest.fn();
    const options = [
      { value: 'nz', label: 'New Zealand' },
      { value: 'us', label: 'United States' },
    ];
    render(<Select label="Country" options={options} value="nz" onChange={onChange} />);
    if (Platform.OS === 'ios') {
      fireEvent.press(screen.getByRole('button', { name: 'Country, New Zealand' }));
    }

    fireEvent(screen.UNSAFE_getByProps({ prompt: 'Country' }), 'valueChange', 'us');

    expect(onChange).toHaveBeenCalledWith('us');
  });
});

describe('Slider', () => {
  function renderSlider(value: number): jest.Mock {
    const onChange = jest.fn();
    render(
      <Slider label="Radius" steps={[1, 5, 10]} value={value} formatValue={String} onChange={onChange} />,
    );
    return onChange;
  }

  it.each([
    ['Increase: Radius', 10],
    ['Decrease: Radius', 5],
  ])('moves a value between steps to the adjacent step on "%s"', (name, expectedValue) => {
    const onChange = renderSlider(7);

    fireEvent.press(screen.getByRole('button', { name }));

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  it('disables Increase at the last step', () => {
    renderSlider(10);

    expect(screen.getByRole('button', { name: 'Increase: Radius' })).toBeDisabled();
  });
});

describe('showToast', () => {
  it('gives a replacing toast its full duration', () => {
    jest.useFakeTimers();
    render(<ToastHost />);
    act(() => showToast({ message: 'First' }));
    act(() => jest.advanceTimersByTime(4_000));

    act(() => showToast({ message: 'Second' }));
    act(() => jest.advanceTimersByTime(4_000));

    expect(screen.getByText(/First|Second/)).toHaveTextContent('Second');
  });
});
