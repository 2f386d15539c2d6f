import { randomId } from '../lib/ids';
import { fromCurrentPhotos } from '../library/current';
import { discardFile } from '../library/madeFiles';
import type { Append } from '../library/model/adapters';
import { MADE_FOLDER, type MadeFile } from '../library/model/madeFile';
import type { Photo } from '../library/model/photo';
import type { AppThunk } from '../types';

/** Resolves with the new file's path. If `fill` fails, or is cancelled (null), no file is left. */
export const writeMadeFile =
  (
    extension: string,
    signal: AbortSignal,
    fill: (append: Append) => Promise<void>,
  ): AppThunk<Promise<string | null>> =>
  async (dispatch, _getState, { files }) => {
    const path = `${MADE_FOLDER}/${randomId()}.${extension}`;
    try {
      await files.writeInPieces(path, fill);
    } catch (error) {
      await dispatch(discardFile({ path }));
      throw error;
    }
    if (signal.aborted) {
      await dispatch(discardFile({ path }));
      return null;
    }
    return path;
  };

/**
 * Resolves with a file of the photos as they then are, which the caller is to discard or hand on, or
 * with null if it was cancelled. Rejects with the cause.
 */
export const makeFile =
  (
    photos: Photo[],
    write: (current: Photo[]) => AppThunk<Promise<MadeFile | null>>,
  ): AppThunk<Promise<MadeFile | null>> =>
  dispatch =>
    dispatch(
      fromCurrentPhotos(
        photos,
        current => dispatch(write(current)),
        file => file && dispatch(discardFile(file)),
      ),
    );
