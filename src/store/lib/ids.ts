import { v4, v7 } from 'uuid';

/** Hermes has no `crypto`, and an id guards no secret. */
const randomBytes = () => Uint8Array.from({ length: 16 }, () => Math.random() * 256);

export const randomId = () => v4({ random: randomBytes() });

/** A version 7 UUID begins with its time, so a file that loses its record still has its date. */
export const newId = (time: number) => v7({ msecs: time, random: randomBytes() });

export function timeOfId(id: string): number | null {
  const [, high, low] = /^([0-9a-f]{8})-([0-9a-f]{4})-7/.exec(id) ?? [];
  return high && low ? parseInt(high + low, 16) : null;
}

const middleOf = (id: string) => id.slice(13, 32);

/** Ends in the middle of its album's id and its own number, so it keeps those without a record too. */
export const shotId = (time: number, albumId: string, number: number) =>
  newId(time).slice(0, 13) + middleOf(albumId) + number.toString(16).padStart(4, '0');

/** Null unless the id is that of one of the album's shots. */
export const shotNumberIn = (albumId: string, id: string) =>
  middleOf(id) === middleOf(albumId) ? parseInt(id.slice(32), 16) : null;
