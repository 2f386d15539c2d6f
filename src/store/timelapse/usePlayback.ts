import { useEffect, useState, useSyncExternalStore } from 'react';
import { useViewServices } from '../hooks';
import type { Photo } from '../library/model/photo';
import { Playhead, type PlayheadState } from './Playhead';

/** One value at a time, so that a frame draws again only the views that show its number. */
export const usePlayhead = <Key extends keyof PlayheadState>(playhead: Playhead, key: Key) =>
  useSyncExternalStore(playhead.watch, () => playhead.state[key]);

/** Plays from the first shot at once. */
export function usePlayback(shots: Photo[]): Playhead {
  const services = useViewServices();
  const [playhead] = useState(() => new Playhead(services));
  const playing = usePlayhead(playhead, 'playing');

  useEffect(() => playhead.setShots(shots), [playhead, shots]);

  useEffect(() => {
    playhead.setPlaying(true);
    return () => playhead.close();
  }, [playhead]);

  useEffect(() => (playing ? services.system.keepAwake() : undefined), [playing, services]);

  return playhead;
}
