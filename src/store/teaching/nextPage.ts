import type { SkImage } from '@shopify/react-native-skia';
import { freezeToggled, selectConnection } from '../camera/connectionSlice';
import type { Held } from '../lib/Slot';
import { currentLesson } from './lessons';
import { boardDiscarded, selectBoard, selectMarks } from '../marks/marksSlice';
import type { AppThunk } from '../types';
import { capture, earlierStage, holdShownFrame, isPageUnsaved } from '../board/capture';
import { selectLook } from '../board/looks';
import { putAway, showPage } from './pages';

/** Wipes the camera's board at once. If its frame then cannot be saved, it comes back as a page that is up. */
const turnOver =
  (frame: Held<SkImage> | null): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const edits = { marks: selectMarks(getState(), 'live'), look: selectLook(getState(), 'live') };
    const { saved } = selectBoard(getState(), 'live');
    const set = getState().scan.set ?? dispatch(currentLesson());
    const saving = frame && dispatch(capture(frame.again()));
    dispatch(boardDiscarded({ board: 'live' }));
    if (selectConnection(getState()).frozen) {
      dispatch(freezeToggled());
    }
    if (!frame || (await saving)) {
      frame?.release();
      return true;
    }
    const lent = { make: () => frame.value, drop: frame.release, giveBack: frame.release };
    const replacesId = earlierStage(saved, frame.number, edits.marks);
    await dispatch(showPage({ photoId: null, replacesId, set, frame: lent, edits }));
    return false;
  };

/** While the camera is away there is no next page, so this one is only saved, and stays. */
export const nextPage =
  (): AppThunk<Promise<'turned' | 'saved' | 'failed'>> =>
  (dispatch, getState, { pageTurns }) =>
    pageTurns(async () => {
      if (!(await dispatch(putAway()))) {
        return 'failed';
      }
      const unsaved = await dispatch(isPageUnsaved());
      if (selectConnection(getState()).status !== 'connected') {
        return !unsaved || (await dispatch(capture())) ? 'saved' : 'failed';
      }
      const frame = unsaved ? dispatch(holdShownFrame()) : null;
      return (frame || !unsaved) && (await dispatch(turnOver(frame))) ? 'turned' : 'failed';
    });
