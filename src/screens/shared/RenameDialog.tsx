import { useState } from 'react';
import type { ButtonProps } from '../../component/Button';
import { Dialog } from '../../component/Dialog';
import { LabelledField } from '../../component/LabelledField';
import { messageOf } from '../../store/lib/errors';
import { parseName } from '../../store/library/model/titles';

interface Props {
  heading?: string;
  field?: 'Title' | 'Name';
  other?: ButtonProps;
  title: string;
  /** Rejects on failure, and the dialog stays with what was typed. */
  onRename(title: string): Promise<void>;
  onClose(): void;
}

export function RenameDialog({
  heading = 'Rename',
  field = 'Title',
  other,
  title,
  onRename,
  onClose,
}: Props) {
  const [text, setText] = useState(title);
  const [error, setError] = useState<string>();

  const save = () => {
    const parsed = parseName(text, field.toLowerCase());
    setError(parsed.error);
    if (parsed.value !== undefined) {
      return onRename(parsed.value).then(onClose, reason =>
        setError(`The ${field.toLowerCase()} was not saved. ${messageOf(reason)}`),
      );
    }
  };

  return (
    <Dialog
      title={heading}
      other={other}
      confirm={{ label: 'Save', onPress: save }}
      onCancel={onClose}
    >
      <LabelledField
        name={field}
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
