/** All the H.264 of one picture. */
export interface AccessUnit {
  /** Annex B, with start codes. A key frame has the SPS and the PPS in front. */
  data: Uint8Array;
  isKey: boolean;
  /** As WebCodecs names it, from the SPS: `avc1.64001f`. */
  codec: string;
}

export interface DecoderEvents {
  /** The newest picture. Those that come while one is being encoded are dropped. It fills its buffer. */
  onJpeg(jpeg: Uint8Array): void;
  /** This device cannot decode the stream, and nothing more will come. */
  onUnsupported(): void;
}

/**
 * Starts a decoder that lasts until `signal` aborts, and returns what feeds it. It waits for a key
 * frame by itself: at first, after an error, after a backlog, and after it has been killed.
 */
export type H264Decoder = (
  events: DecoderEvents,
  signal: AbortSignal,
) => (unit: AccessUnit) => void;
