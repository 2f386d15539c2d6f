import { Skia, type SkImage, type SkPicture } from '@shopify/react-native-skia';
import { disposing, sizeOf } from '../../lib/images';
import { paintMarks } from '../../marks/model/kinds';
import type { MarkFonts } from '../../marks/model/textLayout';
import { pictureSize } from '../../paper/model/look';
import type { Finish } from './flatten';

/** Painting marks is not a worklet, but a recording of it can be drawn on any thread. */
export function recordMarks(frame: SkImage, { marks, look }: Finish, fonts: MarkFonts): SkPicture {
  const size = pictureSize(sizeOf(frame), look);
  return disposing(Skia.PictureRecorder(), recorder => {
    paintMarks(recorder.beginRecording({ x: 0, y: 0, ...size }), marks, { size, fonts });
    return recorder.finishRecordingAsPicture();
  });
}
