import { getAssetByID } from '@react-native/assets-registry/registry';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { installExpoModule } from './installExpoModule';

export const assetModule = installExpoModule('ExpoAsset', {
  /** Android extracts the resource to the cache; iOS returns the file in the bundle. Its content is its hash. */
  downloadAsync: jest.fn(async (_uri: string, hash: string, type: string) => {
    const file = new File(
      Platform.OS === 'android' ? Paths.cache : Paths.bundle,
      `ExponentAsset-${hash}.${type}`,
    );
    file.write(hash);
    return file.uri;
  }),
});

export function installGeodataAsset(hash: string): void {
  const location = { httpServerLocation: '/assets/geodata', name: 'geodata', type: 'db', scales: [1] };
  jest.mocked(getAssetByID).mockReturnValue({ ...location, hash, fileHashes: [hash] });
}

beforeEach(() => jest.clearAllMocks());
