import { contains, distance, type Point, type Rect, type Size } from '../../../lib/geometry';
import { clamp } from '../../../lib/numbers';
import { TAP_SLOP } from '../tools';
import type { Drag } from './Fingers';

/** A screen reader's step, as a share of the picture's height: about a line of writing. */
const STEP = 0.04;

/** How far down the stage the cover's edge and its handle are. */
export interface ShadePlace {
  edge: number;
  handle: number;
}

export interface ShadeOutput {
  place(place: ShadePlace): void;
  /** It has come to rest with this share of the picture revealed. */
  rest(line: number): void;
}

/** The cover. It hides all below a line of the picture, and stays on that line. */
export class Shade {
  /** 0–1 down the picture. */
  private line = 0;
  private picture: Rect = { x: 0, y: 0, width: 1, height: 1 };
  private stage: Size = { width: 0, height: 0 };
  /** Null while the cover is off. */
  private handle: Size | null = null;

  constructor(private readonly output: ShadeOutput) {}

  /** Puts it on with a handle of this size, or takes it off. It comes on over the whole picture. */
  switch(handle: Size | null): void {
    this.handle = handle;
    if (!handle && this.line > 0) {
      this.restAt(0);
      // Its next first frame may be drawn before it is placed, and must give nothing away.
      this.output.place({ edge: 0, handle: 0 });
    }
    this.show();
  }

  follow(picture: Rect, stage: Size): void {
    this.picture = picture;
    this.stage = stage;
    this.show();
  }

  nudge(steps: number): void {
    this.restAt(this.line + steps * STEP);
  }

  /** Null if the touch is not on the cover. */
  grab(start: Point, onTap: () => void): Drag | null {
    const { edge, handle } = this.place();
    const { handle: size, line: before } = this;
    const isOn =
      size &&
      (start.y >= edge ||
        contains({ ...size, x: (this.stage.width - size.width) / 2, y: handle }, start));
    if (!isOn) {
      return null;
    }
    let moved = false;
    return {
      isStroke: true,
      move: point => {
        moved ||= distance(start, point) > TAP_SLOP;
        if (moved) {
          const y = clamp(edge + point.y - start.y, 0, this.stage.height);
          this.moveTo((y - this.picture.y) / this.picture.height);
        }
      },
      abandon: () => this.moveTo(before),
      finish: () => (moved ? this.restAt(this.line) : onTap()),
    };
  }

  private moveTo(line: number): void {
    this.line = clamp(line, 0, 1);
    this.show();
  }

  private restAt(line: number): void {
    this.moveTo(line);
    this.output.rest(this.line);
  }

  /** The handle stays on the stage when the edge has left it, so the cover can be drawn back. */
  private place(): ShadePlace {
    const { picture, stage } = this;
    const edge = clamp(picture.y + this.line * picture.height, 0, stage.height);
    return { edge, handle: Math.min(edge, stage.height - (this.handle?.height ?? 0)) };
  }

  private show(): void {
    if (this.handle) {
      this.output.place(this.place());
    }
  }
}
