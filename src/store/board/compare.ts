import type { BoardName } from '../lib/boards';
import type { Size } from '../lib/geometry';
import { disposing, imageFromJpeg, sizeOf } from '../lib/images';
import { isWholeJpeg } from '../lib/JpegScanner';
import { currentPhotos } from '../library/current';
import type { Files } from '../library/model/adapters';
import type { Photo } from '../library/model/photo';
import { comparisonTitle } from '../library/model/titles';
import type { AppThunk } from '../types';
import type { Target } from './model/board';
import { arrange } from './model/comparison';
import { UNEDITED } from './model/edits';
import { putOnBoard } from './open';
import { newTarget } from './save';
import { selectBoard } from './selectors';

/** Never the original, which may show what was cropped away or inked over. */
async function readFinished(photo: Photo, files: Files) {
  const jpeg = await files.read(photo.fileUri).catch(() => {
    throw new Error(`The file of "${photo.title}" is missing, or cannot be read.`);
  });
  const header = isWholeJpeg(jpeg) && imageFromJpeg(jpeg);
  if (!header) {
    throw new Error(`The file of "${photo.title}" is damaged.`);
  }
  return { jpeg, ...disposing(header, sizeOf) };
}

/** Puts photos on Gallery's board as one picture, which suits the shape of `room`. */
export const openComparison =
  (photoIds: string[], room: Size, signal: AbortSignal): AppThunk<Promise<BoardName>> =>
  async (dispatch, getState, { compose, files }) => {
    const sourceId = photoIds.join();
    // Marks that a screen left on this same comparison, when it threw, are kept.
    if (selectBoard(getState(), 'gallery').sourceId !== sourceId) {
      const photos = await dispatch(currentPhotos(photoIds));
      if (photos.length < photoIds.length) {
        throw new Error('One of them has been deleted.');
      }
      const pictures = await Promise.all(photos.map(photo => readFinished(photo, files)));
      const image = await compose(
        pictures.map(({ jpeg }) => jpeg),
        arrange(pictures, room),
      );
      const release = () => image.dispose();
      const ready = { image, release, sourceId, edits: UNEDITED, page: null };
      dispatch(signal.aborted ? release : putOnBoard('gallery', ready));
    }
    return 'gallery';
  };

export const comparisonTarget =
  (): AppThunk<Target> =>
  (dispatch, _getState, { clock }) =>
    dispatch(
      newTarget({ title: comparisonTitle(clock.now()), titled: true }, { subject: 'comparison' }),
    );
