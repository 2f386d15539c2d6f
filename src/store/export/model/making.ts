/** What the making of a file is given. */
export interface Making {
  /** As typed, so usually without an extension. */
  name: string;
  /** 0–1. */
  onProgress(fraction: number): void;
  signal: AbortSignal;
}
