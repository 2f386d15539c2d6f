/** Counts those who want the screen awake, which neither the tablets nor a browser do. */
export function countedWakeLock(setAwake: (awake: boolean) => void): () => () => void {
  let holders = 0;
  return () => {
    if (++holders === 1) {
      setAwake(true);
    }
    return () => {
      if (--holders === 0) {
        setAwake(false);
      }
    };
  };
}
