import type { AccessUnit, DecoderEvents, H264Decoder } from '../../../camera/model/video';
import type { Clock } from '../../../lib/clock';
import { fromBase64, toBase64 } from '../base64';
import type { OpenPage, PagePort } from '../port';

/** Units that the page has been sent, and its decoder has not yet taken. */
export const MAX_SENT = 6;

/** Units that wait for the page to load or catch up. Beyond these, the rest of the group is skipped. */
export const MAX_WAITING = 60;
const MAX_WAITING_BYTES = 8_000_000;

const LOAD_MS = 10_000;
const ANSWER_MS = 2000;

interface Page {
  port: PagePort;
  isReady: boolean;
  sent: number;
  /** When it last spoke, or was given work while idle. */
  since: number;
}

class PageDecoder {
  private page: Page | null = null;
  private waiting: AccessUnit[] = [];
  private needsKey = true;
  private isOver = false;

  constructor(
    private readonly open: OpenPage,
    private readonly clock: Clock,
    private readonly events: DecoderEvents,
  ) {}

  feed(unit: AccessUnit): void {
    if (this.isOver) {
      return;
    }
    if (this.page && this.isSilent(this.page)) {
      this.closePage();
    }
    this.page ??= this.openPage();
    if (unit.isKey) {
      this.waiting = [];
    }
    this.needsKey = !unit.isKey && (this.needsKey || this.isFull());
    if (!this.needsKey) {
      this.waiting.push(unit);
      this.send(this.page);
    }
  }

  end(): void {
    this.isOver = true;
    this.closePage();
  }

  private isFull(): boolean {
    const bytes = this.waiting.reduce((sum, { data }) => sum + data.length, 0);
    return this.waiting.length >= MAX_WAITING || bytes >= MAX_WAITING_BYTES;
  }

  private isSilent({ isReady, sent, since }: Page): boolean {
    const quiet = this.clock.elapsed() - since;
    return isReady ? sent > 0 && quiet > ANSWER_MS : quiet > LOAD_MS;
  }

  private openPage(): Page {
    const page: Page = {
      isReady: false,
      sent: 0,
      since: this.clock.elapsed(),
      port: this.open({
        onMessage: message => this.page === page && this.hear(page, message),
        onGone: () => this.page === page && this.closePage(),
      }),
    };
    return page;
  }

  /** The next unit opens another. */
  private closePage(): void {
    this.page?.port.close();
    this.page = null;
    this.waiting = [];
    this.needsKey = true;
  }

  private hear(page: Page, message: string): void {
    page.since = this.clock.elapsed();
    if (message.startsWith('jpeg ')) {
      page.port.send('got');
      this.events.onJpeg(fromBase64(message.slice('jpeg '.length)));
    } else if (message === 'unsupported') {
      this.end();
      this.events.onUnsupported();
    } else {
      page.isReady = true;
      page.sent = message === 'took' ? page.sent - 1 : 0;
      this.send(page);
    }
  }

  private send(page: Page): void {
    while (page.isReady && page.sent < MAX_SENT && this.waiting.length > 0) {
      const { isKey, codec, data } = this.waiting.shift()!;
      if (page.sent++ === 0) {
        page.since = this.clock.elapsed();
      }
      page.port.send(`${isKey ? 'key' : 'delta'} ${codec} ${toBase64(data)}`);
    }
  }
}

/** Decodes in the codec page, whose messages are listed in `main.page.ts`. */
export const pageDecoder =
  (open: OpenPage, clock: Clock): H264Decoder =>
  (events, signal) => {
    const decoder = new PageDecoder(open, clock, events);
    if (signal.aborted) {
      decoder.end();
    }
    signal.addEventListener('abort', () => decoder.end());
    return unit => decoder.feed(unit);
  };
