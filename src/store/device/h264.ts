import { SCRIPT } from 'virtual:decoder-script';
import { clock } from './clock';
import { pageDecoder } from './codecPage/decoder/pageDecoder';
import { openCodecPage } from './codecPage/host';
import { pageWith } from './codecPage/page';

export const h264 = pageDecoder(events => openCodecPage(pageWith(SCRIPT), events), clock);
