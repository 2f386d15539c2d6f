export const MAX_FRAME_BYTES = 32 * 1024 * 1024;
const MAX_FRAME_PIXELS = 64_000_000;

const LF = 0x0a;
const MARKER = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;

const isRestart = (code: number) => code >= 0xd0 && code <= 0xd7;
const hasLength = (code: number) => code >= 0xc0 && (code < 0xd0 || code > END_OF_IMAGE);
const isFrameHeader = (code: number) =>
  code >= 0xc0 && code <= 0xcf && code !== 0xc4 && code !== 0xc8 && code !== 0xcc;

const uint16 = (bytes: Uint8Array, at: number) => bytes[at]! * 256 + bytes[at + 1]!;

/** More than `MAX_FRAME_BYTES` came: in one frame (`too-large`), or with no frame (`no-stream`). */
export class OverflowError extends Error {
  constructor(readonly failure: 'too-large' | 'no-stream') {
    super(failure);
  }
}

/**
 * Finds whole JPEGs in a Motion JPEG body by their own structure, and hands each on at its last
 * byte. Boundaries and part headers, which servers get wrong in many ways, are just filler.
 *
 * Hermes has no JIT, so no JavaScript here runs once per byte: segments are jumped by their length
 * and picture data is crossed with `indexOf`, which stops about once in 200 bytes.
 */
export class JpegScanner {
  private buffer = Uint8Array.of(LF);
  private length = 1;
  private cursor = 1;
  private inside: 'filler' | 'segments' | 'picture-data' = 'filler';
  private start = 0;
  /** Where to look for the next frame if this one is damaged: a cut segment may hide its start. */
  private trustedTo = 0;
  private pixels = 0;
  /** Bytes since a frame last began. */
  private sinceStart = 0;
  private hasPictureData = false;

  /** `onFrame` gets a copy that fills its own buffer, as Skia's native `fromBytes` needs. */
  constructor(private readonly onFrame: (jpeg: Uint8Array) => void) {}

  get isMidFrame(): boolean {
    return this.inside !== 'filler';
  }

  /** May throw an `OverflowError`. */
  push(piece: Uint8Array): void {
    this.append(piece);
    this.sinceStart += piece.length;
    const bytes = this.buffer.subarray(0, this.length);
    let moved = true;
    while (moved) {
      if (this.inside === 'picture-data') {
        moved = this.crossPictureData(bytes);
      } else {
        moved = this.inside === 'segments' ? this.readSegment(bytes) : this.findStart(bytes);
      }
    }
    if (this.isMidFrame && this.length - this.start > MAX_FRAME_BYTES) {
      throw new OverflowError('too-large');
    }
    if (!this.isMidFrame && this.sinceStart > MAX_FRAME_BYTES) {
      throw new OverflowError('no-stream');
    }
  }

  private append(piece: Uint8Array): void {
    if (this.length + piece.length > this.buffer.length) {
      const spent = this.inside === 'filler' ? this.cursor - 1 : this.start;
      const kept = this.buffer.subarray(spent, this.length);
      const wanted = 2 * (kept.length + piece.length);
      if (wanted > this.buffer.length) {
        this.buffer = new Uint8Array(wanted);
      }
      this.buffer.set(kept);
      this.length -= spent;
      this.cursor -= spent;
      this.start -= spent;
      this.trustedTo -= spent;
    }
    this.buffer.set(piece, this.length);
    this.length += piece.length;
  }

  /** A frame follows a line end or another frame; an EXIF thumbnail follows neither. */
  private findStart(bytes: Uint8Array): boolean {
    const at = bytes.indexOf(MARKER, this.cursor);
    if (at < 0 || at + 2 >= bytes.length) {
      this.cursor = at < 0 ? bytes.length : at;
      return false;
    }
    const follows = bytes[at - 1] === LF || bytes[at - 1] === END_OF_IMAGE;
    if (follows && bytes[at + 1] === START_OF_IMAGE && bytes[at + 2] === MARKER) {
      this.inside = 'segments';
      this.start = at;
      this.cursor = this.trustedTo = at + 2;
      this.pixels = this.sinceStart = 0;
      this.hasPictureData = false;
    } else {
      this.cursor = at + 1;
    }
    return true;
  }

  private readSegment(bytes: Uint8Array): boolean {
    const at = this.cursor;
    const code = bytes[at + 1];
    if (code === undefined) {
      return false;
    }
    if (bytes[at] !== MARKER) {
      return this.leaveFrame(this.trustedTo);
    }
    if (code === MARKER) {
      this.cursor++; // Padding.
      return true;
    }
    if (code === END_OF_IMAGE && this.hasPictureData) {
      this.leaveFrame(at + 2);
      this.onFrame(bytes.slice(this.start, at + 2));
      return true;
    }
    const hasSize = this.pixels > 0 && this.pixels <= MAX_FRAME_PIXELS;
    if (!hasLength(code) || (code === START_OF_SCAN && !hasSize)) {
      return this.leaveFrame(this.trustedTo);
    }
    if (at + (isFrameHeader(code) ? 9 : 4) > bytes.length) {
      return false;
    }
    if (isFrameHeader(code)) {
      this.pixels = uint16(bytes, at + 5) * uint16(bytes, at + 7);
    } else if (code === START_OF_SCAN) {
      this.inside = 'picture-data';
      this.hasPictureData = true;
    }
    this.trustedTo = at + 2;
    this.cursor = at + 2 + uint16(bytes, at + 2);
    return true;
  }

  private crossPictureData(bytes: Uint8Array): boolean {
    const last = bytes.length - 1;
    let at = bytes.indexOf(MARKER, this.cursor);
    while (at >= 0 && at < last && (bytes[at + 1] === 0 || isRestart(bytes[at + 1]!))) {
      at = bytes.indexOf(MARKER, at + 2);
    }
    if (at < 0 || at === last) {
      this.cursor = Math.max(this.cursor, at < 0 ? bytes.length : at);
      return false;
    }
    this.inside = 'segments';
    this.cursor = this.trustedTo = at;
    return true;
  }

  private leaveFrame(searchFrom: number): true {
    this.inside = 'filler';
    this.cursor = searchFrom;
    return true;
  }
}

export function isWholeJpeg(file: Uint8Array): boolean {
  let whole = false;
  new JpegScanner(() => (whole = true)).push(file);
  return whole;
}
