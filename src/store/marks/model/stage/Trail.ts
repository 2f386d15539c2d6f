import {
  BlendMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPicture,
} from '@shopify/react-native-skia';
import { scalePoint, type Point, type Size } from '../../../lib/geometry';
import { disposing } from '../../../lib/images';
import { blankPicture, recordPicture } from '../../../lib/recording';
import { Slot } from '../../../lib/Slot';
import type { Drag } from './Fingers';

const FADE_MS = 2000;
/** The trail fades in this many steps, so a long one takes no more paths than a short one. */
const STEPS = 24;
/** No ink has this colour, and the white core shows on dark paper. Widths are in points. */
const BEAMS = [
  { color: '#FF1FA5', width: 14 },
  { color: '#FFFFFF', width: 3 },
];

/** A piece of the trail, 0–1 on the picture. */
interface Piece {
  from: Point;
  to: Point;
  time: number;
}

export interface TrailClock {
  now(): number;
  nextFrame(draw: () => void): void;
}

/** The pointer's trail. It is drawn again each frame while it fades, and then no more. */
export class Trail {
  readonly slot = new Slot<SkPicture, SkPicture>(blankPicture());
  private pieces: Piece[] = [];
  /** Under the finger, where it stays bright for as long as the finger does. */
  private tip: Point | null = null;
  private picture: Size = { width: 1, height: 1 };
  private shownWidth = 1;
  private waiting = false;

  constructor(private readonly clock: TrailClock) {}

  /** Tells how wide the picture is on the screen, where the trail keeps one width at any zoom. */
  fit(picture: Size, shownWidth: number): void {
    this.picture = picture;
    this.shownWidth = shownWidth;
  }

  /** It takes points that are 0–1 on the picture. */
  start(start: Point): Drag {
    const began = this.clock.now();
    let last = start;
    const reach = (to: Point, tip: Point | null) => {
      this.pieces.push({ from: last, to, time: this.clock.now() });
      last = to;
      this.tip = tip;
      this.wake();
    };
    reach(start, start);
    return {
      isStroke: true,
      move: point => reach(point, point),
      finish: () => reach(last, null),
      abandon: () => {
        this.pieces = this.pieces.filter(({ time }) => time < began);
        this.tip = null;
        this.wake();
      },
    };
  }

  clear(): void {
    this.pieces = [];
    this.tip = null;
    this.slot.clear();
  }

  private wake(): void {
    if (!this.waiting) {
      this.waiting = true;
      this.clock.nextFrame(() => this.show());
    }
  }

  private show(): void {
    const now = this.clock.now();
    this.waiting = false;
    this.pieces = this.pieces.filter(({ time }) => time <= now && now - time < FADE_MS);
    if (this.pieces.length === 0 && !this.tip) {
      this.slot.clear();
      return;
    }
    const steps = Array.from({ length: STEPS }, (): Piece[] => []);
    const tip = this.tip ? [{ from: this.tip, to: this.tip, time: now }] : [];
    for (const piece of [...this.pieces, ...tip]) {
      steps[STEPS - 1 - Math.floor(((now - piece.time) / FADE_MS) * STEPS)]!.push(piece);
    }
    void this.slot.offer({ make: () => recordPicture(canvas => this.paint(canvas, steps)) });
    if (this.pieces.length > 0) {
      this.wake();
    }
  }

  /** `steps` runs from the faintest to the brightest. */
  private paint(canvas: SkCanvas, steps: Piece[][]): void {
    const paths = steps.map(pieces => this.pathOf(pieces));
    disposing(Skia.Paint(), paint => {
      paint.setAntiAlias(true);
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
      // The trail has a canvas to itself, and the ends of two steps must not add up to a bead.
      paint.setBlendMode(BlendMode.Src);
      for (const { color, width } of BEAMS) {
        paint.setColor(Skia.Color(color));
        paths.forEach((path, step) => {
          const strength = Math.min(1, (1.5 * (step + 1)) / STEPS);
          paint.setAlphaf(strength);
          paint.setStrokeWidth((width * (1 + strength) * this.picture.width) / 2 / this.shownWidth);
          canvas.drawPath(path, paint);
        });
      }
    });
    paths.forEach(path => path.dispose());
  }

  private pathOf(pieces: Piece[]) {
    return disposing(Skia.PathBuilder.Make(), path => {
      for (const piece of pieces) {
        const [from, to] = [
          scalePoint(piece.from, this.picture),
          scalePoint(piece.to, this.picture),
        ];
        path.moveTo(from.x, from.y);
        path.lineTo(to.x, to.y);
      }
      return path.build();
    });
  }
}
