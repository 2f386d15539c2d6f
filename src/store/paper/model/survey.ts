'worklet';
import type { SkImage } from '@shopify/react-native-skia';
import type { Corners } from './corners';
import { findPaper } from './findPaper';
import { measureLight, type Light } from './light';

export interface LitPaper {
  corners: Corners;
  light: Light;
}

export interface SurveyRequest {
  /** Where the paper is taken to lie. */
  corners: Corners | null;
  /** The teacher has placed them, so only the light is measured. */
  placed: boolean;
}

/** Null if no paper is in sight. */
export function survey(frame: SkImage, request: SurveyRequest): LitPaper | null {
  const corners = request.placed ? request.corners : findPaper(frame, request.corners);
  return corners && { corners, light: measureLight(frame, corners) };
}
