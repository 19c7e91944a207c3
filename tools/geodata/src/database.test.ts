import initSqlJs from 'sql.js';
import { describe, expect, it } from 'vitest';
import { createDatabase } from './database';
import { createLocality, createPostalRow } from './fixtures';

const CONTENT = {
  localities: [
    createLocality({ name: 'St. Gallen', countryCode: 'CH', aliases: ['San Gallo'] }),
    createLocality({ name: "O'Brien'); --", countryCode: 'IE', lat: 51.001 }),
  ],
  postalCodes: [createPostalRow(), createPostalRow({ countryCode: 'GB', code: 'SW1A' })],
  waterTiles: [],
};

async function selectRows(query: string): Promise<unknown[] | undefined> {
  const { Database } = await initSqlJs();
  return new Database(await createDatabase(CONTENT)).exec(query)[0]?.values;
}

describe('createDatabase', () => {
  it('writes the same bytes for the same content', async () => {
    expect(await createDatabase(CONTENT)).toEqual(await createDatabase(CONTENT));
  });

  it('records the postal code format of each country', async () => {
    expect(await selectRows('SELECT code, postal_code_format FROM countries')).toEqual([
      ['CH', null],
      ['DE', 'numeric'],
      ['GB', 'alphanumeric'],
      ['IE', null],
    ]);
  });

  it('indexes both spellings of "Saint" and each alias', async () => {
    expect(await selectRows('SELECT search_key, is_alias FROM locality_names WHERE locality_id = 1')).toEqual(
      [
        ['saintgallen', 0],
        ['sangallo', 1],
        ['stgallen', 0],
      ],
    );
  });

  it('labels the smaller of two neighbours at close range only', async () => {
    expect(await selectRows('SELECT name, label_zoom FROM localities ORDER BY id')).toEqual([
      ['St. Gallen', 0],
      ["O'Brien'); --", 10],
    ]);
  });
});
