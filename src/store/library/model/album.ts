import { newId, shotId } from '../../lib/ids';
import { hasFields } from '../../lib/records';
import { labelPhoto, type PhotoLabel } from './photo';
import { albumTitle, shotTitle } from './titles';

export const INTERVAL_SECONDS = { min: 1, max: 3600 };
export const SHOT_COUNT = { min: 1, max: 999 };
export const DURATION_MINUTES = { min: 1, max: 480 };

export type StopCondition = 'count' | 'duration';

export type Plan = { intervalSec: number } & (
  | { plannedShots: number; plannedMinutes?: undefined }
  | { plannedShots?: undefined; plannedMinutes: number }
);

export type Interruption =
  | 'camera-lost'
  | 'unplugged'
  | 'background'
  | 'storage-full'
  | 'not-saved'
  | 'app-closed';

export type Ending =
  | { state: 'stopped' | 'completed' }
  | { state: 'interrupted'; interruption: Interruption };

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

/** The first is at the start, so a duration has one more than it has intervals. */
export const shotsDue = ({ intervalSec, plannedShots, plannedMinutes }: Plan) =>
  plannedShots ?? Math.floor((plannedMinutes * 60) / intervalSec) + 1;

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
