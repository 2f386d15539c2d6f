import * as v from 'valibot';
import { newId } from '../../lib/ids';
import { labelPhoto, type PhotoLabel } from './photo';
import { shotId } from './shotIds';
import { albumTitle, shotTitle } from './titles';

const intervalSec = v.number();

const PlanSchema = v.union([
  v.object({ intervalSec, plannedShots: v.number(), plannedMinutes: v.optional(v.never()) }),
  v.object({ intervalSec, plannedShots: v.optional(v.never()), plannedMinutes: v.number() }),
]);

export type Plan = v.InferOutput<typeof PlanSchema>;

const InterruptionSchema = v.picklist([
  'camera-lost',
  'unplugged',
  'background',
  'storage-full',
  'not-saved',
  'app-closed',
]);

export type Interruption = v.InferOutput<typeof InterruptionSchema>;

export type Ending =
  { state: 'stopped' | 'completed' } | { state: 'interrupted'; interruption: Interruption };

export const AlbumSchema = v.intersect([
  PlanSchema,
  v.object({
    id: v.string(),
    kind: v.literal('timelapse'),
    title: v.string(),
    createdAt: v.string(),
    state: v.picklist(['running', 'stopped', 'completed', 'interrupted']),
    interruption: v.optional(InterruptionSchema),
    /** How many were taken, also those that have been deleted since. */
    shotCount: v.number(),
    skippedCount: v.number(),
  }),
]);

export type Album = v.InferOutput<typeof AlbumSchema>;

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
