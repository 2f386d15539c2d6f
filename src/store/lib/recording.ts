import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { disposing } from './images';

export function recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  return disposing(Skia.PictureRecorder(), recorder => {
    draw(recorder.beginRecording());
    return recorder.finishRecordingAsPicture();
  });
}

let blank: SkPicture | undefined;

/** It is never disposed of. */
export const blankPicture = () => (blank ??= recordPicture(() => {}));
