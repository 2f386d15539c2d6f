export const JPEG = { type: 'image/jpeg', quality: 0.85 };

interface Canvas {
  width: number;
  height: number;
  getContext(kind: '2d', options: CanvasRenderingContext2DSettings): CanvasDrawImage | null;
}

/** Gives the canvas the frame's size, and closes the frame. */
export function draw(canvas: Canvas, frame: VideoFrame): void {
  const { displayWidth: width, displayHeight: height } = frame;
  if (canvas.width !== width || canvas.height !== height) {
    Object.assign(canvas, { width, height });
  }
  try {
    canvas.getContext('2d', { alpha: false })!.drawImage(frame, 0, 0, width, height);
  } finally {
    frame.close();
  }
}
