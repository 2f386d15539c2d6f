import { sleep } from '../lib/async';
import type { FrameSlot } from '../lib/Slot';
import type { Photo } from '../library/model/photo';
import type { Device } from '../types';

export const PLAYBACK_RATES = Array.from({ length: 10 }, (_, i) => i + 1);

export interface Playback {
  from: number;
  /** Asked at each frame, as is `fps`. */
  shots(): Photo[];
  fps(): number;
  onShown(index: number, readable: boolean): void;
}

export type PlaybackDevice = Pick<Device, 'clock' | 'codec' | 'files'>;

/** Null if its file is missing or damaged. */
export const loadShot = (shot: Photo, { codec, files }: PlaybackDevice) =>
  files
    .read(shot.fileUri)
    .then(codec.decode)
    .catch(() => null);

/**
 * Shows every shot, in order, until the last or until `signal` aborts. The next is read and decoded
 * while one shows, and no others are in memory. A slow tablet plays slower; it leaves none out.
 */
export async function play(
  { shots, from, fps, onShown }: Playback,
  slot: FrameSlot,
  device: PlaybackDevice,
  signal: AbortSignal,
): Promise<void> {
  const { clock } = device;
  let due = clock.elapsed();
  for (let index = from; index < shots().length && !signal.aborted; index++) {
    const image = await loadShot(shots()[index]!, device);
    await sleep(clock, Math.max(0, due - clock.elapsed()), signal);
    if (signal.aborted) {
      image?.dispose();
      return;
    }
    const interval = 1000 / fps();
    // A timer's small delays are made up for, and a real hold-up is not.
    due = (clock.elapsed() - due > interval / 2 ? clock.elapsed() : due) + interval;
    onShown(index, image !== null);
    await slot.offer({ make: () => image, drop: () => image?.dispose() });
  }
}
