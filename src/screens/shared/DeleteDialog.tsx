import { Dialog } from '../../component/Dialog';
import { useAppDispatch } from '../../store/hooks';
import { deletePhotos } from '../../store/library/manage';
import type { Photo } from '../../store/library/model/photo';
import { useUnsentWarning } from './useUnsentWarning';

interface Props {
  photos: Photo[];
  onClose(confirmed: boolean): void;
}

export function DeleteDialog({ photos, onClose }: Props) {
  const dispatch = useAppDispatch();
  const { known, warning } = useUnsentWarning(photos);
  const onPress = () => {
    void dispatch(deletePhotos(photos));
    onClose(true);
  };
  return (
    <Dialog
      title={photos.length === 1 ? 'Delete this photo?' : `Delete ${photos.length} photos?`}
      message="This cannot be undone."
      warning={warning}
      confirm={{ label: 'Delete', tone: 'danger', disabled: !known, onPress }}
      onCancel={() => onClose(false)}
    />
  );
}
