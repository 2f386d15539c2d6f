import { useState } from 'react';
import { cameraLeft, freezeToggled } from '../../store/camera/connectionSlice';
import { capture } from '../../store/gallery/capture';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { boardDiscarded, selectMarks } from '../../store/marks/marksSlice';
import { sameMarks, type Mark } from '../../store/model/marks/mark';
import type { Photo } from '../../store/model/photos/photo';

/** Freezing, capturing and leaving, and whether leaving would lose anything. */
export function useLivePage() {
  const dispatch = useAppDispatch();
  const marks = useAppSelector(state => selectMarks(state, 'live'));
  const lost = useAppSelector(state => state.connection.status === 'lost');
  const [page, setPage] = useState(0);
  const [captured, setCaptured] = useState<{ photo: Photo; page: number; marks: Mark[] }>();
  const [askingToLeave, setAskingToLeave] = useState(false);

  const isCaptured = captured?.page === page && sameMarks(captured.marks, marks);

  const leave = () => {
    dispatch(boardDiscarded({ board: 'live' }));
    dispatch(cameraLeft());
  };

  const requestLeave = () =>
    (marks.length > 0 || lost) && !isCaptured ? setAskingToLeave(true) : leave();

  return {
    lastPhoto: captured?.photo,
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

    async capture() {
      const photo = await dispatch(capture());
      if (photo) {
        setCaptured({ photo, page, marks });
      }
    },
  };
}
