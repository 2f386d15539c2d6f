import {
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Dialog } from '../../component/Dialog';
import { typingEnded } from '../../store/board/boardSlice';
import type { Target } from '../../store/board/model/board';
import { closeBoard } from '../../store/board/open';
import { saveBoard } from '../../store/board/save';
import { selectBoard, selectIsDirty, selectIsSaving } from '../../store/board/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { BoardName } from '../../store/lib/boards';
import type { Photo } from '../../store/library/model/photo';
import type { AppThunk } from '../../store/types';

/**
 * For a screen that shows a board from Gallery. On leaving, it saves a page, and asks before any other
 * changes are left behind. `saved` is the new photo that was saved last, and the screen shows `question`.
 */
export function useGalleryBoard(board: BoardName, noun: string) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const dirty = useAppSelector(state => selectIsDirty(state, board));
  const saving = useAppSelector(state => selectIsSaving(state, board));
  const page = useAppSelector(state => selectBoard(state, board).page);
  const [saved, setSaved] = useState<Photo | null>(null);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  // Not `savePage`, which would pass over a frozen page whose marks have all been wiped.
  const leave = async (action: NavigationAction) =>
    page && (await dispatch(saveBoard(board, page)))
      ? navigation.dispatch(action)
      : setLeaving(action);
  usePreventRemove(dirty || (page !== null && saving), ({ data }) => void leave(data.action));

  useEffect(
    () => () => {
      // A screen that has thrown is unmounted too, but its route stays, and so do its marks.
      if (!navigation.getState()?.routes.some(({ key }) => key === route.key)) {
        dispatch(closeBoard('gallery'));
      }
    },
    [dispatch, navigation, route.key],
  );

  const saveAs = async (target: AppThunk<Target>) => {
    dispatch(typingEnded({ board }));
    setSaved((await dispatch(saveBoard(board, dispatch(target)))) ?? saved);
  };

  const question = leaving && (
    <Dialog
      title="Discard your changes?"
      message={
        page
          ? 'The last ones could not be saved.'
          : saved
            ? `Those made since the last save are in no ${noun}.`
            : `This ${noun} has not been saved.`
      }
      confirm={{ label: 'Discard', tone: 'danger', onPress: () => navigation.dispatch(leaving) }}
      onCancel={() => setLeaving(null)}
    />
  );

  return { dirty, saving, saved, saveAs, question };
}
