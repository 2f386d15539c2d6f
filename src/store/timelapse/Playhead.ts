import { sleep } from '../lib/async';
import { createFrameSlot } from '../lib/Slot';
import type { Photo } from '../library/model/photo';
import { loadShot, play, type PlaybackDevice } from './playback';

const DEFAULT_FPS = 5;

export interface PlayheadState {
  /** The shot that is shown, or that was last asked for. -1 before the first. */
  index: number;
  readable: boolean;
  fps: number;
  /** It stays so while a finger holds the playback. */
  playing: boolean;
}

/** Where the player is in a time lapse, and what moves it: playing, or the teacher's finger. */
export class Playhead {
  readonly slot = createFrameSlot();
  state: PlayheadState = { index: -1, readable: true, fps: DEFAULT_FPS, playing: true };
  private shots: Photo[] = [];
  private held = false;
  private run?: AbortController;
  private seeking = Promise.resolve();
  private readonly watchers = new Set<() => void>();

  constructor(private readonly device: PlaybackDevice) {}

  readonly watch = (watcher: () => void) => {
    this.watchers.add(watcher);
    return () => void this.watchers.delete(watcher);
  };

  /** Those of a running time lapse grow, and playing takes in the new ones. */
  setShots(shots: Photo[]): void {
    this.shots = shots;
  }

  readonly setFps = (fps: number) => this.change({ fps });

  /** Play after the last shot starts over. */
  readonly setPlaying = (playing: boolean) => {
    this.change({ playing });
    void this.playFrom((this.state.index + 1) % Math.max(1, this.shots.length));
  };

  readonly hold = (held: boolean) => {
    this.held = held;
    this.goOn();
  };

  /** The file is read only when the slot is ready for it, so a drag skips what it has passed. */
  readonly seek = (index: number) => {
    const shot = this.shots[index];
    if (shot && index !== this.state.index) {
      this.change({ index });
      this.seeking = this.slot.offer({ make: () => this.load(shot, index) });
      this.goOn();
    }
  };

  close(): void {
    this.run?.abort();
    this.slot.clear();
  }

  private async load(shot: Photo, index: number) {
    const image = await loadShot(shot, this.device);
    if (index === this.state.index) {
      this.change({ readable: image !== null });
      if (!image) {
        // What is there may be from hours away, and would pass for this shot.
        this.slot.clear();
      }
    }
    return image;
  }

  /** The shot that the teacher chose is first shown for its time. */
  private goOn(): void {
    void this.playFrom(this.state.index + 1, 1000 / this.state.fps);
  }

  private async playFrom(from: number, afterMs = 0): Promise<void> {
    this.run?.abort();
    if (!this.state.playing || this.held) {
      return;
    }
    const { signal } = (this.run = new AbortController());
    await this.seeking;
    if (afterMs > 0) {
      await sleep(this.device.clock, afterMs, signal);
    }
    const playback = {
      shots: () => this.shots,
      from,
      fps: () => this.state.fps,
      onShown: (index: number, readable: boolean) => this.change({ index, readable }),
    };
    await play(playback, this.slot, this.device, signal);
    if (!signal.aborted) {
      this.change({ playing: false });
    }
  }

  private change(change: Partial<PlayheadState>): void {
    this.state = { ...this.state, ...change };
    this.watchers.forEach(watcher => watcher());
  }
}
