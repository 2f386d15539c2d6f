import type * as Native from './keychain';

/** A page has no keychain. It only ever holds the stand-in's tokens. */
export const keychain: typeof Native.keychain = {
  read: async key => localStorage.getItem(`keychain/${key}`),
  write: async (key, secret) => localStorage.setItem(`keychain/${key}`, secret),
  remove: async key => localStorage.removeItem(`keychain/${key}`),
};
