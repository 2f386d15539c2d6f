'worklet';
import type { SkImage } from '@shopify/react-native-skia';
import type { Corners } from './corners';
import { findPage } from './findPage';
import { measureLight, type Light } from './light';

export interface LitPage {
  corners: Corners;
  light: Light;
}

export interface SurveyRequest {
  /** Where the page is taken to lie. */
  corners: Corners | null;
  /** The teacher has placed them, so only the light is measured. */
  placed: boolean;
}

/** Null if no page is in sight. */
export function survey(frame: SkImage, request: SurveyRequest): LitPage | null {
  const corners = request.placed ? request.corners : findPage(frame, request.corners);
  return corners && { corners, light: measureLight(frame, corners) };
}
