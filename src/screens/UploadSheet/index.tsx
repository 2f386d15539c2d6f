import { useMemo, useState } from 'react';
import { Sheet } from '../../component/Sheet';
import type { ScreenProps, UploadSubject } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPhotos } from '../../store/library/librarySlice';
import type { Photo } from '../../store/library/model/photo';
import { destination, uploadPhotos } from '../../store/uploads/jobs';
import type { CloudAccount } from '../../store/uploads/model/account';
import { selectUnfinishedJobs } from '../../store/uploads/uploadsSlice';
import { counted } from '../shared/words';
import { JobList } from './JobList';
import { UploadForm } from './UploadForm';

/** Oldest first, as they are sent. */
function photosOf(subject: UploadSubject, all: Photo[]): Photo[] {
  if ('albumId' in subject) {
    return all.filter(photo => photo.albumId === subject.albumId).reverse();
  }
  const ids = new Set(subject.photoIds);
  return all.filter(photo => ids.has(photo.id)).reverse();
}

export function UploadSheet({
  navigation,
  route: { params: subject },
}: ScreenProps<'UploadSheet'>) {
  const dispatch = useAppDispatch();
  const all = useAppSelector(selectPhotos);
  const unfinished = useAppSelector(selectUnfinishedJobs);
  const [jobIds, setJobIds] = useState(() => (subject ? null : unfinished.map(job => job.id)));
  const [failure, setFailure] = useState<unknown>();
  const photos = useMemo(() => (subject ? photosOf(subject, all) : []), [all, subject]);

  const upload = (account: CloudAccount, folder: string) => {
    dispatch(uploadPhotos(photos, account.id, folder)).catch(setFailure);
    setJobIds(photos.map(photo => destination(account, folder, photo).id));
  };

  return (
    <Sheet
      title={jobIds ? 'Uploads' : `Upload ${counted(photos.length, 'photo')}`}
      onClose={navigation.goBack}
    >
      {jobIds ? (
        <JobList
          ids={jobIds}
          failure={failure}
          onFailure={setFailure}
          onCancelled={navigation.goBack}
        />
      ) : (
        <UploadForm onUpload={upload} />
      )}
    </Sheet>
  );
}
