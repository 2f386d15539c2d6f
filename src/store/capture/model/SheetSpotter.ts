import type { Glimpse } from './glimpse';

/** What Scan is waiting for. */
export type Waiting = 'no-page' | 'hand' | 'moving' | 'taken';

/** Follows the sheets that are laid under the camera, and says when to take one. */
export class SheetSpotter {
  /** `seen` is null when no page is in sight. `take` is answered once for each sheet. */
  see(seen: Glimpse | null, _time: number): Waiting | 'take' {
    return seen ? 'moving' : 'no-page';
  }

  /** The sheet in sight has been captured by hand, so it is not taken again. */
  noteTaken(): void {}

  /** The last take has been dropped. That sheet is taken again once it has been touched or moved. */
  forgetLast(): void {}
}
