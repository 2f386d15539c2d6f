import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Notice, NoticeLayer } from '../../component/Notice';
import { BackButton, Screen, ScreenTitle } from '../../component/Screen';
import { ToolButton } from '../../component/ToolButton';
import { useAndroidBack } from '../../component/useAndroidBack';
import type { ScreenProps } from '../../navigation/routes';
import { scanPaused } from '../../store/capture/scanSlice';
import { useAppDispatch, useAppSelector, useViewServices } from '../../store/hooks';
import { typingEnded } from '../../store/marks/marksSlice';
import { cleanSwitched } from '../../store/page/pageSlice';
import { MarkedStage, TextEntry, useIsTyping } from '../shared/annotation';
import { CleanSwitch, CornersStage } from '../shared/cleaning';
import { ColoursProvider } from '../shared/colours';
import { Notices } from '../shared/Notices';
import { problemWords } from '../shared/problemWords';
import { SavedCard } from '../shared/SavedCard';
import { TimeLapseBar } from '../shared/TimeLapseBar';
import { useIsShowing } from '../shared/useIsShowing';
import { LiveStatus } from './LiveStatus';
import { LiveToolbar, MoreMenu, type Destination } from './LiveToolbar';
import { PageQuestion } from './PageQuestion';
import { ScanBar, ScanFlash } from './Scanning';
import { useLivePage } from './useLivePage';
import { ViewMenu } from './ViewMenu';

export function LiveView({ navigation }: ScreenProps<'Camera'>) {
  const dispatch = useAppDispatch();
  const { slots, system } = useViewServices();
  const name = useAppSelector(state => state.connection.camera?.name ?? '');
  const pause = useAppSelector(state => state.connection.pause);
  const typing = useIsTyping('live');
  const focused = useIsFocused();
  const showing = useIsShowing();
  const page = useLivePage();
  const [annotating, setAnnotating] = useState(false);
  const [open, setOpen] = useState<'view' | 'more' | 'corners' | null>(null);
  const close = () => setOpen(null);

  if (open && !focused) {
    close();
  }

  useAndroidBack(focused, open ? close : page.requestLeave);

  useEffect(() => {
    dispatch(scanPaused(open === 'corners'));
  }, [dispatch, open, page.scanId]);

  useEffect(() => (showing ? system.keepAwake() : undefined), [showing, system]);

  useEffect(() => {
    slots.live.setPaused('hidden', !showing);
    return () => slots.live.setPaused('hidden', false);
  }, [slots, showing]);

  const settle = () => {
    dispatch(typingEnded({ board: 'live' }));
    close();
  };

  const toggleAnnotating = () => {
    settle();
    setAnnotating(!annotating || open === 'corners');
  };

  const goTo = (route: Destination) => {
    settle();
    navigation.navigate(route);
  };

  const placeCorners = () => {
    dispatch(cleanSwitched({ board: 'live', clean: true }));
    setOpen('corners');
  };

  const overlays = (
    <>
      {page.lastPhoto && <SavedCard key={page.lastPhoto.id} photo={page.lastPhoto} />}
      {page.scanId && <ScanFlash setId={page.scanId} />}
      <NoticeLayer>
        {pause && <Notice {...problemWords({ cause: pause, subject: name })} />}
        <Notices />
      </NoticeLayer>
    </>
  );

  return (
    <Screen
      header={
        typing ? (
          <TextEntry board="live" />
        ) : (
          <>
            <BackButton label="Cameras" onPress={page.requestLeave} />
            <ScreenTitle>{name}</ScreenTitle>
          </>
        )
      }
      status={<LiveStatus />}
      actions={
        !typing && (
          <>
            <CleanSwitch board="live" onPress={close} />
            <ToolButton
              small
              label="View"
              icon="tune-variant"
              lit={open === 'view'}
              aria-expanded={open === 'view'}
              onPress={() => setOpen(open === 'view' ? null : 'view')}
            />
          </>
        )
      }
      toolbar={
        <LiveToolbar
          page={page}
          annotating={annotating && open !== 'corners'}
          moreOpen={open === 'more'}
          onAnnotate={toggleAnnotating}
          onMore={() => setOpen(open === 'more' ? null : 'more')}
          onOpen={goTo}
        />
      }
    >
      <TimeLapseBar onOpen={albumId => navigation.navigate('Album', { albumId })} />
      {page.scanId && open !== 'corners' && (
        <ScanBar setId={page.scanId} onDone={page.toggleScan} />
      )}
      {open === 'corners' ? (
        <CornersStage board="live" name="Camera picture" onDone={close}>
          {overlays}
        </CornersStage>
      ) : (
        <ColoursProvider>
          <MarkedStage board="live" name="Camera picture" annotating={annotating} hidden={!showing}>
            {overlays}
          </MarkedStage>
        </ColoursProvider>
      )}
      {open === 'view' && <ViewMenu onCorners={placeCorners} onClose={close} />}
      {open === 'more' && <MoreMenu onOpen={goTo} onClose={close} />}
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
