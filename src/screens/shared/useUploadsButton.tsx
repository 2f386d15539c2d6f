import { useNavigation } from '@react-navigation/native';
import { Button } from '../../component/Button';
import { useAppSelector } from '../../store/hooks';
import { selectUnfinishedJobs } from '../../store/uploads/uploadsSlice';
import { counted } from './words';

function UploadsButton() {
  const navigation = useNavigation();
  const jobs = useAppSelector(selectUnfinishedJobs);
  const holdups = useAppSelector(state => state.uploads.holdups);
  const failed = jobs.filter(job => job.state === 'failed').length;
  const blocked = jobs.filter(job => holdups[job.provider]?.trouble === 'blocked').length;
  const trouble =
    failed > 0
      ? `${counted(failed, 'upload')} failed`
      : blocked > 0 && `${counted(blocked, 'upload')} blocked`;
  return (
    <Button
      label={trouble || `${jobs.length} to upload`}
      tone={trouble ? 'key' : 'strip'}
      icon={trouble ? 'alert' : 'cloud-upload'}
      onPress={() => navigation.navigate('UploadSheet')}
    />
  );
}

/** The way back to uploads that outlived their sheet. Nothing when all are done. */
export const useUploadsButton = () =>
  useAppSelector(state => selectUnfinishedJobs(state).length > 0) && <UploadsButton />;
