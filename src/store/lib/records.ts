import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

export type Records = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'
>;

/** SQLite, under AsyncStorage, takes at most 999 keys in a statement. */
export const BATCH_SIZE = 500;

export function batchesOf<T>(items: T[], size = BATCH_SIZE): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, i) =>
    items.slice(i * size, (i + 1) * size),
  );
}

/** Undefined if there is no text, or it is not JSON. */
export function parseJson(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** Records of one kind, a key each. A write or a removal is atomic for each of its batches. */
export class Table<T extends { id: string }> {
  constructor(
    readonly prefix: string,
    private readonly schema: v.GenericSchema<T>,
  ) {}

  ownKeys(allKeys: readonly string[]): string[] {
    return allKeys.filter(key => key.startsWith(this.prefix));
  }

  /** Those that fit the schema, of all or of the given keys. Fields that it does not name are kept. */
  async read(records: Records, keys?: readonly string[]): Promise<T[]> {
    const found: T[] = [];
    for (const batch of batchesOf(this.ownKeys(keys ?? (await records.getAllKeys())))) {
      const texts = await records.getMany(batch);
      for (const key of batch) {
        const value = parseJson(texts[key]);
        if (v.is(this.schema, value)) {
          found.push(value);
        }
      }
    }
    return found;
  }

  findAll(records: Records, ids: string[]): Promise<T[]> {
    return this.read(
      records,
      ids.map(id => this.prefix + id),
    );
  }

  async find(records: Records, id: string): Promise<T | undefined> {
    return (await this.findAll(records, [id]))[0];
  }

  async write(records: Records, items: T[]): Promise<void> {
    for (const batch of batchesOf(items)) {
      await records.setMany(
        Object.fromEntries(batch.map(item => [this.prefix + item.id, JSON.stringify(item)])),
      );
    }
  }

  async remove(records: Records, items: Pick<T, 'id'>[]): Promise<void> {
    for (const batch of batchesOf(items)) {
      await records.removeMany(batch.map(item => this.prefix + item.id));
    }
  }
}
