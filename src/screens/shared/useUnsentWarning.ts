import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import type { Photo } from '../../store/library/model/photo';
import { unsentCounter } from '../../store/uploads/summaries';
import { sentences } from './words';

/** What to say before photos are deleted. Until `known`, the question must not be answered. */
export function useUnsentWarning(photos: Photo[]): { known: boolean; warning?: string } {
  const status = useAppSelector(({ library, uploads }) =>
    library.status === 'failed' ? 'failed' : uploads.status,
  );
  const selectUnsent = useMemo(() => unsentCounter(photos), [photos]);
  const { count, inVideo } = useAppSelector(selectUnsent, shallowEqual);
  if (status === 'reading') {
    return { known: false, warning: 'Checking for waiting uploads…' };
  }
  if (status === 'failed') {
    return {
      known: true,
      warning: 'The list of uploads could not be read, so some may not be done yet.',
    };
  }
  const which = photos.length === 1 ? 'It' : `${count} of them`;
  const warning =
    count === 1
      ? `${which} is still waiting to be uploaded, and will not be if it is deleted.`
      : `${which} are still waiting to be uploaded, and will not be if they are deleted.`;
  const video = inVideo && 'Nor will the video that is waiting.';
  return { known: true, warning: count > 0 ? sentences(warning, video) : undefined };
}
