/** What a worker can do, by name. Arguments and results are plain data. */
export type Jobs = Record<string, (...args: never[]) => unknown>;

export interface Order {
  id: number;
  job: string;
  args: unknown[];
}

/** A worker is `ready` once it has loaded. An order that came sooner would be lost. */
export type Answer = 'ready' | { id: number; result: unknown } | { id: number; error: unknown };

/** The pixels of the rasters among `values`, which are handed over and not copied. */
export const pixelsAmong = (values: unknown[]): Transferable[] =>
  values.flatMap(value => {
    const { data } = Object(value) as { data?: unknown };
    return data instanceof Uint8Array ? [data.buffer] : [];
  });
