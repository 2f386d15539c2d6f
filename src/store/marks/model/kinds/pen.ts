import { Skia } from '@shopify/react-native-skia';
import type { Point } from '../../../lib/geometry';
import { disposing } from '../../../lib/images';
import type { PenMark } from '../mark';
import { lineKind } from './lines';
import type { MarkKind } from './MarkKind';
import { outlineOf } from './outline';
import { piecesOf } from './pieces';

/** Line by line, which in a browser is several times as fast as `addPoly`. */
const polygon = (points: Point[]) =>
  disposing(Skia.PathBuilder.Make(), path => {
    points.forEach(({ x, y }, i) => (i === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
    return path.close().build();
  });

export const pen: MarkKind<PenMark> = {
  ...lineKind<PenMark>(points => [points]),

  pieces: piecesOf,

  paint(canvas, mark, { size }) {
    disposing(polygon(outlineOf(mark, size)), path =>
      disposing(Skia.Paint(), paint => {
        paint.setAntiAlias(true);
        paint.setColor(Skia.Color(mark.color));
        canvas.drawPath(path, paint);
      }),
    );
  },
};
