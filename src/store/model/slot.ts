import type { SkImage } from '@shopify/react-native-skia';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { runOnUIAsync } from 'react-native-worklets';

interface SkiaObject {
  dispose(): void;
}

/** Something that may be shown. The slot calls `make` or `drop`, once. */
export interface Offer<T> {
  /** Null if it turns out to be unusable; what is shown then stays. */
  make(): T | null;
  drop?(): void;
}

export interface Held<T> {
  value: T;
  release(): void;
}

interface Counted<T> {
  value: T;
  users: number;
}

function release(counted: Counted<SkiaObject> | null): void {
  if (counted && --counted.users === 0) {
    counted.value.dispose();
  }
}

/** Resolves once the UI runtime has taken every shared value that was set before the call. */
const uiCaughtUp = () =>
  runOnUIAsync(() => {
    'worklet';
  });

/**
 * Carries Skia objects to a canvas without React. Only the newest offer is kept, and it is made
 * only when the UI runtime has taken the one before, so a slow screen drops frames and never lags.
 * The slot owns what it makes, and disposes of it here, once it is neither shown nor held.
 */
export class Slot<T extends SkiaObject, Blank = null> {
  readonly shared: SharedValue<T | Blank>;
  private shown: Counted<T> | null = null;
  private waiting: Offer<T> | null = null;
  private swapping = false;
  private frozen = false;

  constructor(private readonly blank: Blank) {
    this.shared = makeMutable<T | Blank>(blank);
  }

  offer(offer: Offer<T>): void {
    this.waiting?.drop?.();
    this.waiting = offer;
    this.advance();
  }

  /** While frozen, what is shown stays and the newest offer waits. */
  setFrozen(frozen: boolean): void {
    this.frozen = frozen;
    this.advance();
  }

  /** Keeps what is shown now alive until it is released. */
  hold(): Held<T> | null {
    const shown = this.shown;
    if (!shown) {
      return null;
    }
    shown.users++;
    return { value: shown.value, release: () => release(shown) };
  }

  clear(): void {
    this.waiting?.drop?.();
    this.waiting = null;
    this.show(null);
  }

  private advance(): void {
    if (!this.waiting || this.swapping || this.frozen) {
      return;
    }
    const offer = this.waiting;
    this.waiting = null;
    const value = offer.make();
    if (value) {
      this.show(value);
    }
  }

  private async show(value: T | null): Promise<void> {
    const previous = this.shown;
    this.shown = value && { value, users: 1 };
    this.shared.value = value ?? this.blank;
    this.swapping = true;
    await uiCaughtUp();
    this.swapping = false;
    release(previous);
    this.advance();
  }
}

export type FrameSlot = Slot<SkImage>;

export const createFrameSlot = (): FrameSlot => new Slot<SkImage>(null);
