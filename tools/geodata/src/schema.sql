-- src/lib/geo/geodataSchema.ts declares the same tables for the app.

-- With the default of 4096, the tiles leave 1 MB of their pages unused.
PRAGMA page_size = 1024;

CREATE TABLE countries (
  code TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  postal_code_format TEXT,
  lat INTEGER NOT NULL,
  lon INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE regions (
  id INTEGER PRIMARY KEY,
  name TEXT,
  country_code TEXT NOT NULL,
  search_key TEXT NOT NULL
);

CREATE TABLE localities (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL,
  region_id INTEGER NOT NULL,
  lat INTEGER NOT NULL,
  lon INTEGER NOT NULL,
  label_zoom INTEGER NOT NULL
);

CREATE INDEX localities_by_position ON localities (label_zoom, lat, lon);

CREATE TABLE locality_names (
  search_key TEXT NOT NULL,
  locality_id INTEGER NOT NULL,
  is_alias INTEGER NOT NULL,
  PRIMARY KEY (search_key, locality_id)
) WITHOUT ROWID;

CREATE TABLE postal_codes (
  country_code TEXT NOT NULL,
  search_key TEXT NOT NULL,
  code TEXT NOT NULL,
  name TEXT NOT NULL,
  region_id INTEGER NOT NULL,
  lat INTEGER NOT NULL,
  lon INTEGER NOT NULL,
  PRIMARY KEY (country_code, search_key)
) WITHOUT ROWID;

CREATE TABLE water_tiles (
  id INTEGER PRIMARY KEY,
  rings BLOB NOT NULL
);
