import { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch, useViewServices } from '../hooks';
import { messageOf } from '../lib/errors';
import type { AppThunk } from '../types';

/**
 * Puts a picture on the copy's board, as soon as there is a way to `open` it, and again when `key`
 * changes. `error` says why that failed.
 */
export function useCopy(
  key: string,
  open: ((signal: AbortSignal) => AppThunk<Promise<void>>) | null | undefined,
  onOpened?: () => void,
) {
  const dispatch = useAppDispatch();
  const { slots } = useViewServices();
  const [opened, setOpened] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const canOpen = Boolean(open);

  const begin = useEffectEvent(async (signal: AbortSignal) => {
    try {
      if (open) {
        await dispatch(open(signal));
      }
      if (open && !signal.aborted) {
        setOpened(true);
        onOpened?.();
      }
    } catch (reason) {
      setError(messageOf(reason));
    }
  });

  useEffect(() => {
    const opening = new AbortController();
    void begin(opening.signal);
    return () => {
      opening.abort();
      slots.copy.clear();
    };
  }, [canOpen, key, slots]);

  return { opened, error };
}
