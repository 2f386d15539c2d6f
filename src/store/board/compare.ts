import type { Size } from '../lib/geometry';
import { disposing, imageFromJpeg, sizeOf } from '../lib/images';
import { isWholeJpeg } from '../lib/JpegScanner';
import { selectPhoto } from '../library/librarySlice';
import type { Files } from '../library/model/adapters';
import type { Photo } from '../library/model/photo';
import { comparisonTitle } from '../library/model/titles';
import { PLAIN } from '../paper/model/look';
import type { AppThunk } from '../types';
import { saveBoard } from './capture';
import { closeCopy } from './copy';
import { copyOpened } from './copySlice';
import { arrange } from './model/comparison';

/** Never the original, which may show what was cropped away or inked over. */
async function readFinished(photo: Photo | undefined, files: Files) {
  if (!photo) {
    throw new Error('One of them has been deleted.');
  }
  const jpeg = await files.read(photo.fileUri).catch(() => {
    throw new Error(`The file of "${photo.title}" is missing, or cannot be read.`);
  });
  const header = isWholeJpeg(jpeg) && imageFromJpeg(jpeg);
  if (!header) {
    throw new Error(`The file of "${photo.title}" is damaged.`);
  }
  return { jpeg, ...disposing(header, sizeOf) };
}

/** Puts photos on the copy's board as one picture, which suits the shape of `room`. */
export const openComparison =
  (photoIds: string[], room: Size, signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, { compose, files, slots }) => {
    const pictures = await Promise.all(
      photoIds.map(id => readFinished(selectPhoto(getState(), id), files)),
    );
    const frame = await compose(
      pictures.map(({ jpeg }) => jpeg),
      arrange(pictures, room),
    );
    if (signal.aborted) {
      return frame.dispose();
    }
    // Marks that a screen left on this same comparison, when it threw, are kept.
    const photoId = photoIds.join();
    if (getState().copy.photoId !== photoId) {
      dispatch(closeCopy());
      dispatch(copyOpened({ photoId, savedLook: PLAIN }));
    }
    await slots.copy.offer({ make: () => frame, drop: () => frame.dispose() });
  };

export const saveComparison =
  (): AppThunk<Promise<Photo | null>> =>
  async (dispatch, _getState, { clock, slots }) => {
    const frame = slots.copy.hold();
    const details = { title: comparisonTitle(clock.now()), subject: 'comparison' };
    return frame && dispatch(saveBoard(frame, 'copy', details));
  };
