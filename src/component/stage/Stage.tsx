import type { SkImage } from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import type { Size } from '../../store/lib/geometry';
import type { Mark } from '../../store/marks/model/mark';
import type { Scene } from '../../store/marks/model/stage/StageController';
import type { Light } from '../../store/paper/model/light';
import { pictureSize, PLAIN, type Look } from '../../store/paper/model/look';
import { themed } from '../../theme';
import { NoticeGutter } from '../Notice';
import { useMeasured } from '../useMeasured';
import { Cover, RemoveCover, useHandleSize } from './Cover';
import { MarksCanvas, PictureCanvas } from './StageCanvases';
import { usePictureSize } from './usePictureSize';
import { useStage } from './useStage';
import { ZoomButtons, zoomGutter } from './ZoomButtons';

const NO_MARKS: Mark[] = [];

export interface StageProps extends Omit<
  Scene,
  'layout' | 'marks' | 'orientation' | 'coverHandle'
> {
  name: string;
  picture: SharedValue<SkImage | null>;
  look?: Look;
  light?: Light | null;
  /** The zoom starts over when this changes. */
  pictureKey?: string;
  marks?: Mark[];
  /** Under another screen: nothing is drawn, and the zoom is kept. */
  hidden?: boolean;
  /** Leaves Zoom in and Zoom out away. */
  noButtons?: boolean;
  /** The cover is on while this is given. */
  onUncover?(): void;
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
      <NoticeGutter value={stageSize && frameSize ? zoomGutter(stageSize) : 0}>
        {children}
      </NoticeGutter>
    </View>
  );
}

function SizedStage(props: StageProps & { stageSize: Size; frameSize: Size }) {
  const { name, picture, pictureKey, hidden, stageSize, frameSize, look = PLAIN, light } = props;
  const { orientation } = look;
  const { marks = NO_MARKS, fonts, ink, typing, onEdit, onMarking, onSwipe } = props;
  const { pointing, onUncover } = props;
  const handleSize = useHandleSize();
  const coverHandle = onUncover && handleSize;
  const size = useMemo(() => pictureSize(frameSize, look), [frameSize, look]);
  const scene = useMemo(
    () => ({
      layout: { stage: stageSize, picture: size },
      orientation,
      marks,
      fonts,
      ink,
      pointing,
      coverHandle,
      typing,
      onEdit,
      onMarking,
      onSwipe,
    }),
    [
      stageSize,
      size,
      orientation,
      marks,
      fonts,
      ink,
      pointing,
      coverHandle,
      typing,
      onEdit,
      onMarking,
      onSwipe,
    ],
  );
  const { gesture, controller, overlay, trail, place, shadePlace, revealed, zoomLimit } = useStage(
    scene,
    pictureKey,
  );

  const onPicture = { pictureSize: size, place };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View accessible role="img" aria-label={name} style={StyleSheet.absoluteFill}>
            {!hidden && (
              <>
                <PictureCanvas {...{ picture, look, light, place }} />
                {(ink || marks.length > 0) && (
                  <MarksCanvas {...onPicture} marks={overlay.settled.slot.shared} />
                )}
                {ink && <MarksCanvas {...onPicture} marks={overlay.moving.slot.shared} />}
                {pointing && <MarksCanvas {...onPicture} marks={trail.slot.shared} />}
              </>
            )}
          </View>
          {onUncover && (
            <Cover
              place={shadePlace}
              revealed={revealed}
              onNudge={steps => controller.shade.nudge(steps)}
            />
          )}
        </View>
      </GestureDetector>
      {onUncover && <RemoveCover place={shadePlace} onPress={onUncover} />}
      {!props.noButtons && zoomGutter(stageSize) > 0 && (
        <ZoomButtons
          stageSize={stageSize}
          limit={zoomLimit}
          onZoom={step => controller.zoom(step)}
        />
      )}
    </>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({ stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.stage } }),
);
