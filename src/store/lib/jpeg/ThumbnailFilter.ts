import { isSegment, MARKER, MAX_SEGMENT_BYTES, type FrameHeader } from './markers';

const SMALLEST_SURE_SIDE = 640;
const MAX_PADDING_BYTES = 32;

/** After a thumbnail and perhaps some zeros, the segments of its frame go on. */
export function headerGoesOn(after: Uint8Array): boolean {
  const at = after.subarray(0, MAX_PADDING_BYTES).findIndex(byte => byte !== 0);
  return after[at] === MARKER && isSegment(after[at + 1] ?? 0);
}

/** What the bytes around a picture say of it. */
export type Setting = 'frame' | 'unknown' | 'suspect' | 'thumbnail';

/**
 * When reading starts in the middle of a frame, its thumbnail looks like a frame behind a binary
 * header. Only what follows tells them apart, so a small picture of a new size waits for a second.
 */
export class ThumbnailFilter {
  private size: string | null = null;
  private held: { jpeg: Uint8Array; size: string } | null = null;

  constructor(private readonly onFrame: (jpeg: Uint8Array) => void) {}

  get hasPassedAny(): boolean {
    return this.size !== null;
  }

  offer(jpeg: Uint8Array, { width, height }: FrameHeader, setting: Setting): void {
    const size = `${width}x${height}`;
    const isSmall = jpeg.length < MAX_SEGMENT_BYTES && Math.max(width, height) < SMALLEST_SURE_SIDE;
    const twin = this.held?.size === size ? this.held.jpeg : null;
    if (isSmall && setting === 'thumbnail') {
      return;
    }
    this.held = null;
    if (twin) {
      this.onFrame(twin);
    }
    if (
      !isSmall ||
      setting === 'frame' ||
      (setting === 'unknown' && (twin || size === this.size))
    ) {
      this.size = size;
      this.onFrame(jpeg);
    } else {
      this.held = { jpeg, size };
    }
  }

  /** Picture data with no start of its own came, so what waits was that picture's thumbnail. */
  dropHeld(): void {
    this.held = null;
  }

  end(): void {
    const { held } = this;
    this.held = null;
    if (held && (this.size ?? held.size) === held.size) {
      this.onFrame(held.jpeg);
    }
  }
}
