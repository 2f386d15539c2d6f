import type { Plan } from '../../library/model/album';

export const SHOT_COUNT = { min: 1, max: 999 };

export const DURATION_MINUTES = { min: 1, max: 480 };

/** The first is at the start, so a duration has one more than it has intervals. */
export const shotsDue = ({ intervalSec, plannedShots, plannedMinutes }: Plan) =>
  plannedShots ?? Math.floor((plannedMinutes * 60) / intervalSec) + 1;
