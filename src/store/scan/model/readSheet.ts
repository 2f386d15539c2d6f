'worklet';
import type { SkImage } from '@shopify/react-native-skia';
import type { Corners } from '../../paper/model/corners';
import type { LitPaper } from '../../paper/model/survey';
import { findHand, type Hand } from './hand';
import { readInk, type Ink } from './ink';
import { readScene, type Scene } from './scene';
import { isPatterned, readSurround, standsOut } from './surround';

/** Print is this dark, for this many pixels at least. The grain of a desk is not. */
const [PRINT_DEPTH, PRINT_PIXELS] = [45, 60];
/** Nothing darker than this, out of 255, is paper unless its edges say so. */
const DIMMEST_PAPER = 70;

/** What Scan needs to know of one frame. Plain data, since it crosses threads. */
export interface SheetReading {
  corners: Corners;
  scene: Scene;
  ink: Ink;
  hand: Hand | null;
  /** There is only desk between the corners, as can be when they were placed by hand. */
  bare: boolean;
}

function isPrinted({ darkness }: Ink): boolean {
  let dark = 0;
  for (let i = 0; i < darkness.length && dark < PRINT_PIXELS; i++) {
    dark += Number(darkness[i]! >= PRINT_DEPTH);
  }
  return dark >= PRINT_PIXELS;
}

export function readSheet(frame: SkImage, { corners }: LitPaper): SheetReading {
  const surround = readSurround(frame, corners);
  const paper = surround.paper[1];
  const ink = readInk(frame, corners, Math.max(paper, DIMMEST_PAPER));
  const bare =
    !standsOut(surround) && (paper < DIMMEST_PAPER || !isPrinted(ink) || isPatterned(surround));
  return { corners, scene: readScene(frame), ink, hand: findHand(surround), bare };
}
