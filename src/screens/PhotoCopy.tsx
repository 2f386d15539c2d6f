import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Dialog } from '../component/Dialog';
import { NoticeLayer } from '../component/Notice';
import { BackButton, Screen, ScreenTitle } from '../component/Screen';
import { ToolButton } from '../component/ToolButton';
import type { ScreenProps } from '../navigation/routes';
import { closeCopy, saveCopy, selectCopyUnsaved } from '../store/capture/copy';
import { useCopy } from '../store/capture/useCopy';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectPhoto, selectSets } from '../store/library/librarySlice';
import type { Photo } from '../store/library/model/photo';
import { selectIsMarking, typingEnded } from '../store/marks/marksSlice';
import { cleanSwitched } from '../store/page/pageSlice';
import { MarkedStage, TextEntry, useIsTyping } from './shared/annotation';
import { CleanSwitch, CornersStage } from './shared/cleaning';
import { Notices } from './shared/Notices';
import { SavedCard } from './shared/SavedCard';
import { UnreadablePhoto } from './shared/UnreadablePhoto';

export function PhotoCopy({ navigation, route }: ScreenProps<'PhotoCopy'>) {
  const { photoId, albumId, toDo } = route.params;
  const dispatch = useAppDispatch();
  const photo = useAppSelector(state => selectPhoto(state, photoId));
  const set = useAppSelector(state => selectSets(state).find(({ id }) => id === albumId));
  const unsaved = useAppSelector(selectCopyUnsaved);
  const typing = useIsTyping('copy');
  const [mode, setMode] = useState(toDo);
  const [saving, setSaving] = useState(false);
  const [copy, setCopy] = useState<Photo | null>(null);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  const begin = (next: typeof toDo) => {
    if (next !== 'annotate') {
      dispatch(cleanSwitched({ board: 'copy', clean: true }));
    }
    setMode(next);
  };
  const error = useCopy(photo, () => begin(toDo));

  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  // Marks that were made during the save are not in the copy, so the screen stays open with them.
  const finish = useEffectEvent(({ id }: Photo) => {
    if (!unsaved && !dispatch((_dispatch, getState) => selectIsMarking(getState(), 'copy'))) {
      const isOutside = albumId && !set;
      navigation.popTo(
        'PhotoViewer',
        isOutside ? { photoId, albumId, copyId: id } : { photoId: id, albumId },
      );
    }
  });
  useEffect(() => {
    if (copy) {
      finish(copy);
    }
  }, [copy]);

  useEffect(
    () => () => {
      // A screen that has thrown is unmounted too, but its route stays, and so do its marks.
      if (!navigation.getState().routes.some(({ key }) => key === route.key)) {
        dispatch(closeCopy());
      }
    },
    [dispatch, navigation, route.key],
  );

  const save = async () => {
    if (photo) {
      dispatch(typingEnded({ board: 'copy' }));
      setSaving(true);
      setCopy((await dispatch(saveCopy(photo, set, copy ?? photo))) ?? copy);
      setSaving(false);
    }
  };

  const overlays = (
    <>
      {copy && <SavedCard key={copy.id} photo={copy} />}
      <NoticeLayer>
        <UnreadablePhoto error={error} />
        <Notices />
      </NoticeLayer>
    </>
  );

  return (
    <Screen
      header={
        typing ? (
          <TextEntry board="copy" />
        ) : (
          <>
            <BackButton onPress={navigation.goBack} />
            <ScreenTitle>{`Copy of ${photo?.title ?? ''}`}</ScreenTitle>
          </>
        )
      }
      actions={
        !typing && (
          <CleanSwitch board="copy" onPress={() => mode === 'corners' && setMode('clean')} />
        )
      }
      toolbar={
        <>
          <ToolButton
            label="Annotate"
            icon="draw"
            lit={mode === 'annotate'}
            aria-expanded={mode === 'annotate'}
            disabled={typing}
            onPress={() => setMode(mode === 'annotate' ? 'clean' : 'annotate')}
          />
          <ToolButton
            label="Corners"
            icon="crop-free"
            lit={mode === 'corners'}
            aria-expanded={mode === 'corners'}
            disabled={typing}
            onPress={() => begin(mode === 'corners' ? 'clean' : 'corners')}
          />
          <ToolButton
            main
            label="Save copy"
            icon="content-save"
            disabled={!unsaved || saving}
            onPress={save}
          />
        </>
      }
    >
      {mode === 'corners' ? (
        <CornersStage board="copy" name="Photo copy" onDone={() => setMode('clean')}>
          {overlays}
        </CornersStage>
      ) : (
        <MarkedStage board="copy" name="Photo copy" annotating={mode === 'annotate'}>
          {overlays}
        </MarkedStage>
      )}
      {leaving && (
        <Dialog
          title="Discard your changes?"
          message={
            copy
              ? 'Those made since the last save are in no copy.'
              : 'This copy has not been saved.'
          }
          confirm={{
            label: 'Discard',
            tone: 'danger',
            onPress: () => navigation.dispatch(leaving),
          }}
          onCancel={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}
