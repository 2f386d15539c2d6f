import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Button } from '../../component/Button';
import { Dialog } from '../../component/Dialog';
import { NoticeLayer } from '../../component/Notice';
import { Screen, ScreenTitle } from '../../component/Screen';
import { ToolButton } from '../../component/ToolButton';
import { useAndroidBack } from '../../component/useAndroidBack';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector, useViewServices } from '../../store/hooks';
import { typingEnded } from '../../store/marks/marksSlice';
import { MarkedStage, TextEntry, useIsTyping } from '../shared/annotation';
import { GalleryNotice } from '../shared/GalleryNotice';
import { LiveStatus } from './LiveStatus';
import { SavedCard } from './SavedCard';
import { useLivePage } from './useLivePage';

export function LiveView({ navigation }: ScreenProps<'Camera'>) {
  const dispatch = useAppDispatch();
  const { frames, system } = useViewServices();
  const name = useAppSelector(state => state.connection.camera?.name ?? '');
  const frozen = useAppSelector(state => state.connection.frozen);
  const typing = useIsTyping('live');
  const focused = useIsFocused();
  const page = useLivePage();
  const [annotating, setAnnotating] = useState(false);

  useAndroidBack(focused, page.requestLeave);

  useEffect(() => (focused ? system.keepAwake() : undefined), [focused, system]);

  const endTyping = () => dispatch(typingEnded({ board: 'live' }));

  const toggleAnnotating = () => {
    endTyping();
    setAnnotating(!annotating);
  };

  const openGallery = () => {
    endTyping();
    navigation.navigate('Gallery');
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
          <ToolButton label="Gallery" icon="image-multiple" onPress={openGallery} />
        </>
      }
    >
      <MarkedStage
        board="live"
        name="Camera picture"
        picture={frames.shared}
        annotating={annotating}
        hidden={!focused}
      >
        {page.lastPhoto && <SavedCard key={page.lastPhoto.id} photo={page.lastPhoto} />}
        <NoticeLayer>
          <GalleryNotice />
        </NoticeLayer>
      </MarkedStage>
      {page.askingToLeave && (
        <Dialog
          title="Leave without capturing?"
          message="This page and its marks are not in Gallery."
          confirm={{ label: 'Leave', tone: 'danger', onPress: page.leave }}
          onCancel={page.stay}
        />
      )}
    </Screen>
  );
}
