import { clock } from './clock';
import { openCodecPage } from './codecPage/host';
import { pageDecoder } from './codecPage/pageDecoder';

export const h264 = pageDecoder(openCodecPage, clock);
