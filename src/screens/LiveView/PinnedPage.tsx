import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/Button';
import { NoticeLayer } from '../../component/Notice';
import { Stage, type StageProps } from '../../component/stage/Stage';
import { useAppDispatch, useViewServices } from '../../store/hooks';
import { usePhotoPicture } from '../../store/library/hooks';
import { pagePinned } from '../../store/library/lessonSlice';
import type { Photo } from '../../store/library/model/photo';
import { space } from '../../theme';
import { UnreadablePhoto } from '../shared/UnreadablePhoto';

/** Beside the live picture, with a zoom of its own. */
export function PinnedPage({
  photo,
  ...stage
}: { photo: Photo } & Pick<StageProps, 'hidden' | 'noButtons'>) {
  const dispatch = useAppDispatch();
  const { fonts } = useViewServices();
  const { slot, error } = usePhotoPicture(photo.fileUri);
  return (
    <Stage name="Pinned page" picture={slot.shared} pictureKey={photo.id} fonts={fonts} {...stage}>
      <NoticeLayer>
        <UnreadablePhoto error={error} />
      </NoticeLayer>
      {!stage.noButtons && (
        <View style={styles.corner}>
          <Button
            label="Unpin"
            tone="strip"
            icon="pin-off"
            onPress={() => dispatch(pagePinned(null))}
          />
        </View>
      )}
    </Stage>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', left: space.small, bottom: space.small },
});
