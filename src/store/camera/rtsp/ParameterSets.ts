/* eslint-disable no-bitwise -- H.264 is made of bit fields. */
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

export const START_CODE = Uint8Array.of(0, 0, 0, 1);
export const SPS = 7;
export const PPS = 8;

const MAX_SET_BYTES = 1024;

export const typeOf = (header: number) => header & 0x1f;

/** The Exp-Golomb number that starts at a byte. */
function idAt(nal: Uint8Array, at: number): number {
  const bits = (nal[at]! << 24) | (nal[at + 1]! << 16) | (nal[at + 2]! << 8);
  const zeros = Math.clz32(bits);
  return zeros > 8 ? Infinity : (bits >>> (31 - 2 * zeros)) - 1;
}

/** The newest SPS and PPS of each id, with start codes. */
export class ParameterSets {
  codec = '';
  private readonly sequences = new Map<number, Uint8Array>();
  private readonly pictures = new Map<number, Uint8Array>();
  private hasNewPps = false;

  get areComplete(): boolean {
    return this.sequences.size > 0 && this.pictures.size > 0;
  }

  /** False for what cannot be a parameter set. */
  add(nal: Uint8Array): boolean {
    const type = typeOf(nal[0]!);
    const id = idAt(nal, type === SPS ? 4 : 1);
    if (nal.length > MAX_SET_BYTES || !((type === SPS && id < 32) || (type === PPS && id < 256))) {
      return false;
    }
    if (type === SPS) {
      this.sequences.set(id, concatBytes(START_CODE, nal));
      this.codec = `avc1.${bytesToHex(nal.subarray(1, 4))}`;
    } else {
      this.pictures.set(id, concatBytes(START_CODE, nal));
      this.hasNewPps = true;
    }
    return true;
  }

  /** What goes in front of the next picture. A PPS may change between key frames too. */
  take(isKey: boolean): Uint8Array[] {
    const pictures = isKey || this.hasNewPps ? [...this.pictures.values()] : [];
    this.hasNewPps = false;
    return isKey ? [...this.sequences.values(), ...pictures] : pictures;
  }
}
