import { createWorkletRuntime, type WorkletRuntime } from 'react-native-worklets';

// A thread each, so that none holds up touches or drawing, and a save does not delay a frame.

export const decoder = createWorkletRuntime({ name: 'decoder' });
export const encoder = createWorkletRuntime({ name: 'encoder' });

let made: WorkletRuntime | undefined;

/** Made on first use, since a lesson without Clean page never needs it. */
export const surveyor = () => (made ??= createWorkletRuntime({ name: 'surveyor' }));
