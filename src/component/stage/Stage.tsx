import type { SkImage } from '@shopify/react-native-skia';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import type { Size } from '../../store/lib/geometry';
import { AS_SENT, orientedSize } from '../../store/lib/orientation';
import type { Mark } from '../../store/marks/model/mark';
import type { Scene } from '../../store/marks/model/stage/StageController';
import { themed } from '../../theme';
import { MarksCanvas, PictureCanvas } from './StageCanvases';
import { usePictureSize } from './usePictureSize';
import { useStage } from './useStage';

const NO_MARKS: Mark[] = [];

export interface StageProps extends Omit<Scene, 'layout' | 'marks'> {
  name: string;
  picture: SharedValue<SkImage | null>;
  /** The zoom starts over when this changes. */
  pictureKey?: string;
  marks?: Mark[];
  /** Under another screen: nothing is drawn, and the zoom is kept. */
  hidden?: boolean;
  /** Floats over the picture. */
  children?: ReactNode;
}

/** A picture that can be zoomed, panned, swiped and marked. */
export function Stage({ children, ...props }: StageProps) {
  const styles = useStyles();
  const [stageSize, setStageSize] = useState<Size | null>(null);
  const frameSize = usePictureSize(props.picture);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A browser lays a covered screen out at no size.
    if (layout.width > 0 && layout.height > 0) {
      setStageSize({ width: layout.width, height: layout.height });
    }
  };
  return (
    <View style={styles.stage} onLayout={onLayout}>
      {stageSize && frameSize && (
        <SizedStage {...props} stageSize={stageSize} frameSize={frameSize} />
      )}
      {children}
    </View>
  );
}

function SizedStage(props: StageProps & { stageSize: Size; frameSize: Size }) {
  const { name, picture, pictureKey, hidden, stageSize, frameSize, orientation = AS_SENT } = props;
  const { marks = NO_MARKS, fonts, ink, typing, onEdit, onMarking, onSwipe } = props;
  const pictureSize = useMemo(() => orientedSize(frameSize, orientation), [frameSize, orientation]);
  const scene = useMemo(
    () => ({
      layout: { stage: stageSize, picture: pictureSize },
      orientation,
      marks,
      fonts,
      ink,
      typing,
      onEdit,
      onMarking,
      onSwipe,
    }),
    [stageSize, pictureSize, orientation, marks, fonts, ink, typing, onEdit, onMarking, onSwipe],
  );
  const { gesture, overlay, transform } = useStage(scene, pictureKey);

  const onPicture = { pictureSize, transform };

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={name} style={StyleSheet.absoluteFill}>
        {!hidden && (
          <>
            <PictureCanvas {...{ picture, frameSize, orientation, transform }} />
            {(ink || marks.length > 0) && (
              <MarksCanvas {...onPicture} marks={overlay.settled.slot.shared} />
            )}
            {ink && <MarksCanvas {...onPicture} marks={overlay.moving.slot.shared} />}
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({ stage: { flex: 1, backgroundColor: colors.stage } }),
);
