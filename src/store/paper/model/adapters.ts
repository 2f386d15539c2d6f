import type { SkImage } from '@shopify/react-native-skia';
import type { LitPaper, SurveyRequest } from './survey';

/** Runs `survey` on a thread of its own. The frame must be held until it has answered. */
export type Surveyor = (frame: SkImage, request: SurveyRequest) => Promise<LitPaper | null>;
