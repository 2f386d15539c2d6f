import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Button } from '../../component/Button';
import { Dialog } from '../../component/Dialog';
import { NoticeLayer } from '../../component/Notice';
import { Screen, ScreenTitle } from '../../component/Screen';
import { ToolButton } from '../../component/ToolButton';
import { useAndroidBack } from '../../component/useAndroidBack';
import type { ScreenProps } from '../../navigation/routes';
import { selectOrientation } from '../../store/camera/orientationSlice';
import { useAppDispatch, useAppSelector, useViewServices } from '../../store/hooks';
import { typingEnded } from '../../store/marks/marksSlice';
import { MarkedStage, TextEntry, useIsTyping } from '../shared/annotation';
import { GalleryNotice } from '../shared/GalleryNotice';
import { TimeLapseBar } from '../shared/TimeLapseBar';
import { useIsShowing } from '../shared/useIsShowing';
import { LiveStatus } from './LiveStatus';
import { SavedCard } from './SavedCard';
import { useLivePage } from './useLivePage';

export function LiveView({ navigation }: ScreenProps<'Camera'>) {
  const dispatch = useAppDispatch();
  const { frames, system } = useViewServices();
  const name = useAppSelector(state => state.connection.camera?.name ?? '');
  const frozen = useAppSelector(state => state.connection.frozen);
  const typing = useIsTyping('live');
  const orientation = useAppSelector(selectOrientation);
  const focused = useIsFocused();
  const showing = useIsShowing();
  const page = useLivePage();
  const [annotating, setAnnotating] = useState(false);

  useAndroidBack(focused, page.requestLeave);

  useEffect(() => (showing ? system.keepAwake() : undefined), [showing, system]);

  useEffect(() => {
    frames.setPaused('hidden', !showing);
    return () => frames.setPaused('hidden', false);
  }, [frames, showing]);

  const endTyping = () => dispatch(typingEnded({ board: 'live' }));

  const toggleAnnotating = () => {
    endTyping();
    setAnnotating(!annotating);
  };

  const opening = (route: 'Gallery' | 'Settings' | 'TimeLapseSheet') => () => {
    endTyping();
    navigation.navigate(route);
  };

  return (
    <Screen
      header={
        <>
          {typing ? (
            <TextEntry board="live" />
          ) : (
            <>
              <Button label="Cameras" tone="strip" icon="arrow-left" onPress={page.requestLeave} />
              <ScreenTitle>{name}</ScreenTitle>
            </>
          )}
          <LiveStatus besideField={typing} />
          {!typing && (
            <>
              <ToolButton
                small
                label="Rotate"
                icon="rotate-right"
                onPress={() => page.turn('rotate')}
              />
              <ToolButton
                small
                role="switch"
                label="Mirror"
                icon="flip-horizontal"
                lit={orientation.mirrored}
                aria-checked={orientation.mirrored}
                onPress={() => page.turn('mirror')}
              />
            </>
          )}
        </>
      }
      toolbar={
        <>
          <ToolButton
            label={frozen ? 'Unfreeze' : 'Freeze'}
            icon={frozen ? 'play' : 'snowflake'}
            lit={frozen}
            onPress={page.toggleFreeze}
          />
          <ToolButton
            label="Annotate"
            icon="draw"
            lit={annotating}
            aria-expanded={annotating}
            onPress={toggleAnnotating}
          />
          <ToolButton main label="Capture" icon="camera" onPress={page.capture} />
          <ToolButton
            label="Time Lapse"
            icon="timelapse"
            lit={page.shooting}
            onPress={opening('TimeLapseSheet')}
          />
          <ToolButton label="Gallery" icon="image-multiple" onPress={opening('Gallery')} />
          <ToolButton label="Settings" icon="cog" onPress={opening('Settings')} />
        </>
      }
    >
      <TimeLapseBar onOpen={albumId => navigation.navigate('Album', { albumId })} />
      <MarkedStage
        board="live"
        name="Camera picture"
        picture={frames.shared}
        annotating={annotating}
        orientation={orientation}
        hidden={!showing}
      >
        {page.lastPhoto && <SavedCard key={page.lastPhoto.id} photo={page.lastPhoto} />}
        <NoticeLayer>
          <GalleryNotice />
        </NoticeLayer>
      </MarkedStage>
      {page.askingToLeave && (
        <Dialog
          title={page.shooting ? 'Leave and stop the time lapse?' : 'Leave without capturing?'}
          message={[
            page.shooting && 'Its shots so far are kept.',
            page.wouldLosePage && 'This page and its marks are not in Gallery.',
          ]
            .filter(Boolean)
            .join(' ')}
          confirm={{ label: 'Leave', tone: 'danger', onPress: page.leave }}
          onCancel={page.stay}
        />
      )}
    </Screen>
  );
}
