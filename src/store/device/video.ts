import type { Clock } from '../lib/clock';
import { openCodecPage } from './codecPage/host';
import { pageWith } from './codecPage/page';
import type { OpenPage } from './codecPage/port';
import { pageEncoder } from './codecPage/video/pageEncoder';

/** Not at launch, which the script's size would slow. */
async function loadPage(): Promise<OpenPage> {
  const html = pageWith((await import('virtual:video-script')).SCRIPT);
  return events => openCodecPage(html, events);
}

export const createVideoMaker = (clock: Clock) => pageEncoder(loadPage, clock);
