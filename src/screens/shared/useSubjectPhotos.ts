import { useMemo } from 'react';
import type { UploadSubject } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectAlbumPhotos, selectPhotos } from '../../store/library/librarySlice';
import type { Photo } from '../../store/library/model/photo';

/** In the album's order, or in the order given. */
export function useSubjectPhotos(subject: UploadSubject | undefined): Photo[] {
  const all = useAppSelector(selectPhotos);
  const inAlbum = useAppSelector(state =>
    subject && 'albumId' in subject ? selectAlbumPhotos(state, subject.albumId) : null,
  );
  const chosen = useMemo(() => {
    if (!subject || 'albumId' in subject) {
      return [];
    }
    const byId = new Map(all.map(photo => [photo.id, photo]));
    return subject.photoIds.flatMap(id => byId.get(id) ?? []);
  }, [all, subject]);
  return inAlbum ?? chosen;
}
