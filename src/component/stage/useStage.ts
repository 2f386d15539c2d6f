import { useEffect, useLayoutEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { Rect } from '../../store/lib/geometry';
import { MarkOverlay } from '../../store/marks/model/MarkOverlay';
import { StageController, type Scene } from '../../store/marks/model/stage/StageController';
import { useTouches } from './useTouches';

/** Connects touches to a `StageController`, and the controller to what the canvas draws. */
export function useStage(scene: Scene, pictureKey: string | undefined) {
  const place = useSharedValue<Rect>({ x: 0, y: 0, width: 0, height: 0 });
  const [overlay] = useState(() => new MarkOverlay(scene.fonts));
  const [controller] = useState(
    () =>
      new StageController(
        scene,
        {
          place: rect => place.set(rect),
          paint: (marks, pending, { picture }) => overlay.show(marks, pending, picture),
        },
        Date.now,
      ),
  );

  useLayoutEffect(() => controller.update(scene), [controller, scene]);
  useLayoutEffect(() => controller.showWholePicture(), [controller, pictureKey]);
  useEffect(
    () => () => {
      controller.fingers.cancel();
      overlay.clear();
    },
    [controller, overlay],
  );

  const gesture = useTouches(controller.fingers);

  return { gesture, overlay, place };
}
