import type { currentPointer as native } from './currentPointer';

/** Gesture-handler calls back from inside the browser's own event, which is of one pointer. */
export const currentPointer: typeof native = () => {
  const { event } = window;
  return event instanceof PointerEvent
    ? { isStylus: event.pointerType === 'pen', pressure: event.pressure }
    : null;
};
