import type { Device } from '../model/adapters';
import { createQueue, messageOf } from '../model/async';
import { disposing, imageFromJpeg, sizeOf } from '../model/images';
import { encodeThumbnail, type FlatPicture } from '../model/photos/flatten';
import {
  describePhoto,
  PHOTO_FOLDER,
  THUMBNAIL_FOLDER,
  timeOfPhotoId,
  type Photo,
} from '../model/photos/photo';
import { batchesOf, claimFormat } from '../model/records';
import { isWholeJpeg } from '../model/stream/JpegScanner';
import { readPhotoRecords, removePhotoRecords, writePhotoRecords } from './photoRecords';

const TEMPORARY_FOLDER = 'tmp';

/** The picture is safe on disk but has no record yet. */
export class UnlistedPhotoError extends Error {}

/**
 * The photos on disk. Each change is ordered so that the app may die at any step and `open` still
 * finds every photo whole or not at all. Changes run one at a time.
 */
export class Library {
  private readonly inTurn = createQueue();

  constructor(private readonly device: Pick<Device, 'clock' | 'files' | 'records'>) {}

  /** Finishes or undoes whatever was cut short, and returns the photos. */
  open(): Promise<Photo[]> {
    const { files, records } = this.device;
    return this.inTurn(async () => {
      await claimFormat(records);
      const [stored, temporary, pictures, thumbnails] = await Promise.all([
        readPhotoRecords(records),
        this.pathsIn(TEMPORARY_FOLDER),
        this.pathsIn(PHOTO_FOLDER),
        this.pathsIn(THUMBNAIL_FOLDER),
      ]);
      // A repair that fails must not hide the other photos; the next launch tries it again.
      const repair = <T>(work: Promise<T>) => work.catch(error => console.warn(error));

      await Promise.all([...temporary].map(path => repair(files.remove(path))));
      await repair(this.finishDeleting(stored.filter(photo => photo.deleted)));

      const photos = stored.filter(photo => !photo.deleted && pictures.has(photo.fileUri));
      for (const photo of photos.filter(({ thumbUri }) => !thumbnails.has(thumbUri))) {
        await repair(this.rebuild(photo.id));
      }

      stored.forEach(photo => pictures.delete(photo.fileUri));
      for (const path of pictures) {
        const id = /\/(.+)\.jpg$/.exec(path)?.[1];
        const adopted = id && (await repair(this.adopt(id)));
        if (adopted) {
          photos.push(adopted);
        }
      }

      photos.forEach(photo => thumbnails.delete(photo.thumbUri));
      await Promise.all([...thumbnails].map(path => repair(files.remove(path))));
      return photos;
    });
  }

  /** The picture goes in last of the files: once it is there, the photo cannot be lost. */
  add(photo: Photo, { jpeg, thumbnail }: FlatPicture): Promise<void> {
    return this.inTurn(async () => {
      await this.put(photo.thumbUri, thumbnail);
      await this.put(photo.fileUri, jpeg);
      await writePhotoRecords(this.device.records, [photo]).catch(error => {
        throw new UnlistedPhotoError(messageOf(error));
      });
    });
  }

  update(photo: Photo): Promise<void> {
    return this.inTurn(() => writePhotoRecords(this.device.records, [photo]));
  }

  /** Calls `onGone` with each batch as soon as it is marked, from when it cannot come back. */
  remove(photos: Photo[], onGone: (gone: Photo[]) => void): Promise<void> {
    return this.inTurn(async () => {
      for (const batch of batchesOf(photos)) {
        const marked = batch.map(photo => ({ ...photo, deleted: true as const }));
        await writePhotoRecords(this.device.records, marked);
        onGone(batch);
      }
      await this.finishDeleting(photos);
    });
  }

  private async finishDeleting(photos: Photo[]): Promise<void> {
    const { files, records } = this.device;
    for (const batch of batchesOf(photos)) {
      const paths = batch.flatMap(photo => [photo.fileUri, photo.thumbUri]);
      await Promise.all(paths.map(path => files.remove(path)));
      await removePhotoRecords(records, batch);
    }
  }

  private async pathsIn(folder: string): Promise<Set<string>> {
    return new Set((await this.device.files.list(folder)).map(name => `${folder}/${name}`));
  }

  private async put(path: string, bytes: Uint8Array): Promise<void> {
    const temporary = `${TEMPORARY_FOLDER}/${path.replace('/', '-')}`;
    await this.device.files.write(temporary, bytes);
    await this.device.files.move(temporary, path);
  }

  /** Gives a picture without a readable record a new one. A broken file is left where it is. */
  private async adopt(id: string): Promise<Photo | null> {
    const photo = await this.rebuild(id);
    if (photo) {
      await writePhotoRecords(this.device.records, [photo]);
    }
    return photo;
  }

  /** Makes a picture's thumbnail anew, and returns what the file alone tells about the photo. */
  private async rebuild(id: string): Promise<Photo | null> {
    const { clock, files } = this.device;
    const jpeg = await files.read(`${PHOTO_FOLDER}/${id}.jpg`);
    const image = isWholeJpeg(jpeg) ? imageFromJpeg(jpeg) : null;
    if (!image) {
      return null;
    }
    const facts = { ...sizeOf(image), sizeBytes: jpeg.length, annotated: false };
    const photo = describePhoto(id, timeOfPhotoId(id) ?? clock.now(), facts);
    const thumbnail = disposing(image, encodeThumbnail);
    await files.remove(photo.thumbUri);
    await this.put(photo.thumbUri, thumbnail);
    return photo;
  }
}
