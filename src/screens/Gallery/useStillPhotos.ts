import { useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectPhotos } from '../../store/library/librarySlice';

/**
 * All the photos, but for the shots that a running time lapse takes from now on, which join when it
 * ends. Each would move every tile along, under the teacher's finger.
 */
export function useStillPhotos() {
  const photos = useAppSelector(selectPhotos);
  const runningId = useAppSelector(({ timeLapse }) =>
    timeLapse.running ? timeLapse.albumId : null,
  );
  const [latest] = useState(
    () => photos.find(photo => photo.albumId === runningId)?.sequenceIndex ?? 0,
  );
  const isNewShot = (photo: (typeof photos)[number]) =>
    photo.albumId === runningId && photo.sequenceIndex! > latest;
  return runningId ? photos.filter(photo => !isNewShot(photo)) : photos;
}
