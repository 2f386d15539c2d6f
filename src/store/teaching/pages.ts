import type { SkImage } from '@shopify/react-native-skia';
import { asideChanged, selectConnection } from '../camera/connectionSlice';
import { messageOf } from '../lib/errors';
import type { Offer } from '../lib/Slot';
import { cameraConnected, selectLatestId, selectLesson } from '../library/lessonSlice';
import { albumDeleted, photosDeleted, selectPhoto } from '../library/librarySlice';
import type { Photo } from '../library/model/photo';
import { copyTitle } from '../library/model/titles';
import { selectBoard, selectIsMarking, typingEnded } from '../marks/marksSlice';
import { problemArose } from '../notices/noticesSlice';
import type { Light } from '../paper/model/light';
import { pageSeen } from '../paper/pageSlice';
import type { AppThunk, RootState, StartListening } from '../types';
import { asPage, capture, saveBoard } from '../board/capture';
import { selectIsEdited, selectLook } from '../board/looks';
import type { Edits } from '../board/model/edits';
import {
  pageBroughtUp,
  pagePutAway,
  shownPageChanged,
  type ShownPage,
} from '../board/shownPageSlice';
import { clearBoard, openSource, putOnBoard } from '../board/sources';

const selectShownUnsaved = (state: RootState) =>
  state.shownPage !== null &&
  (state.shownPage.photoId === null || selectIsEdited(state, 'page', state.shownPage.savedLook));

const PEN_POLL_MS = 30;
const PEN_PATIENCE_MS = 3000;

/** A new photo of the page that is up takes the old one's place. False if that failed. */
const saveShownPage =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { slots }) => {
    const { photoId, replacesId, set } = getState().shownPage!;
    const old = selectPhoto(getState(), photoId ?? '');
    const savedLook = selectLook(getState(), 'page');
    const frame = slots.page.hold();
    const details = {
      ...dispatch(asPage(set, () => replacesId)),
      ...(old && { title: copyTitle(old.title), sourceCameraId: old.sourceCameraId }),
      subject: 'shown page',
    };
    const photo = frame && (await dispatch(saveBoard(frame, 'page', details)));
    if (photo) {
      dispatch(shownPageChanged({ photoId: photo.id, replacesId: photo.id, savedLook }));
    }
    return photo !== null;
  };

/** Calls `leave` at a moment when no stroke is under way, and the page that is up is saved. False if none came. */
const onceSaved =
  (leave: () => unknown): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { clock }) => {
    const deadline = clock.elapsed() + PEN_PATIENCE_MS;
    // She may draw on while it is being saved.
    for (;;) {
      dispatch(typingEnded({ board: 'live' }));
      dispatch(typingEnded({ board: 'page' }));
      if (selectIsMarking(getState(), 'page') && clock.elapsed() < deadline) {
        await new Promise<void>(resolve => clock.after(PEN_POLL_MS, resolve));
      } else if (!selectShownUnsaved(getState())) {
        await leave();
        return true;
      } else if (!(await dispatch(saveShownPage()))) {
        return false;
      }
    }
  };

interface Page extends Pick<ShownPage, 'photoId' | 'replacesId' | 'set'> {
  frame: Offer<SkImage>;
  edits: Edits;
  light?: Light;
}

export const showPage =
  ({ frame, edits, light, ...page }: Page): AppThunk<Promise<void>> =>
  async (dispatch, getState, { slots }) => {
    // She has left the camera meanwhile.
    if (!selectConnection(getState()).camera) {
      return frame.drop?.();
    }
    dispatch(pageBroughtUp({ ...page, savedLook: edits.look }));
    dispatch(putOnBoard('page', edits));
    if (light) {
      dispatch(pageSeen({ board: 'page', found: edits.look.corners, light }));
    }
    dispatch(asideChanged(true));
    // Waited for, or a quick save would find the last page's frame under these marks.
    await slots.page.offer(frame);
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

export const putAway = (): AppThunk<Promise<boolean>> => dispatch =>
  dispatch(onceSaved(() => dispatch(dropShownPage())));

/** Saves the page that is up, and goes back to the camera. False if it could not be saved, and stays. */
export const goLive =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, { pageTurns }) =>
    pageTurns(() => dispatch(putAway()));

const open =
  (photo: Photo): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const set = selectLesson(getState());
    const { frame: image, edits } = await openSource(photo, services);
    const { corners } = edits.look;
    // Beforehand, or it would show in the room's light for a moment.
    const lit =
      corners && (await services.survey(image, { corners, placed: true }).catch(() => null));
    const frame = { make: () => image, drop: () => image.dispose() };
    const page = { photoId: photo.id, replacesId: photo.id, set, frame, edits, light: lit?.light };
    if (!(await dispatch(onceSaved(() => dispatch(showPage(page)))))) {
      frame.drop();
    }
  };

/** Shows an earlier page with its marks, after saving the one that is up. */
export const bringUp =
  (tapped: Photo): AppThunk<Promise<void>> =>
  (dispatch, getState, { frames, pageTurns, saves }) =>
    pageTurns(async () => {
      await saves.idle();
      const photo = selectPhoto(getState(), selectLatestId(getState(), tapped.id));
      const { saved } = selectBoard(getState(), 'live');
      const isFrozen = selectConnection(getState()).frozen && saved.picture === frames.shownNumber;
      if (isFrozen && saved.photoId === photo?.id) {
        // That page is on the camera's board, and two boards would make two pages of it.
        await dispatch(putAway());
      } else if (photo && photo.id !== getState().shownPage?.photoId) {
        await dispatch(open(photo)).catch(error => {
          const title = 'The page could not be opened';
          dispatch(
            problemArose({
              code: 'not-opened',
              title,
              detail: messageOf(error),
              subject: photo.id,
            }),
          );
        });
      }
    });

/** Capture, for whichever picture Live View shows. */
export const captureShown =
  (): AppThunk<Promise<unknown>> =>
  (dispatch, getState, { pageTurns }) =>
    getState().shownPage ? pageTurns(() => dispatch(onceSaved(() => {}))) : dispatch(capture());

export function listenToPages(startListening: StartListening): void {
  startListening({
    predicate: (_action, now, before) =>
      !selectConnection(now).camera !== !selectConnection(before).camera,
    effect(_action, { dispatch, getState }) {
      dispatch(selectConnection(getState()).camera ? cameraConnected() : dropShownPage());
    },
  });

  startListening({
    actionCreator: albumDeleted,
    effect({ payload: id }, { dispatch, getState }) {
      if (getState().shownPage?.set?.id === id) {
        dispatch(shownPageChanged({ set: null }));
      }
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
