import { blob, customType, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { COORDINATE_SCALE } from './geodataFormat';

// These tables are created by tools/geodata/src/schema.sql.

const degrees = customType<{ data: number; driverData: number }>({
  dataType: () => 'integer',
  fromDriver: (value) => value / COORDINATE_SCALE,
});

export const countries = sqliteTable('countries', {
  code: text('code').primaryKey(),
  name: text('name').notNull(),
  postalCodeFormat: text('postal_code_format', { enum: ['numeric', 'alphanumeric'] }),
  lat: degrees('lat').notNull(),
  lon: degrees('lon').notNull(),
});

export const regions = sqliteTable('regions', {
  id: integer('id').primaryKey(),
  name: text('name'),
  countryCode: text('country_code').notNull(),
  searchKey: text('search_key').notNull(),
});

export const localities = sqliteTable('localities', {
  /** The rank by population, so ascending order is largest first. */
  id: integer('id').primaryKey(),
  name: text('name').notNull(),
  regionId: integer('region_id').notNull(),
  lat: degrees('lat').notNull(),
  lon: degrees('lon').notNull(),
  labelZoom: integer('label_zoom').notNull(),
});

export const localityNames = sqliteTable('locality_names', {
  searchKey: text('search_key').notNull(),
  localityId: integer('locality_id').notNull(),
  isAlias: integer('is_alias', { mode: 'boolean' }).notNull(),
});

export const postalCodes = sqliteTable('postal_codes', {
  countryCode: text('country_code').notNull(),
  searchKey: text('search_key').notNull(),
  code: text('code').notNull(),
  name: text('name').notNull(),
  regionId: integer('region_id').notNull(),
  lat: degrees('lat').notNull(),
  lon: degrees('lon').notNull(),
});

export const waterTiles = sqliteTable('water_tiles', {
  id: integer('id').primaryKey(),
  rings: blob('rings').notNull(),
});
