import { secureStoreModule } from '../../../test/native/device';
import { nativeSecureStorage } from './nativeSecureStorage';

it('stores an item for this device only, readable after the first unlock', async () => {
  await nativeSecureStorage.setItem('issuerSession', 'secret');

  expect(secureStoreModule.setValueWithKeyAsync).toHaveBeenCalledWith('secret', 'issuerSession', {
    keychainAccessible: secureStoreModule.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('returns an item until it is removed', async () => {
  await nativeSecureStorage.setItem('issuerSession', 'secret');
  expect(await nativeSecureStorage.getItem('issuerSession')).toBe('secret');

  await nativeSecureStorage.removeItem('issuerSession');

  expect(await nativeSecureStorage.getItem('issuerSession')).toBeNull();
});
