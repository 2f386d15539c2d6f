import type { TimeLapse } from './album';
import type { Photo } from './photo';

/** A time lapse, which stands where its first shot does, and so holds still while it runs. */
export interface Reel extends Pick<Photo, 'id' | 'createdAt' | 'title'> {
  album: TimeLapse;
  /** As they were taken. There is at least one. */
  shots: Photo[];
  /** How many there are, also while the library is opening and only the first is listed. */
  count: number;
}

/** What a tile shows. */
export type Entry = Photo | Reel;

export const isReel = (entry: Entry) => 'shots' in entry;

export const coverOf = (entry: Entry) => (isReel(entry) ? entry.shots[0]! : entry);

export const reelOf = (album: TimeLapse, shots: Photo[], count: number): Reel => ({
  id: album.id,
  createdAt: shots[0]!.createdAt,
  title: album.title,
  album,
  shots,
  count,
});

/**
 * The photos, which are newest first, with the shots of each reel folded into it. A shot that
 * passes `keep` has a tile of its own as well.
 */
export function foldShots(
  photos: Photo[],
  reels: Reel[],
  keep?: (shot: Photo) => boolean,
): Entry[] {
  const reelsById = new Map(reels.map(reel => [reel.id, reel]));
  const entries: Entry[] = [];
  for (const photo of photos) {
    const reel = photo.albumId ? reelsById.get(photo.albumId) : undefined;
    if (!reel || keep?.(photo)) {
      entries.push(photo);
    }
    if (reel?.shots[0] === photo) {
      entries.push(reel);
    }
  }
  return entries;
}

/** Each photo once, though a shot may be there by itself and in its reel. */
export function photosIn(entries: Entry[]): Photo[] {
  const photos = entries.flatMap(entry => (isReel(entry) ? entry.shots : entry));
  return [...new Set(photos)];
}
