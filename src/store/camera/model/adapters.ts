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
