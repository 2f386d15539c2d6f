'worklet';
import type { SkImage } from '@shopify/react-native-skia';
import type { Corners } from '../../paper/model/corners';
import type { LitPaper } from '../../paper/model/survey';
import { findHand, type Hand } from './hand';
import { readStrokes, type StrokeMap } from './strokes';
import { readMiniature, type Miniature } from './motion';
import { isPatterned, readSurround, standsOut } from './surround';

/** Print is this dark, for this many pixels at least. The grain of a desk is not. */
const [PRINT_DARKNESS, PRINT_PIXELS] = [45, 60];
/** Nothing darker than this, out of 255, is paper unless its edges say so. */
const DIMMEST_PAPER = 70;

/** What Scan needs to know of one frame. Plain data, since it crosses threads. */
export interface SheetReading {
  corners: Corners;
  miniature: Miniature;
  strokes: StrokeMap;
  hand: Hand | null;
  /** There is only desk between the corners, as can be when they were placed by hand. */
  bare: boolean;
}

function isPrinted({ darkness }: StrokeMap): boolean {
  let dark = 0;
  for (let i = 0; i < darkness.length && dark < PRINT_PIXELS; i++) {
    dark += Number(darkness[i]! >= PRINT_DARKNESS);
  }
  return dark >= PRINT_PIXELS;
}

export function readSheet(frame: SkImage, { corners }: LitPaper): SheetReading {
  const surround = readSurround(frame, corners);
  const paper = surround.paper[1];
  const strokes = readStrokes(frame, corners, Math.max(paper, DIMMEST_PAPER));
  const bare =
    !standsOut(surround) && (paper < DIMMEST_PAPER || !isPrinted(strokes) || isPatterned(surround));
  return { corners, miniature: readMiniature(frame), strokes, hand: findHand(surround), bare };
}
