import * as v from 'valibot';
import { PointSchema, type Point } from '../../lib/geometry';
import { INK_WIDTHS, type Mark } from './mark';

/** A page of handwriting has tens of thousands of points, so they are stored as a row of whole numbers. */
const UNITS = 10_000;

const packed = (points: Point[]) =>
  points.flatMap(({ x, y }) => [Math.round(x * UNITS), Math.round(y * UNITS)]);

const PointsSchema = v.pipe(
  v.array(v.number()),
  v.minLength(2),
  v.transform(row =>
    Array.from({ length: Math.floor(row.length / 2) }, (_, i) => ({
      x: row[2 * i]! / UNITS,
      y: row[2 * i + 1]! / UNITS,
    })),
  ),
);

const base = { id: v.string(), color: v.string(), size: v.number() };

export const StoredMarkSchema = v.variant('tool', [
  v.object({ tool: v.literal('pen'), ...base, points: PointsSchema }),
  v.object({ tool: v.literal('arrow'), ...base, points: v.pipe(PointsSchema, v.length(2)) }),
  v.object({
    tool: v.literal('text'),
    ...base,
    at: PointSchema,
    text: v.string(),
    width: v.picklist(INK_WIDTHS),
  }),
]);

export const storedMark = (mark: Mark): v.InferInput<typeof StoredMarkSchema> =>
  'points' in mark ? { ...mark, points: packed(mark.points) } : mark;
