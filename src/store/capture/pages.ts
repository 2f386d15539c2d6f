import type { SkImage } from '@shopify/react-native-skia';
import { asideChanged, freezeToggled, selectConnection } from '../camera/connectionSlice';
import { messageOf } from '../lib/errors';
import { cameraConnected } from '../library/lessonSlice';
import { photosDeleted, selectPhoto } from '../library/librarySlice';
import type { Photo } from '../library/model/photo';
import { copyTitle } from '../library/model/titles';
import { boardDiscarded, selectMarks, typingEnded } from '../marks/marksSlice';
import { problemArose } from '../notices/noticesSlice';
import type { LitPage } from '../page/model/survey';
import { pageSeen } from '../page/pageSlice';
import type { AppThunk, RootState, StartListening } from '../types';
import { asPage, capture, holdShownFrame, isPageUnsaved, saveBoard } from './capture';
import { selectIsEdited, selectLook } from './looks';
import type { Edits } from './model/edits';
import { pageBroughtUp, pagePutAway, shownPageChanged } from './shownPageSlice';
import { clearBoard, openSource, putOnBoard } from './sources';

const selectShownUnsaved = (state: RootState) =>
  state.shownPage !== null &&
  (state.shownPage.photoId === null || selectIsEdited(state, 'page', state.shownPage.savedLook));

/** A new photo of the page that is up takes the old one's place. False if that failed. */
const saveShownPage =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { slots }) => {
    const old = selectPhoto(getState(), getState().shownPage?.photoId ?? '');
    const savedLook = selectLook(getState(), 'page');
    const frame = slots.page.hold();
    const details = {
      ...dispatch(asPage(() => old?.id)),
      ...(old && { title: copyTitle(old.title), sourceCameraId: old.sourceCameraId }),
      subject: 'shown page',
    };
    const photo = frame && (await dispatch(saveBoard(frame, 'page', details)));
    if (photo) {
      dispatch(shownPageChanged({ photoId: photo.id, savedLook }));
    }
    return photo !== null;
  };

/** Calls `leave` at a moment when the page that is up has nothing unsaved. False if none came. */
const onceSaved =
  (leave: () => unknown): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    dispatch(typingEnded({ board: 'live' }));
    dispatch(typingEnded({ board: 'page' }));
    // She may draw on while it is being saved.
    while (selectShownUnsaved(getState())) {
      if (!(await dispatch(saveShownPage()))) {
        return false;
      }
    }
    await leave();
    return true;
  };

const show =
  (photoId: string | null, frame: SkImage, edits: Edits, page?: LitPage | null): AppThunk<Promise<void>> =>
  async (dispatch, getState, { slots }) => {
    // She has left the camera meanwhile.
    if (!selectConnection(getState()).camera) {
      return frame.dispose();
    }
    dispatch(pageBroughtUp({ photoId, savedLook: edits.look }));
    dispatch(putOnBoard('page', edits));
    if (page) {
      dispatch(pageSeen({ board: 'page', found: edits.look.corners, light: page.light }));
    }
    dispatch(asideChanged(true));
    // Waited for, or a quick save would find the last page's frame under these marks.
    await slots.page.offer({ make: () => frame, drop: () => frame.dispose() });
  };

/** Back to the camera's picture, whatever is unsaved. */
export const dropShownPage =
  (): AppThunk =>
  (dispatch, getState, { slots }) => {
    if (getState().shownPage) {
      dispatch(pagePutAway());
      dispatch(clearBoard('page'));
      dispatch(asideChanged(false));
      slots.page.clear();
    }
  };

/** Shows an earlier page with its marks, after saving the one that is up. */
export const bringUp =
  (photo: Photo): AppThunk<Promise<void>> =>
  (dispatch, getState, services) =>
    services.pageTurns(async () => {
      if (getState().shownPage?.photoId === photo.id) {
        return;
      }
      try {
        const { frame, edits } = await openSource(photo, services);
        const { corners } = edits.look;
        // Beforehand, or it would show in the room's light for a moment.
        const page =
          corners && (await services.survey(frame, { corners, placed: true }).catch(() => null));
        if (!(await dispatch(onceSaved(() => dispatch(show(photo.id, frame, edits, page)))))) {
          frame.dispose();
        }
      } catch (error) {
        const title = 'The page could not be opened';
        dispatch(problemArose({ title, detail: messageOf(error), subject: photo.id }));
      }
    });

/** Saves the page that is up, and goes back to the camera. False if it could not be saved, and stays. */
export const goLive =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, { pageTurns }) =>
    pageTurns(() => dispatch(onceSaved(() => dispatch(dropShownPage()))));

/** Capture, for whichever picture Live View shows. */
export const captureShown =
  (): AppThunk<Promise<unknown>> =>
  (dispatch, getState, { pageTurns }) =>
    getState().shownPage ? pageTurns(() => dispatch(onceSaved(() => {}))) : dispatch(capture());

/** The view is live again at once. If the save then fails, the page comes back, with its ink. */
export const nextPage =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { pageTurns }) =>
    pageTurns(async () => {
      if (!(await dispatch(onceSaved(() => dispatch(dropShownPage()))))) {
        return;
      }
      const unsaved = await dispatch(isPageUnsaved());
      const frame = unsaved ? dispatch(holdShownFrame()) : null;
      if (unsaved && !frame) {
        return;
      }
      const edits = {
        marks: selectMarks(getState(), 'live'),
        look: selectLook(getState(), 'live'),
      };
      const saving = frame && dispatch(capture(frame.again()));
      dispatch(boardDiscarded({ board: 'live' }));
      if (selectConnection(getState()).frozen) {
        dispatch(freezeToggled());
      }
      if (frame && !(await saving)) {
        await dispatch(show(null, frame.value.makeNonTextureImage()!, edits));
      }
      frame?.release();
    });

export function listenToPages(startListening: StartListening): void {
  startListening({
    predicate: (_action, now, before) =>
      !selectConnection(now).camera !== !selectConnection(before).camera,
    effect(_action, { dispatch, getState }) {
      dispatch(selectConnection(getState()).camera ? cameraConnected() : dropShownPage());
    },
  });

  startListening({
    actionCreator: photosDeleted,
    effect({ payload: ids }, { dispatch, getState }) {
      if (ids.includes(getState().shownPage?.photoId ?? '')) {
        const keep = selectShownUnsaved(getState());
        dispatch(keep ? shownPageChanged({ photoId: null }) : dropShownPage());
      }
    },
  });
}
