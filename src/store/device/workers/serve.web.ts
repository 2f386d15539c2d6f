import { pixelsAmong, type Answer, type Jobs, type Order } from './messages.web';

const answer = (message: Answer, transfer: Transferable[] = []) =>
  globalThis.postMessage(message, { transfer });

/** A worker's end of a `Thread`. */
export function serve(jobs: Jobs): void {
  globalThis.onmessage = async ({ data: { id, job, args } }: MessageEvent<Order>) => {
    try {
      const result = await jobs[job]!(...(args as never[]));
      answer({ id, result }, pixelsAmong([result]));
    } catch (error) {
      if (error instanceof WebAssembly.RuntimeError) {
        // Skia has crashed, and cannot be trusted with another job.
        reportError(error);
      } else {
        answer({ id, error });
      }
    }
  };
  answer('ready');
}
