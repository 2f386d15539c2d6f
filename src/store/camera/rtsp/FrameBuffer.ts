import { StreamError } from '../model/failure';

export const MAX_FRAME_BYTES = 8 * 1024 * 1024;

/** Gathers the pieces of one frame after another in the same memory. */
export class FrameBuffer {
  length = 0;
  private bytes = new Uint8Array(64 * 1024);

  /** Valid until the next `add`. */
  get view(): Uint8Array {
    return this.bytes.subarray(0, this.length);
  }

  add(piece: Uint8Array): void {
    const length = this.length + piece.length;
    if (length > MAX_FRAME_BYTES) {
      throw new StreamError('too-large');
    }
    if (length > this.bytes.length) {
      const larger = new Uint8Array(Math.min(2 * length, MAX_FRAME_BYTES));
      larger.set(this.view);
      this.bytes = larger;
    }
    this.bytes.set(piece, this.length);
    this.length = length;
  }

  clear(): void {
    this.length = 0;
  }
}
