import type { Clock } from './clock';

/** Runs `listener` when `signal` aborts, at once if it has. Returns a function that unsubscribes. */
export function onAbort(signal: AbortSignal, listener: () => void): () => void {
  if (signal.aborted) {
    listener();
  } else {
    signal.addEventListener('abort', listener);
  }
  return () => signal.removeEventListener('abort', listener);
}

/** A controller that also aborts with `parent`. Abort it when done, to let go of the parent. */
export function childOf(parent: AbortSignal): AbortController {
  const child = new AbortController();
  const unlink = onAbort(parent, () => child.abort());
  onAbort(child.signal, unlink);
  return child;
}

/** Resolves when the subscription first fires or `signal` aborts. */
export function until(
  subscribe: (fire: () => void) => () => void,
  signal: AbortSignal,
): Promise<void> {
  const waiting = childOf(signal);
  const unsubscribe = subscribe(() => waiting.abort());
  onAbort(waiting.signal, unsubscribe);
  return new Promise(resolve => onAbort(waiting.signal, () => resolve()));
}

/** Ends early when `signal` aborts. */
export const sleep = (clock: Clock, ms: number, signal: AbortSignal) =>
  until(fire => clock.after(ms, fire), signal);

/** Runs jobs one after another; a failed job does not stop the next. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(job: () => Promise<T>): Promise<T> => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}

/** As `Promise.all`, but when one fails it still waits for the others. */
export async function allEnded<T extends unknown[] | []>(work: T) {
  await Promise.allSettled(work);
  return Promise.all(work);
}
