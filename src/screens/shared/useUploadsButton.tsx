import { useNavigation } from '@react-navigation/native';
import { Button } from '../../component/Button';
import { useAppSelector } from '../../store/hooks';
import { PROVIDERS } from '../../store/uploads/model/account';
import { selectCounts } from '../../store/uploads/summaries';
import { counted } from './words';

function UploadsButton() {
  const navigation = useNavigation();
  const { failed, queuedFor, unfinished } = useAppSelector(selectCounts);
  const holdups = useAppSelector(state => state.uploads.holdups);
  const blocked = PROVIDERS.filter(id => holdups[id]?.trouble === 'blocked').reduce(
    (sum, id) => sum + queuedFor[id],
    0,
  );
  const trouble =
    failed > 0
      ? `${counted(failed, 'upload')} failed`
      : blocked > 0 && `${counted(blocked, 'upload')} blocked`;
  return (
    <Button
      label={trouble || `${unfinished} to upload`}
      tone={trouble ? 'key' : 'strip'}
      icon={trouble ? 'alert' : 'cloud-upload'}
      onPress={() => navigation.navigate('UploadSheet')}
    />
  );
}

/** The way back to uploads that outlived their sheet. Nothing when all are done. */
export const useUploadsButton = () =>
  useAppSelector(state => selectCounts(state).unfinished > 0) && <UploadsButton />;
