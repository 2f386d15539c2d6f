import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../lib/keychain';

const serviceFor = (key: string) => ({ service: `com.doccam.capture.${key}` });

export const keychain: Keychain = {
  async read(key) {
    const found = await getGenericPassword(serviceFor(key));
    return found ? found.password : null;
  },

  async write(key, secret) {
    // Not in backups, which a school restores onto other tablets.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword(key, secret, { ...serviceFor(key), accessible }))) {
      throw new Error('The keychain refused to store it.');
    }
  },

  async remove(key) {
    await resetGenericPassword(serviceFor(key));
  },
};
