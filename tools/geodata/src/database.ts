import { readFileSync } from 'node:fs';
import path from 'node:path';
import { countries } from 'countries-list';
import type { TCountryCode } from 'countries-list';
import initSqlJs from 'sql.js';
import type { Database, SqlValue } from 'sql.js';
import { encodeDegrees } from '../../../src/lib/geo/geodataFormat';
import { createPostalKey, createSearchKey } from '../../../src/lib/geo/searchKeys';
import { groupBy } from './groupBy';
import { createLabelZoomAssigner, listSearchKeys } from './localities';
import type { Locality } from './localities';
import { calculateCentroid } from './postalCodes';
import type { PostalRow } from './postalFile';
import type { WaterTile } from './waterTiles';

export interface DatabaseContent {
  /** Largest first. */
  localities: Locality[];
  /** One row per code. */
  postalCodes: PostalRow[];
  waterTiles: WaterTile[];
}

type Region = Pick<Locality, 'countryCode' | 'regionName'> & Partial<Pick<Locality, 'regionCode'>>;

function insertRows(database: Database, tableName: string, rows: SqlValue[][]): void {
  const [firstRow] = rows;
  if (firstRow) {
    const statement = database.prepare(`INSERT INTO ${tableName} VALUES (${firstRow.map(() => '?').join()})`);
    rows.forEach((row) => statement.run(row));
    statement.free();
  }
}

/** Each term follows a space, so that the app can match the start of any one. */
function createRegionSearchKey({ countryCode, regionName, regionCode }: Region): string {
  const terms = [
    regionName ?? '',
    regionCode ?? '',
    countries[countryCode as TCountryCode].name,
    countryCode,
  ];
  return terms.map((term) => ` ${createSearchKey(term)}`).join('');
}

/** Chooses the keyboard of the postal code field. */
function detectPostalCodeFormat(rows: PostalRow[] | undefined): 'numeric' | 'alphanumeric' | null {
  if (!rows) {
    return null;
  }
  const isNumeric = rows.every(({ countryCode, code }) => /^\d+$/.test(createPostalKey(countryCode, code)));
  return isNumeric ? 'numeric' : 'alphanumeric';
}

/** Leaves out the countries that have neither a locality nor a postal code. */
function createCountryRows({ localities, postalCodes }: DatabaseContent): SqlValue[][] {
  const postalCodesByCountry = groupBy(postalCodes, ({ countryCode }) => countryCode);
  const positionsByCountry = groupBy([...localities, ...postalCodes], ({ countryCode }) => countryCode);
  return [...positionsByCountry].map(([code, positions]) => {
    const { lat, lon } = calculateCentroid(positions);
    const { name } = countries[code as TCountryCode];
    const postalCodeFormat = detectPostalCodeFormat(postalCodesByCountry.get(code));
    return [code, name, postalCodeFormat, encodeDegrees(lat), encodeDegrees(lon)];
  });
}

/** Equal content gives equal bytes. */
export async function createDatabase(content: DatabaseContent): Promise<Uint8Array> {
  const { localities, postalCodes, waterTiles } = content;
  const database = new (await initSqlJs()).Database();
  database.exec(readFileSync(path.join(__dirname, 'schema.sql'), 'utf8'));
  database.exec('BEGIN');

  const regionIds = new Map<string, number>();
  function getRegionId(region: Region): number {
    const key = `${region.countryCode}.${region.regionName}`;
    const id = regionIds.get(key) ?? regionIds.size + 1;
    if (!regionIds.has(key)) {
      regionIds.set(key, id);
      insertRows(database, 'regions', [
        [id, region.regionName, region.countryCode, createRegionSearchKey(region)],
      ]);
    }
    return id;
  }

  insertRows(database, 'countries', createCountryRows(content));

  const assignLabelZoom = createLabelZoomAssigner();
  insertRows(
    database,
    'localities',
    localities.map((locality, index) => [
      index + 1,
      locality.name,
      getRegionId(locality),
      encodeDegrees(locality.lat),
      encodeDegrees(locality.lon),
      assignLabelZoom(locality),
    ]),
  );
  insertRows(
    database,
    'locality_names',
    localities.flatMap((locality, index) =>
      [...listSearchKeys(locality)].map(([searchKey, isAlias]) => [searchKey, index + 1, Number(isAlias)]),
    ),
  );
  insertRows(
    database,
    'postal_codes',
    postalCodes.map((row) => [
      row.countryCode,
      createPostalKey(row.countryCode, row.code),
      row.code,
      row.name,
      getRegionId(row),
      encodeDegrees(row.lat),
      encodeDegrees(row.lon),
    ]),
  );
  insertRows(
    database,
    'water_tiles',
    waterTiles.map((tile) => [tile.id, tile.rings]),
  );

  database.exec('COMMIT; VACUUM');
  const bytes = database.export();
  database.close();
  return bytes;
}
