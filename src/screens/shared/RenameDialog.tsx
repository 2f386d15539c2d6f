import { useState } from 'react';
import { Dialog } from '../../component/Dialog';
import { LabelledField } from '../../component/LabelledField';
import { messageOf } from '../../store/lib/errors';
import { parseTitle } from '../../store/library/model/titles';

interface Props {
  heading?: string;
  title: string;
  /** Rejects on failure, and the dialog stays with what was typed. */
  onRename(title: string): Promise<void>;
  onClose(): void;
}

export function RenameDialog({ heading = 'Rename', title, onRename, onClose }: Props) {
  const [text, setText] = useState(title);
  const [error, setError] = useState<string>();

  const save = () => {
    const parsed = parseTitle(text);
    setError(parsed.error);
    if (parsed.value !== undefined) {
      return onRename(parsed.value).then(onClose, reason =>
        setError(`The title was not saved. ${messageOf(reason)}`),
      );
    }
  };

  return (
    <Dialog title={heading} confirm={{ label: 'Save', onPress: save }} onCancel={onClose}>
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
