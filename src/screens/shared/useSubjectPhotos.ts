import type { UploadSubject } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectAlbumPhotos, selectPhotosNamed } from '../../store/library/librarySlice';
import type { Photo } from '../../store/library/model/photo';

const NO_IDS: string[] = [];

/** In the album's order, or in the order given. */
export function useSubjectPhotos(subject: UploadSubject | undefined): Photo[] {
  return useAppSelector(state =>
    subject && 'albumId' in subject
      ? selectAlbumPhotos(state, subject.albumId)
      : selectPhotosNamed(state, subject?.photoIds ?? NO_IDS),
  );
}
