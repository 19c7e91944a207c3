import { BoundedCache } from './BoundedCache';

it('creates a value once, even if it is null', () => {
  const cache = new BoundedCache<string, null>(1);
  const createValue = jest.fn(() => null);

  cache.getOrCreate('key', createValue);
  cache.getOrCreate('key', createValue);

  expect(createValue).toHaveBeenCalledTimes(1);
});

it('evicts the oldest value when it is full', () => {
  const cache = new BoundedCache<number, string>(2);
  [1, 2, 3].forEach((key) => cache.getOrCreate(key, () => 'old'));

  expect([2, 1].map((key) => cache.getOrCreate(key, () => 'new'))).toEqual(['old', 'new']);
});
