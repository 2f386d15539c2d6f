import {
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Dialog } from '../../component/Dialog';
import { closeCopy, selectCopyUnsaved } from '../../store/board/copy';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Photo } from '../../store/library/model/photo';
import { typingEnded } from '../../store/marks/marksSlice';
import type { AppThunk } from '../../store/types';

/**
 * For the screen that shows the copy's board: saves it, asks before changes are left behind, and
 * empties it afterwards. `saved` is the photo that was saved last, and the screen shows `question`.
 */
export function useCopySaving(noun: string) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const unsaved = useAppSelector(selectCopyUnsaved);
  const [saving, setSaving] = useState(false);
  const [saved, setSaved] = useState<Photo | null>(null);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  useEffect(
    () => () => {
      // A screen that has thrown is unmounted too, but its route stays, and so do its marks.
      if (!navigation.getState()?.routes.some(({ key }) => key === route.key)) {
        dispatch(closeCopy());
      }
    },
    [dispatch, navigation, route.key],
  );

  const save = async (how: AppThunk<Promise<Photo | null>>) => {
    dispatch(typingEnded({ board: 'copy' }));
    setSaving(true);
    setSaved((await dispatch(how)) ?? saved);
    setSaving(false);
  };

  const question = leaving && (
    <Dialog
      title="Discard your changes?"
      message={
        saved
          ? `Those made since the last save are in no ${noun}.`
          : `This ${noun} has not been saved.`
      }
      confirm={{ label: 'Discard', tone: 'danger', onPress: () => navigation.dispatch(leaving) }}
      onCancel={() => setLeaving(null)}
    />
  );

  return { unsaved, saving, saved, save, question };
}
