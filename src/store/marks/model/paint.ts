import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
  type SkPath,
} from '@shopify/react-native-skia';
import type { Point, Size } from '../../lib/geometry';
import { disposing } from '../../lib/images';
import type { LineMark, Mark } from './mark';
import { outline } from './outline';
import { withTextLayout, type MarkFonts } from './textLayout';

/** Curves through the midpoints, so that fast handwriting has no corners. One point is a dot. */
function smoothPath(runs: Point[][]): SkPath {
  return disposing(Skia.PathBuilder.Make(), path => {
    for (const points of runs) {
      const first = points[0]!;
      const last = points.at(-1)!;
      path.moveTo(first.x, first.y);
      for (let i = 1; i < points.length - 1; i++) {
        const { x, y } = points[i]!;
        const next = points[i + 1]!;
        path.quadTo(x, y, (x + next.x) / 2, (y + next.y) / 2);
      }
      path.lineTo(last.x, last.y);
    }
    return path.build();
  });
}

function paintLine(canvas: SkCanvas, mark: LineMark, picture: Size, paint: SkPaint): void {
  paint.setColor(Skia.Color(mark.color));
  paint.setStrokeWidth(mark.size * picture.width);
  disposing(smoothPath(outline(mark, picture)), path => canvas.drawPath(path, paint));
}

/** Draws marks in a picture's own pixels, for the screen and for the saved photo alike. */
export function paintMarks(canvas: SkCanvas, marks: Mark[], picture: Size, fonts: MarkFonts): void {
  disposing(Skia.Paint(), paint => {
    paint.setAntiAlias(true);
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    for (const mark of marks) {
      if (mark.tool === 'text') {
        withTextLayout(mark, picture, fonts, (box, text) => text.paint(canvas, box.x, box.y));
      } else {
        paintLine(canvas, mark, picture, paint);
      }
    }
  });
}
