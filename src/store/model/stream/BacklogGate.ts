import type { Clock } from '../adapters';

/** From a backlog, even a 4K frame is read in less. */
const WAIT_MS = 25;

/** However deep the backlog, the picture moves this often. */
const MAX_HOLD_MS = 400;

/** After a wait in vain: on a full link every frame has the next on its heels, but slowly. */
const REST_MS = 500;

/**
 * Lets a backlog be read without showing it. A frame that arrives together with the start of the
 * next is probably old, so it waits a moment for that one. Any other frame passes at once.
 */
export class BacklogGate<Frame> {
  private stopWaiting = () => {};
  private holdingSince: number | null = null;
  private restingUntil = -Infinity;

  /** A frame that is passed over is never given to `show`. */
  constructor(private readonly clock: Clock, private readonly show: (frame: Frame) => void) {}

  pass(frame: Frame, nextHasBegun: boolean): void {
    const now = this.clock.elapsed();
    this.stopWaiting();
    this.holdingSince ??= now;
    if (!nextHasBegun || now < this.restingUntil || now - this.holdingSince >= MAX_HOLD_MS) {
      this.holdingSince = null;
      this.show(frame);
      return;
    }
    this.stopWaiting = this.clock.after(WAIT_MS, () => {
      // If the thread was busy meanwhile, the next frame has had no chance to be read.
      const wasBusy = this.clock.elapsed() - now > 2 * WAIT_MS;
      this.restingUntil = wasBusy ? now : this.clock.elapsed() + REST_MS;
      this.pass(frame, true);
    });
  }

  /** Forgets a frame that is waiting. */
  close(): void {
    this.stopWaiting();
  }
}
