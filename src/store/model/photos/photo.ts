import { v7 } from 'uuid';
import type { Size } from '../geometry';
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
  annotated: boolean;
  sizeBytes: number;
}

export type PhotoFacts = Pick<
  Photo,
  'width' | 'height' | 'sizeBytes' | 'annotated' | 'sourceCameraId'
>;

/**
 * A version 7 UUID begins with its time, so a file that loses its record still has its date.
 * Hermes has no `crypto`, and the id guards no secret.
 */
export const newPhotoId = (time: number) =>
  v7({ msecs: time, random: Uint8Array.from({ length: 16 }, () => Math.random() * 256) });

export function timeOfPhotoId(id: string): number | null {
  const [, high, low] = /^([0-9a-f]{8})-([0-9a-f]{4})-7/.exec(id) ?? [];
  return high && low ? parseInt(high + low, 16) : null;
}

export const describePhoto = (id: string, time: number, facts: PhotoFacts): Photo => ({
  id,
  fileUri: `${PHOTO_FOLDER}/${id}.jpg`,
  thumbUri: `${THUMBNAIL_FOLDER}/${id}.jpg`,
  createdAt: new Date(time).toISOString(),
  title: defaultTitle(time),
  ...facts,
});

export const newestFirst = (a: Photo, b: Photo) =>
  a.createdAt > b.createdAt || (a.createdAt === b.createdAt && a.id > b.id) ? -1 : 1;

const FIELD_TYPES = Object.entries({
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

export const isPhoto = (value: unknown): value is Photo =>
  FIELD_TYPES.every(([name, type]) => typeof (value as Record<string, unknown>)?.[name] === type);
