import * as v from 'valibot';
import type { BoardName } from '../lib/boards';
import type { Photo } from '../library/model/photo';
import { marksOpened } from '../marks/marksSlice';
import { PLAIN } from '../paper/model/look';
import { pageOpened } from '../paper/pageSlice';
import type { AppThunk, Services } from '../types';
import { EditsSchema, type Edits } from './model/edits';

const UNEDITED: Edits = { look: PLAIN, marks: [] };

/** The frame that a photo was made from, and what was done to it. Failing that, the photo itself. */
export async function readSource(photo: Photo, { files, library }: Services) {
  const original = await library.readOriginal(photo);
  const edits = v.safeParse(EditsSchema, original?.edits);
  return original && edits.success
    ? { jpeg: original.jpeg, ...edits.output }
    : { jpeg: await files.read(photo.fileUri), ...UNEDITED };
}

/** As `readSource`, with the frame decoded. */
export async function openSource(photo: Photo, services: Services) {
  const { jpeg, ...edits } = await readSource(photo, services);
  const frame = await services.codec.decode(jpeg);
  if (!frame) {
    throw new Error('The file is damaged.');
  }
  return { frame, edits };
}

/** A saved page keeps its corners, as if they had been placed by hand. */
export const putOnBoard =
  (board: BoardName, { look: { corners }, marks }: Edits): AppThunk =>
  dispatch => {
    dispatch(pageOpened({ board, clean: corners !== null, placed: corners }));
    dispatch(marksOpened({ board, marks }));
  };

export const clearBoard = (board: BoardName) => putOnBoard(board, UNEDITED);
