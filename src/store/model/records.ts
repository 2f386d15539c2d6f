import type { Records } from './adapters';

const FORMAT_KEY = 'format';
const FORMAT_VERSION = 1;

/** SQLite, under AsyncStorage, takes at most 999 keys in a statement. */
const BATCH_SIZE = 500;

export function batchesOf<T>(items: T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, i) =>
    items.slice(i * BATCH_SIZE, (i + 1) * BATCH_SIZE),
  );
}

function parseJson(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** Every readable record whose key starts with `prefix`. */
export async function readRecords<T>(
  records: Records,
  prefix: string,
  isValid: (value: unknown) => value is T,
): Promise<T[]> {
  const keys = (await records.getAllKeys()).filter(key => key.startsWith(prefix));
  const found: T[] = [];
  for (const batch of batchesOf(keys)) {
    const texts = await records.getMany(batch);
    found.push(...batch.map(key => parseJson(texts[key])).filter(isValid));
  }
  return found;
}

/** Stamps a new store with the format's version, and refuses one from a later release. */
export async function claimFormat(records: Records): Promise<void> {
  const version = Number(await records.getItem(FORMAT_KEY));
  if (version > FORMAT_VERSION) {
    throw new Error('The photos were saved by a newer version of DocCam. Update the app.');
  }
  if (version !== FORMAT_VERSION) {
    await records.setItem(FORMAT_KEY, String(FORMAT_VERSION));
  }
}
