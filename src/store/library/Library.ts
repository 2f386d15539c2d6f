import { allEnded, createQueue } from '../lib/async';
import { messageOf } from '../lib/errors';
import { isWholeJpeg } from '../lib/JpegScanner';
import { logError } from '../lib/log';
import { batchesOf, parseJson } from '../lib/records';
import {
  albumTable,
  EDITS_PREFIX,
  finishDeleting,
  photoTable,
  putFile,
  temporaryFor,
  type Disk,
} from './disk';
import type { Album } from './model/album';
import { originalPath, type FlatPicture, type Photo } from './model/photo';
import { recover, type Contents, type Newest } from './recovery';

/** The picture is safe on disk but has no record yet. */
export class UnlistedPhotoError extends Error {}

/**
 * The photos and albums on disk. Each change is ordered so that the app may die at any step and
 * `open` still finds every photo whole or not at all. Changes run one at a time. Opening takes
 * seconds in a large library: new photos and albums go ahead meanwhile, and other changes wait.
 */
export class Library {
  private readonly inTurn = createQueue();
  private readonly afterOpening = createQueue();
  /** While it is opening, the files of new photos, which would pass for leftovers. */
  private arriving: Set<string> | null = null;

  /** The opening's checks pause until `saved` resolves, so that they do not slow a capture. */
  constructor(
    private readonly disk: Disk,
    private readonly saved: () => Promise<unknown> = async () => {},
  ) {}

  open(onNewest: (newest: Newest) => void): Promise<Contents> {
    const { format, records } = this.disk;
    const arriving = new Set<string>();
    return this.afterOpening(async () => {
      try {
        await format.checkOpenable();
        // Photos read the same in every format so far, so a full disk does not keep them from view.
        await format.upgraded().catch(logError);
        const keys = await this.inTurn(() => {
          this.arriving = arriving;
          return records.getAllKeys();
        });
        return await recover(this.disk, { keys, arriving, giveWay: this.saved }, onNewest);
      } finally {
        this.arriving = null;
      }
    });
  }

  /**
   * Once the picture is there the photo cannot be lost: a launch can make all else from it. So an
   * original goes before it, and before that its edits, whose key tells a launch what to clear away.
   */
  add(photo: Photo, { jpeg, thumbnail, original }: FlatPicture, edits?: object): Promise<void> {
    const { files, format, records } = this.disk;
    return this.inTurn(async () => {
      await format.checkWritable();
      for (const path of [photo.fileUri, photo.thumbUri, originalPath(photo.id)]) {
        this.arriving?.add(path).add(temporaryFor(path));
      }
      if (original && edits) {
        await records.setItem(EDITS_PREFIX + photo.id, JSON.stringify(edits));
        await putFile(files, originalPath(photo.id), original);
      }
      const pictured = putFile(files, photo.fileUri, jpeg);
      try {
        await allEnded([pictured, putFile(files, photo.thumbUri, thumbnail)]);
        await photoTable.write(records, [photo]);
      } catch (error) {
        await pictured;
        throw new UnlistedPhotoError(messageOf(error));
      }
    });
  }

  /** The camera's own frame, and the edits that made the photo of it. Null unless both are whole. */
  async readOriginal(photo: Photo): Promise<{ jpeg: Uint8Array; edits: unknown } | null> {
    if (!photo.originalBytes) {
      return null;
    }
    const [jpeg, text] = await Promise.all([
      this.disk.files.read(originalPath(photo.id)).catch(logError),
      this.disk.records.getItem(EDITS_PREFIX + photo.id).catch(logError),
    ]);
    const edits = text ? parseJson(text) : undefined;
    return jpeg && isWholeJpeg(jpeg) && edits ? { jpeg, edits } : null;
  }

  /** Starts from what is stored, since the photo may have been deleted while this waited. */
  rename(id: string, title: string): Promise<void> {
    const { records } = this.disk;
    return this.alter(async () => {
      const stored = await photoTable.find(records, id);
      if (!stored || stored.deleted) {
        throw new Error('The photo has been deleted.');
      }
      await photoTable.write(records, [{ ...stored, title }]);
    });
  }

  /**
   * Calls `onGone` as soon as the photos are marked, from when they cannot come back. Only the
   * marking takes turns, a batch at a time, so a long delete holds up no capture.
   */
  async remove(photos: Photo[], onGone: (gone: Photo[]) => void): Promise<void> {
    const gone: Photo[] = [];
    try {
      for (const batch of batchesOf(photos)) {
        const marked = batch.map(photo => ({ ...photo, deleted: true as const }));
        await this.alter(() => photoTable.write(this.disk.records, marked));
        gone.push(...batch);
      }
    } finally {
      onGone(gone);
    }
    await finishDeleting(this.disk, photos);
  }

  /**
   * Stores and returns what `change` makes of the album as it is stored now, so that no change undoes
   * another. If `change` returns nothing, nothing is written.
   */
  changeAlbum<T extends Album | undefined>(id: string, change: (stored?: Album) => T): Promise<T> {
    const { records } = this.disk;
    return this.inTurn(async () => {
      const album = change(await albumTable.find(records, id));
      await albumTable.write(records, album ? [album] : []);
      return album;
    });
  }

  removeAlbum(album: Album): Promise<void> {
    return this.alter(() => albumTable.remove(this.disk.records, [album]));
  }

  private alter(change: () => Promise<void>): Promise<void> {
    return this.afterOpening(() => this.inTurn(change));
  }
}
