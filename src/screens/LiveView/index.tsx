import { useEffect } from 'react';
import { Notice, NoticeLayer } from '../../component/Notice';
import { BackButton, Screen, ScreenTitle } from '../../component/Screen';
import { ToolButton } from '../../component/ToolButton';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector, useViewServices } from '../../store/hooks';
import {
  selectLatestId,
  selectLessonPages,
  selectPinnedPage,
} from '../../store/library/lessonSlice';
import { selectTimeLapse } from '../../store/library/librarySlice';
import type { RootState } from '../../store/types';
import { useRoom } from '../../theme';
import { MarkedStage, TextEntry, useIsTyping } from '../shared/annotation';
import { CleanSwitch, CornersStage } from '../shared/cleaning';
import { ColoursProvider } from '../shared/colours';
import { Notices } from '../shared/Notices';
import { problemWords } from '../shared/problemWords';
import { TimeLapseBar } from '../shared/TimeLapseBar';
import { useIsShowing } from '../shared/useIsShowing';
import { LiveStatus } from './LiveStatus';
import { LiveToolbar, MainButtons, MoreMenu, type Destination } from './LiveToolbar';
import { PageQuestion } from './PageQuestion';
import { Pages, SavedCorner } from './Pages';
import { PinnedPage } from './PinnedPage';
import { Presenting } from './Presenting';
import { ScanBar, ScanFlash } from './Scanning';
import { useLivePage } from './useLivePage';
import { usePanels } from './usePanels';
import { ViewMenu } from './ViewMenu';

/** Zero unless one of the lesson's pages is up. */
function selectPageNumber(state: RootState): number {
  const id = state.shownPage?.photoId;
  // While it is saved, its new photo is in the lesson a moment before it is up.
  const ids = id ? [id, selectLatestId(state, id)] : [];
  return selectLessonPages(state).findIndex(page => ids.includes(page.id)) + 1;
}

export function LiveView({ navigation }: ScreenProps<'Camera'>) {
  const { slots, system } = useViewServices();
  const { narrow } = useRoom();
  const cameraName = useAppSelector(state => state.connection.camera?.name ?? '');
  const pause = useAppSelector(state => state.connection.pause);
  const pinned = useAppSelector(selectPinnedPage);
  const pageNumber = useAppSelector(selectPageNumber);
  const interrupted = useAppSelector(
    state => selectTimeLapse(state, state.timeLapse.albumId)?.state === 'interrupted',
  );
  const showing = useIsShowing();
  const page = useLivePage();
  const { board, scanId } = page;
  const typing = useIsTyping(board);
  const panels = usePanels(board, scanId, page.requestLeave);
  const { open, presenting, annotating, close } = panels;
  const pageName = board === 'page' && (pageNumber ? `Page ${pageNumber}` : 'Unsaved page');
  const stage = { board, name: pageName || 'Camera picture' };
  const buttons = { page, annotating, onAnnotate: panels.toggleAnnotating };

  useEffect(() => (showing ? system.keepAwake() : undefined), [showing, system]);

  useEffect(() => {
    slots.live.setPaused('hidden', !showing || board !== 'live');
    return () => slots.live.setPaused('hidden', false);
  }, [board, slots, showing]);

  const goTo = (route: Destination) => {
    close();
    navigation.navigate(route);
  };

  const quiet = { hidden: !showing, noButtons: presenting || open === 'pages' };

  const news = (
    <>
      {scanId && <ScanFlash setId={scanId} />}
      <NoticeLayer>
        {pause && <Notice {...problemWords({ cause: pause, subject: cameraName })} />}
        <Notices />
      </NoticeLayer>
    </>
  );

  const controls = presenting ? (
    <Presenting onExit={panels.endPresenting}>
      <MainButtons small {...buttons} />
    </Presenting>
  ) : (
    !scanId && (
      <Pages open={open === 'pages'} onToggle={() => panels.toggle('pages')} onClose={close} />
    )
  );

  return (
    <Screen
      bare={presenting && !typing}
      header={
        typing ? (
          <TextEntry board={board} />
        ) : (
          <>
            <BackButton label="Cameras" onPress={page.requestLeave} />
            <ScreenTitle>{pageName || cameraName}</ScreenTitle>
          </>
        )
      }
      status={!presenting && <LiveStatus />}
      actions={
        !typing && (
          <>
            <CleanSwitch board={board} onPress={close} />
            <ToolButton
              small
              label="View"
              icon="tune-variant"
              lit={open === 'view'}
              aria-expanded={open === 'view'}
              onPress={() => panels.toggle('view')}
            />
            {!narrow && (
              <ToolButton small label="Present" icon="fullscreen" onPress={panels.present} />
            )}
          </>
        )
      }
      toolbar={
        !presenting && (
          <LiveToolbar
            {...buttons}
            moreOpen={open === 'more'}
            onMore={() => panels.toggle('more')}
            onOpen={goTo}
          />
        )
      }
    >
      {(!presenting || interrupted) && (
        <TimeLapseBar onOpen={albumId => navigation.navigate('Album', { albumId })} />
      )}
      {scanId && !presenting && open !== 'corners' && (
        <ScanBar setId={scanId} onDone={page.toggleScan} />
      )}
      <ColoursProvider>
        {open === 'corners' ? (
          <CornersStage {...stage} onDone={close}>
            <SavedCorner />
            {news}
          </CornersStage>
        ) : (
          <MarkedStage
            {...stage}
            {...quiet}
            annotating={annotating}
            beside={pinned && <PinnedPage {...quiet} photo={pinned} />}
            over={controls}
            onNextPage={page.nextPage}
          >
            {news}
          </MarkedStage>
        )}
      </ColoursProvider>
      {open === 'view' && (
        <ViewMenu board={board} onCorners={panels.placeCorners} onClose={close} />
      )}
      {open === 'more' && <MoreMenu onOpen={goTo} onPresent={panels.present} onClose={close} />}
      {page.question && (
        <PageQuestion
          {...page.question}
          shooting={page.shooting}
          onConfirm={() => page.goAhead(page.question!.before)}
          onCancel={page.stay}
        />
      )}
    </Screen>
  );
}
