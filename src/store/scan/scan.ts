import { selectConnection } from '../camera/connectionSlice';
import { albumDeleted, selectAlbum, selectAlbumPhotos } from '../library/librarySlice';
import { deleteAlbum, deletePhotos } from '../library/manage';
import { newSet } from '../library/model/album';
import type { Photo } from '../library/model/photo';
import { scanTitle } from '../library/model/titles';
import { typingEnded } from '../marks/marksSlice';
import { cleanSwitched } from '../paper/pageSlice';
import type { AppThunk, RootState, StartListening } from '../types';
import { scanEnded, scanStarted } from './scanSlice';

export const startScan =
  (): AppThunk =>
  (dispatch, getState, { clock, scanner }) => {
    if (!getState().scan.set) {
      scanner.startOver();
      dispatch(typingEnded({ board: 'live' }));
      dispatch(scanStarted(newSet(scanTitle(clock.now()), clock.now())));
      dispatch(cleanSwitched({ board: 'live', clean: true }));
    }
  };

/** What Retake would delete: nothing after a sheet that failed, which the teacher would mean. */
export function selectLastTake(state: RootState): Photo | undefined {
  const { set, takenIds, dropped } = state.scan;
  const pages = set && dropped !== 'failed' ? selectAlbumPhotos(state, set.id) : [];
  const byId = new Map(pages.map(page => [page.id, page]));
  return byId.get(takenIds.filter(id => byId.has(id)).at(-1) ?? '');
}

export const retake =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { saves, scanner }) => {
    await saves.idle();
    const last = selectLastTake(getState());
    if (last) {
      scanner.drop('retaken', dispatch);
      await dispatch(deletePhotos([last]));
    }
  };

/** Resolves, once its pages are saved, with the set's id. A set that has no page is dropped. */
export const finishScan =
  (): AppThunk<Promise<string | null>> =>
  async (dispatch, getState, { saves }) => {
    const { set } = getState().scan;
    dispatch(scanEnded());
    await saves.idle();
    if (set && selectAlbumPhotos(getState(), set.id).length > 0) {
      return set.id;
    }
    if (set && selectAlbum(getState(), set.id)) {
      await dispatch(deleteAlbum(set.id, false));
    }
    return null;
  };

export function listenToScan(startListening: StartListening): void {
  startListening({
    predicate: (_action, now, before) =>
      !selectConnection(now).camera && selectConnection(before).camera !== null,
    async effect(_action, { dispatch }) {
      await dispatch(finishScan());
    },
  });

  // Gallery can be opened during a scan, and the next page would bring a deleted set back.
  startListening({
    actionCreator: albumDeleted,
    effect({ payload: id }, { dispatch, getState }) {
      if (getState().scan.set?.id === id) {
        dispatch(scanEnded());
      }
    },
  });
}
