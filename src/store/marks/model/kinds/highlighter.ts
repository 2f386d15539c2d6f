import type { HighlighterMark } from '../mark';
import { lineKind } from './lines';
import { piecesOf } from './pieces';

/** It paints solid ink. `inLayers` makes all of a picture's highlights translucent together. */
export const highlighter = { ...lineKind<HighlighterMark>(points => [points]), pieces: piecesOf };
