// A picture with no end marker runs on into the framing before the next one. A decoder would read
// that as picture data, and so hide that the picture was cut short. Here it is found, to be left out.
import { textOf } from './markers';

export const MAX_FRAMING_BYTES = 4096;
const SIGNATURE_BYTES = 4;
/** Picture data may end in this many zero bytes of its own. */
const OWN_ZEROS = 2;

const BOUNDARIES = [/(\r?\n)+--[ -~]*(\r?\n|\r?$)/, /(--[ -~]+)?\r?\n[\t\r\n -~]*\n$/, /\r\n$/];

/** A binary header is known by the body's first: by how that begins, or by sharing many bytes. */
function headerIn(tail: string, first: string, isBeforeNext: boolean): number {
  const aligned = tail.length - first.length;
  if (first.length < SIGNATURE_BYTES || aligned < 0) {
    return -1;
  }
  const signature = first.slice(0, SIGNATURE_BYTES);
  if (tail.startsWith(signature, aligned)) {
    return aligned;
  }
  const signed = /^[!-~]+$/.test(signature) ? tail.lastIndexOf(signature) : -1;
  const shared = first.split('').filter((byte, i) => byte === tail[aligned + i]).length;
  return signed < 0 && isBeforeNext && shared >= first.length / 4 ? aligned : signed;
}

/** How many of `data`'s last bytes are framing. `first` came before the body's first picture. */
export function framingLength(data: Uint8Array, first: string, isBeforeNext: boolean): number {
  const tail = textOf(data.subarray(-MAX_FRAMING_BYTES));
  const text = BOUNDARIES.map(boundary => tail.search(boundary));
  const at = [...text, headerIn(tail, first, isBeforeNext)].find(found => found >= 0);
  return at === undefined ? 0 : tail.length - at;
}

/** Whether Huffman tables code blank paper as zero bytes. The standard ones do not. */
export function codesBlankAsZeros(tables: Uint8Array): boolean {
  const FIRST_AC_TABLE = 0x10;
  let at = 0;
  while (at < tables.length && tables[at] !== FIRST_AC_TABLE) {
    at += tables.subarray(at + 1, at + 17).reduce((sum, count) => sum + count, 17);
  }
  return tables[at + 17] === 0;
}

/** Padding can be long, so it is crossed in blocks. */
export function lengthWithoutZeros(data: Uint8Array): number {
  const BLOCK = 256;
  const zeros = '\0'.repeat(BLOCK);
  let end = data.length;
  while (end >= BLOCK && data[end - 1] === 0 && textOf(data.subarray(end - BLOCK, end)) === zeros) {
    end -= BLOCK;
  }
  while (data[end - 1] === 0) {
    end--;
  }
  if (data.length - end <= OWN_ZEROS) {
    return data.length;
  }
  // The zero after FF belongs to it.
  return data[end - 1] === 0xff ? end + 1 : end;
}
