import { type SkPicture } from '@shopify/react-native-skia';
import type { Size } from '../../lib/geometry';
import { blankPicture, recordPicture } from '../../lib/recording';
import { Slot } from '../../lib/Slot';
import { paintMarks } from './kinds';
import { eraseMarks, sameMarks, type Mark, type MarkEdit } from './mark';
import type { MarkFonts } from './textLayout';

/** Marks for one canvas, recorded again only when they change. */
class Layer {
  readonly slot = new Slot<SkPicture, SkPicture>(blankPicture());
  private last: { marks: Mark[]; size: Size } | null = null;

  constructor(private readonly fonts: MarkFonts) {}

  show(marks: Mark[], size: Size): void {
    if (this.last?.size !== size || !sameMarks(this.last.marks, marks)) {
      this.last = { marks, size };
      void this.slot.offer({
        make: () => recordPicture(canvas => paintMarks(canvas, marks, { size, fonts: this.fonts })),
      });
    }
  }

  clear(): void {
    this.last = null;
    this.slot.clear();
  }
}

/**
 * The marks as the screen shows them, with the gesture in progress applied. Those that the gesture
 * leaves alone have a canvas of their own, so neither a frame nor a moving pen draws them again.
 */
export class MarkOverlay {
  readonly settled: Layer;
  readonly moving: Layer;

  constructor(fonts: MarkFonts) {
    this.settled = new Layer(fonts);
    this.moving = new Layer(fonts);
  }

  show(marks: Mark[], edit: MarkEdit | null, size: Size): void {
    const moving = edit?.kind === 'put' ? [edit.mark] : [];
    const without = edit?.kind === 'erase' ? edit.ids : moving.map(mark => mark.id);
    this.settled.show(eraseMarks(marks, without), size);
    this.moving.show(moving, size);
  }

  clear(): void {
    this.settled.clear();
    this.moving.clear();
  }
}
