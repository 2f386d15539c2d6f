import { distance } from '../../lib/geometry';
import type { SheetReading } from './readSheet';
import { NO_WARP, type Warp } from './warp';
import { recognise } from './sameSheet';
import { hasMoved } from './motion';

/** What Scan is waiting for. */
export type Waiting = 'no-page' | 'hand' | 'moving' | 'taken';

/** A sheet lies still once nothing has moved for this long. */
export const STILL_MS = 280;
/** What may be a hand, or only a torn corner, holds a sheet back for this long. */
export const UNSURE_MS = 2500;
/** An arm that passes over hides the sheet for less than this. */
export const EMPTY_MS = 1200;
/** Corners that differ by less than this share of the frame are the same. */
const JITTER = 0.012;

const hasShifted = (before: SheetReading, now: SheetReading) =>
  now.corners.some((corner, i) => distance(corner, before.corners[i]!) > JITTER) ||
  hasMoved(before.miniature, now.miniature, now.corners);

/** Follows the sheets that are laid under the camera, and says when to take one. */
export class SheetSpotter {
  private latest: SheetReading | null = null;
  /** The first reading since anything moved. Later ones are compared with it, so a slow slide adds up. */
  private still: { seen: SheetReading; since: number } | null = null;
  private emptySince: number | null = null;
  /** The sheet that is not to be taken again. */
  private known: { seen: SheetReading; warp: Warp; dropped: boolean } | null = null;
  /** The previous frame showed another sheet than the known one, too. */
  private differed = false;

  /** `seen` is null when no sheet is in sight. `take` is answered once for each sheet. */
  see(seen: SheetReading | null, time: number): Waiting | 'take' {
    if (!seen || seen.bare) {
      this.emptySince ??= time;
      if (time - this.emptySince >= EMPTY_MS) {
        this.latest = this.still = this.known = null;
      }
      return 'no-page';
    }
    this.emptySince = null;
    this.latest = seen;
    if (seen.hand?.sure) {
      this.disturb(null);
      return 'hand';
    }
    if (!this.still || hasShifted(this.still.seen, seen)) {
      this.disturb({ seen, since: time });
      return seen.hand ? 'hand' : 'moving';
    }
    if (this.isKnown(seen)) {
      this.differed = false;
      return 'taken';
    }
    // One frame that is blurred or damaged must not make a new sheet of an old one.
    const isConfirmed = this.differed || !this.known;
    this.differed = true;
    if (!isConfirmed || time - this.still.since < (seen.hand ? UNSURE_MS : STILL_MS)) {
      return seen.hand ? 'hand' : 'moving';
    }
    this.noteTaken();
    return 'take';
  }

  /** The sheet in sight has been captured by hand, so it is not taken again. */
  noteTaken(): void {
    if (this.latest) {
      this.known = { seen: this.latest, warp: NO_WARP, dropped: false };
      this.differed = false;
    }
  }

  /** The last take has been dropped. That sheet is taken again once it has been touched or moved. */
  forgetLast(): void {
    if (this.known) {
      this.known.dropped = true;
    }
  }

  private disturb(still: SheetSpotter['still']) {
    this.still = still;
    this.differed = false;
    if (this.known?.dropped) {
      this.known = null;
    }
  }

  private isKnown(seen: SheetReading): boolean {
    const { known } = this;
    const warp = known && recognise(known.seen, seen, known.warp);
    if (!known || !warp) {
      return false;
    }
    // What a hand hid may be the very name that tells this sheet from the next.
    this.known =
      known.seen.hand && !seen.hand ? { ...known, seen, warp: NO_WARP } : { ...known, warp };
    return true;
  }
}
