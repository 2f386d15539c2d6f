import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const serviceFor = (key: string) => ({ service: `com.doccam.capture.${key}` });

export const keychain = {
  async read(key: string): Promise<string | null> {
    const found = await getGenericPassword(serviceFor(key));
    return found ? found.password : null;
  },

  async write(key: string, secret: string): Promise<void> {
    // Not in backups, which a school restores onto other tablets.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword(key, secret, { ...serviceFor(key), accessible }))) {
      throw new Error('The keychain would not store the sign-in.');
    }
  },

  async remove(key: string): Promise<void> {
    await resetGenericPassword(serviceFor(key));
  },
};
