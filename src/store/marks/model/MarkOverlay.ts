import { type SkPicture } from '@shopify/react-native-skia';
import type { Size } from '../../lib/geometry';
import { blankPicture, recordPicture } from '../../lib/recording';
import { Slot } from '../../lib/Slot';
import { inLayers, isHighlight, kindOf } from './kinds';
import { eraseMarks, sameMarks, type Mark, type MarkEdit } from './mark';
import type { MarkFonts } from './textLayout';

/** How many finished marks may wait beside the moving one. */
export const RECENT_MARKS = 8;

/** Marks for one canvas. Each is recorded once, and kept for as long as it is shown. */
class Layer {
  readonly slot = new Slot<SkPicture, SkPicture>(blankPicture());
  private last: { marks: Mark[]; size: Size } | null = null;
  private recorded = new Map<Mark, SkPicture>();

  constructor(private readonly fonts: MarkFonts) {}

  get marks(): Mark[] {
    return this.last?.marks ?? [];
  }

  show(marks: Mark[], size: Size): void {
    const isResized = this.last?.size.width !== size.width || this.last.size.height !== size.height;
    if (isResized) {
      this.keepOnly(new Map());
    }
    if (isResized || !sameMarks(this.marks, marks)) {
      this.last = { marks, size };
      void this.slot.offer({ make: () => this.record(marks, size) });
    }
  }

  clear(): void {
    this.last = null;
    this.slot.clear();
    this.keepOnly(new Map());
  }

  private record(marks: Mark[], size: Size): SkPicture {
    const ground = { size, fonts: this.fonts };
    const used = new Map<Mark, SkPicture>();
    try {
      return recordPicture(canvas =>
        inLayers(canvas, marks, piece => {
          const picture =
            this.recorded.get(piece) ??
            recordPicture(own => kindOf(piece).paint(own, piece, ground));
          used.set(piece, picture);
          canvas.drawPicture(picture);
        }),
      );
    } finally {
      this.keepOnly(used);
    }
  }

  /** A recording that has drawn another holds it, so what is on the screen is safe. */
  private keepOnly(used: Map<Mark, SkPicture>): void {
    this.recorded.forEach((picture, piece) => {
      if (!used.has(piece)) {
        picture.dispose();
      }
    });
    this.recorded = used;
  }
}

/**
 * The marks as the screen shows them, with the gesture in progress applied. Those that the gesture
 * leaves alone have a canvas of their own, so neither a frame nor a moving pen draws them again.
 * A canvas can only be drawn whole, so new marks join it several at a time.
 */
export class MarkOverlay {
  readonly settled: Layer;
  readonly moving: Layer;
  private isMovingShown = false;

  constructor(fonts: MarkFonts) {
    this.settled = new Layer(fonts);
    this.moving = new Layer(fonts);
  }

  /** Says whether the moving layer has a canvas. It takes effect at the next `show`. */
  setMovingShown(isShown: boolean): void {
    this.isMovingShown = isShown;
  }

  show(marks: Mark[], edit: MarkEdit | null, size: Size): void {
    const moving = edit?.kind === 'put' ? [edit.mark] : [];
    const without = edit?.kind === 'erase' ? edit.ids : moving.map(mark => mark.id);
    const resting = eraseMarks(marks, without);
    const count = this.countSettled(resting);
    this.settled.show(resting.slice(0, count), size);
    this.moving.show(resting.slice(count).concat(moving), size);
  }

  clear(): void {
    this.settled.clear();
    this.moving.clear();
  }

  private countSettled(resting: Mark[]): number {
    const { marks } = this.settled;
    const recent = resting.slice(marks.length);
    const canWait =
      this.isMovingShown &&
      recent.length <= RECENT_MARKS &&
      // Highlights on two canvases would darken each other.
      !recent.some(isHighlight) &&
      sameMarks(marks, resting.slice(0, marks.length));
    return canWait ? marks.length : resting.length;
  }
}
