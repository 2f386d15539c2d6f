import type { PenMark } from '../mark';
import { lineKind } from './lines';

export const pen = lineKind<PenMark>(points => [points]);
