import type { Plan } from '../../library/model/album';

export const SHOT_COUNT = { min: 1, max: 999 };

export const DURATION_MINUTES = { min: 1, max: 480 };

/** The first is at the start, so a duration has one more than it has intervals. */
export const shotsDue = ({ intervalSec, plannedShots, plannedMinutes }: Plan) =>
  plannedShots ?? Math.floor((plannedMinutes * 60) / intervalSec) + 1;

/** From the first shot to the last. A duration's odd seconds at the end are not waited for. */
export const lengthMs = (plan: Plan) => (shotsDue(plan) - 1) * plan.intervalSec * 1000;

/** A duration that is over before the second shot is due, which is seldom what was meant. */
export const endsTooSoon = (plan: Plan) =>
  plan.plannedMinutes !== undefined && shotsDue(plan) === 1;
