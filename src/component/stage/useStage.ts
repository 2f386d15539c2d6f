import { useEffect, useLayoutEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { Rect } from '../../store/lib/geometry';
import { MarkOverlay } from '../../store/marks/model/MarkOverlay';
import type { ShadePlace } from '../../store/marks/model/stage/Shade';
import { StageController, type Scene } from '../../store/marks/model/stage/StageController';
import { Trail } from '../../store/marks/model/stage/Trail';
import type { ZoomLimit } from '../../store/marks/model/stage/viewport';
import { useTouches } from './useTouches';

/** Setting the place, even to where it was, has every canvas drawn again. */
function whenChanged(set: (rect: Rect) => void) {
  let last: Rect | undefined;
  return (rect: Rect) => {
    const { x, y, width, height } = rect;
    if (last?.x !== x || last.y !== y || last.width !== width || last.height !== height) {
      last = rect;
      set(rect);
    }
  };
}

/** Connects touches to a `StageController`, and the controller to what the canvas draws. */
export function useStage(scene: Scene, pictureKey: string | undefined) {
  const place = useSharedValue<Rect>({ x: 0, y: 0, width: 0, height: 0 });
  const [setPlace] = useState(() => whenChanged(rect => place.set(rect)));
  const [overlay] = useState(() => new MarkOverlay(scene.fonts));
  const [trail] = useState(
    () => new Trail({ now: Date.now, nextFrame: draw => requestAnimationFrame(draw) }),
  );
  const shadePlace = useSharedValue<ShadePlace>({ edge: 0, handle: 0 });
  const [revealed, setRevealed] = useState(0);
  const [zoomLimit, setZoomLimit] = useState<ZoomLimit>('whole');
  const [controller] = useState(
    () =>
      new StageController(
        scene,
        {
          place: (rect, { picture }, limit) => {
            setPlace(rect);
            trail.fit(picture, rect.width);
            setZoomLimit(limit);
          },
          point: start => trail.start(start),
          shade: { place: at => shadePlace.set(at), rest: setRevealed },
          paint: (marks, pending, { picture }) => overlay.show(marks, pending, picture),
        },
        Date.now,
      ),
  );

  useLayoutEffect(() => {
    overlay.setMovingShown(Boolean(scene.ink));
    controller.update(scene);
  }, [controller, overlay, scene]);
  useLayoutEffect(() => controller.showWholePicture(), [controller, pictureKey]);
  useEffect(
    () => () => {
      controller.fingers.cancel();
      overlay.clear();
      trail.clear();
    },
    [controller, overlay, trail],
  );

  const gesture = useTouches(controller.fingers);

  return { gesture, controller, overlay, trail, place, shadePlace, revealed, zoomLimit };
}
