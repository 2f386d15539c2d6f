import { noticeReworded, type Problem } from '../notices/noticesSlice';
import type { Files } from './model/adapters';

export const MIN_FREE_BYTES = 50 * 1024 * 1024;

export const isStorageFull = async (files: Files, bytesToCome = 0) =>
  (await files.freeBytes()) - bytesToCome < MIN_FREE_BYTES;

export class StorageFullError extends Error {}

export const NOT_SAVED = 'The picture was not saved';

export const STORAGE_FULL: Problem = {
  title: 'Storage full',
  detail: 'Less than 50 MB is free, so nothing was saved. Delete some photos and try again.',
};

/** Storage is no longer full, but the pictures that were refused are still not there. */
export const storageFreed = () =>
  noticeReworded({
    title: STORAGE_FULL.title,
    as: { title: NOT_SAVED, detail: 'Storage was full at the time. There is room again now.' },
  });
