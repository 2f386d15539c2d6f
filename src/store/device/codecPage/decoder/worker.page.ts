// Answers each frame with a JPEG as a data URL, or with null.
import { draw, JPEG } from './draw.page';

declare const FileReaderSync: new () => { readAsDataURL(blob: Blob): string };

const canvas = new OffscreenCanvas(1, 1);

onmessageerror = () => postMessage(null);
onmessage = async ({ data: frame }: MessageEvent<VideoFrame>) => {
  try {
    draw(canvas, frame);
    postMessage(new FileReaderSync().readAsDataURL(await canvas.convertToBlob(JPEG)));
  } catch {
    postMessage(null);
  }
};
