import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../component/Dialog';
import { Label } from '../../component/Label';
import { FieldError, TextField } from '../../component/TextField';
import { renamePhoto } from '../../store/gallery/manage';
import { useAppDispatch } from '../../store/hooks';
import { messageOf } from '../../store/model/async';
import type { Photo } from '../../store/model/photos/photo';
import { parseTitle } from '../../store/model/photos/titles';
import { space } from '../../theme';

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
      <View style={styles.form}>
        <Label kind="label">Title</Label>
        <View style={styles.row}>
          <TextField
            name="Title"
            value={text}
            invalid={error !== undefined}
            autoFocus
            selectTextOnFocus
            enterKeyHint="done"
            submitBehavior="submit"
            onChangeText={setText}
            onSubmitEditing={save}
          />
        </View>
        <FieldError message={error} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.small },
  row: { flexDirection: 'row' },
});
