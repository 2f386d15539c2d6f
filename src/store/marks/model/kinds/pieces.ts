import { midpoint } from '../../../lib/geometry';
import type { HighlighterMark, InkPoint, PenMark } from '../mark';

const PIECE_POINTS = 48;

type Stroke = PenMark | HighlighterMark;

/** By the point that follows the piece, which a stroke keeps as it grows. */
const finished = new WeakMap<InkPoint, { from: InkPoint; piece: Stroke }>();
const known = new WeakMap<Stroke, Stroke[]>();

function cut(mark: Stroke, start: number): Stroke {
  const [before, from] = [mark.points[start - 1], mark.points[start]!];
  const after = mark.points[start + PIECE_POINTS];
  const kept = after && finished.get(after);
  if (kept?.from === from && kept.piece.size === mark.size && kept.piece.id === mark.id) {
    return kept.piece;
  }
  // A stroke's curve passes through the midpoints, so pieces that meet there show no joint.
  const points = mark.points.slice(start, start + PIECE_POINTS);
  if (before) {
    points.unshift({ ...from, ...midpoint(before, from) });
  }
  const piece = { ...mark, points };
  if (after) {
    points.push({ ...after, ...midpoint(points.at(-1)!, after) });
    finished.set(after, { from, piece });
  }
  return piece;
}

/** A long stroke in short ones, so that a move of the pen outlines only the last of them again. */
export function piecesOf<M extends Stroke>(mark: M): M[] {
  const count = Math.ceil(mark.points.length / PIECE_POINTS);
  if (count > 1 && !known.has(mark)) {
    known.set(
      mark,
      Array.from({ length: count }, (_, i) => cut(mark, i * PIECE_POINTS)),
    );
  }
  return (known.get(mark) as M[] | undefined) ?? [mark];
}
