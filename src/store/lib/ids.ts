import { v4, v5, v7 } from 'uuid';

/** Hermes has no `crypto`, and an id guards no secret. */
const randomBytes = () => Uint8Array.from({ length: 16 }, () => Math.random() * 256);

export const randomId = () => v4({ random: randomBytes() });

/** Always the same for the same facts. */
export const idFor = (facts: unknown) => v5(JSON.stringify(facts), v5.URL);

/** A version 7 UUID begins with its time, so a file that loses its record still has its date. */
export const newId = (time: number) => v7({ msecs: time, random: randomBytes() });

export function timeOfId(id: string): number | null {
  const [, high, low] = /^([0-9a-f]{8})-([0-9a-f]{4})-7/.exec(id) ?? [];
  return high && low ? parseInt(high + low, 16) : null;
}
