import { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch, useViewServices } from '../hooks';
import { messageOf } from '../lib/errors';
import type { Photo } from '../library/model/photo';
import { openCopy } from './copy';

/** Puts a photo on the copy's board. Returns why that failed, if it did. */
export function useCopy(photo: Photo | undefined, onOpened: () => void): string | null {
  const dispatch = useAppDispatch();
  const { slots } = useViewServices();
  const [error, setError] = useState<string | null>(null);

  const open = useEffectEvent(async (signal: AbortSignal) => {
    try {
      if (photo) {
        await dispatch(openCopy(photo, signal));
      }
      if (!signal.aborted) {
        onOpened();
      }
    } catch (reason) {
      setError(messageOf(reason));
    }
  });

  useEffect(() => {
    const opening = new AbortController();
    void open(opening.signal);
    return () => {
      opening.abort();
      slots.copy.clear();
    };
  }, [photo?.id, slots]);

  return error;
}
