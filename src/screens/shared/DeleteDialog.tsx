import { Dialog } from '../../component/Dialog';
import { deletePhotos } from '../../store/gallery/manage';
import { useAppDispatch } from '../../store/hooks';
import type { Photo } from '../../store/model/photos/photo';

interface Props {
  photos: Photo[];
  onClose(confirmed: boolean): void;
}

export function DeleteDialog({ photos, onClose }: Props) {
  const dispatch = useAppDispatch();
  const onPress = () => {
    dispatch(deletePhotos(photos));
    onClose(true);
  };
  return (
    <Dialog
      title={photos.length === 1 ? 'Delete this photo?' : `Delete ${photos.length} photos?`}
      message="This cannot be undone."
      confirm={{ label: 'Delete', tone: 'danger', onPress }}
      onCancel={() => onClose(false)}
    />
  );
}
