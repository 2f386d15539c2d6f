// Changes of what Live View shows. They take turns, and each first saves the page that is up.
import type { Target } from '../board/model/board';
import { closeBoard, copyTarget, putOnBoard, readPhoto, type Ready } from '../board/open';
import { finishMarking, onceSaved, saveBoard } from '../board/save';
import { selectBoard, selectEdits, selectPhotoId } from '../board/selectors';
import { selectConnection } from '../camera/connectionSlice';
import { messageOf } from '../lib/errors';
import { selectIsPage, selectPhoto } from '../library/librarySlice';
import { problemArose } from '../notices/noticesSlice';
import type { AppThunk } from '../types';
import { boardShown, selectTeaching } from './teachingSlice';

/** Back to the camera's picture, whatever is unsaved. */
export const dropPage = (): AppThunk => dispatch => {
  dispatch(boardShown('live'));
  dispatch(closeBoard('page'));
};

/** False if the page that is up could not be saved, and stays. */
export const putAway = (): AppThunk<Promise<boolean>> => async (dispatch, getState) =>
  selectTeaching(getState()).showing === 'live' ||
  dispatch(onceSaved('page', () => dispatch(dropPage())));

export const goLive =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, { pageTurns }) =>
    pageTurns(() => dispatch(putAway()));

const show =
  (ready: Ready): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const put = () => {
      // She may have left the camera, or deleted it, while it was being read.
      const isGone = ready.savedAs && !selectPhoto(getState(), ready.savedAs);
      if (isGone || !selectConnection(getState()).camera) {
        return ready.release();
      }
      dispatch(finishMarking('live'));
      dispatch(putOnBoard('page', ready));
      dispatch(boardShown('page'));
    };
    if (!(await dispatch(onceSaved('page', put)))) {
      ready.release();
    }
  };

/** Shows an earlier page with its marks. A loose photo is copied at its first change. */
export const bringUp =
  (id: string): AppThunk<Promise<void>> =>
  (dispatch, getState, { pageTurns, saves }) =>
    pageTurns(async () => {
      await saves.idle();
      const { pages } = selectTeaching(getState());
      const inPlace =
        selectIsPage(getState(), id) || (pages.kind === 'loose' && pages.copyIds.includes(id));
      if (id === selectPhotoId(getState(), 'live')) {
        await dispatch(putAway());
      } else if (id !== selectPhotoId(getState(), 'page')) {
        const ready = await dispatch(readPhoto(id, inPlace));
        const page = ready.page ?? { ...dispatch(copyTarget(ready.photo)), set: null };
        await dispatch(show({ ...ready, page }));
      }
    }).catch(error => {
      const title = 'The page could not be opened';
      dispatch(problemArose({ code: 'not-opened', title, detail: messageOf(error), subject: id }));
    });

/**
 * Begins to save the camera's board, so that it can move on at once. The function that this returns
 * is to be called in a turn, and resolves with whether it was saved. If not, it is now the page that is up.
 */
export const saveBehind =
  (page: Target): AppThunk<() => Promise<boolean>> =>
  (dispatch, getState, { frames }) => {
    const frame = frames.hold();
    const edits = selectEdits(getState(), 'live');
    const saving = dispatch(saveBoard('live', page));
    return async () => {
      const isSaved = (await saving) !== null;
      if (frame && !isSaved) {
        const { value: image, release } = frame;
        // Under the camera's Cover, if that is on.
        const { sourceId } = selectBoard(getState(), 'live');
        await dispatch(show({ image, release, edits, page, sourceId, savedAs: null }));
      } else {
        frame?.release();
      }
      return isSaved;
    };
  };
