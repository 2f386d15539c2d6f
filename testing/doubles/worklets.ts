import type * as Library from 'react-native-worklets';
import { counted } from '../inFlight';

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

export const runOnRuntimeAsync = async <Args extends unknown[], Result>(
  _runtime: Library.WorkletRuntime,
  work: (...args: Args) => Result,
  ...args: Args
) => work(...args);

const shipped = jest.requireActual<typeof Library>('react-native-worklets');

/** The library's own, which runs the work with the next animation frame. */
export const runOnUIAsync: typeof Library.runOnUIAsync = (work, ...args) =>
  counted(shipped.runOnUIAsync(work, ...args));
