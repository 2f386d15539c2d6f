import type { OutgoingFile } from '../../library/model/adapters';

export interface Sharing {
  /**
   * Resolves when the sheet closes, also if it was cancelled; the files may then be removed. The names
   * must be safe and distinct.
   */
  share(files: OutgoingFile[]): Promise<void>;
  /** Removes whatever earlier shares left behind. */
  sweep(): Promise<void>;
}
