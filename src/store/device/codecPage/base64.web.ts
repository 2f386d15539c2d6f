import type * as Native from './base64';

// The loops are for browsers from before 2025.

export const toBase64: typeof Native.toBase64 = bytes =>
  bytes.toBase64?.() ?? btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));

export const fromBase64: typeof Native.fromBase64 = text =>
  Uint8Array.fromBase64?.(text) ?? Uint8Array.from(atob(text), letter => letter.charCodeAt(0));
