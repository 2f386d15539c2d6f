import { useState } from 'react';
import { Dialog } from '../../component/Dialog';
import { LabelledField } from '../../component/LabelledField';
import { useAppDispatch } from '../../store/hooks';
import { messageOf } from '../../store/lib/errors';
import { renamePhoto } from '../../store/library/manage';
import type { Photo } from '../../store/library/model/photo';
import { parseTitle } from '../../store/library/model/titles';

interface Props {
  photo: Photo;
  onClose(): void;
}

export function RenameDialog({ photo, onClose }: Props) {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(photo.title);
  const [error, setError] = useState<string>();

  const save = () => {
    const parsed = parseTitle(text);
    setError(parsed.error);
    if (parsed.value !== undefined) {
      dispatch(renamePhoto(photo, parsed.value)).then(onClose, reason =>
        setError(`The title was not saved. ${messageOf(reason)}`),
      );
    }
  };

  return (
    <Dialog title="Rename" confirm={{ label: 'Save', onPress: save }} onCancel={onClose}>
      <LabelledField
        name="Title"
        value={text}
        error={error}
        autoFocus
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
