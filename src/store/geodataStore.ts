import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { SqliteDatabase } from '../lib/db/SqliteDatabase';
import { Geodata } from '../lib/geo/Geodata';
import type { ErrorReporter } from '../lib/system/ErrorReporter';

export interface GeodataState {
  geodata: Geodata | null;
  /** Opens the asset, unless it is open or opening. After a failure, the next call tries again. */
  openGeodata: () => void;
}

/** The asset opens on first use, so it delays neither the first screen nor a background launch. */
export function createGeodataStore(
  openDatabase: () => Promise<SqliteDatabase>,
  errors: ErrorReporter,
): StoreApi<GeodataState> {
  let isRequested = false;
  return createStore<GeodataState>((setState) => ({
    geodata: null,
    openGeodata: () => {
      if (isRequested) {
        return;
      }
      isRequested = true;
      openDatabase()
        .then((database) => setState({ geodata: new Geodata(database) }))
        .catch((error: unknown) => {
          isRequested = false;
          errors.reportStorageFailure('open geodata', error);
        });
    },
  }));
}
