import { timeOfId } from '../lib/ids';
import { disposingAfter, sizeOf } from '../lib/images';
import { isWholeJpeg } from '../lib/JpegScanner';
import { logError } from '../lib/log';
import { BATCH_SIZE, batchesOf } from '../lib/records';
import {
  albumTable,
  EDITS_PREFIX,
  finishDeleting,
  photoTable,
  putFile,
  removeOriginals,
  TEMPORARY_FOLDER,
  type Disk,
} from './disk';
import { isTimeLapse, labelShot, type Album } from './model/album';
import {
  labelPhoto,
  newestFirst,
  originalPath,
  PHOTO_FOLDER,
  THUMBNAIL_FOLDER,
  type Photo,
  type PhotoLabel,
} from './model/photo';
import { shotNumberIn, withoutLaterShots } from './model/shotIds';
import { encodeThumbnail } from './model/thumbnail';

/** Each is newest first. */
export interface Contents {
  photos: Photo[];
  albums: Album[];
  /** Photos that have just been found to be cut short, and are not listed. */
  damaged: Photo[];
}

/** Enough for Gallery's first screens: the newest photos, with only the first shot of a time lapse. */
export type Newest = Pick<Contents, 'photos' | 'albums'>;

/** What was stored when the opening began, and the files that have been added since. */
interface Survey {
  keys: string[];
  arriving: ReadonlySet<string>;
  /** Awaited before each piece of work that keeps the disk busy. */
  giveWay: () => Promise<unknown>;
}

/** A repair that fails must not hide the other photos; the next launch tries it again. */
const repair = <T>(work: Promise<T>) => work.catch(logError);

/** By name, without the folder: joining tens of thousands of paths would slow the launch. */
async function namesIn({ files }: Disk, folder: string, { arriving, giveWay }: Survey) {
  await giveWay();
  const names = new Set(await files.list(folder));
  arriving.forEach(path => path.startsWith(folder) && names.delete(path.slice(folder.length + 1)));
  return names;
}

const removeAll = ({ files }: Disk, folder: string, names: Set<string>) =>
  Promise.all([...names].map(name => repair(files.remove(`${folder}/${name}`))));

/** Makes a picture's thumbnail anew, and returns what its file tells. Null if that is broken. */
async function rebuild({ codec, files }: Disk, label: PhotoLabel): Promise<Photo | null> {
  const jpeg = await files.read(label.fileUri);
  const image = isWholeJpeg(jpeg) ? await codec.decode(jpeg) : null;
  if (!image) {
    return null;
  }
  const photo = { ...label, ...sizeOf(image), sizeBytes: jpeg.length, annotated: false };
  const thumbnail = await disposingAfter(image, () => encodeThumbnail(image, codec));
  await files.remove(photo.thumbUri);
  await putFile(files, photo.thumbUri, thumbnail);
  return photo;
}

/** Gives a picture without a readable record a new one. A broken file is left where it is. */
async function adopt(
  disk: Disk,
  id: string,
  albums: Album[],
  edited: boolean,
): Promise<Photo | null> {
  const time = timeOfId(id) ?? disk.clock.now();
  const [asShot] = albums.filter(isTimeLapse).flatMap(album => {
    const number = shotNumberIn(album.id, id);
    return number ? [labelShot(album, number, time)] : [];
  });
  const photo: Photo | null = await rebuild(disk, asShot ?? labelPhoto(id, time));
  if (photo && edited) {
    // Never 0, so that Delete still looks for an original that cannot be measured.
    photo.originalBytes = (await disk.files.size(originalPath(id)).catch(logError)) || 1;
  }
  await photoTable.write(disk.records, photo ? [photo] : []);
  return photo;
}

/**
 * A power cut can leave a picture empty or short under its final name. That befalls the last ones
 * written, so only the newest are measured, and what is found is noted for later launches.
 */
async function findDamaged({ files, records }: Disk, newest: Photo[]): Promise<Photo[]> {
  const sizes = await Promise.all(newest.map(photo => files.size(photo.fileUri).catch(() => NaN)));
  const damaged = newest.filter((photo, i) => sizes[i]! < photo.sizeBytes);
  await repair(
    photoTable.write(
      records,
      damaged.map(photo => ({ ...photo, damaged: true })),
    ),
  );
  return damaged;
}

