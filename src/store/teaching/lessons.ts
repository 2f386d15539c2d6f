import { isAnyOf } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { until } from '../lib/async';
import { logError } from '../lib/log';
import { parseJson } from '../lib/records';
import type { AppThunk, StartListening } from '../types';
import { lessonBegan, lessonEnded, selectLesson } from '../library/lessonSlice';
import { albumDeleted, libraryOpened, selectAlbum } from '../library/librarySlice';
import { deleteAlbum } from '../library/manage';
import { atMidnight, midnightAfter } from '../library/midnight';
import { isSet, newSet, PageSetSchema, type PageSet } from '../library/model/album';
import { putInSet } from '../library/sets';

const KEY = 'lesson';

/** Its album stays, unless it is empty. */
export const endLesson =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { records, saves }) => {
    const set = selectLesson(getState());
    dispatch(lessonEnded());
    await records.removeMany([KEY]).catch(logError);
    await saves.idle();
    const album = selectAlbum(getState(), set?.id);
    if (album && isSet(album) && album.photoIds.length === 0) {
      await dispatch(deleteAlbum(album.id, false));
    }
  };

/** Rejects on failure, so that the dialog can keep what was typed. */
export const beginLesson =
  (title: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { clock, records }) => {
    const set = newSet(title, clock.now());
    await dispatch(putInSet(set, []));
    await records.setItem(KEY, JSON.stringify(set));
    dispatch(lessonBegan(set));
  };

/** The lesson that a capture goes to now. Yesterday's is ended. */
export const currentLesson =
  (): AppThunk<PageSet | null> =>
  (dispatch, getState, { clock }) => {
    const set = selectLesson(getState());
    if (set && clock.now() >= midnightAfter(set.createdAt)) {
      void dispatch(endLesson());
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
        await dispatch(endLesson());
      }
    },
  });
}
