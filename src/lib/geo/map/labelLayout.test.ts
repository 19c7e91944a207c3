import { createSquare, LabelLayout } from './labelLayout';

const SIZE = { width: 300, height: 200 };
const POINT = { x: 150, y: 100 };

it('puts the text to the right of its point', () => {
  expect(new LabelLayout(SIZE, []).placeLabel('Oakland', POINT, [6])).toMatchObject({
    anchor: 'start',
    x: 156,
  });
});

it('puts the text to the left at the right edge', () => {
  expect(new LabelLayout(SIZE, []).placeLabel('Oakland', { x: 280, y: 100 }, [6])?.anchor).toBe('end');
});

it('drops a label whose point lies under an earlier text', () => {
  const layout = new LabelLayout(SIZE, []);
  layout.placeDotLabel('Oakland', POINT, [6]);

  expect(layout.placeDotLabel('Alameda', { x: 170, y: 105 }, [6])).toBeNull();
});

it('moves the label of a point under a symbol to a wider gap', () => {
  const layout = new LabelLayout(SIZE, []);
  layout.addSymbol(createSquare(POINT, 12));

  expect(layout.placeDotLabel('Oakland', POINT, [6, 18])?.x).toBe(168);
});

it('drops a text under an obstacle', () => {
  expect(new LabelLayout(SIZE, [createSquare(POINT, 22)]).placeCenteredText('100 m', POINT)).toBeNull();
});
