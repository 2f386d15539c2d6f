import {
  Canvas,
  ColorMatrix,
  Group,
  Paint,
  Picture,
  type SkPicture,
} from '@shopify/react-native-skia';
import { memo, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Size } from '../../store/lib/geometry';
import { marksMatrix } from '../../store/paper/model/colours';
import { ColoursContext } from './ColoursContext';
import { useDrawnPicture, type PictureProps } from './useDrawnPicture';

// The canvases are memoised, because Skia records their children anew whenever those are new elements.

const Recorded = memo(function Frames({ drawn }: { drawn: SharedValue<SkPicture> }) {
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Picture picture={drawn} />
    </Canvas>
  );
});

export function PictureCanvas(props: PictureProps) {
  return <Recorded drawn={useDrawnPicture(props)} />;
}

interface MarksProps extends Pick<PictureProps, 'place'> {
  marks: SharedValue<SkPicture>;
  pictureSize: Size;
}

export const MarksCanvas = memo(function Marks({ marks, pictureSize, place }: MarksProps) {
  const transform = useDerivedValue(() => {
    const { x, y, width } = place.value;
    return [{ translateX: x }, { translateY: y }, { scale: width / pictureSize.width }];
  });
  // A recording takes no paint, so it needs a layer. That is drawn when marks change, not for each frame.
  const matrix = marksMatrix(useContext(ColoursContext));
  const layer = matrix ? (
    <Paint>
      <ColorMatrix matrix={matrix} />
    </Paint>
  ) : undefined;
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Group transform={transform} clip={{ x: 0, y: 0, ...pictureSize }}>
        <Group layer={layer}>
          <Picture picture={marks} />
        </Group>
      </Group>
    </Canvas>
  );
});
