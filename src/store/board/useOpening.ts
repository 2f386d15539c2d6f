import { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch } from '../hooks';
import { messageOf } from '../lib/errors';
import type { AppThunk } from '../types';

/**
 * Puts a picture on a board, as soon as there is a way to `open` it, and again when `key` changes.
 * `opened` is then what that resolved with, and `error` says why it failed.
 */
export function useOpening<T>(
  key: string,
  open: ((signal: AbortSignal) => AppThunk<Promise<T>>) | null,
) {
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<{ opened?: T; error: string | null }>({ error: null });
  const canOpen = open !== null;

  const begin = useEffectEvent((signal: AbortSignal) => {
    if (open) {
      dispatch(open(signal)).then(
        opened => signal.aborted || setOutcome({ opened, error: null }),
        reason => signal.aborted || setOutcome({ error: messageOf(reason) }),
      );
    }
  });

  useEffect(() => {
    const opening = new AbortController();
    begin(opening.signal);
    return () => opening.abort();
  }, [canOpen, key]);

  return outcome;
}
