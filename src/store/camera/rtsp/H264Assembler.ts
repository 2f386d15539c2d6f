/* eslint-disable no-bitwise -- H.264 is made of bit fields. */
import { concatBytes } from '@noble/hashes/utils.js';
import type { AccessUnit } from '../model/video';
import { FrameBuffer } from './FrameBuffer';
import { ParameterSets, PPS, SPS, START_CODE, typeOf } from './ParameterSets';
import { uint16, type RtpPacket } from './rtp';

const SLICE = 1;
const KEY_SLICE = 5;
const SEI = 6;
const DELIMITER = 9;
const STAP_A = 24;
const FU_A = 28;
const FORBIDDEN = 0x80;
const FIRST_FRAGMENT = 0x80;
const LAST_FRAGMENT = 0x40;

const isSlice = (type: number) => type === SLICE || type === KEY_SLICE;

/** From a slice's first byte: its first macroblock is number 0. */
const startsPicture = (byte = 0) => byte >= 0x80;

function continuesPicture(payload: Uint8Array): boolean {
  const type = typeOf(payload[0]!);
  const at = type === STAP_A ? 3 : type === FU_A ? 1 : 0;
  return isSlice(typeOf(payload[at]!)) && !startsPicture(payload[at + 1]);
}

/** The length of a unit that another follows, or -1. */
function startCodeIn(nal: Uint8Array): number {
  let at = nal.indexOf(1, 3);
  while (at >= 0 && (nal[at - 1] !== 0 || nal[at - 2] !== 0)) {
    at = nal.indexOf(1, at + 1);
  }
  return at < 0 ? -1 : at - 2;
}

/** Makes access units of RTP packets (RFC 6184). After any fault it waits for a whole key frame. */
export class H264Assembler {
  private readonly sets = new ParameterSets();
  private readonly unit = new FrameBuffer();
  private readonly fragments = new FrameBuffer();
  private timestamp: number | null = null;
  private sliceType: number | null = null;
  private isDamaged = false;
  private needsKey = true;

  constructor(
    describedSets: Uint8Array[],
    private readonly onUnit: (unit: AccessUnit) => void,
  ) {
    describedSets.forEach(nal => this.sets.add(nal));
  }

  push({ payload, timestamp, marker, afterGap }: RtpPacket): void {
    if (timestamp !== this.timestamp) {
      this.isDamaged ||= afterGap || continuesPicture(payload);
      this.finishUnit();
      this.timestamp = timestamp;
    }
    // What was lost may be the end of one picture, the start of the next, or both.
    if (afterGap) {
      this.fragments.clear();
    }
    if (!this.takePayload(payload) || afterGap) {
      this.isDamaged = true;
      this.fragments.clear();
    }
    if (marker && this.sliceType !== null && this.fragments.length === 0) {
      this.finishUnit();
    }
  }

  /** False if it is malformed or out of place, as are the other `take` methods. */
  private takePayload(payload: Uint8Array): boolean {
    const type = typeOf(payload[0]!);
    if (type === FU_A) {
      return this.takeFragment(payload);
    }
    if (this.fragments.length > 0) {
      return false;
    }
    return type === STAP_A ? this.takeAggregate(payload) : this.takeNal(payload);
  }

  private takeAggregate(payload: Uint8Array): boolean {
    let at = 1;
    do {
      const end = at + 2 + uint16(payload, at);
      if (end > payload.length || !this.takeNal(payload.subarray(at + 2, end))) {
        return false;
      }
      at = end;
    } while (at < payload.length);
    return true;
  }

  private takeFragment(payload: Uint8Array): boolean {
    const { fragments } = this;
    const flags = payload[1]!;
    const isFirst = (flags & FIRST_FRAGMENT) !== 0;
    if (payload.length < 2 || payload[0]! & FORBIDDEN || isFirst === fragments.length > 0) {
      return false;
    }
    if (isFirst) {
      fragments.add(Uint8Array.of((payload[0]! & 0xe0) | typeOf(flags)));
    }
    fragments.add(payload.subarray(2));
    if (!(flags & LAST_FRAGMENT)) {
      return true;
    }
    const nal = fragments.view;
    fragments.clear();
    return typeOf(nal[0]!) === typeOf(flags) && this.takeNal(nal);
  }

  /** Some cameras send the parameter sets and the key frame as one unit, with start codes inside. */
  private takeNal(bytes: Uint8Array): boolean {
    let rest = bytes;
    while (typeOf(rest[0]!) >= SEI && typeOf(rest[0]!) <= DELIMITER) {
      const end = startCodeIn(rest);
      if (end < 0) {
        break;
      }
      if (!this.takeOneNal(rest.subarray(0, rest[end - 1] === 0 ? end - 1 : end))) {
        return false;
      }
      rest = rest.subarray(end + 3);
    }
    return this.takeOneNal(rest);
  }

  private takeOneNal(nal: Uint8Array): boolean {
    const type = typeOf(nal[0]!);
    if (type === 0 || nal[0]! & FORBIDDEN || (type >= STAP_A && type < 30)) {
      return false;
    }
    if (type === SPS || type === PPS) {
      return this.sets.add(nal);
    }
    if (isSlice(type)) {
      const isFirst = this.sliceType === null;
      const fits = isFirst ? startsPicture(nal[1]) : type === this.sliceType;
      this.sliceType = type;
      if (!fits) {
        return false;
      }
    }
    // Delimiters, filler and makers' own units say nothing of the picture.
    if (type <= SEI) {
      this.unit.add(START_CODE);
      this.unit.add(nal);
    }
    return true;
  }

  private finishUnit(): void {
    const { sets, unit, sliceType } = this;
    const isKey = sliceType === KEY_SLICE;
    const isWhole = !this.isDamaged && this.fragments.length === 0;
    const slices = unit.view;
    unit.clear();
    this.fragments.clear();
    this.sliceType = null;
    this.isDamaged = false;
    this.needsKey = !isWhole || (isKey ? !sets.areComplete : this.needsKey);
    if (sliceType !== null && !this.needsKey) {
      this.onUnit({ data: concatBytes(...sets.take(isKey), slices), isKey, codec: sets.codec });
    }
  }
}
