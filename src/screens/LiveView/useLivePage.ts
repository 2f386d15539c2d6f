import { useState } from 'react';
import { cameraLeft, freezeToggled } from '../../store/camera/connectionSlice';
import { pictureTurned, selectOrientation } from '../../store/camera/orientationSlice';
import { capture } from '../../store/gallery/capture';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { boardDiscarded, selectMarks } from '../../store/marks/marksSlice';
import { turnLiveMarks } from '../../store/marks/turnLiveMarks';
import { sameMarks, type Mark } from '../../store/model/marks/mark';
import type { Turn } from '../../store/model/orientation';
import type { Photo } from '../../store/model/photos/photo';

/** Freezing, turning, capturing and leaving, and whether leaving would lose anything. */
export function useLivePage() {
  const dispatch = useAppDispatch();
  const marks = useAppSelector(state => selectMarks(state, 'live'));
  const lost = useAppSelector(state => state.connection.status === 'lost');
  const cameraId = useAppSelector(state => state.connection.camera?.id ?? '');
  const orientation = useAppSelector(selectOrientation);
  const shooting = useAppSelector(state => state.timeLapse.running);
  const [page, setPage] = useState(0);
  const [captured, setCaptured] = useState<{ photo: Photo; page: number; marks: Mark[] }>();
  const [askingToLeave, setAskingToLeave] = useState(false);

  const isCaptured = captured?.page === page && sameMarks(captured.marks, marks);
  const wouldLosePage = (marks.length > 0 || lost) && !isCaptured;

  const leave = () => {
    dispatch(boardDiscarded({ board: 'live' }));
    dispatch(cameraLeft());
  };

  const requestLeave = () => (wouldLosePage || shooting ? setAskingToLeave(true) : leave());

  return {
    lastPhoto: captured?.photo,
    shooting,
    wouldLosePage,
    askingToLeave,
    leave,
    requestLeave,
    stay: () => setAskingToLeave(false),

    toggleFreeze() {
      // With the camera lost, there is no live picture to go back to.
      if (lost) {
        requestLeave();
      } else {
        setPage(page + 1);
        dispatch(freezeToggled());
      }
    },

    turn(turn: Turn) {
      dispatch(turnLiveMarks(turn, orientation));
      dispatch(pictureTurned({ cameraId, turn }));
    },

    async capture() {
      const photo = await dispatch(capture());
      if (photo) {
        setCaptured({ photo, page, marks });
      }
    },
  };
}
