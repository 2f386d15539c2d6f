import {
  Canvas,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Picture,
  type SkImage,
  type SkPicture,
  type Transforms3d,
} from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { Size } from '../../store/lib/geometry';
import { orientingMatrix, type Orientation } from '../../store/lib/orientation';

// Both are memoised, because Skia records a canvas's children anew whenever they are new elements.

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

interface Placed {
  /** From the oriented picture's pixels to the stage. */
  transform: SharedValue<Transforms3d>;
}

interface PictureProps extends Placed {
  picture: SharedValue<SkImage | null>;
  frameSize: Size;
  orientation: Orientation;
}

export const PictureCanvas = memo(function Frames(props: PictureProps) {
  const { picture, frameSize, orientation, transform } = props;
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        <Group matrix={orientingMatrix(frameSize, orientation)}>
          <Image
            image={picture}
            rect={{ x: 0, y: 0, ...frameSize }}
            fit="contain"
            sampling={SAMPLING}
          />
        </Group>
      </Group>
    </Canvas>
  );
});

interface MarksProps extends Placed {
  marks: SharedValue<SkPicture>;
  pictureSize: Size;
}

export const MarksCanvas = memo(function Marks({ marks, pictureSize, transform }: MarksProps) {
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Group transform={transform} clip={{ x: 0, y: 0, ...pictureSize }}>
        <Picture picture={marks} />
      </Group>
    </Canvas>
  );
});
