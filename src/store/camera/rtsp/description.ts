import { parse, type MediaDescription } from 'sdp-transform';
import { StreamError } from '../model/failure';
import type { Dimensions } from './JpegAssembler';

const JPEG_PAYLOAD_TYPE = 26;
const MAX_SDP_LINE = 2048;

export type Format =
  | { codec: 'h264'; payloadType: number; parameterSets: Uint8Array[] }
  | { codec: 'jpeg'; payloadType: number; size?: Dimensions };

/** Paths only: whatever host a camera names, requests go to the one that was asked for. */
export interface Track {
  format: Format;
  trackPath: string;
  sessionPath: string;
}

const ORIGIN = /^[a-z]+:\/\/[^/?]*/i;

const escaped = (path: string) =>
  path.replace(/[^!-~]/g, char => `%${char.charCodeAt(0).toString(16).padStart(2, '0')}`);

/** Cameras expect a relative control to be appended, even to a query, and not resolved as a URL. */
function resolve(base: string, control: string | number = '*'): string {
  const text = escaped(String(control).trim());
  if (ORIGIN.test(text)) {
    return text.replace(ORIGIN, '').replace(/^\/?/, '/');
  }
  if (text === '*' || text === '') {
    return base;
  }
  const stem = base.replace(/\/$/, '');
  if (text.startsWith(`${stem}/`)) {
    return text;
  }
  return text.startsWith('?') ? base + text : `${stem}/${text.replace(/^\//, '')}`;
}

function parameterSetsIn(config: string): Uint8Array[] {
  const sets = /sprop-parameter-sets=([^;\s]*)/i.exec(config)?.[1] ?? '';
  return sets.split(',').flatMap(set => {
    try {
      const nal = atob(set).replace(/^\0{2,3}./, '');
      return [Uint8Array.from(nal, char => char.charCodeAt(0))];
    } catch {
      return []; // The stream may still bring them.
    }
  });
}

function sizeIn(sdp: string): Dimensions | undefined {
  const [, width, height] =
    /^a=(?:x-dimensions:|framesize:\d+ ) *(\d{1,4}) *[,-] *(\d{1,4})\b/m.exec(sdp) ?? [];
  return width ? { width: Number(width), height: Number(height) } : undefined;
}

/** For each payload type of a track, its format, or else its codec's name. */
function formatsOf(media: MediaDescription, sdp: string): (Format | string)[] {
  const payloadTypes = new Set(String(media.payloads).split(' ').map(Number));
  return [...payloadTypes].map(payloadType => {
    const named = media.rtp.find(({ payload }) => payload === payloadType)?.codec;
    const codec = String(named ?? (payloadType === JPEG_PAYLOAD_TYPE ? 'jpeg' : '')).toLowerCase();
    const config = String(media.fmtp.find(({ payload }) => payload === payloadType)?.config);
    if (codec === 'h264' && !/packetization-mode=2/i.test(config)) {
      return { codec, payloadType, parameterSets: parameterSetsIn(config) };
    }
    return codec === 'jpeg' ? { codec, payloadType, size: sizeIn(sdp) } : codec;
  });
}

/** The first video track that can be shown. Throws a `StreamError` that says why there is none. */
export function trackIn(sdp: string, askedPath: string, contentBase: string | undefined): Track {
  // The parser's patterns are slow on very long lines.
  const lines = sdp.split(/[\r\n]+/).filter(line => line.length <= MAX_SDP_LINE);
  const description = parse(lines.map(line => line.trim()).join('\n'));
  const base = contentBase?.startsWith('/')
    ? escaped(contentBase)
    : resolve(askedPath, contentBase);
  const control = String(description.control);
  const sessionPath = ORIGIN.test(control) ? resolve(base, control) : base;
  const others: string[] = [];
  for (const media of description.media.filter(({ type }) => type === 'video')) {
    for (const format of formatsOf(media, sdp)) {
      if (typeof format !== 'string') {
        return { format, sessionPath, trackPath: resolve(sessionPath, media.control) };
      }
      others.push(format);
    }
  }
  if (others.includes('h265') || others.includes('hevc')) {
    throw new StreamError('h265');
  }
  throw new StreamError(others.length > 0 ? 'unknown-codec' : 'no-stream');
}
