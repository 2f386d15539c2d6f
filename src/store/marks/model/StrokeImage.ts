import { Skia, type SkCanvas, type SkImage, type SkSurface } from '@shopify/react-native-skia';
import type { Size } from '../../lib/geometry';
import { inverse, type Matrix } from '../../lib/matrix';

/**
 * The older pieces of the stroke that is being drawn, in the screen's own pixels, so that a move
 * of the pen costs the same however long the stroke is. A highlight is solid here, as its pieces are.
 */
export class StrokeImage {
  /** How many pieces it holds. */
  count = 0;
  private surface: SkSurface | null = null;
  private image: SkImage | null = null;

  constructor(
    private readonly screen: Size,
    private readonly toScreen: Matrix,
  ) {}

  /** `paint` paints the pieces that bring it up to `count`. */
  add(count: number, paint: (canvas: SkCanvas) => void): void {
    // Without the memory for it, `count` stays, and the pieces go on being drawn one by one.
    const surface = (this.surface ??= Skia.Surface.Make(this.screen.width, this.screen.height));
    if (surface) {
      const canvas = surface.getCanvas();
      canvas.save();
      canvas.concat(this.toScreen);
      paint(canvas);
      canvas.restore();
      this.image?.dispose();
      this.image = surface.makeImageSnapshot();
      this.count = count;
    }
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
    this.surface?.dispose();
    this.image = this.surface = null;
    this.count = 0;
  }
}
