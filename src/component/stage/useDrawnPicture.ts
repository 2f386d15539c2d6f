import type { SkCanvas, SkImage, SkPicture } from '@shopify/react-native-skia';
import { useContext, useEffect, useLayoutEffect } from 'react';
import { PixelRatio } from 'react-native';
import { startMapper, stopMapper, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { Rect } from '../../store/lib/geometry';
import { sizeOf } from '../../store/lib/images';
import { blankPicture, recordPicture } from '../../store/lib/recording';
import { drawLook } from '../../store/paper/model/drawLook';
import type { Light } from '../../store/paper/model/light';
import { pictureSize, type Look } from '../../store/paper/model/look';
import { ColoursContext } from './ColoursContext';

/** On the JavaScript thread, where Skia may be reading it to set a canvas up. */
const disposeOf = (picture: SkPicture) => picture.dispose();

export interface PictureProps {
  picture: SharedValue<SkImage | null>;
  look: Look;
  light?: Light | null;
  /** Where the picture lies on the canvas. */
  place: SharedValue<Rect>;
  /** Paints, 0–1 on the picture, what no frame may be seen without. */
  paintOver?(canvas: SkCanvas): void;
}

/** Records each frame as the screen is to show it, on the UI runtime and without React. */
export function useDrawnPicture(props: PictureProps): SharedValue<SkPicture> {
  const { picture: frame, look, light = null, place, paintOver } = props;
  const colours = useContext(ColoursContext);
  const drawn = useSharedValue(blankPicture());
  const owned = useSharedValue<SkPicture | null>(null);

  useLayoutEffect(() => {
    const density = PixelRatio.get();
    const over = paintOver && recordPicture(paintOver);
    const record = () => {
      'worklet';
      const previous = owned.value;
      const image = frame.value;
      const { x, y, width, height } = place.value;
      drawn.value = owned.value = recordPicture(canvas => {
        if (image && width > 0) {
          // By this frame's own size, which `place` may not have caught up with.
          const size = pictureSize(sizeOf(image), look);
          const scale = Math.min(width / size.width, height / size.height);
          canvas.translate(
            x + (width - size.width * scale) / 2,
            y + (height - size.height * scale) / 2,
          );
          canvas.scale(scale, scale);
          drawLook(canvas, image, look, light, scale * density, colours);
          if (over) {
            canvas.scale(size.width, size.height);
            canvas.drawPicture(over);
          }
        }
      });
      if (previous) {
        scheduleOnRN(disposeOf, previous);
      }
    };
    const mapper = startMapper(record, [frame, place], [drawn as SharedValue<unknown>]);
    return () => {
      stopMapper(mapper);
      if (over) {
        // By way of the UI runtime, which may draw it until the mapper has stopped.
        scheduleOnUI(() => {
          'worklet';
          scheduleOnRN(disposeOf, over);
        });
      }
    };
  }, [colours, drawn, frame, light, look, owned, paintOver, place]);

  useEffect(
    () => () =>
      scheduleOnUI(() => {
        'worklet';
        if (owned.value) {
          scheduleOnRN(disposeOf, owned.value);
        }
      }),
    [owned],
  );

  return drawn;
}
