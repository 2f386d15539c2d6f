import type { Clock } from '../../lib/clock';
import { clamp } from '../../lib/numbers';

// A backlog is read faster than any camera sends, so each frame buys a hold less than a 60th of a second.
const HOLD = { firstMs: 40, perFrameMs: 12, maxMs: 400 };

// On a full link every frame has the next on its heels, and holding only makes the picture stutter.
const REST = { firstMs: 500, maxMs: 60_000 };

/** A hold this far overdue was slept through by a busy thread, which read nothing meanwhile. */
const BUSY_MS = 34;

interface Hold {
  since: number;
  until: number;
}

/**
 * Lets a backlog be read without showing it. A frame that arrives together with the start of the
 * next is probably old, so it is held back for that one. Any other frame passes at once.
 */
export class BacklogGate<Frame> {
  private hold: Hold | null = null;
  private rest = { until: -Infinity, nextMs: 0 };
  private stopTimer = () => {};

  /** A frame that is passed over is never given to `show`. */
  constructor(
    private readonly clock: Clock,
    private readonly show: (frame: Frame) => void,
  ) {}

  pass(frame: Frame, nextHasBegun: boolean): void {
    const now = this.clock.elapsed();
    this.stopTimer();
    if (!nextHasBegun) {
      this.rest = { until: now, nextMs: 0 };
    }
    if (!nextHasBegun || now < this.rest.until) {
      this.open(frame);
      return;
    }
    this.hold ??= { since: now, until: now + HOLD.firstMs };
    this.hold.until += HOLD.perFrameMs;
    this.holdBack(frame, this.hold);
  }

  /** Forgets a frame that is held. */
  close(): void {
    this.stopTimer();
  }

  private holdBack(frame: Frame, hold: Hold): void {
    const now = this.clock.elapsed();
    if (now - hold.until > BUSY_MS) {
      hold.until = now + HOLD.firstMs;
    }
    const left = Math.min(hold.until, hold.since + HOLD.maxMs) - now;
    if (left > 0) {
      this.stopTimer = this.clock.after(left, () => this.holdBack(frame, hold));
      return;
    }
    // Once may be chance. Each time after, the rest is longer.
    const { nextMs } = this.rest;
    this.rest = { until: now + nextMs, nextMs: clamp(4 * nextMs, REST.firstMs, REST.maxMs) };
    this.open(frame);
  }

  private open(frame: Frame): void {
    this.hold = null;
    this.show(frame);
  }
}
