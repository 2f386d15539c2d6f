import type { SkImage } from '@shopify/react-native-skia';
import type { FlatPicture } from '../../library/model/photo';
import type { Arrangement } from './comparison';
import type { Finish } from './flatten';

// Each runs on a thread of its own. The frame must be held until it has answered.

export type Composer = (jpegs: Uint8Array[], arrangement: Arrangement) => Promise<SkImage>;

export type Flattener = (frame: SkImage, finish: Finish) => Promise<FlatPicture>;
