import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Notice, NoticeLayer } from '../../component/Notice';
import { BackButton, Screen, ScreenTitle } from '../../component/Screen';
import { ToolButton } from '../../component/ToolButton';
import { useAndroidBack } from '../../component/useAndroidBack';
import type { ScreenProps } from '../../navigation/routes';
import { selectOrientation } from '../../store/camera/orientationSlice';
import { useAppDispatch, useAppSelector, useViewServices } from '../../store/hooks';
import { typingEnded } from '../../store/marks/marksSlice';
import { MarkedStage, TextEntry, useIsTyping } from '../shared/annotation';
import { Notices } from '../shared/Notices';
import { problemWords } from '../shared/problemWords';
import { SavedCard } from '../shared/SavedCard';
import { TimeLapseBar } from '../shared/TimeLapseBar';
import { useIsShowing } from '../shared/useIsShowing';
import { LiveStatus } from './LiveStatus';
import { PageQuestion } from './PageQuestion';
import { useLivePage } from './useLivePage';

export function LiveView({ navigation }: ScreenProps<'Camera'>) {
  const dispatch = useAppDispatch();
  const { frames, system } = useViewServices();
  const name = useAppSelector(state => state.connection.camera?.name ?? '');
  const pause = useAppSelector(state => state.connection.pause);
  const typing = useIsTyping('live');
  const orientation = useAppSelector(selectOrientation);
  const focused = useIsFocused();
  const showing = useIsShowing();
  const { frozen, question, ...page } = useLivePage();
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
            <ToolButton
              small
              repeats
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
        )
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
          <ToolButton main repeats label="Capture" icon="camera" onPress={page.capture} />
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
          {pause && <Notice {...problemWords({ cause: pause, subject: name })} />}
          <Notices />
        </NoticeLayer>
      </MarkedStage>
      {question && (
        <PageQuestion
          {...question}
          shooting={page.shooting}
          onConfirm={() => page.goAhead(question.before)}
          onCancel={page.stay}
        />
      )}
    </Screen>
  );
}
