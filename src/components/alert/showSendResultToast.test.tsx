import { act, render, screen } from '@testing-library/react-native';
import { ToastHost } from '../ui';
import { showSendResultToast } from './showSendResultToast';

it.each([
  ['uploaded', true, 'Sent online and mesh'],
  ['uploaded', false, 'Sent online only – Bluetooth is off'],
  ['queued', true, 'Mesh only – will upload when online'],
  ['queued', false, 'Not sent yet – Bluetooth is off. Will upload when online'],
  ['failed', true, 'Mesh only – upload failed. The key is revoked.'],
  ['failed', false, 'Not sent. The key is revoked.'],
] as const)('reports uploadState %s and isOnMesh %s as "%s"', (uploadState, isOnMesh, expectedMessage) => {
  render(<ToastHost />);

  act(() => showSendResultToast({ uploadState, isOnMesh, uploadFailureMessage: 'The key is revoked.' }));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
