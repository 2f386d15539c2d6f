'worklet';
import { FilterMode, MipmapMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { inOrder, inverse, scaling } from '../../lib/matrix';
import { paperToFrame, type Corners } from '../../paper/model/corners';

/** Draws the frame so that the sheet fills a square of `side` at the origin. */
export function drawSheet(canvas: SkCanvas, frame: SkImage, corners: Corners, side: number): void {
  canvas.concat(
    inOrder(
      scaling(1 / frame.width(), 1 / frame.height()),
      inverse(paperToFrame(corners)),
      scaling(side, side),
    ),
  );
  canvas.drawImageOptions(frame, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
}
