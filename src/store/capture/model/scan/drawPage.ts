'worklet';
import { FilterMode, MipmapMode, type SkImage } from '@shopify/react-native-skia';
import { inOrder, inverse, scaling } from '../../../lib/matrix';
import { drawRaster } from '../../../lib/pixels';
import { pageToFrame, type Corners } from '../../../page/model/corners';

/**
 * The pixels of the page, squeezed into a square of `side`, with `margin` of the desk all round.
 * What lies outside the frame is transparent.
 */
export function drawPage(frame: SkImage, corners: Corners, side: number, margin = 0): Uint8Array {
  const width = side + 2 * margin;
  return drawRaster({ width, height: width }, canvas => {
    canvas.translate(margin, margin);
    canvas.concat(
      inOrder(
        scaling(1 / frame.width(), 1 / frame.height()),
        inverse(pageToFrame(corners)),
        scaling(side, side),
      ),
    );
    canvas.drawImageOptions(frame, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  }).data;
}
