import type * as Library from '@react-native-async-storage/async-storage';

const MAX_BATCH = 999;

function checked(keys: string[]): string[] {
  if (keys.length > MAX_BATCH) {
    throw new Error('too many SQL variables');
  }
  return keys;
}

export const createAsyncStorage: typeof Library.createAsyncStorage = () => {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
    getMany: async keys =>
      Object.fromEntries(checked(keys).map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      checked(Object.keys(entries)).forEach(key => values.set(key, entries[key]!)),
    removeMany: async keys => checked(keys).forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
};
