import { useState } from 'react';
import { Button } from '../../component/Button';
import { Column } from '../../component/Column';
import { LabelledField } from '../../component/LabelledField';
import { useAppSelector } from '../../store/hooks';
import { DEFAULT_FOLDER, PROVIDERS, type Provider } from '../../store/model/cloud';
import { parseFolderName } from '../../store/model/photos/titles';
import { AccountRow } from '../shared/AccountRow';

export function UploadForm({ onUpload }: { onUpload(provider: Provider, folder: string): void }) {
  const accounts = useAppSelector(state => state.uploads.accounts);
  const [choice, setChoice] = useState<Provider>();
  const [text, setText] = useState(DEFAULT_FOLDER);
  const [error, setError] = useState<string>();
  const working = PROVIDERS.filter(id => accounts[id] && !accounts[id].expired);
  const provider = working.find(id => id === choice) ?? working[0];

  const upload = () => {
    const folder = parseFolderName(text);
    setError(folder.error);
    if (provider && folder.value) {
      onUpload(provider, folder.value);
    }
  };

  return (
    <Column>
      {PROVIDERS.map(id => (
        <AccountRow
          key={id}
          provider={id}
          choice={{ chosen: id === provider, onChoose: () => setChoice(id) }}
        />
      ))}
      <LabelledField
        name="Folder"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={upload}
      />
      <Button label="Upload" icon="cloud-upload" disabled={!provider} onPress={upload} />
    </Column>
  );
}
