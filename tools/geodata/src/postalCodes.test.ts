import { describe, expect, it } from 'vitest';
import { createLocality, createPostalRow } from './fixtures';
import { mergePostalRows, overridePostalRows } from './postalCodes';

describe('mergePostalRows', () => {
  it('puts a code at the centroid of its localities', () => {
    const rows = [51, 51.1, 51.5].map((lat) => createPostalRow({ lat }));

    expect(mergePostalRows(rows, []).map(({ lat }) => lat.toFixed(3))).toEqual(['51.200']);
  });

  it('finds the centroid across longitude 180°', () => {
    const rows = [179.9, -179.7].map((lon) => createPostalRow({ lon }));

    expect(mergePostalRows(rows, [])[0]?.lon).toBeCloseTo(-179.9);
  });

  it('ignores a locality that lies far from all others', () => {
    const rows = [51, 51.1, 51.2, 40].map((lat) => createPostalRow({ lat }));

    expect(mergePostalRows(rows, [])[0]?.lat).toBeCloseTo(51.1);
  });

  it('keeps equal codes of two countries apart', () => {
    expect(mergePostalRows([createPostalRow(), createPostalRow({ countryCode: 'FR' })], [])).toHaveLength(2);
  });

  describe('name', () => {
    const rows = [
      createPostalRow({ name: 'Ruhland', lat: 51 }),
      createPostalRow({ name: 'Tettau', lat: 51.1 }),
      createPostalRow({ name: 'Guteborn', lat: 51.2 }),
    ];

    it('is that of the largest locality', () => {
      expect(mergePostalRows(rows, [createLocality({ name: 'Ruhland' })])[0]?.name).toBe('Ruhland');
    });

    it('is that of the most central locality if no population is known', () => {
      expect(mergePostalRows(rows, [])[0]?.name).toBe('Tettau');
    });
  });
});

describe('overridePostalRows', () => {
  it('replaces the bundled rows of the same country only', () => {
    const australianRow = createPostalRow({ countryCode: 'AU' });
    const fileRow = createPostalRow({ countryCode: 'CA', code: 'V0N' });

    const rows = overridePostalRows([australianRow, createPostalRow({ countryCode: 'CA' })], [fileRow]);

    expect(rows).toEqual([australianRow, fileRow]);
  });
});
