import type { Pointer } from '../../store/marks/model/stage/TouchReader';

/** The pointer behind the touch event that is being handled. A tablet does not say. */
export const currentPointer = (): Pointer | null => null;
