import type * as Native from './base64';

// The loops are for browsers from before 2025. A tablet's may be one: the codec page uses these too.

/** A call takes only so many arguments. */
const BYTES_AT_ONCE = 8192;

export const toBase64: typeof Native.toBase64 = bytes => {
  if (bytes.toBase64) {
    return bytes.toBase64();
  }
  let text = '';
  for (let at = 0; at < bytes.length; at += BYTES_AT_ONCE) {
    text += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + BYTES_AT_ONCE));
  }
  return btoa(text);
};

export const fromBase64: typeof Native.fromBase64 = base64 => {
  if (Uint8Array.fromBase64) {
    return Uint8Array.fromBase64(base64);
  }
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let i = 0; i < text.length; i++) {
    bytes[i] = text.charCodeAt(i);
  }
  return bytes;
};
