import { setAppState } from '../../test/native/runtime';
import { nativeAppStateMonitor } from './nativeAppStateMonitor';

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
] as const)('reports the state %s as foreground: %s', (state, expectedIsForeground) => {
  setAppState(state);

  expect(nativeAppStateMonitor.isForeground()).toBe(expectedIsForeground);
});

it('reports only changes between foreground and background', () => {
  const onChange = jest.fn();
  nativeAppStateMonitor.onChange(onChange);

  (['inactive', 'active', 'inactive', 'background', 'active'] as const).forEach(setAppState);

  expect(onChange.mock.calls).toEqual([[false], [true]]);
});
