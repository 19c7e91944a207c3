import { describe, expect, it } from 'vitest';
import { parsePostalFile } from './postalFile';

const COLUMNS = ['DE', '01067', 'Dresden', 'Sachsen', 'SN', '', '', '', '', '51.0547', '13.7269', '4'];
const LINE = COLUMNS.join('\t');
const EXPECTED_ROW = {
  countryCode: 'DE',
  code: '01067',
  name: 'Dresden',
  regionName: 'Sachsen',
  lat: 51.0547,
  lon: 13.7269,
};

describe('parsePostalFile', () => {
  it.each([
    ['a plain line', `${LINE}\n`],
    ['Windows line endings', `${LINE}\r\n`],
    ['blank lines', `\n${LINE}\n\t\t\n`],
    ['no accuracy column', COLUMNS.slice(0, -1).join('\t')],
    ['empty extra columns', `${LINE}\t\t`],
    ['quoted values', `"${COLUMNS.join('"\t"')}"`],
    ['an exponent', COLUMNS.with(9, '5.10547E+01').join('\t')],
    ['spaces around values', COLUMNS.join(' \t ')],
  ])('reads %s', (_, text) => {
    expect(parsePostalFile('DE.txt', text)).toEqual([EXPECTED_ROW]);
  });

  it.each([
    ['commas as separators', COLUMNS.join(), 'expected 12 tab-separated columns, received 1'],
    ['an unknown country', COLUMNS.with(0, 'Germany').join('\t'), 'country code must be'],
    ['an empty code', COLUMNS.with(1, '').join('\t'), 'postal code must contain'],
    ['an empty name', COLUMNS.with(2, '').join('\t'), 'place name is empty'],
    ['an empty latitude', COLUMNS.with(9, '').join('\t'), 'latitude must be'],
    ['a decimal comma', COLUMNS.with(9, '51,0547').join('\t'), 'latitude must be'],
    ['a longitude out of range', COLUMNS.with(10, '181').join('\t'), 'longitude must be'],
  ])('names the file and line of %s', (_, line, expectedMessage) => {
    expect(() => parsePostalFile('DE.txt', `${LINE}\n\n${line}`)).toThrow(`DE.txt:3: ${expectedMessage}`);
  });

  it('rejects an empty file', () => {
    expect(() => parsePostalFile('DE.txt', '')).toThrow('DE.txt:1: the file has no postal codes');
  });
});
