import { useEffect, useEffectEvent, useState } from 'react';
import { Badge } from '../component/Badge';
import { NoticeLayer } from '../component/Notice';
import { BackButton, Screen, ScreenTitle } from '../component/Screen';
import { ToolButton } from '../component/ToolButton';
import { useAndroidBack } from '../component/useAndroidBack';
import type { ScreenProps } from '../navigation/routes';
import { cleanSwitched } from '../store/board/boardSlice';
import { copyTarget, openInGallery } from '../store/board/open';
import { selectIsMarking } from '../store/board/selectors';
import { useOpening } from '../store/board/useOpening';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectPhoto } from '../store/library/librarySlice';
import type { Photo } from '../store/library/model/photo';
import { MarkedStage, TextEntry, useIsTyping } from './shared/annotation';
import { CleanSwitch, CornersStage } from './shared/cleaning';
import { Notices } from './shared/Notices';
import { SavedCard } from './shared/SavedCard';
import { UnreadablePhoto } from './shared/UnreadablePhoto';
import { useGalleryBoard } from './shared/useGalleryBoard';

/** Marks and cleans a page in place, or a copy of a photo. */
export function PhotoEditor({ navigation, route }: ScreenProps<'PhotoEditor'>) {
  const { photoId, albumId, foundIds, toDo, inPlace } = route.params;
  const dispatch = useAppDispatch();
  const photo = useAppSelector(state => selectPhoto(state, photoId));
  const { opened, error } = useOpening(photoId, signal => openInGallery(photoId, inPlace, signal));
  const board = opened ?? 'gallery';
  const typing = useIsTyping(board);
  const [mode, setMode] = useState(toDo);
  const { dirty, saving, saved: copy, saveAs, question } = useGalleryBoard(board, 'copy');

  useAndroidBack(mode === 'corners', () => setMode('clean'));

  useEffect(() => {
    if (opened && toDo !== 'annotate') {
      dispatch(cleanSwitched({ board: opened, clean: true }));
    }
  }, [dispatch, opened, toDo]);

  // Marks that were made during the save are not in the copy, so the screen stays open with them.
  const finish = useEffectEvent(({ id }: Photo) => {
    if (!dirty && !dispatch((_dispatch, getState) => selectIsMarking(getState(), board))) {
      navigation.popTo(
        'PhotoViewer',
        albumId
          ? { photoId, albumId, copyId: id }
          : { photoId: id, foundIds: foundIds && [id, ...foundIds] },
      );
    }
  });
  useEffect(() => {
    if (copy) {
      finish(copy);
    }
  }, [copy]);

  const stage = { board, name: inPlace ? 'Page' : 'Photo copy' };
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
          <TextEntry board={board} />
        ) : (
          <>
            <BackButton onPress={navigation.goBack} />
            <ScreenTitle>{`${inPlace ? '' : 'Copy of '}${photo?.title ?? ''}`}</ScreenTitle>
            {inPlace && opened && !dirty && <Badge icon="check-bold" label="Saved" />}
          </>
        )
      }
      actions={
        !typing && (
          <CleanSwitch
            board={board}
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
            onPress={() => {
              dispatch(cleanSwitched({ board, clean: true }));
              setMode(mode === 'corners' ? 'clean' : 'corners');
            }}
          />
          {inPlace ? (
            <ToolButton main label="Close" icon="check-bold" onPress={navigation.goBack} />
          ) : (
            <ToolButton
              main
              label="Save copy"
              icon="content-save"
              disabled={!dirty || saving}
              onPress={() => photo && saveAs(copyTarget(photo))}
            />
          )}
        </>
      }
    >
      {mode === 'corners' ? (
        <CornersStage {...stage} onDone={() => setMode('clean')}>
          {overlays}
        </CornersStage>
      ) : (
        <MarkedStage {...stage} annotating={mode === 'annotate'}>
          {overlays}
        </MarkedStage>
      )}
      {question}
    </Screen>
  );
}
