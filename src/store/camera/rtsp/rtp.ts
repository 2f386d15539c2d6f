/* eslint-disable no-bitwise -- The packets are made of bit fields. */
const FIXED_HEAD = 12;

export interface RtpPacket {
  /** Valid only during the call that passes it. */
  payload: Uint8Array;
  timestamp: number;
  marker: boolean;
  afterGap: boolean;
}

export const uint16 = (bytes: Uint8Array, at: number) => (bytes[at]! << 8) | bytes[at + 1]!;

/** Unwraps one track's packets. One that is malformed or of another type counts as lost. */
export function rtpReader(payloadType: number, onPacket: (packet: RtpPacket) => void) {
  let expected: number | null = null;
  return (bytes: Uint8Array): void => {
    const flags = bytes[0]!;
    if (bytes.length < FIXED_HEAD || flags >> 6 !== 2 || (bytes[1]! & 0x7f) !== payloadType) {
      return;
    }
    let start = FIXED_HEAD + 4 * (flags & 0x0f);
    if (flags & 0x10) {
      start += 4 + 4 * uint16(bytes, start + 2);
    }
    const end = bytes.length - (flags & 0x20 ? bytes[bytes.length - 1]! : 0);
    if (start > end) {
      return;
    }
    const sequence = uint16(bytes, 2);
    const afterGap = expected !== null && sequence !== expected;
    expected = (sequence + 1) & 0xffff;
    // A packet may be nothing but padding.
    if (start < end || afterGap) {
      onPacket({
        payload: bytes.subarray(start, end),
        timestamp: uint16(bytes, 4) * 0x10000 + uint16(bytes, 6),
        marker: bytes[1]! >= 0x80,
        afterGap,
      });
    }
  };
}
