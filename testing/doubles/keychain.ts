import type * as Library from 'react-native-keychain';

export const secrets = new Map<string | undefined, Library.UserCredentials>();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export const setGenericPassword: typeof Library.setGenericPassword = async (
  username,
  password,
  options,
) => {
  const result = { service: options?.service ?? '', storage: 'keychain' as Library.STORAGE_TYPE };
  secrets.set(options?.service, { ...result, username, password });
  return result;
};

export const getGenericPassword: typeof Library.getGenericPassword = async options =>
  secrets.get(options?.service) ?? false;

export const resetGenericPassword: typeof Library.resetGenericPassword = async options =>
  secrets.delete(options?.service);
