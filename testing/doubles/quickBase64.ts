import type * as QuickBase64 from 'react-native-quick-base64';

// Both the library and Node 22 decode with simdutf. As on a tablet, each result has its own buffer.

export const toByteArray: typeof QuickBase64.toByteArray = text =>
  new Uint8Array(Buffer.from(text, 'base64'));

export const fromByteArray: typeof QuickBase64.fromByteArray = bytes =>
  Buffer.from(bytes).toString('base64');
