import { useMemo } from 'react';
import { PointerType, usePanGesture } from 'react-native-gesture-handler';
import type { Fingers } from '../../store/marks/model/stage/Fingers';
import { TouchReader } from '../../store/marks/model/stage/TouchReader';
import { currentPointer } from './currentPointer';

interface PanEvent {
  pointerType: PointerType;
  stylusData?: { pressure: number };
}

/** Only the raw touches are used: the recognisers let a pinch's first finger through as ink. */
export function useTouches(fingers: Fingers) {
  const reader = useMemo(() => new TouchReader(fingers, currentPointer), [fingers]);
  const tell = ({ pointerType, stylusData }: PanEvent) =>
    reader.told({
      isStylus: pointerType === PointerType.STYLUS || Boolean(stylusData),
      pressure: stylusData?.pressure,
    });
  return usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onBegin: tell,
    onUpdate: tell,
    onFinalize: () => reader.ended(),
    onTouchesDown: event => reader.down(event),
    onTouchesMove: event => reader.move(event),
    onTouchesUp: event => reader.up(event),
    onTouchesCancel: () => reader.cancel(),
  });
}
