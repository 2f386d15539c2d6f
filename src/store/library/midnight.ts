import moment from 'moment';
import type { Services } from '../types';

export const midnightAfter = (time: number | string) => moment(time).endOf('day').valueOf() + 1;

/**
 * Calls `check` when the day of `time` ends, and also whenever the tablet wakes, since its timers stop
 * while it sleeps. Returns a function that cancels this.
 */
export function atMidnight(
  { clock, system }: Pick<Services, 'clock' | 'system'>,
  time: number | string,
  check: () => void,
): () => void {
  const stops = [system.onForeground(check), clock.after(midnightAfter(time) - clock.now(), check)];
  return () => stops.forEach(stop => stop());
}
