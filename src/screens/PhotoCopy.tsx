import { useEffect, useEffectEvent, useState } from 'react';
import { NoticeLayer } from '../component/Notice';
import { BackButton, Screen, ScreenTitle } from '../component/Screen';
import { ToolButton } from '../component/ToolButton';
import { useAndroidBack } from '../component/useAndroidBack';
import type { ScreenProps } from '../navigation/routes';
import { openCopy, saveCopy } from '../store/board/copy';
import { useCopy } from '../store/board/useCopy';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectPhoto, selectSets } from '../store/library/librarySlice';
import type { Photo } from '../store/library/model/photo';
import { selectIsMarking } from '../store/marks/marksSlice';
import { cleanSwitched } from '../store/paper/pageSlice';
import { MarkedStage, TextEntry, useIsTyping } from './shared/annotation';
import { CleanSwitch, CornersStage } from './shared/cleaning';
import { Notices } from './shared/Notices';
import { SavedCard } from './shared/SavedCard';
import { UnreadablePhoto } from './shared/UnreadablePhoto';
import { useCopySaving } from './shared/useCopySaving';

export function PhotoCopy({ navigation, route }: ScreenProps<'PhotoCopy'>) {
  const { photoId, albumId, foundIds, toDo } = route.params;
  const dispatch = useAppDispatch();
  const photo = useAppSelector(state => selectPhoto(state, photoId));
  const set = useAppSelector(state => selectSets(state).find(({ id }) => id === albumId));
  const typing = useIsTyping('copy');
  const [mode, setMode] = useState(toDo);
  const { unsaved, saving, saved: copy, save, question } = useCopySaving('copy');

  useAndroidBack(mode === 'corners', () => setMode('clean'));

  const begin = (next: typeof toDo) => {
    if (next !== 'annotate') {
      dispatch(cleanSwitched({ board: 'copy', clean: true }));
    }
    setMode(next);
  };
  const { opened, error } = useCopy(photoId, photo && (signal => openCopy(photo, signal)), () =>
    begin(toDo),
  );

  // Marks that were made during the save are not in the copy, so the screen stays open with them.
  const finish = useEffectEvent(({ id }: Photo) => {
    if (!unsaved && !dispatch((_dispatch, getState) => selectIsMarking(getState(), 'copy'))) {
      const isOutside = albumId && !set;
      navigation.popTo(
        'PhotoViewer',
        isOutside
          ? { photoId, albumId, copyId: id }
          : { photoId: id, albumId, foundIds: foundIds && [id, ...foundIds] },
      );
    }
  });
  useEffect(() => {
    if (copy) {
      finish(copy);
    }
  }, [copy]);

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
          <CleanSwitch
            board="copy"
            disabled={!opened}
            onPress={() => mode === 'corners' && setMode('clean')}
          />
        )
      }
      toolbar={
        <>
          <ToolButton
            label="Annotate"
            icon="draw"
            lit={mode === 'annotate'}
            aria-expanded={mode === 'annotate'}
            disabled={!opened || typing}
            onPress={() => setMode(mode === 'annotate' ? 'clean' : 'annotate')}
          />
          <ToolButton
            label="Corners"
            icon="crop-free"
            lit={mode === 'corners'}
            aria-expanded={mode === 'corners'}
            disabled={!opened || typing}
            onPress={() => begin(mode === 'corners' ? 'clean' : 'corners')}
          />
          <ToolButton
            main
            label="Save copy"
            icon="content-save"
            disabled={!unsaved || saving}
            onPress={() => photo && save(saveCopy(photo, set, copy ?? photo))}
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
      {question}
    </Screen>
  );
}
