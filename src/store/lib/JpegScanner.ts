import { Draft } from './jpeg/Draft';
import {
  codesBlankAsZeros,
  framingLength,
  lengthWithoutZeros,
  MAX_FRAMING_BYTES,
} from './jpeg/framing';
import {
  END_OF_IMAGE,
  endOfData,
  frameHeaderAt,
  hidesAStart,
  HUFFMAN_TABLES,
  isFrameHeader,
  isScanHeader,
  isSegment,
  MARKER,
  MAX_SEGMENT_BYTES,
  START_OF_IMAGE,
  START_OF_SCAN,
  textOf,
  uint16,
} from './jpeg/markers';
import { headerGoesOn, ThumbnailFilter, type Setting } from './jpeg/ThumbnailFilter';

export { isWholeJpeg } from './jpeg/markers';

export const MAX_FRAME_BYTES = 32 * 1024 * 1024;

const BLANK_LINE = /\n\r?\n$/;
const LOOK_BACK = 3;
const HOLDS_THUMBNAIL = /^(Exif|JFXX|Phot)/;

/** More than `MAX_FRAME_BYTES` came: in one frame (`too-large`), or with no frame (`no-stream`). */
export class OverflowError extends Error {
  constructor(readonly failure: 'too-large' | 'no-stream') {
    super(failure);
  }
}

/**
 * Finds JPEGs in a Motion JPEG body by their own structure, and hands on a clean copy of each at its
 * end marker or, if it has none, at the next one's start. Whatever lies between them is filler.
 *
 * Hermes has no JIT, so no JavaScript here runs once per byte: segments are jumped by their length
 * and picture data is crossed with `indexOf`, which stops about once in 200 bytes.
 */
export class JpegScanner {
  private buffer = new Uint8Array(0);
  private length = 0;
  private cursor = 0;
  private start = 0;
  /** Bytes of the body that have left the buffer. */
  private spent = 0;
  /** Bytes since a frame last began. */
  private sinceStart = 0;
  private inside: 'filler' | 'segments' | 'picture-data' | 'trailer' = 'filler';
  private draft = new Draft(false);
  /** The first picture to start before here is the thumbnail of a damaged frame. */
  private thumbnailBefore = 0;
  /** What came before the body's first picture. */
  private firstFraming: string | null = null;
  private lastHadEndMarker = false;
  private readonly filter: ThumbnailFilter;

  /** `onFrame` gets a copy that fills its own buffer, as Skia's native `fromBytes` needs. */
  constructor(onFrame: (jpeg: Uint8Array) => void) {
    this.filter = new ThumbnailFilter(onFrame);
  }

  /** Without end markers the next frame has always begun, which is no sign of a backlog. */
  get isMidFrame(): boolean {
    return this.inside !== 'filler' && (this.lastHadEndMarker || !this.filter.hasPassedAny);
  }

  /** May throw an `OverflowError`. */
  push(piece: Uint8Array): void {
    this.append(piece);
    this.sinceStart += piece.length;
    const bytes = this.buffer.subarray(0, this.length);
    while (this.step(bytes)) {}
    if (this.inside !== 'filler' && this.length - this.start > MAX_FRAME_BYTES) {
      throw new OverflowError('too-large');
    }
    if (this.inside === 'filler' && this.sinceStart > MAX_FRAME_BYTES) {
      throw new OverflowError('no-stream');
    }
  }

  /** The body is over: hands on a last picture that lacks its end marker. */
  end(): void {
    if (this.inside !== 'filler' && this.draft.scans === 'one') {
      this.finish(this.buffer.subarray(0, this.length), this.length, false);
    }
    this.leaveFrame(this.length);
    this.filter.end();
  }

  private append(piece: Uint8Array): void {
    if (this.length + piece.length > this.buffer.length) {
      const needed = this.inside === 'filler' ? this.cursor - LOOK_BACK : this.start;
      const spent = this.spent + needed > MAX_FRAMING_BYTES ? Math.max(0, needed) : 0;
      const kept = this.buffer.subarray(spent, this.length);
      const wanted = 2 * (kept.length + piece.length);
      if (wanted > this.buffer.length) {
        this.buffer = new Uint8Array(wanted);
      }
      this.buffer.set(kept);
      this.spent += spent;
      this.length -= spent;
      this.cursor -= spent;
      this.start -= spent;
      this.thumbnailBefore -= spent;
    }
    this.buffer.set(piece, this.length);
    this.length += piece.length;
  }

  /** Goes to the next marker and acts on it. False if that takes more bytes. */
  private step(bytes: Uint8Array): boolean {
    const isData = this.inside === 'picture-data';
    const at = isData ? endOfData(bytes, this.cursor) : bytes.indexOf(MARKER, this.cursor);
    this.cursor = at < 0 ? Math.max(this.cursor, bytes.length) : at;
    const code = bytes[this.cursor + 1];
    if (code === undefined) {
      return false;
    }
    if (isData) {
      this.draft.dataTo = at - this.start;
      this.inside = this.draft.scans === 'one' ? 'trailer' : 'segments';
      const goesOn = this.inside === 'trailer' || code === END_OF_IMAGE || isSegment(code);
      return goesOn || this.leaveFrame(at);
    }
    if (this.inside === 'segments') {
      return this.readSegment(bytes, at, code);
    }
    if (this.inside === 'trailer' && (code === START_OF_IMAGE || code === END_OF_IMAGE)) {
      return this.finish(bytes, at, code === END_OF_IMAGE);
    }
    if (code === START_OF_IMAGE) {
      const before = textOf(bytes.subarray(Math.max(0, at - LOOK_BACK), at));
      return this.begin(at, this.spent + at === 0 || BLANK_LINE.test(before));
    }
    if (code === START_OF_SCAN) {
      if (at + 5 > bytes.length) {
        return false;
      }
      if (isScanHeader(bytes, at)) {
        this.filter.dropHeld();
      }
    }
    this.cursor++;
    return true;
  }

