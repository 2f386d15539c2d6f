import { distance, type Point, type Rect, type Size } from '../../../lib/geometry';
import { reorientPoint, type Orientation } from '../../../lib/orientation';
import type { Ink, Mark, MarkEdit, TextMark } from '../mark';
import type { MarkFonts } from '../textLayout';
import { startStroke, TAP_SLOP } from '../tools';
import { Fingers, type Drag } from './Fingers';
import { Shade, type ShadeOutput } from './Shade';
import {
  carry,
  doubleTapped,
  limited,
  limitOf,
  LOOKS_WHOLE,
  middleOf,
  pinch,
  place,
  stepped,
  WHOLE_PICTURE,
  type Layout,
  type Viewport,
  type ZoomLimit,
} from './viewport';

const SWIPE_DISTANCE = 70;
const DOUBLE_TAP = { ms: 350, reach: 40 };

export interface Scene {
  layout: Layout;
  orientation?: Orientation;
  marks: Mark[];
  fonts: MarkFonts;
  /** With ink one finger marks the picture; without, it pans or swipes. */
  ink?: Ink;
  /** One finger leaves the pointer's trail, in place of ink. */
  pointing?: boolean;
  /** The size of the cover's handle, while the cover is on. */
  coverHandle?: Size;
  /** Text being typed. A caret shows its place until it has a letter. */
  typing?: TextMark | null;
  onEdit?(edit: MarkEdit): void;
  /** A finger has begun to mark, or has stopped. */
  onMarking?(marking: boolean): void;
  /** 1 for the next picture, -1 for the one before. */
  onSwipe?(step: 1 | -1): void;
}

export interface StageOutput {
  place(picture: Rect, layout: Layout, limit: ZoomLimit): void;
  /** Starts a trail. Its points are 0–1 on the picture. */
  point(start: Point): Drag;
  shade: ShadeOutput;
  paint(marks: Mark[], pending: MarkEdit | null, layout: Layout): void;
}

/**
 * Turns touches on a picture into zoom, pan, swipes, marks, the pointer's trail and the cover's
 * place. None of it goes through React.
 */
export class StageController {
  readonly fingers = new Fingers({
    startDrag: point => this.startDrag(point),
    now: () => this.now(),
    pinch: (from, to) => this.look(pinch(this.view, this.scene.layout, from, to)),
  });

  readonly shade: Shade;
  private view = WHOLE_PICTURE;
  private pending: MarkEdit | null = null;
  private lastTap: { point: Point; time: number } | null = null;

  constructor(
    private scene: Scene,
    private readonly output: StageOutput,
    private readonly now: () => number,
  ) {
    this.shade = new Shade(output.shade);
  }

  update(scene: Scene): void {
    const { layout, orientation } = this.scene;
    if (orientation && scene.orientation && scene.orientation !== orientation) {
      const focus = reorientPoint(middleOf(this.view, layout), orientation, scene.orientation);
      this.view = { ...this.view, focus };
    }
    this.scene = scene;
    this.look(limited(this.view, scene.layout));
    this.shade.switch(scene.coverHandle ?? null);
    this.preview(this.pending);
  }

  showWholePicture(): void {
    this.look(WHOLE_PICTURE);
  }

  zoom(step: 1 | -1): void {
    this.look(stepped(this.view, this.scene.layout, step));
  }

  private look(view: Viewport, slide = 0): void {
    this.view = view;
    const { layout } = this.scene;
    const rect = place(view, layout);
    this.output.place({ ...rect, x: rect.x + slide }, layout, limitOf(view, layout));
    this.shade.follow(rect, layout.stage);
  }

  private preview(edit: MarkEdit | null): void {
    this.pending = edit;
    const { marks, layout, typing } = this.scene;
    const caret: MarkEdit | null =
      typing?.text === '' ? { kind: 'put', mark: { ...typing, text: '|' } } : null;
    this.output.paint(marks, edit ?? caret, layout);
  }

  private startDrag(point: Point): Drag {
    const { ink, pointing } = this.scene;
    const onCover = this.shade.grab(point, () => {
      if (!ink && !pointing) {
        this.tap(point);
      }
    });
    if (onCover) {
      return onCover;
    }
    if (pointing) {
      return this.startPointing(point);
    }
    return ink ? this.startMarking(ink, point) : this.startPanning(point);
  }

  private startMarking(ink: Ink, start: Point): Drag {
    const { marks, fonts, layout } = this.scene;
    const { x, y, ...size } = place(this.view, layout);
    const local = (point: Point) => ({ ...point, x: point.x - x, y: point.y - y });
    const stroke = startStroke(ink, { size, marks, fonts }, local(start));
    const move = (point: Point) => this.preview(stroke(local(point)));
    move(start);
    this.scene.onMarking?.(true);
    return {
      isStroke: true,
      move,
      abandon: () => {
        this.scene.onMarking?.(false);
        this.preview(null);
      },
      finish: () => {
        this.scene.onMarking?.(false);
        // The preview stays until the edited marks come back, so the ink does not blink.
        const edit = this.pending;
        this.pending = null;
        if (edit) {
          this.scene.onEdit?.(edit);
        }
      },
    };
  }

  private startPointing(start: Point): Drag {
    const onPicture = (point: Point) => {
      const { x, y, width, height } = place(this.view, this.scene.layout);
      return { x: (point.x - x) / width, y: (point.y - y) / height };
    };
    const trail = this.output.point(onPicture(start));
    return { ...trail, move: point => trail.move(onPicture(point)) };
  }

  private startPanning(start: Point): Drag {
    const { layout, onSwipe } = this.scene;
    // Sideways, a drag either pans or swipes: it never does nothing.
    const swiping = onSwipe && place(this.view, layout).width <= layout.stage.width * LOOKS_WHOLE;
    let last = start;
    let moved = false;
    return {
      move: point => {
        moved ||= distance(start, point) > TAP_SLOP;
        const view = carry(this.view, this.scene.layout, last, point);
        this.look(view, swiping ? point.x - start.x : 0);
        last = point;
      },
      abandon: () => this.look(this.view),
      finish: () => {
        this.look(this.view);
        const [across, down] = [Math.abs(last.x - start.x), Math.abs(last.y - start.y)];
        if (!moved) {
          this.tap(start);
        } else if (swiping && across >= Math.max(SWIPE_DISTANCE, down)) {
          this.scene.onSwipe?.(last.x < start.x ? 1 : -1);
        }
      },
    };
  }

  /** A double tap is the one-finger way to zoom in and back out. */
  private tap(point: Point): void {
    const time = this.now();
    const first = this.lastTap;
    const isSecond =
      first && time - first.time < DOUBLE_TAP.ms && distance(first.point, point) < DOUBLE_TAP.reach;
    this.lastTap = isSecond ? null : { point, time };
    if (isSecond) {
      this.look(doubleTapped(this.view, this.scene.layout, point));
    }
  }
}
