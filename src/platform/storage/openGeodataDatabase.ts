import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import type { Directory } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import geodataAssetId from '../../../assets/geodata/geodata.db';
import type { SqliteDatabase } from '../../lib/db/SqliteDatabase';
import { createDrizzleDatabase } from './createDrizzleDatabase';

/** Copies the asset, off the JavaScript thread, on the first launch of each version of the data. */
export async function openGeodataDatabase(): Promise<SqliteDatabase> {
  const asset = Asset.fromModule(geodataAssetId);
  // No backup includes the cache directory. If the OS clears it, the next launch copies the asset again.
  const databaseFile = new File(Paths.cache, 'geodata', `${asset.hash}.db`);
  if (!databaseFile.exists) {
    await installAsset(asset, databaseFile);
  }
  const connection = await openDatabaseAsync(databaseFile.name, {}, databaseFile.parentDirectory.uri);
  await connection.execAsync('PRAGMA query_only = ON');
  return createDrizzleDatabase(connection);
}

async function installAsset(asset: Asset, databaseFile: File): Promise<void> {
  const directory = databaseFile.parentDirectory;
  emptyDirectory(directory);
  const { localUri } = await asset.downloadAsync();
  if (localUri === null) {
    throw new Error(`The asset ${asset.name} has no localUri`);
  }
  // An interrupted copy must not leave a truncated file under the final name.
  const partialFile = new File(directory, 'partial.db');
  const assetFile = new File(localUri);
  // Android has extracted the asset to a cache file, which would stay behind. On iOS it is part of the bundle.
  await (Platform.OS === 'android' ? assetFile.move(partialFile) : assetFile.copy(partialFile));
  partialFile.rename(databaseFile.name);
}

function emptyDirectory(directory: Directory): void {
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
}
