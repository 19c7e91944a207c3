import { readFileSync } from 'node:fs';
import { countries } from 'countries-list';
import type { Coordinates } from '../../../src/lib/geo/coordinates';
import { createSearchKey } from '../../../src/lib/geo/searchKeys';

/** One locality of a postal code. */
export interface PostalRow extends Coordinates {
  countryCode: string;
  code: string;
  name: string;
  regionName: string | null;
}

const COLUMN_COUNT = 12;
const QUOTED_FIELD = /^"([^"]*)"$/;
const DECIMAL_NUMBER = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i;

function parseDegrees(fieldName: string, value: string, limit: number): number {
  if (!DECIMAL_NUMBER.test(value) || Math.abs(Number(value)) > limit) {
    throw new Error(
      `${fieldName} must be a number from -${limit} to ${limit} with a decimal point, received "${value}"`,
    );
  }
  return Number(value);
}

function parseLine(line: string): PostalRow {
  const fields = line.split('\t').map((field) => field.trim().replace(QUOTED_FIELD, '$1'));
  // The last column, accuracy, is often empty, and editors strip the tab before it.
  if (fields.length < COLUMN_COUNT - 1 || fields.slice(COLUMN_COUNT).some(Boolean)) {
    throw new Error(`expected ${COLUMN_COUNT} tab-separated columns, received ${fields.length}`);
  }
  const [country = '', code = '', name = '', regionName = '', , , , , , lat = '', lon = ''] = fields;
  const countryCode = country.toUpperCase();
  if (!Object.hasOwn(countries, countryCode)) {
    throw new Error(`country code must be an ISO 3166-1 alpha-2 code, received "${country}"`);
  }
  if (createSearchKey(code) === '') {
    throw new Error(`postal code must contain a letter or digit, received "${code}"`);
  }
  if (name === '') {
    throw new Error('place name is empty');
  }
  return {
    countryCode,
    code,
    name,
    regionName: regionName || null,
    lat: parseDegrees('latitude', lat, 90),
    lon: parseDegrees('longitude', lon, 180),
  };
}

/** Parses the layout of https://download.geonames.org/export/zip/. Errors start with `fileName:line`. */
export function parsePostalFile(fileName: string, text: string): PostalRow[] {
  const rows = text.split(/\r\n|\r|\n/).flatMap((line, index) => {
    try {
      return line.trim() === '' ? [] : [parseLine(line)];
    } catch (error) {
      throw new Error(`${fileName}:${index + 1}: ${(error as Error).message}`, { cause: error });
    }
  });
  if (rows.length === 0) {
    throw new Error(`${fileName}:1: the file has no postal codes`);
  }
  return rows;
}

export function readPostalFile(filePath: string): PostalRow[] {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath));
  } catch (error) {
    throw new Error(`${filePath}: expected an unzipped UTF-8 text file (${(error as Error).message})`, {
      cause: error,
    });
  }
  return parsePostalFile(filePath, text);
}
