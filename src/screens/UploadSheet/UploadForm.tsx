import { useState } from 'react';
import { Button } from '../../component/Button';
import { Column } from '../../component/Column';
import { LabelledField } from '../../component/LabelledField';
import { useAppSelector } from '../../store/hooks';
import { parseFolderName } from '../../store/library/model/titles';
import {
  DEFAULT_FOLDER,
  PROVIDERS,
  type CloudAccount,
  type Provider,
} from '../../store/uploads/model/account';
import { AccountRow } from '../shared/AccountRow';

const lastUse = (account: CloudAccount) => account.lastUpload?.at ?? '';

/** Offers the account and the folder that were used last. */
export function UploadForm({
  onUpload,
}: {
  onUpload(account: CloudAccount, folder: string): void;
}) {
  const accounts = useAppSelector(state => state.uploads.accounts);
  const [choice, setChoice] = useState<Provider>();
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const working = PROVIDERS.flatMap(id => accounts[id] ?? [])
    .filter(({ expired }) => !expired)
    .sort((a, b) => lastUse(b).localeCompare(lastUse(a)));
  const account = working.find(({ id }) => id === choice) ?? working[0];
  const text = typed ?? account?.lastUpload?.folder ?? DEFAULT_FOLDER;

  const upload = () => {
    const folder = parseFolderName(text);
    setError(folder.error);
    if (account && folder.value) {
      onUpload(account, folder.value);
    }
  };

  return (
    <Column>
      {PROVIDERS.map(id => (
        <AccountRow
          key={id}
          provider={id}
          choice={{ chosen: id === account?.id, onChoose: () => setChoice(id) }}
        />
      ))}
      <LabelledField
        name="Folder"
        value={text}
        error={error}
        onChangeText={next => {
          setTyped(next);
          setError(undefined);
        }}
        onSubmitEditing={upload}
      />
      <Button label="Upload" icon="cloud-upload" disabled={!account} onPress={upload} />
    </Column>
  );
}
