// A shot's id says when it was taken, for which album, and which number it has. If its record is
// lost, the name of its file is then enough to put it back in its album.
//
//   01932c5e-7a10-7abc-8def-0123456700a1
//   |           ||                 ||  |
//   the time     from the album's id  the number, in hexadecimal
import { newId } from '../../lib/ids';

const TIME_END = 13;
const NUMBER_START = 32;

const albumPartOf = (id: string, start = 0) => id.slice(start + TIME_END, start + NUMBER_START);

export const shotId = (time: number, albumId: string, number: number) =>
  newId(time).slice(0, TIME_END) + albumPartOf(albumId) + number.toString(16).padStart(4, '0');

/**
 * The keys, which are newest first, without those of the shots that follow an album's first. A key
 * has its id from `idStart` on.
 */
export function withoutLaterShots(keys: string[], albumIds: string[], idStart: number): string[] {
  const begun = new Map(albumIds.map(id => [albumPartOf(id), false]));
  const kept: string[] = [];
  for (let i = keys.length - 1; i >= 0; i--) {
    const part = albumPartOf(keys[i]!, idStart);
    const later = begun.get(part);
    if (!later) {
      kept.push(keys[i]!);
    }
    if (later === false) {
      begun.set(part, true);
    }
  }
  return kept.reverse();
}

/** Null unless the id is that of one of the album's shots. */
export const shotNumberIn = (albumId: string, id: string) =>
  albumPartOf(id) === albumPartOf(albumId) ? parseInt(id.slice(NUMBER_START), 16) : null;
