export interface Clock {
  /** The date and time, which anyone may change. */
  now(): number;
  /** Milliseconds from some fixed moment, whatever happens to the date. */
  elapsed(): number;
  /** Returns a function that cancels the call. */
  after(ms: number, run: () => void): () => void;
}
