/** For a fault that the teacher need not hear of. It goes to the system's log, from any thread. */
export function logError(error: unknown): void {
  'worklet';
  console.warn(error);
}
