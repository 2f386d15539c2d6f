import { useEffect, useState, type ReactNode } from 'react';

const SHOWN_MS = 2500;

/** Shows a confirmation, and takes it away again. Key it by what it confirms. */
export function Briefly({ children }: { children: ReactNode }) {
  const [shown, setShown] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setShown(false), SHOWN_MS);
    return () => clearTimeout(timer);
  }, []);
  return shown && children;
}
