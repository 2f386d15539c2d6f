import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { SkImage } from '@shopify/react-native-skia';
import type { AnnouncedService, CameraPause, WiredCamera } from '../camera/model/cameras';
import type { MarkFonts } from '../marks/model/textLayout';
import type { Cloud } from '../uploads/model/cloud';
import type { Offer } from './Slot';

export interface Clock {
  /** The date and time, which anyone may change. */
  now(): number;
  /** Milliseconds from some fixed moment, whatever happens to the date. */
  elapsed(): number;
  /** Returns a function that cancels the call. */
  after(ms: number, run: () => void): () => void;
}

/** Where the host has threads, neither call blocks touches or drawing. */
export interface Codec {
  /** Null if it is no JPEG. `jpeg` must fill its buffer. */
  decode(jpeg: Uint8Array): Promise<SkImage | null>;
  encode(image: SkImage, quality: number): Promise<Uint8Array | null>;
}

/** iOS cannot be asked whether the local network is allowed, hence `unknown`. */
export type NetworkAccess = 'granted' | 'denied' | 'unknown';

export interface Exchange {
  host: string;
  port: number;
  /** Sent once the socket is open. */
  request: string;
  onData(bytes: Uint8Array): void;
  /** Closes the socket. */
  signal: AbortSignal;
}

/** Whole seconds, because iOS truncates it. */
export const CONNECT_TIMEOUT_MS = 2000;

export interface Network {
  requestAccess(): Promise<NetworkAccess>;
  /** Resolves once the socket is gone, with whether it ever opened. Never rejects. */
  exchange(exchange: Exchange): Promise<boolean>;
}

export interface Discovery {
  /** Reports services, perhaps repeatedly, until `signal` aborts. It goes on after an error. */
  scan(
    onFound: (service: AnnouncedService) => void,
    signal: AbortSignal,
    onError: (error: unknown) => void,
  ): Promise<void>;
}

export interface WiredCameras {
  requestAccess(): Promise<boolean>;
  list(): Promise<WiredCamera[]>;
  /**
   * Resolves when the camera goes away or `signal` aborts; rejects if it cannot be started.
   * `onPause` gets null when a pause is over.
   */
  play(
    id: string,
    onFrame: (frame: Offer<SkImage>) => void,
    signal: AbortSignal,
    onPause: (pause: CameraPause | null) => void,
  ): Promise<void>;
}

/** Paths are `folder/name`, relative to the app's own folder, which iOS moves on update. */
export interface Files {
  /** The names in a folder; none if it does not exist. */
  list(folder: string): Promise<string[]>;
  read(path: string): Promise<Uint8Array>;
  size(path: string): Promise<number>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** The target must not exist. */
  move(from: string, to: string): Promise<void>;
  /** Succeeds if the file is already gone. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** An address for `<Image>`, valid until it is released. */
  openUri(path: string): Promise<{ uri: string; release(): void }>;
}

export type Records = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'
>;

export interface Keychain {
  read(key: string): Promise<string | null>;
  write(key: string, secret: string): Promise<void>;
  remove(key: string): Promise<void>;
}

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

export interface System {
  /** A share sheet or sign-in of the app's does not count, here or for `onLeave`. */
  isInBackground(): boolean;
  /** Returns a function that unsubscribes. */
  onForeground(listener: () => void): () => void;
  /** As `onForeground`, for the background. */
  onLeave(listener: () => void): () => void;
  /** As `onForeground`, for joining a network, which may or may not have internet. */
  onNetworkChange(listener: () => void): () => void;
  /** The screen stays awake until everyone who asked has called the function they got. */
  keepAwake(): () => void;
  /** Null in a browser, whose settings a page cannot open. */
  openSettings: (() => Promise<void>) | null;
}

export interface Device {
  clock: Clock;
  cloud: Cloud;
  codec: Codec;
  discovery: Discovery;
  files: Files;
  fonts: MarkFonts;
  keychain: Keychain;
  network: Network;
  records: Records;
  sharing: Sharing;
  system: System;
  wired: WiredCameras;
}
