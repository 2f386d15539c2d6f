import type { SkImage } from '@shopify/react-native-skia';
import type { LitPaper } from '../../paper/model/survey';
import type { SheetReading } from './readSheet';

/** Runs `readSheet` on a thread of its own. The frame must be held until it has answered. */
export type SheetReader = (frame: SkImage, paper: LitPaper) => Promise<SheetReading>;
