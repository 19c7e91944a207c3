import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { TestApp } from './renderApp';

/** A map draws only once it knows its size, and the test renderer has no layout. */
export function layOutMap({ runAndSettle }: TestApp): Promise<void> {
  const layout = { x: 0, y: 0, width: 360, height: 300 };
  return runAndSettle(() =>
    fireEvent(screen.getByTestId('map-frame'), 'layout', { nativeEvent: { layout } }),
  );
}

export function performMapGesture(
  { runAndSettle }: TestApp,
  name: 'pan' | 'pinch',
  event: { translationX: number; translationY: number } | { scale: number },
): Promise<void> {
  const events = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END].map((state) => ({ ...event, state }));
  return runAndSettle(() => fireGestureHandler(getByGestureTestId(`map-${name}`), events));
}

export function typeText({ runAndSettle }: TestApp, label: string, text: string): Promise<void> {
  // The tab that shows a field can have the same label as the field.
  const field = screen.getAllByLabelText(label).find(({ props }) => props.onChangeText);
  return runAndSettle(() => fireEvent.changeText(field!, text));
}

/** The texts that the offline map draws. */
export function listMapTexts(): string[] {
  const map = screen.getByTestId('offline-map', { includeHiddenElements: true });
  return map.findAll((node) => typeof node.props.content === 'string').map((node) => node.props.content);
}
