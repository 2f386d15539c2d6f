import { useNavigation } from '@react-navigation/native';
import { Button } from '../../component/Button';
import { useAppSelector } from '../../store/hooks';
import { selectUnfinishedJobs } from '../../store/uploads/uploadsSlice';
import { counted } from './words';

/** The way back to uploads that outlived their sheet. Absent when all are done. */
export function UploadsButton() {
  const navigation = useNavigation();
  const jobs = useAppSelector(selectUnfinishedJobs);
  const failed = jobs.filter(job => job.state === 'failed').length;
  return (
    jobs.length > 0 && (
      <Button
        label={failed > 0 ? `${counted(failed, 'upload')} failed` : `${jobs.length} to upload`}
        tone={failed > 0 ? 'key' : 'strip'}
        icon={failed > 0 ? 'alert' : 'cloud-upload'}
        onPress={() => navigation.navigate('UploadSheet')}
      />
    )
  );
}