  private begin(at: number, isAnnounced: boolean): true {
    this.inside = 'segments';
    this.draft = new Draft(isAnnounced);
    this.start = at;
    this.cursor = at + 2;
    this.sinceStart = 0;
    return true;
  }

  private readSegment(bytes: Uint8Array, at: number, code: number): boolean {
    const { draft, start } = this;
    if (code === END_OF_IMAGE && draft.scans !== 'none') {
      return this.finish(bytes, at, true);
    }
    if (code === START_OF_IMAGE && at === start + 2) {
      return this.begin(at, draft.isAnnounced);
    }
    if (code === START_OF_IMAGE || code === END_OF_IMAGE) {
      return this.abandon(bytes);
    }
    if (isSegment(code) && at + (isFrameHeader(code) ? 10 : 5) > bytes.length) {
      return false;
    }
    if (!isSegment(code) || uint16(bytes, at + 2) < 2) {
      this.cursor++;
      return true;
    }
    const last = bytes.subarray(start + draft.segment.from + 2, start + draft.segment.to);
    const stray = draft.scans === 'none' ? at - start - draft.segment.to : 0;
    if (stray > MAX_SEGMENT_BYTES || (stray > 0 && hidesAStart(last))) {
      return this.abandon(bytes);
    }
    if (bytes[start + draft.segment.from + 1] === HUFFMAN_TABLES) {
      draft.blankIsZeros ||= codesBlankAsZeros(last.subarray(2));
    }
    this.cursor = at + 2 + uint16(bytes, at + 2);
    draft.addSegment(at - start, this.cursor - start);
    if (isFrameHeader(code)) {
      draft.header = frameHeaderAt(bytes, at);
    } else if (code === START_OF_SCAN) {
      if (!draft.header || !isScanHeader(bytes, at)) {
        return this.leaveFrame(at);
      }
      const hasAll = !draft.header.progressive && bytes[at + 4] === draft.header.components;
      draft.scans = hasAll ? 'one' : 'several';
      draft.dataFrom = this.cursor - start;
      this.inside = 'picture-data';
      this.firstFraming ??=
        this.spent + start < MAX_FRAMING_BYTES ? textOf(bytes.subarray(0, start)) : '';
    }
    return true;
  }

  /** Looks for the next frame from the last segment on, since that may be the one that was cut. */
  private abandon(bytes: Uint8Array): true {
    const from = this.start + this.draft.segment.from;
    if (HOLDS_THUMBNAIL.test(textOf(bytes.subarray(from + 4, from + 8)))) {
      this.thumbnailBefore = this.start + this.draft.segment.to;
    }
    return this.leaveFrame(from + 2);
  }

  private finish(bytes: Uint8Array, at: number, hasEndMarker: boolean): true {
    const { draft, start } = this;
    const setting = this.settingOf(bytes, at);
    // From a camera that sends end markers, a picture without one was cut short.
    const isCut = !hasEndMarker && this.lastHadEndMarker;
    let end = this.inside === 'picture-data' ? at : start + draft.dataTo;
    if (!hasEndMarker || (draft.scans === 'one' && end < at)) {
      const from = start + draft.dataFrom;
      const isBeforeNext = bytes[at + 1] === START_OF_IMAGE;
      const framing = framingLength(bytes.subarray(from, at), this.firstFraming!, isBeforeNext);
      end = Math.min(end, at - framing);
      end = draft.blankIsZeros ? end : from + lengthWithoutZeros(bytes.subarray(from, end));
    }
    this.leaveFrame(at);
    this.thumbnailBefore = 0;
    if (!isCut && end > start + draft.dataFrom && end <= at) {
      this.filter.offer(draft.cleaned(bytes.subarray(start, end)), draft.header!, setting);
    }
    this.lastHadEndMarker = hasEndMarker && this.filter.hasPassedAny;
    return true;
  }

  private settingOf(bytes: Uint8Array, end: number): Setting {
    const { isAnnounced, hasGaps } = this.draft;
    if (!isAnnounced && this.start < this.thumbnailBefore) {
      return 'thumbnail';
    }
    if (bytes[end + 1] === END_OF_IMAGE && headerGoesOn(bytes.subarray(end + 2))) {
      return 'suspect';
    }
    // Stray bytes may be where one frame's start was joined to another's thumbnail.
    return isAnnounced && !(hasGaps && this.filter.hasPassedAny) ? 'frame' : 'unknown';
  }

  private leaveFrame(searchFrom: number): true {
    this.inside = 'filler';
    this.cursor = searchFrom;
    return true;
  }
}
