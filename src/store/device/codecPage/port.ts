export interface PageEvents {
  onMessage(message: string): void;
  /** The system has killed the page. */
  onGone(): void;
}

export interface PagePort {
  /** Only once the page has said that it is ready. */
  send(message: string): void;
  close(): void;
}

/** Loads a copy of the codec page, unseen. */
export type OpenPage = (events: PageEvents) => PagePort;
