export const MARKER = 0xff;
export const HUFFMAN_TABLES = 0xc4;
export const START_OF_IMAGE = 0xd8;
export const END_OF_IMAGE = 0xd9;
export const START_OF_SCAN = 0xda;

export const MAX_SEGMENT_BYTES = 0xffff;
const MAX_FRAME_PIXELS = 64_000_000;

export const uint16 = (bytes: Uint8Array, at: number) => bytes[at]! * 256 + bytes[at + 1]!;

export const textOf = (bytes: Uint8Array): string =>
  String.fromCharCode.apply(null, bytes as unknown as number[]);

export const isFrameHeader = (code: number) =>
  code >= 0xc0 && code <= 0xcf && code !== HUFFMAN_TABLES && code !== 0xc8 && code !== 0xcc;

/** Without the reserved codes, which FFmpeg passes over and libjpeg refuses. */
export const isSegment = (code: number) =>
  (code >= 0xc0 && code <= 0xcf && code !== 0xc8) ||
  (code >= START_OF_SCAN && code <= 0xdd) ||
  (code >= 0xe0 && code <= 0xef) ||
  code === 0xfe;

export interface FrameHeader {
  width: number;
  height: number;
  components: number;
  progressive: boolean;
}

/** Needs ten bytes from the marker at `at`. Null for a size that is nothing, or too large. */
export function frameHeaderAt(bytes: Uint8Array, at: number): FrameHeader | null {
  const height = uint16(bytes, at + 5);
  const width = uint16(bytes, at + 7);
  return width * height > 0 && width * height <= MAX_FRAME_PIXELS
    ? { width, height, components: bytes[at + 9]!, progressive: bytes[at + 1]! % 4 === 2 }
    : null;
}

export const isScanHeader = (bytes: Uint8Array, at: number) =>
  uint16(bytes, at + 2) === 6 + 2 * bytes[at + 4]!;

const isFillOrRestart = (code: number) => code === MARKER || (code >= 0xd0 && code <= 0xd7);

/** The marker that ends picture data. Until it has come, the last byte's place or beyond. */
export function endOfData(bytes: Uint8Array, from: number): number {
  const last = bytes.length - 1;
  let at = bytes.indexOf(MARKER, from);
  // FF 00 is by far the commonest, and is spared the call.
  while (at >= 0 && at < last && (bytes[at + 1] === 0 || isFillOrRestart(bytes[at + 1]!))) {
    at = bytes.indexOf(MARKER, at + 1);
  }
  return at < 0 ? Math.max(from, bytes.length) : at;
}

/** A segment that was cut reaches into the next frame, so start and end markers do not pair up in it. */
export function hidesAStart(segment: Uint8Array): boolean {
  let open = 0;
  for (
    let at = segment.indexOf(MARKER);
    at >= 0 && open >= 0;
    at = segment.indexOf(MARKER, at + 1)
  ) {
    open += Number(segment[at + 1] === START_OF_IMAGE) - Number(segment[at + 1] === END_OF_IMAGE);
  }
  return open !== 0;
}

/** For stored files, which get no slack: a start, unbroken segments, picture data and an end. */
export function isWholeJpeg(file: Uint8Array): boolean {
  let header: FrameHeader | null = null;
  let hasData = false;
  let at = 2;
  while (file[0] === MARKER && file[1] === START_OF_IMAGE && file[at] === MARKER) {
    const code = file[at + 1] ?? 0;
    if (code === MARKER) {
      at++;
      continue;
    }
    if (!isSegment(code) || at + 4 > file.length) {
      return code === END_OF_IMAGE && hasData;
    }
    header = isFrameHeader(code) ? frameHeaderAt(file, at) : header;
    at += 2 + uint16(file, at + 2);
    if (code === START_OF_SCAN) {
      hasData = header !== null;
      at = endOfData(file, at);
    }
  }
  return false;
}
