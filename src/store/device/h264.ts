import { clock } from './clock';
import { openCodecPage } from './codecPage/host';
import { CODEC_PAGE } from './codecPage/page';
import { pageDecoder } from './codecPage/pageDecoder';

export const h264 = pageDecoder(events => openCodecPage(CODEC_PAGE, events), clock);