async function recoverPhotos(disk: Disk, survey: Survey, photoKeys: string[], albums: Album[]) {
  const { records } = disk;
  // Before the folders are listed, which keeps the disk from Gallery's first thumbnails.
  const stored: Photo[] = [];
  for (const batch of batchesOf(photoKeys)) {
    await survey.giveWay();
    stored.push(...(await photoTable.read(records, batch)));
  }
  // One at a time, since no file can be written while a folder is being listed.
  const temporary = await namesIn(disk, TEMPORARY_FOLDER, survey);
  const pictures = await namesIn(disk, PHOTO_FOLDER, survey);
  const thumbnails = await namesIn(disk, THUMBNAIL_FOLDER, survey);

  await removeAll(disk, TEMPORARY_FOLDER, temporary);
  const marked = stored.filter(photo => photo.deleted);
  await repair(finishDeleting(disk, marked));

  const edited = new Set(
    survey.keys
      .filter(key => key.startsWith(EDITS_PREFIX))
      .map(key => key.slice(EDITS_PREFIX.length)),
  );

  // Each photo claims its files and edits, which leaves in the three sets only those of no photo.
  const [present, withoutThumbnail]: [Photo[], Photo[]] = [[], []];
  for (const photo of stored) {
    const name = `${photo.id}.jpg`;
    if (edited.size > 0 && !photo.deleted) {
      edited.delete(photo.id);
    }
    if (pictures.delete(name) && !photo.deleted) {
      present.push(photo);
      // A damaged photo keeps its thumbnail too, which is all that is left of it.
      if (!thumbnails.delete(name)) {
        withoutThumbnail.push(photo);
      }
    }
  }

  const unmarked = present.filter(photo => !photo.damaged);
  await survey.giveWay();
  const damaged = await findDamaged(disk, unmarked.slice(0, BATCH_SIZE));
  const isWhole = (photo: Photo) => !photo.damaged && !damaged.includes(photo);
  const photos = damaged.length > 0 ? unmarked.filter(isWhole) : unmarked;
  for (const photo of withoutThumbnail.filter(isWhole)) {
    await repair(rebuild(disk, photo));
  }

  for (const name of pictures) {
    const id = /^(.+)\.jpg$/.exec(name)?.[1];
    const adopted = id && (await repair(adopt(disk, id, albums, edited.delete(id))));
    if (adopted) {
      photos.push(adopted);
      thumbnails.delete(name);
    }
  }

  await removeAll(disk, THUMBNAIL_FOLDER, thumbnails);
  await repair(removeOriginals(disk, [...edited]));
  return { photos: photos.sort(newestFirst), damaged };
}

/** Counts a shot that its album's record missed, and ends an album that was running at a kill. */
function recoverAlbums(albums: Album[], photos: Photo[]): Album[] {
  const lastShots = new Map<string | undefined, number>();
  for (const { albumId, sequenceIndex = 0 } of photos) {
    lastShots.set(albumId, Math.max(sequenceIndex, lastShots.get(albumId) ?? 0));
  }
  return albums.sort(newestFirst).map(album =>
    isTimeLapse(album)
      ? {
          ...album,
          ...(album.state === 'running' && { state: 'interrupted', interruption: 'app-closed' }),
          shotCount: Math.max(album.shotCount, lastShots.get(album.id) ?? 0),
        }
      : album,
  );
}

/**
 * Finishes or undoes whatever was cut short. That takes seconds in a large library, so the newest
 * photos, which fill Gallery's first screens, go to `onNewest` beforehand.
 */
export async function recover(
  disk: Disk,
  survey: Survey,
  onNewest: (newest: Newest) => void,
): Promise<Contents> {
  const { records } = disk;
  // An id begins with its time.
  const keys = photoTable.ownKeys(survey.keys).sort().reverse();
  const albums = await albumTable.read(records, survey.keys);
  const lapseIds = albums.filter(isTimeLapse).map(({ id }) => id);
  const tiles = withoutLaterShots(keys, lapseIds, photoTable.prefix.length);
  const newest = await photoTable.read(records, tiles.slice(0, BATCH_SIZE));
  onNewest({
    photos: newest.filter(photo => !photo.deleted && !photo.damaged).sort(newestFirst),
    albums: recoverAlbums(albums, newest),
  });

  const { photos, damaged } = await recoverPhotos(disk, survey, keys, albums);
  return { photos, damaged, albums: recoverAlbums(albums, photos) };
}
