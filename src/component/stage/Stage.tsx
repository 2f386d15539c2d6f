import {
  Canvas,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Picture,
  type SkImage,
} from '@shopify/react-native-skia';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import type { Size } from '../../store/model/geometry';
import type { Mark } from '../../store/model/marks/mark';
import type { Scene } from '../../store/model/stage/StageController';
import { themed } from '../../theme';
import { usePictureSize } from './usePictureSize';
import { useStage } from './useStage';

const NO_MARKS: Mark[] = [];
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

export interface StageProps extends Omit<Scene, 'layout' | 'marks'> {
  name: string;
  picture: SharedValue<SkImage | null>;
  /** The zoom starts over when this changes. */
  pictureKey?: string;
  marks?: Mark[];
  /** Under another screen: nothing is drawn or decoded, and the zoom is kept. */
  hidden?: boolean;
  /** Floats over the picture. */
  children?: ReactNode;
}

/** A picture that can be zoomed, panned, swiped and marked. */
export function Stage({ children, ...props }: StageProps) {
  const styles = useStyles();
  const [stageSize, setStageSize] = useState<Size | null>(null);
  const pictureSize = usePictureSize(props.picture);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A browser lays a covered screen out at no size.
    if (layout.width > 0 && layout.height > 0) {
      setStageSize({ width: layout.width, height: layout.height });
    }
  };
  return (
    <View style={styles.stage} onLayout={onLayout}>
      {stageSize && pictureSize && (
        <SizedStage {...props} stageSize={stageSize} pictureSize={pictureSize} />
      )}
      {children}
    </View>
  );
}

function SizedStage(props: StageProps & { stageSize: Size; pictureSize: Size }) {
  const { name, picture, pictureKey, hidden, stageSize, pictureSize } = props;
  const { marks = NO_MARKS, fonts, ink, typing, onEdit, onSwipe } = props;
  const scene = useMemo(
    () => ({
      layout: { stage: stageSize, picture: pictureSize },
      marks,
      fonts,
      ink,
      typing,
      onEdit,
      onSwipe,
    }),
    [stageSize, pictureSize, marks, fonts, ink, typing, onEdit, onSwipe],
  );
  const { gesture, overlay, transform } = useStage(scene, pictureKey);

  // Skia records its children anew whenever they are new elements.
  const drawing = useMemo(() => {
    const bounds = { x: 0, y: 0, ...pictureSize };
    return (
      <Group transform={transform} clip={bounds}>
        <Image image={picture} rect={bounds} fit="contain" sampling={SAMPLING} />
        <Picture picture={overlay} />
      </Group>
    );
  }, [overlay, picture, pictureSize, transform]);

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={name} style={StyleSheet.absoluteFill}>
        {!hidden && (
          <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
            {drawing}
          </Canvas>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({ stage: { flex: 1, backgroundColor: colors.stage } }),
);
