import { useEffect, useEffectEvent, useState } from 'react';
import { useViewServices } from '../hooks';
import { createFrameSlot } from '../lib/Slot';
import type { Photo } from '../library/model/photo';
import { play } from './playback';

const DEFAULT_FPS = 5;

/** Plays from the first shot at once. Play after the last shot starts over. */
export function usePlayback(shots: Photo[]) {
  const services = useViewServices();
  const [slot] = useState(createFrameSlot);
  const [fps, setFps] = useState(DEFAULT_FPS);
  const [playing, setPlaying] = useState(true);
  const [shown, setShown] = useState({ index: -1, readable: true });

  const currentFps = useEffectEvent(() => fps);
  const start = useEffectEvent(async (signal: AbortSignal) => {
    const playback = {
      shots,
      from: (shown.index + 1) % Math.max(1, shots.length),
      fps: () => currentFps(),
      onShown: (index: number, readable: boolean) => setShown({ index, readable }),
    };
    await play(playback, slot, services, signal);
    if (!signal.aborted) {
      setPlaying(false);
    }
  });

  useEffect(() => {
    if (playing) {
      const controller = new AbortController();
      const letSleep = services.system.keepAwake();
      void start(controller.signal);
      return () => {
        controller.abort();
        letSleep();
      };
    }
  }, [playing, services]);

  useEffect(() => () => slot.clear(), [slot]);

  return { slot, ...shown, fps, setFps, playing, setPlaying };
}
