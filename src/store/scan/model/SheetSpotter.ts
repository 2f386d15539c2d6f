import { distance } from '../../lib/geometry';
import type { SheetReading } from './readSheet';
import { NO_SLIP, type Slip } from './slip';
import { recognise } from './sameSheet';
import { hasMoved } from './scene';

/** What Scan is waiting for. */
export type Waiting = 'no-page' | 'hand' | 'moving' | 'taken';

/** A sheet lies still once nothing has moved for this long. */
export const STILL_MS = 280;
/** What may be a hand, or only a torn corner, holds a sheet back for this long. */
export const DOUBT_MS = 2500;
/** An arm that passes over hides the page for less than this. */
export const EMPTY_MS = 1200;
/** Corners that differ by less than this share of the frame are the same. */
const JITTER = 0.012;

const hasStirred = (before: SheetReading, now: SheetReading) =>
  now.corners.some((corner, i) => distance(corner, before.corners[i]!) > JITTER) ||
  hasMoved(before.scene, now.scene, now.corners);

/** Follows the sheets that are laid under the camera, and says when to take one. */
export class SheetSpotter {
  private latest: SheetReading | null = null;
  /** The first glimpse since anything moved. Later ones are held against it, so a slow slide adds up. */
  private rest: { seen: SheetReading; since: number } | null = null;
  private emptySince: number | null = null;
  /** The sheet that is not to be taken again. */
  private known: { seen: SheetReading; slip: Slip; dropped: boolean } | null = null;
  /** The look before this one showed another sheet than the known one, too. */
  private differed = false;

  /** `seen` is null when no page is in sight. `take` is answered once for each sheet. */
  see(seen: SheetReading | null, time: number): Waiting | 'take' {
    if (!seen || seen.bare) {
      this.emptySince ??= time;
      if (time - this.emptySince >= EMPTY_MS) {
        this.latest = this.rest = this.known = null;
      }
      return 'no-page';
    }
    this.emptySince = null;
    this.latest = seen;
    if (seen.hand?.sure) {
      this.touched(null);
      return 'hand';
    }
    if (!this.rest || hasStirred(this.rest.seen, seen)) {
      this.touched({ seen, since: time });
      return seen.hand ? 'hand' : 'moving';
    }
    if (this.isKnown(seen)) {
      this.differed = false;
      return 'taken';
    }
    // One frame that is blurred or damaged must not make a new sheet of an old one.
    const isConfirmed = this.differed || !this.known;
    this.differed = true;
    if (!isConfirmed || time - this.rest.since < (seen.hand ? DOUBT_MS : STILL_MS)) {
      return seen.hand ? 'hand' : 'moving';
    }
    this.noteTaken();
    return 'take';
  }

  /** The sheet in sight has been captured by hand, so it is not taken again. */
  noteTaken(): void {
    if (this.latest) {
      this.known = { seen: this.latest, slip: NO_SLIP, dropped: false };
      this.differed = false;
    }
  }

  /** The last take has been dropped. That sheet is taken again once it has been touched or moved. */
  forgetLast(): void {
    if (this.known) {
      this.known.dropped = true;
    }
  }

  private touched(rest: SheetSpotter['rest']) {
    this.rest = rest;
    this.differed = false;
    if (this.known?.dropped) {
      this.known = null;
    }
  }

  private isKnown(seen: SheetReading): boolean {
    const { known } = this;
    const slip = known && recognise(known.seen, seen, known.slip);
    if (!known || !slip) {
      return false;
    }
    // What a hand hid may be the very name that tells this sheet from the next.
    this.known =
      known.seen.hand && !seen.hand ? { ...known, seen, slip: NO_SLIP } : { ...known, slip };
    return true;
  }
}
