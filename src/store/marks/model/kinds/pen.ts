import { Skia } from '@shopify/react-native-skia';
import { disposing } from '../../../lib/images';
import type { PenMark } from '../mark';
import { lineKind } from './lines';
import type { MarkKind } from './MarkKind';
import { outlineOf } from './outline';
import { piecesOf } from './pieces';

export const pen: MarkKind<PenMark> = {
  ...lineKind<PenMark>(points => [points]),

  pieces: piecesOf,

  paint(canvas, mark, { size }) {
    const outline = disposing(Skia.PathBuilder.Make(), path =>
      path.addPoly(outlineOf(mark, size), true).build(),
    );
    disposing(outline, path =>
      disposing(Skia.Paint(), paint => {
        paint.setAntiAlias(true);
        paint.setColor(Skia.Color(mark.color));
        canvas.drawPath(path, paint);
      }),
    );
  },
};
