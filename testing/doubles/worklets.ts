import type * as Library from 'react-native-worklets';
import { counted } from '../inFlight';
import { crossed } from './crossing';

// The parts of react-native-worklets that exist only on a tablet, run on the one thread there is.

export const scheduleOnRuntime = (_runtime: Library.WorkletRuntime, work: () => void) => work();

export function createSynchronizable<T>(value: T): Partial<Library.Synchronizable<T>> {
  return {
    getBlocking: () => value,
    setBlocking(next) {
      value = next as T;
    },
  };
}

export const createWorkletRuntime = (config: { name: string }) => config;

/** As strict as the library: the work, its arguments and its outcome all cross runtimes. */
export async function runOnRuntimeAsync<Args extends unknown[], Result>(
  _runtime: Library.WorkletRuntime,
  work: (...args: Args) => Result,
  ...args: Args
) {
  const [there, given] = [crossed(work, work.name), crossed(args, 'arguments')];
  // Never within the call, so what the caller disposes of too soon is gone.
  await Promise.resolve();
  try {
    return crossed(there(...given), 'result');
  } catch (error) {
    throw crossed(error, 'error');
  }
}

const shipped = jest.requireActual<typeof Library>('react-native-worklets');

/** The library's own, which runs the work with the next animation frame. */
export const runOnUIAsync: typeof Library.runOnUIAsync = (work, ...args) =>
  counted(shipped.runOnUIAsync(work, ...args));
