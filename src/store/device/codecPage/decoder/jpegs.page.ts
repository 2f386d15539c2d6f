// Sends the app the newest decoded frame as a JPEG, as often as it can take one.
import { say } from '../app.page';
import { draw, JPEG } from './draw.page';

/** `worker.page.ts`, bundled. */
declare const WORKER_SCRIPT: string;

/** One takes longer over a 1080p frame than the frame lasts, so two overlap. */
const ENCODERS = 2;

/** JPEGs that are being made, or are on their way to the app. */
const MAX_JPEGS = 3;

interface Encoder {
  /** Null once it has failed. The work is then done on the page. */
  worker: Worker | null;
  /** The number of the frame that it has, or 0. */
  job: number;
}

const canvas = document.createElement('canvas');
const workerUrl = URL.createObjectURL(new Blob([WORKER_SCRIPT], { type: 'text/javascript' }));
let newest: VideoFrame | null = null;
let [jpegs, lastBegun, lastSent] = [0, 0, 0];

const encoders = Array.from({ length: ENCODERS }, () => {
  const encoder: Encoder = { worker: null, job: 0 };
  try {
    encoder.worker = new Worker(workerUrl);
    encoder.worker.onmessage = ({ data }: MessageEvent<string | null>) => finish(encoder, data);
    encoder.worker.onerror = () => finish(encoder, null);
  } catch {
    // This web view has no workers.
  }
  return encoder;
});

/** With null if the encoder failed. */
function finish(encoder: Encoder, url: string | null): void {
  if (!url) {
    encoder.worker?.terminate();
    encoder.worker = null;
  }
  if (url && encoder.job > lastSent) {
    lastSent = encoder.job;
    say(`jpeg ${url.slice(url.indexOf(',') + 1)}`);
  } else if (encoder.job) {
    jpegs--;
  }
  encoder.job = 0;
  encodeNewest();
}

function encodeNewest(): void {
  const encoder = encoders.find(each => !each.job);
  if (!newest || !encoder || jpegs >= MAX_JPEGS) {
    return;
  }
  const frame = newest;
  newest = null;
  jpegs++;
  encoder.job = ++lastBegun;
  try {
    if (encoder.worker) {
      encoder.worker.postMessage(frame, [frame]);
    } else {
      draw(canvas, frame);
      finish(encoder, canvas.toDataURL(JPEG.type, JPEG.quality));
    }
  } catch {
    frame.close();
    finish(encoder, null);
  }
}

export function offer(frame: VideoFrame): void {
  newest?.close();
  newest = frame;
  encodeNewest();
}

export function onJpegTaken(): void {
  jpegs--;
  encodeNewest();
}
