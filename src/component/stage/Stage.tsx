import type { SkImage } from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import type { Size } from '../../store/lib/geometry';
import type { Mark } from '../../store/marks/model/mark';
import type { Scene } from '../../store/marks/model/stage/StageController';
import type { Light } from '../../store/page/model/light';
import { pictureSize, PLAIN, type Look } from '../../store/page/model/look';
import { themed } from '../../theme';
import { MarksCanvas, PictureCanvas } from './StageCanvases';
import { useMeasured } from './useMeasured';
import { usePictureSize } from './usePictureSize';
import { useStage } from './useStage';

const NO_MARKS: Mark[] = [];

export interface StageProps extends Omit<Scene, 'layout' | 'marks' | 'orientation'> {
  name: string;
  picture: SharedValue<SkImage | null>;
  look?: Look;
  light?: Light | null;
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
  const [stageSize, onLayout] = useMeasured();
  const frameSize = usePictureSize(props.picture);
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
  const { name, picture, pictureKey, hidden, stageSize, frameSize, look = PLAIN, light } = props;
  const { orientation } = look;
  const { marks = NO_MARKS, fonts, ink, typing, onEdit, onMarking, onSwipe } = props;
  const size = useMemo(() => pictureSize(frameSize, look), [frameSize, look]);
  const scene = useMemo(
    () => ({
      layout: { stage: stageSize, picture: size },
      orientation,
      marks,
      fonts,
      ink,
      typing,
      onEdit,
      onMarking,
      onSwipe,
    }),
    [stageSize, size, orientation, marks, fonts, ink, typing, onEdit, onMarking, onSwipe],
  );
  const { gesture, overlay, place } = useStage(scene, pictureKey);

  const onPicture = { pictureSize: size, place };

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={name} style={StyleSheet.absoluteFill}>
        {!hidden && (
          <>
            <PictureCanvas {...{ picture, look, light, place }} />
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
