import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { cameraLeft, freezeToggled } from '../../store/camera/connectionSlice';
import { capture } from '../../store/gallery/capture';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { boardDiscarded, selectMarks } from '../../store/marks/marksSlice';
import type { Mark } from '../../store/model/marks/mark';
import type { Photo } from '../../store/model/photos/photo';

/** Freezing, capturing and leaving, and whether leaving would lose anything. */
export function useLivePage() {
  const dispatch = useAppDispatch();
  const marks = useAppSelector(state => selectMarks(state, 'live'));
  const lost = useAppSelector(state => state.connection.status === 'lost');
  const [lastPhoto, setLastPhoto] = useState<Photo | null>(null);
  const [page, setPage] = useState(0);
  const [captured, setCaptured] = useState<{ page: number; marks: Mark[] } | null>(null);
  const [askingToLeave, setAskingToLeave] = useState(false);

  const isCaptured = captured?.page === page && shallowEqual(captured.marks, marks);

  const leave = () => {
    dispatch(boardDiscarded({ board: 'live' }));
    dispatch(cameraLeft());
  };

  const requestLeave = () =>
    (marks.length > 0 || lost) && !isCaptured ? setAskingToLeave(true) : leave();

  return {
    lastPhoto,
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
        setLastPhoto(photo);
        setCaptured({ page, marks });
      }
    },
  };
}
