import type * as Library from 'react-native-worklets';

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
