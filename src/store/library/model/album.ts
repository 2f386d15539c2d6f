import { newId } from '../../lib/ids';
import { hasFields } from '../../lib/records';
import { labelPhoto, type PhotoLabel } from './photo';
import { shotId } from './shotIds';
import { albumTitle, shotTitle } from './titles';

export type Plan = { intervalSec: number } & (
  | { plannedShots: number; plannedMinutes?: undefined }
  | { plannedShots?: undefined; plannedMinutes: number }
);

export type Interruption =
  'camera-lost' | 'unplugged' | 'background' | 'storage-full' | 'not-saved' | 'app-closed';

export type Ending =
  { state: 'stopped' | 'completed' } | { state: 'interrupted'; interruption: Interruption };

export type Album = Plan & {
  id: string;
  kind: 'timelapse';
  title: string;
  createdAt: string;
  state: 'running' | Ending['state'];
  interruption?: Interruption;
  /** How many were taken, also those that have been deleted since. */
  shotCount: number;
  skippedCount: number;
};

export const newAlbum = (plan: Plan, time: number): Album => ({
  ...plan,
  id: newId(time),
  kind: 'timelapse',
  title: albumTitle(time),
  createdAt: new Date(time).toISOString(),
  state: 'running',
  shotCount: 0,
  skippedCount: 0,
});

export const labelShot = (album: Album, number: number, time: number): PhotoLabel => ({
  ...labelPhoto(shotId(time, album.id, number), time),
  title: shotTitle(album.title, number),
  albumId: album.id,
  sequenceIndex: number,
});

export const isAlbum = hasFields<Album>({
  id: 'string',
  title: 'string',
  createdAt: 'string',
  state: 'string',
  intervalSec: 'number',
  shotCount: 'number',
  skippedCount: 'number',
});
