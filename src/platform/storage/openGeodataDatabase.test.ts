import { Directory, File, Paths } from 'expo-file-system';
import { assetModule, installGeodataAsset } from '../../../test/native/asset';
import { describePlatform } from '../../../test/native/runtime';
import { openedDatabasePaths } from '../../../test/native/sqlite';
import { openGeodataDatabase } from './openGeodataDatabase';

const geodataDirectory = new Directory(Paths.cache, 'geodata');

function listGeodataFileNames(): string[] {
  return geodataDirectory.list().map((entry) => entry.name);
}

it('opens a copy of the asset', async () => {
  installGeodataAsset('first');

  await openGeodataDatabase();

  expect(openedDatabasePaths.map((databasePath) => new File(databasePath).textSync())).toEqual(['first']);
});

it('does not copy the asset on a later launch', async () => {
  installGeodataAsset('unchanged');
  await openGeodataDatabase();

  await openGeodataDatabase();

  expect(assetModule.downloadAsync).toHaveBeenCalledTimes(1);
});

it('replaces the copy after an app update', async () => {
  installGeodataAsset('old');
  await openGeodataDatabase();
  installGeodataAsset('new');

  await openGeodataDatabase();

  expect(listGeodataFileNames()).toEqual(['new.db']);
});

it('starts again after an interrupted copy', async () => {
  installGeodataAsset('complete');
  geodataDirectory.create({ idempotent: true });
  new File(geodataDirectory, 'partial.db').write('comp');

  await openGeodataDatabase();

  expect(listGeodataFileNames()).toEqual(['complete.db']);
});

describePlatform('android', () => {
  it('leaves no extracted asset in the cache', async () => {
    installGeodataAsset('extracted');

    await openGeodataDatabase();

    expect(Paths.cache.list().map((entry) => entry.name)).toEqual(['geodata']);
  });
});
