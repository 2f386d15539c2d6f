import type { Point, Segment } from '../../../lib/geometry';

export interface Finger extends Point {
  id: number;
}

/** What one finger is doing. It gets `finish` or `abandon`, once. */
export interface Drag {
  move(point: Point): void;
  finish(): void;
  abandon(): void;
}

export interface FingerHandlers {
  startDrag(point: Point): Drag;
  pinch(from: Segment, to: Segment): void;
}

/**
 * Tells one finger from two. A second finger abandons the drag, and no new one starts until every
 * finger has lifted, so a pinch leaves no ink however its fingers land and leave.
 */
export class Fingers {
  private readonly points = new Map<number, Point>();
  private drag: Drag | null = null;

  constructor(private readonly handlers: FingerHandlers) {}

  down(fingers: Finger[]): void {
    for (const { id, x, y } of fingers) {
      this.points.set(id, { x, y });
      this.drag?.abandon();
      this.drag = this.points.size === 1 ? this.handlers.startDrag({ x, y }) : null;
    }
  }

  move(fingers: Finger[]): void {
    const before = this.pair();
    for (const { id, x, y } of fingers) {
      if (this.points.has(id)) {
        this.points.set(id, { x, y });
        this.drag?.move({ x, y });
      }
    }
    const after = this.pair();
    if (before && after) {
      this.handlers.pinch(before, after);
    }
  }

  up(fingers: Finger[]): void {
    this.move(fingers);
    for (const { id } of fingers) {
      if (this.points.delete(id)) {
        this.drag?.finish();
        this.drag = null;
      }
    }
  }

  cancel(): void {
    this.points.clear();
    this.drag?.abandon();
    this.drag = null;
  }

  private pair(): Segment | null {
    const [first, second] = this.points.values();
    return first && second ? [first, second] : null;
  }
}
