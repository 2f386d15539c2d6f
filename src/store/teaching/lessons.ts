import { isAnyOf } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { selectPhotoId } from '../board/selectors';
import { savePage } from '../board/save';
import { until } from '../lib/async';
import { logError } from '../lib/log';
import { parseJson } from '../lib/records';
import {
  albumDeleted,
  libraryOpened,
  selectAlbum,
  selectAlbumPhotos,
  selectIsOpen,
} from '../library/librarySlice';
import { deleteAlbum } from '../library/manage';
import { atMidnight, midnightAfter } from '../library/midnight';
import { newSet, PageSetSchema, type PageSet } from '../library/model/album';
import { putInSet } from '../library/sets';
import type { AppThunk, StartListening } from '../types';
import { lessonBegan, pagesEmptied, selectLesson, selectTeaching } from './teachingSlice';

const KEY = 'lesson';

/** Resolves, once its pages are saved, with how many a set has. One that has none is dropped. */
export const closeSet =
  ({ id }: PageSet): AppThunk<Promise<number>> =>
  async (dispatch, getState, { saves }) => {
    await saves.idle();
    const { length } = selectAlbumPhotos(getState(), id);
    if (length === 0 && selectIsOpen(getState()) && selectAlbum(getState(), id)) {
      await dispatch(deleteAlbum(id, false));
    }
    return length;
  };

/** Resolves with how many pages it made. */
export const closeLesson =
  (set: PageSet): AppThunk<Promise<number>> =>
  async (dispatch, _getState, { records }) => {
    dispatch(pagesEmptied());
    await records.removeMany([KEY]).catch(logError);
    return dispatch(closeSet(set));
  };

/** The photo on the screen is its first page. Rejects on failure, so that the dialog can keep what was typed. */
export const beginLesson =
  (title: string): AppThunk<Promise<void>> =>
  (dispatch, getState, { clock, pageTurns, records, saves }) =>
    pageTurns(async () => {
      const { showing } = selectTeaching(getState());
      if (!(await dispatch(savePage(showing)))) {
        throw new Error('The page on the screen could not be saved.');
      }
      await saves.idle();
      const shownId = selectPhotoId(getState(), showing);
      const set = newSet(title, clock.now());
      await dispatch(putInSet(set, shownId ? [shownId] : []));
      await records.setItem(KEY, JSON.stringify(set));
      dispatch(lessonBegan(set));
    });

/** The lesson that a capture goes to now. Yesterday's is ended. */
export const currentLesson =
  (): AppThunk<PageSet | null> =>
  (dispatch, getState, { clock }) => {
    const set = selectLesson(getState());
    if (set && clock.now() >= midnightAfter(set.createdAt)) {
      void dispatch(closeLesson(set));
    }
    return selectLesson(getState());
  };

export const recallLesson =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { records }) => {
    const set = parseJson((await records.getItem(KEY).catch(logError)) ?? null);
    if (v.is(PageSetSchema, set)) {
      dispatch(lessonBegan(set));
    }
  };

export function listenToLessons(startListening: StartListening): void {
  startListening({
    actionCreator: lessonBegan,
    async effect({ payload: set }, { dispatch, extra, signal, ...listener }) {
      listener.cancelActiveListeners();
      while (!signal.aborted && dispatch(currentLesson())) {
        await until(fire => atMidnight(extra, set.createdAt, fire), signal);
      }
    },
  });

  // The next capture would bring a deleted album back.
  startListening({
    matcher: isAnyOf(albumDeleted, libraryOpened),
    async effect(_action, { dispatch, getState }) {
      const set = selectLesson(getState());
      if (set && !selectAlbum(getState(), set.id)) {
        await dispatch(closeLesson(set));
      }
    },
  });
}
