import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {secureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('reads the value of an entry', async () => {
  getGenericPassword.mockResolvedValue({username: 'session', password: '{}'});

  expect(await secureStorage.getItem('session')).toBe('{}');
});

it('resolves null for a missing entry', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.getItem('session')).toBeNull();
});

it('does not mistake a locked keychain for a missing entry', async () => {
  const error = {code: 'E_AUTH_INTERACTION_NOT_ALLOWED'};
  getGenericPassword.mockRejectedValue(error);

  await expect(secureStorage.getItem('session')).rejects.toBe(error);
});

it('stores an entry for this device only', async () => {
  setGenericPassword.mockResolvedValue({service: 'session'});

  await secureStorage.setItem('session', '{}');

  expect(setGenericPassword).toHaveBeenCalledWith('session', '{}', {
    service: 'session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects if the keychain does not store the entry', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.setItem('session', '{}')).rejects.toThrow(
    'did not store',
  );
});
