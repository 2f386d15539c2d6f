import type { Keychain } from '../lib/keychain';

/** A page has no keychain, so the preview's secrets are only kept apart from its records. */
export const keychain: Keychain = {
  read: async key => localStorage.getItem(`keychain/${key}`),
  write: async (key, secret) => localStorage.setItem(`keychain/${key}`, secret),
  remove: async key => localStorage.removeItem(`keychain/${key}`),
};
