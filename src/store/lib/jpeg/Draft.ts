import { END_OF_IMAGE, MARKER, type FrameHeader } from './markers';

/** What is known of the picture that is being read. Places count from its start marker. */
export class Draft {
  header: FrameHeader | null = null;
  scans: 'none' | 'one' | 'several' = 'none';
  blankIsZeros = false;
  /** The last segment. If it was cut, its length may hide the next frame's start. */
  segment = { from: 0, to: 2 };
  dataFrom = 0;
  dataTo = 0;
  private readonly gaps: { from: number; to: number }[] = [];

  /** `isAnnounced`: it opens the body, or follows a part's headers. */
  constructor(readonly isAnnounced: boolean) {}

  get hasGaps(): boolean {
    return this.gaps.length > 0;
  }

  /** Leaves out whatever lies between the last segment and this one. */
  addSegment(from: number, to: number): void {
    if (from > this.segment.to && this.scans === 'none') {
      this.gaps.push({ from: this.segment.to, to: from });
    }
    this.segment = { from, to };
  }

  /** A copy of `picture` without its stray bytes, and with an end marker. */
  cleaned(picture: Uint8Array): Uint8Array {
    const stray = this.gaps.reduce((sum, { from, to }) => sum + to - from, 0);
    const jpeg = new Uint8Array(picture.length - stray + 2);
    let read = 0;
    let written = 0;
    for (const { from, to } of this.gaps) {
      jpeg.set(picture.subarray(read, from), written);
      written += from - read;
      read = to;
    }
    jpeg.set(picture.subarray(read), written);
    jpeg.set([MARKER, END_OF_IMAGE], jpeg.length - 2);
    return jpeg;
  }
}
