import type { Corners } from './corners';

/** The pause between two looks for the page. */
export const SURVEY_PAUSE_MS = 150;

export interface Tracking {
  /** The page that the screen shows. It keeps its identity for as long as it does not move. */
  shown: Corners | null;
  /** Something else has been seen, and is not believed yet. */
  doubt: { corners: Corners | null; since: number } | null;
}

export const NOT_TRACKING: Tracking = { shown: null, doubt: null };

/** Takes in what `findPage` saw at `time`, in milliseconds. */
export function tracked(tracking: Tracking, seen: Corners | null, _time: number): Tracking {
  return JSON.stringify(seen) === JSON.stringify(tracking.shown)
    ? tracking
    : { shown: seen, doubt: null };
}
