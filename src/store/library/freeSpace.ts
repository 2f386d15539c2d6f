import { noticeReworded } from '../notices/noticesSlice';
import type { Files } from './model/adapters';

export const MIN_FREE_BYTES = 50 * 1024 * 1024;

/** What is free beyond the reserve. Negative once that has been broken into. */
export const usableBytes = async (files: Files) => (await files.freeBytes()) - MIN_FREE_BYTES;

export const isStorageFull = async (files: Files, bytesToCome = 0) =>
  (await usableBytes(files)) < bytesToCome;

export class StorageFullError extends Error {}

export const NOT_SAVED = { code: 'not-saved', title: 'The picture was not saved' };

export const STORAGE_FULL = {
  code: 'storage-full',
  title: 'Storage full',
  detail: 'Less than 50 MB is free, so nothing was saved. Delete some photos and try again.',
};

/** Storage is no longer full, but the pictures that were refused are still not there. */
export const storageFreed = () =>
  noticeReworded({
    code: STORAGE_FULL.code,
    as: { ...NOT_SAVED, detail: 'Storage was full at the time. There is room again now.' },
  });
