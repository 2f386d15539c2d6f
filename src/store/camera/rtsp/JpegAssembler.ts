/* eslint-disable no-bitwise -- The headers are made of bit fields. */
import { StreamError, type StreamFailure } from '../model/failure';
import { FrameBuffer } from './FrameBuffer';
import { jpegHeaders, tablesFor } from './jpegHeaders';
import { uint16, type RtpPacket } from './rtp';

const WITH_RESTARTS = 64;
const FIRST_SENT_TABLES = 128;
const TABLES_OF_ONE_FRAME = 255;
const END_OF_IMAGE = Uint8Array.of(0xff, 0xd9);

/** One such frame may be damage. This many in a row are what the camera sends. */
const UNREADABLE_FRAMES = 3;

export interface Dimensions {
  width: number;
  height: number;
}

/** Makes JPEG files of RTP packets (RFC 2435). A frame with a gap is dropped. */
export class JpegAssembler {
  private readonly frame = new FrameBuffer();
  private readonly tables = new Map<number, Uint8Array[]>();
  /** What every packet of the frame must repeat. */
  private signature = '';
  private offset = 0;
  private unreadable = 0;

  constructor(
    /** From the description. A packet has room only for sides of up to 2040 pixels. */
    private readonly described: Dimensions | undefined,
    private readonly onJpeg: (jpeg: Uint8Array) => void,
  ) {}

  get isMidFrame(): boolean {
    return this.frame.length > 0;
  }

  push({ payload, timestamp, marker, afterGap }: RtpPacket): void {
    const { frame } = this;
    const hasRestarts = (payload[4]! & WITH_RESTARTS) !== 0;
    const restartInterval = hasRestarts ? uint16(payload, 8) : 0;
    const offset = (payload[1]! << 16) | uint16(payload, 2);
    const signature = `${timestamp} ${uint16(payload, 4)} ${uint16(payload, 6)} ${restartInterval}`;
    const headSize = hasRestarts ? 12 : 8;
    if (afterGap || offset === 0 || offset !== this.offset || signature !== this.signature) {
      frame.clear();
    }
    if (payload.length < headSize) {
      frame.clear();
      return;
    }
    const rest = payload.subarray(headSize);
    const data = offset === 0 ? this.begin(payload, rest, restartInterval) : rest;
    if (!data || !this.isMidFrame) {
      return;
    }
    frame.add(data);
    this.signature = signature;
    this.offset = offset + data.length;
    if (marker) {
      if (uint16(frame.view, frame.length - 2) !== 0xffd9) {
        frame.add(END_OF_IMAGE);
      }
      const jpeg = frame.view.slice();
      frame.clear();
      this.onJpeg(jpeg);
    }
  }

  /** Writes the headers, and returns the picture data that follows the tables. */
  private begin(head: Uint8Array, rest: Uint8Array, restartInterval: number): Uint8Array | null {
    const type = head[4]! & ~WITH_RESTARTS;
    const quality = head[5]!;
    const { described } = this;
    const isLarge = described && Math.max(described.width, described.height) > 2040;
    const { width, height } = isLarge ? described : { width: 8 * head[6]!, height: 8 * head[7]! };
    if (type > 1 || quality === 0 || (quality > 99 && quality < FIRST_SENT_TABLES)) {
      return this.refuse('unknown-codec');
    }
    if (width === 0 || height === 0) {
      return this.refuse('too-large');
    }
    this.unreadable = 0;
    const dataAt = quality < FIRST_SENT_TABLES ? 0 : 4 + uint16(rest, 2);
    if (dataAt >= rest.length) {
      return null;
    }
    const tables = dataAt > 4 ? sentTables(rest[1]!, rest.slice(4, dataAt)) : this.known(quality);
    if (!tables) {
      return null;
    }
    if (quality !== TABLES_OF_ONE_FRAME) {
      this.tables.set(quality, tables);
    }
    this.frame.add(jpegHeaders({ width, height, halvesRows: type === 1, restartInterval, tables }));
    return rest.subarray(dataAt);
  }

  private known(quality: number): Uint8Array[] | undefined {
    return this.tables.get(quality) ?? (quality < 100 ? tablesFor(quality) : undefined);
  }

  private refuse(failure: StreamFailure): null {
    if (++this.unreadable >= UNREADABLE_FRAMES) {
      throw new StreamError(failure);
    }
    return null;
  }
}

/** FFmpeg sends one table when brightness and colour share it. */
function sentTables(precision: number, bytes: Uint8Array): Uint8Array[] | undefined {
  const first = precision & 1 ? 128 : 64;
  const both = first + (precision & 2 ? 128 : 64);
  if (bytes.length === first) {
    return [bytes, bytes];
  }
  return bytes.length < both ? undefined : [bytes.slice(0, first), bytes.slice(first, both)];
}
