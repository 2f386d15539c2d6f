/* eslint-disable no-bitwise -- The headers are made of bit fields. */
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';

/** Tables K.1 and K.2 of the JPEG standard, in zigzag order. */
const BASE_TABLES = [
  hexToBytes(
    '100b0c0e0c0a100e0d0e1211101318281a181616183123251d283a333d3c3933383740485c4e404457453738' +
      '506d51575f626768673e4d71797064785c656763',
  ),
  hexToBytes(
    '1112121815182f1a1a2f63423842636363636363636363636363636363636363636363636363636363636363' +
      '6363636363636363636363636363636363636363',
  ),
];

/** Tables K.3 to K.6, as the body of one segment. */
const HUFFMAN_TABLES = hexToBytes(
  '0000010501010101010100000000000000000102030405060708090a0b100002010303020403050504040000' +
    '017d01020300041105122131410613516107227114328191a1082342b1c11552d1f02433627282090a161718' +
    '191a25262728292a3435363738393a434445464748494a535455565758595a636465666768696a7374757677' +
    '78797a838485868788898a92939495969798999aa2a3a4a5a6a7a8a9aab2b3b4b5b6b7b8b9bac2c3c4c5c6c7' +
    'c8c9cad2d3d4d5d6d7d8d9dae1e2e3e4e5e6e7e8e9eaf1f2f3f4f5f6f7f8f9fa010003010101010101010101' +
    '0000000000000102030405060708090a0b110002010204040304070504040001027700010203110405213106' +
    '1241510761711322328108144291a1b1c109233352f0156272d10a162434e125f11718191a262728292a3536' +
    '3738393a434445464748494a535455565758595a636465666768696a737475767778797a8283848586878889' +
    '8a92939495969798999aa2a3a4a5a6a7a8a9aab2b3b4b5b6b7b8b9bac2c3c4c5c6c7c8c9cad2d3d4d5d6d7d8' +
    'd9dae2e3e4e5e6e7e8e9eaf2f3f4f5f6f7f8f9fa',
);

export interface JpegLayout {
  width: number;
  height: number;
  /** 4:2:0, or else 4:2:2. */
  halvesRows: boolean;
  restartInterval: number;
  /** For brightness and for colour: 64 values each, of one byte or of two. */
  tables: Uint8Array[];
}

/** The tables that a quality from 1 to 99 stands for (RFC 2435, appendix A). */
export function tablesFor(quality: number): Uint8Array[] {
  const scale = quality < 50 ? Math.floor(5000 / quality) : 200 - 2 * quality;
  return BASE_TABLES.map(table =>
    table.map(value => Math.min(255, Math.max(1, Math.floor((value * scale + 50) / 100)))),
  );
}

const word = (value: number) => [value >> 8, value & 0xff];

const segment = (marker: number, fields: number[], rest: Uint8Array = new Uint8Array()) =>
  concatBytes(
    Uint8Array.of(0xff, marker, ...word(2 + fields.length + rest.length), ...fields),
    rest,
  );

/** All of a JPEG that comes before its picture data. */
export function jpegHeaders(layout: JpegLayout): Uint8Array {
  const { width, height, halvesRows, restartInterval, tables } = layout;
  const components = [3, 1, halvesRows ? 0x22 : 0x21, 0, 2, 0x11, 1, 3, 0x11, 1];
  const isBaseline = tables.every(table => table.length === 64);
  return concatBytes(
    Uint8Array.of(0xff, 0xd8),
    ...tables.map((table, id) => segment(0xdb, [table.length > 64 ? 0x10 | id : id], table)),
    segment(isBaseline ? 0xc0 : 0xc1, [8, ...word(height), ...word(width), ...components]),
    segment(0xc4, [], HUFFMAN_TABLES),
    ...(restartInterval > 0 ? [segment(0xdd, word(restartInterval))] : []),
    segment(0xda, [3, 1, 0x00, 2, 0x11, 3, 0x11, 0, 63, 0]),
  );
}
