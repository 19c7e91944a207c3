import { networkModule } from '../../test/native/device';
import { nativeNetworkMonitor } from './nativeNetworkMonitor';

it.each([
  [{ type: 'CELLULAR', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'UNKNOWN', isConnected: false, isInternetReachable: true }, true],
  [{ type: 'NONE', isConnected: false, isInternetReachable: false }, false],
])('reports %j as connected: %s', async (state, expectedIsConnected) => {
  networkModule.getNetworkStateAsync.mockResolvedValue(state);

  expect(await nativeNetworkMonitor.isConnected()).toBe(expectedIsConnected);
});

it('drops events that repeat the previous state', () => {
  const onChange = jest.fn();
  nativeNetworkMonitor.onChange(onChange);

  for (const type of ['WIFI', 'WIFI', 'NONE', 'NONE', 'CELLULAR']) {
    networkModule.emit('onNetworkStateChanged', { type, isConnected: type !== 'NONE' });
  }

  expect(onChange.mock.calls).toEqual([[true], [false], [true]]);
});
