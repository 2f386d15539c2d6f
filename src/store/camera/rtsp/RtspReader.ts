import { StreamError } from '../model/failure';
import { FrameBuffer } from './FrameBuffer';
import { uint16 } from './rtp';

const LF = 0x0a;
const CR = 0x0d;
const DOLLAR = 0x24;
const PACKET_HEAD = 4;
const MAX_LINE = 4 * 1024;
const MAX_HEAD = 16 * 1024;
const MAX_BODY = 64 * 1024;

/** A reply has a status, and a camera's own request has a method. */
export interface RtspMessage {
  status?: number;
  method?: string;
  /** By name in lower case. */
  headers: Map<string, string[]>;
  /** One character for each byte. */
  body: string;
}

export const headerOf = ({ headers }: RtspMessage, name: string) => headers.get(name)?.[0];

const canStart = (byte: number) =>
  byte === DOLLAR || byte === CR || byte === LF || (byte >= 0x41 && byte <= 0x5a);

const textOf = (bytes: Uint8Array) => String.fromCharCode(...bytes);

function refuseUnless(condition: unknown): asserts condition {
  if (!condition) {
    throw new StreamError('no-stream');
  }
}

/**
 * Takes what an RTSP server sends, in pieces of any size, and parts its messages from the packets
 * between them. Throws a `StreamError` once it is out of step: picture data can look like anything,
 * so a new connection is the only sure way back.
 */
export class RtspReader {
  private readonly split = new FrameBuffer();
  private message: RtspMessage | null = null;
  private line = '';
  private headSize = 0;
  private bodyLeft = 0;

  constructor(
    private readonly onMessage: (message: RtspMessage) => void,
    /** The bytes are valid only during the call. */
    private readonly onPacket: (channel: number, bytes: Uint8Array) => void,
  ) {}

  push(bytes: Uint8Array): void {
    let at = 0;
    while (at < bytes.length) {
      if (this.bodyLeft > 0) {
        at = this.readBody(bytes, at);
      } else if (this.message || this.line) {
        at = this.readLine(bytes, at);
      } else if (this.split.length > 0 || bytes[at] === DOLLAR) {
        at = this.readPacket(bytes, at);
      } else {
        refuseUnless(canStart(bytes[at]!));
        at = bytes[at] === CR || bytes[at] === LF ? this.skipLineEnd(at) : this.readLine(bytes, at);
      }
    }
  }

  private skipLineEnd(at: number): number {
    refuseUnless(++this.headSize <= MAX_HEAD);
    return at + 1;
  }

  private readPacket(bytes: Uint8Array, at: number): number {
    const { split } = this;
    if (split.length === 0 && at + PACKET_HEAD <= bytes.length) {
      const end = at + PACKET_HEAD + uint16(bytes, at + 2);
      if (end <= bytes.length) {
        this.takePacket(bytes[at + 1]!, bytes.subarray(at + PACKET_HEAD, end), bytes[end]);
        return end;
      }
    }
    const end = Math.min(bytes.length, at + this.splitLacks());
    split.add(bytes.subarray(at, end));
    if (this.splitLacks() === 0) {
      const whole = split.view;
      split.clear();
      this.takePacket(whole[1]!, whole.subarray(PACKET_HEAD), bytes[end]);
    }
    return end;
  }

  private splitLacks(): number {
    const { length, view } = this.split;
    return PACKET_HEAD + (length < PACKET_HEAD ? 0 : uint16(view, 2)) - length;
  }

  private takePacket(channel: number, packet: Uint8Array, nextByte = DOLLAR): void {
    // What follows a packet is the only sign that its length was wrong.
    refuseUnless(canStart(nextByte));
    this.headSize = 0;
    this.onPacket(channel, packet);
  }

  private readLine(bytes: Uint8Array, at: number): number {
    const lineEnd = bytes.indexOf(LF, at);
    const end = lineEnd < 0 ? bytes.length : lineEnd + 1;
    this.headSize += end - at;
    refuseUnless(this.line.length + end - at <= MAX_LINE && this.headSize <= MAX_HEAD);
    this.line += textOf(bytes.subarray(at, end));
    if (lineEnd >= 0) {
      const line = this.line.trim();
      this.line = '';
      this.takeLine(line);
    }
    return end;
  }

  private takeLine(line: string): void {
    const { message } = this;
    if (!message) {
      const [, status, method] =
        /^(?:RTSP\/1\.\d +(\d{3})|([A-Z_]+) \S+ RTSP\/1\.\d$)/.exec(line) ?? [];
      refuseUnless(status ?? method);
      this.message = { status: status ? +status : undefined, method, headers: new Map(), body: '' };
    } else if (line === '') {
      const length = headerOf(message, 'content-length') ?? '0';
      refuseUnless(/^\d+$/.test(length) && Number(length) <= MAX_BODY);
      this.bodyLeft = Number(length);
      this.finishIfWhole(message);
    } else if (line.includes(':')) {
      const colon = line.indexOf(':');
      const name = line.slice(0, colon).trim().toLowerCase();
      const values = message.headers.get(name) ?? [];
      values.push(line.slice(colon + 1).trim());
      message.headers.set(name, values);
    }
  }

  private readBody(bytes: Uint8Array, at: number): number {
    const end = Math.min(bytes.length, at + this.bodyLeft, at + MAX_LINE);
    this.message!.body += textOf(bytes.subarray(at, end));
    this.bodyLeft -= end - at;
    this.finishIfWhole(this.message!);
    return end;
  }

  private finishIfWhole(message: RtspMessage): void {
    if (this.bodyLeft === 0) {
      this.message = null;
      this.headSize = 0;
      this.onMessage(message);
    }
  }
}
