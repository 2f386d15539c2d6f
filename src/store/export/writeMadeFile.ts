import { randomId } from '../lib/ids';
import { discardFile } from '../library/madeFiles';
import type { Append } from '../library/model/adapters';
import { MADE_FOLDER } from '../library/model/madeFile';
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
