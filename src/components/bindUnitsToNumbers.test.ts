import { bindUnitsToNumbers } from './bindUnitsToNumbers';

it('binds each unit to its number', () => {
  expect(bindUnitsToNumbers('1:36 PM · 308 km southeast')).toBe('1:36\u00A0PM · 308\u00A0km southeast');
});

it('keeps the space after a number that has no unit', () => {
  expect(bindUnitsToNumbers('94122 · 4 more')).toBe('94122 · 4 more');
});
