import { EVEN_PRESSURE } from '../storedMarks';
import type { Finger, Fingers } from './Fingers';

export interface Touches {
  changedTouches: Finger[];
  numberOfTouches: number;
}

/** What is known of the pointer behind an event. */
export interface Pointer {
  isStylus: boolean;
  pressure?: number;
}

type Listener = Pick<Fingers, 'down' | 'move' | 'up' | 'interrupt'>;

/** A stylus that cannot tell its pressure reports none, or not a number. */
const pressureOf = ({ pressure }: Pointer) => (pressure && pressure > 0 ? pressure : undefined);

/**
 * Gives each touch its pressure, if it is a stylus. Gesture-handler tells the type and the pressure
 * only of a gesture as a whole, in events that follow those of the touches, and on Android a first
 * touch still carries the type of the gesture before. So a first touch waits for its gesture to
 * begin. Where `exactly` can tell the pointer behind each event, nothing waits.
 */
export class TouchReader {
  private waiting: Finger[] | null = null;
  private gesture: Pointer | null = null;
  /** The touch that landed last, for as long as it is down. */
  private newest: Finger | null = null;
  private stylus: { id: number; pressure: number } | null = null;

  constructor(
    private readonly fingers: Listener,
    private readonly exactly: () => Pointer | null,
  ) {}

  down({ changedTouches, numberOfTouches }: Touches): void {
    this.stopWaiting();
    const isFirst = numberOfTouches === changedTouches.length;
    if (isFirst) {
      // A finger whose lift was never reported would make every later touch a pinch.
      this.cancel();
    }
    const pointer = this.exactly() ?? (isFirst ? this.gesture : { isStylus: false });
    if (pointer) {
      this.land(changedTouches, pointer);
    } else {
      this.waiting = changedTouches;
    }
  }

  /** The gesture has begun, or has moved on. */
  told(pointer: Pointer): void {
    if (this.exactly()) {
      return;
    }
    // iOS goes on telling a lifted stylus's last pressure, so only another shows that it is back.
    const isNews =
      pointer.isStylus && (!this.gesture?.isStylus || pointer.pressure !== this.gesture.pressure);
    this.gesture = pointer;
    this.stopWaiting();
    if (this.stylus) {
      this.stylus.pressure = pressureOf(pointer) ?? this.stylus.pressure;
    } else if (isNews && this.newest) {
      // iOS describes any one of the touches, so with a hand on the glass it can find the pencil late.
      this.land([this.newest], pointer);
    }
  }

  move({ changedTouches }: Touches): void {
    this.stopWaiting();
    const pointer = this.exactly();
    if (this.stylus && pointer?.isStylus) {
      this.stylus.pressure = pressureOf(pointer) ?? this.stylus.pressure;
    }
    this.fingers.move(changedTouches.map(this.withPressure));
  }

  up({ changedTouches }: Touches): void {
    this.stopWaiting();
    this.fingers.up(changedTouches);
    for (const { id } of changedTouches) {
      // A hand that is still down must not be taken for the stylus that has just lifted.
      this.newest = this.newest?.id === id || this.stylus?.id === id ? null : this.newest;
      this.stylus = this.stylus?.id === id ? null : this.stylus;
    }
  }

  cancel(): void {
    this.waiting = this.newest = this.stylus = null;
    this.fingers.interrupt();
  }

  /** The gesture is over. */
  ended(): void {
    this.gesture = null;
  }

  private stopWaiting(): void {
    const touches = this.waiting;
    this.waiting = null;
    if (touches) {
      this.land(touches, this.gesture ?? { isStylus: false });
    }
  }

  private land(touches: Finger[], pointer: Pointer): void {
    this.newest = touches.at(-1) ?? null;
    if (pointer.isStylus && this.newest) {
      this.stylus = { id: this.newest.id, pressure: pressureOf(pointer) ?? EVEN_PRESSURE };
    }
    this.fingers.down(touches.map(this.withPressure));
  }

  private readonly withPressure = ({ id, x, y }: Finger): Finger =>
    id === this.stylus?.id ? { id, x, y, pressure: this.stylus.pressure } : { id, x, y };
}
