export interface SharedFile {
  path: string;
  /** The file name that the receiver sees. */
  name: string;
}

export interface Sharing {
  /** Resolves when the sheet closes, also if it was cancelled. */
  share(files: SharedFile[]): Promise<void>;
  /** Removes whatever earlier shares left behind. */
  sweep(): Promise<void>;
}
