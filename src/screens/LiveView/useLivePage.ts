import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { cameraLeft, freezeToggled } from '../../store/camera/connectionSlice';
import { isPageUnsaved } from '../../store/board/capture';
import { nextPage } from '../../store/teaching/nextPage';
import { captureShown, dropShownPage, goLive } from '../../store/teaching/pages';
import { finishScan, startScan } from '../../store/scan/scan';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { BoardName } from '../../store/lib/boards';
import { boardDiscarded } from '../../store/marks/marksSlice';

export interface Question {
  before: 'leaving' | 'unfreezing' | 'going-live';
  /** The page would be lost. If not, the question is about the time lapse. */
  unsaved: boolean;
}

/** Freezing, capturing, scanning and leaving, with a question first where that would lose anything. */
export function useLivePage() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const status = useAppSelector(state => state.connection.status);
  const frozen = useAppSelector(state => state.connection.frozen);
  const shooting = useAppSelector(state => state.timeLapse.running);
  const scanId = useAppSelector(state => state.scan.set?.id);
  const board: BoardName = useAppSelector(state => (state.shownPage ? 'page' : 'live'));
  const [question, setQuestion] = useState<Question | null>(null);

  const goAhead = (step: Question['before']) =>
    dispatch((_dispatch, getState) => {
      const { connection } = getState();
      setQuestion(null);
      if (step === 'going-live') {
        dispatch(dropShownPage());
      } else if (step === 'leaving' || connection.status === 'lost') {
        // With the camera lost, there is no live picture to go back to.
        dispatch(boardDiscarded({ board: 'live' }));
        dispatch(cameraLeft());
      } else if (connection.frozen) {
        dispatch(freezeToggled());
      }
    });

  /** Captures under way are waited for, and by then the teacher may have gone on to something else. */
  const request = (before: Question['before']) =>
    dispatch(async (_dispatch, getState) => {
      const stuck = !(await dispatch(goLive()));
      const unsaved = stuck || (await dispatch(isPageUnsaved()));
      if (!navigation.isFocused()) {
        return;
      }
      if (unsaved || (before === 'leaving' && getState().timeLapse.running)) {
        setQuestion({ before, unsaved });
      } else {
        goAhead(before);
      }
    });

  return {
    frozen,
    board,
    shooting,
    scanId,
    question,
    goAhead,
    requestLeave: () => request('leaving'),
    stay: () => setQuestion(null),

    toggleFreeze() {
      // While the camera is away, the frozen page may be the last there is of it.
      if (frozen && status !== 'connected') {
        void request(status === 'lost' ? 'leaving' : 'unfreezing');
      } else {
        dispatch(freezeToggled());
      }
    },

    async toggleScan() {
      const albumId = scanId
        ? await dispatch(finishScan())
        : (await dispatch(goLive())) && dispatch(startScan());
      if (albumId && navigation.isFocused()) {
        navigation.navigate('Album', { albumId });
      }
    },

    async goLive() {
      if (!(await dispatch(goLive()))) {
        setQuestion({ before: 'going-live', unsaved: true });
      }
    },

    capture: () => dispatch(captureShown()),
    nextPage: async () => (await dispatch(nextPage())) === 'turned',
  };
}
