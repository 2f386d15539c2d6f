import { createQueue } from '../lib/async';
import type { Size } from '../lib/geometry';

/** At four bytes each, 200 MB: three pictures of 13 megapixels, or 24 at 1080p. */
const MAX_WAITING_PIXELS = 50_000_000;

export class TooManySavesError extends Error {}

/** Saves one picture at a time, since each needs several times its size, and limits how many wait. */
export class SaveQueue {
  private readonly inTurn = createQueue();
  private waitingPixels = 0;

  /** Rejects at once if there is no room. A picture of any size fits when it is the only one. */
  async add<T>({ width, height }: Size, save: () => Promise<T>): Promise<T> {
    const pixels = width * height;
    if (this.waitingPixels > 0 && this.waitingPixels + pixels > MAX_WAITING_PIXELS) {
      throw new TooManySavesError();
    }
    this.waitingPixels += pixels;
    return this.inTurn(save).finally(() => (this.waitingPixels -= pixels));
  }

  /** Resolves when each picture that has been added is saved, or has failed. */
  idle(): Promise<void> {
    return this.inTurn(async () => {});
  }
}
