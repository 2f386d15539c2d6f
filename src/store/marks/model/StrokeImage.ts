import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Size } from '../../lib/geometry';
import { render } from '../../lib/images';
import { inverse, type Matrix } from '../../lib/matrix';

/**
 * The older pieces of the stroke that is being drawn, in the screen's own pixels, so that a move
 * of the pen costs the same however long the stroke is. A highlight is solid here, as its pieces are.
 */
export class StrokeImage {
  /** How many pieces it holds. */
  count = 0;
  private image: SkImage | null = null;

  constructor(
    private readonly screen: Size,
    private readonly toScreen: Matrix,
  ) {}

  /** `paint` paints the pieces that bring it up to `count`. */
  add(count: number, paint: (canvas: SkCanvas) => void): void {
    const { image } = this;
    this.image = render(this.screen, canvas => {
      if (image) {
        canvas.drawImage(image, 0, 0);
      }
      canvas.concat(this.toScreen);
      paint(canvas);
    });
    this.count = count;
    image?.dispose();
  }

  draw(canvas: SkCanvas): void {
    if (this.image) {
      canvas.save();
      canvas.concat(inverse(this.toScreen));
      canvas.drawImage(this.image, 0, 0);
      canvas.restore();
    }
  }

  clear(): void {
    this.image?.dispose();
    this.image = null;
    this.count = 0;
  }
}
