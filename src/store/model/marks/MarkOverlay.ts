import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import type { Size } from '../geometry';
import { disposing } from '../images';
import { Slot } from '../slot';
import { eraseMarks, sameMarks, type Mark, type MarkEdit } from './mark';
import { paintMarks } from './paint';
import type { MarkFonts } from './textLayout';

function recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
  return disposing(Skia.PictureRecorder(), recorder => {
    draw(recorder.beginRecording());
    return recorder.finishRecordingAsPicture();
  });
}

let blank: SkPicture | undefined;

/**
 * The marks as the screen shows them, with the gesture in progress applied. The marks that the
 * gesture leaves alone are recorded once, so a moving pen costs the same however many there are.
 */
export class MarkOverlay {
  private readonly slot = new Slot<SkPicture, SkPicture>((blank ??= recordPicture(() => {})));
  private settled: { marks: Mark[]; size: Size; picture: SkPicture } | null = null;

  constructor(private readonly fonts: MarkFonts) {}

  get shared() {
    return this.slot.shared;
  }

  show(marks: Mark[], edit: MarkEdit | null, size: Size): void {
    const moving = edit?.kind === 'put' ? [edit.mark] : [];
    const without = edit?.kind === 'erase' ? edit.ids : moving.map(mark => mark.id);
    this.slot.offer({
      make: () =>
        recordPicture(canvas => {
          canvas.drawPicture(this.settledPicture(eraseMarks(marks, without), size));
          paintMarks(canvas, moving, size, this.fonts);
        }),
    });
  }

  clear(): void {
    this.slot.clear();
    this.settled?.picture.dispose();
    this.settled = null;
  }

  private settledPicture(marks: Mark[], size: Size): SkPicture {
    const old = this.settled;
    if (old?.size === size && sameMarks(old.marks, marks)) {
      return old.picture;
    }
    const picture = recordPicture(canvas => paintMarks(canvas, marks, size, this.fonts));
    old?.picture.dispose();
    this.settled = { marks, size, picture };
    return picture;
  }
}
