import { useCallback, useMemo, useState } from 'react';
import { Notice } from '../../component/Notice';
import { Sheet } from '../../component/Sheet';
import type { ScreenProps, UploadSubject } from '../../navigation/routes';
import { selectPhotos } from '../../store/gallery/gallerySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { messageOf } from '../../store/model/async';
import { jobId, type Provider } from '../../store/model/cloud';
import type { Photo } from '../../store/model/photos/photo';
import { uploadPhotos } from '../../store/uploads/jobs';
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
  const [error, setError] = useState<string>();
  const photos = useMemo(() => (subject ? photosOf(subject, all) : []), [all, subject]);
  const onError = useCallback((reason: unknown) => setError(messageOf(reason)), []);

  const upload = (provider: Provider, folder: string) => {
    dispatch(uploadPhotos(photos, provider, folder)).catch(onError);
    setJobIds(photos.map(photo => jobId(provider, photo.id, folder)));
  };

  return (
    <Sheet
      title={jobIds ? 'Uploads' : `Upload ${counted(photos.length, 'photo')}`}
      onClose={navigation.goBack}
    >
      {error !== undefined && (
        <Notice
          title="The list of uploads was not saved"
          detail={`Keep DocCam open until they are done. ${error}`}
        />
      )}
      {jobIds ? (
        <JobList ids={jobIds} onCancelled={navigation.goBack} onError={onError} />
      ) : (
        <UploadForm onUpload={upload} />
      )}
    </Sheet>
  );
}
