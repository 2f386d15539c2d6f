import type { Clock } from '../../lib/clock';
import { clamp } from '../../lib/numbers';

/**
 * How long a frame is held back: `firstMs`, and `perFrameMs` more for each frame that follows it.
 * That is less than the time between two frames at 60 fps, so only a backlog can prolong a hold.
 */
const HOLD = { firstMs: 40, perFrameMs: 12, maxMs: 400 };

/**
 * A camera that fills the network never pauses between frames, which looks like an endless backlog.
 * So after a hold has run out, nothing is held for a while, and for four times as long each time.
 */
const REST = { firstMs: 500, maxMs: 60_000 };

/** A timer this late means that the thread was busy and read no frames, so the hold starts over. */
const BUSY_MS = 34;

interface Hold {
  since: number;
  until: number;
}

/**
 * After a hiccup in the network, seconds of old frames arrive at once. Showing them would play the
 * past in fast motion, so the gate skips to the newest. It knows an old frame by the next one having
 * begun in the same read, and holds it back until that one replaces it. Other frames pass at once.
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
    // The first hold that runs out may be chance, and brings no rest.
    const { nextMs } = this.rest;
    this.rest = { until: now + nextMs, nextMs: clamp(4 * nextMs, REST.firstMs, REST.maxMs) };
    this.open(frame);
  }

  private open(frame: Frame): void {
    this.hold = null;
    this.show(frame);
  }
}
