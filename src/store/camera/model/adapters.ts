import type { SkImage } from '@shopify/react-native-skia';
import type { Offer } from '../../lib/Slot';
import type { AnnouncedService, CameraPause, WiredCamera } from './cameras';

/** iOS cannot be asked whether the local network is allowed, hence `unknown`. */
export type NetworkAccess = 'granted' | 'denied' | 'unknown';

export interface Exchange {
  host: string;
  port: number;
  /** Sent as UTF-8 once the socket is open. */
  request: string;
  /**
   * Gives a way to send more. What is sent before `signal` aborts goes out before the close, and
   * what is sent later is dropped.
   */
  onOpen?(send: (text: string) => void): void;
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

export interface WiredViewer {
  /** If it returns a promise, no frame is copied until that resolves. */
  onFrame(frame: Offer<SkImage>): Promise<void> | undefined;
  /** A frame came meanwhile. */
  onSkipped(): void;
  /** Null when a pause is over. */
  onPause(pause: CameraPause | null): void;
}

export interface WiredCameras {
  requestAccess(): Promise<boolean>;
  /** The USB cameras, then the tablet's own. */
  list(): Promise<WiredCamera[]>;
  /** Resolves when the camera goes away or `signal` aborts; rejects if it cannot be started. */
  play(camera: WiredCamera, viewer: WiredViewer, signal: AbortSignal): Promise<void>;
}
