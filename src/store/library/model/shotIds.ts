import { newId } from '../../lib/ids';

const middleOf = (id: string) => id.slice(13, 32);

/** Ends in the middle of its album's id and its own number, so it keeps those without a record too. */
export const shotId = (time: number, albumId: string, number: number) =>
  newId(time).slice(0, 13) + middleOf(albumId) + number.toString(16).padStart(4, '0');

/** Null unless the id is that of one of the album's shots. */
export const shotNumberIn = (albumId: string, id: string) =>
  middleOf(id) === middleOf(albumId) ? parseInt(id.slice(32), 16) : null;
