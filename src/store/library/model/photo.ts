import type { Size } from '../../lib/geometry';
import { hasFields } from '../../lib/records';
import { defaultTitle } from './titles';

export const PHOTO_FOLDER = 'photos';
export const THUMBNAIL_FOLDER = 'thumbnails';

export interface Photo extends Size {
  id: string;
  /** Relative to the app's folder, as is `thumbUri`. */
  fileUri: string;
  thumbUri: string;
  createdAt: string;
  title: string;
  sourceCameraId?: string;
  /** Stays when the album is deleted and its photos are kept. */
  albumId?: string;
  /** From 1. */
  sequenceIndex?: number;
  annotated: boolean;
  sizeBytes: number;
}

/** What is known of a photo before its picture is saved. */
export type PhotoLabel = Omit<Photo, keyof Size | 'sizeBytes' | 'annotated'>;

export interface FlatPicture extends Size {
  jpeg: Uint8Array;
  thumbnail: Uint8Array;
}

export const picturePath = (id: string) => `${PHOTO_FOLDER}/${id}.jpg`;

export const labelPhoto = (id: string, time: number): PhotoLabel => ({
  id,
  fileUri: picturePath(id),
  thumbUri: `${THUMBNAIL_FOLDER}/${id}.jpg`,
  createdAt: new Date(time).toISOString(),
  title: defaultTitle(time),
});

type Dated = Pick<Photo, 'id' | 'createdAt'>;

export const newestFirst = (a: Dated, b: Dated) =>
  a.createdAt > b.createdAt || (a.createdAt === b.createdAt && a.id > b.id) ? -1 : 1;

/** A list that is newest first, with `item` added or replaced. A new item is found a place at once. */
export function withItem<T extends Dated>(items: T[], item: T): T[] {
  const found = items.findIndex(other => newestFirst(other, item) > 0);
  const at = found < 0 ? items.length : found;
  return items.slice(0, at).concat(item, items.slice(items[at]?.id === item.id ? at + 1 : at));
}

/** As `withItem`, for many. */
export function withItems<T extends Dated>(items: T[], others: T[]): T[] {
  const ids = new Set(others.map(({ id }) => id));
  return ids.size === 0
    ? items
    : others.concat(items.filter(({ id }) => !ids.has(id))).sort(newestFirst);
}

export const isPhoto = hasFields<Photo>({
  id: 'string',
  fileUri: 'string',
  thumbUri: 'string',
  createdAt: 'string',
  title: 'string',
  width: 'number',
  height: 'number',
  sizeBytes: 'number',
  annotated: 'boolean',
});
