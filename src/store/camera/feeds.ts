import type { SkImage } from '@shopify/react-native-skia';
import { sleep } from '../lib/async';
import type { Codec } from '../lib/codec';
import type { Offer } from '../lib/Slot';
import type { Services } from '../types';
import type { ConnectFailure } from './connectionSlice';
import type { CameraAddress } from './model/address';
import {
  cameraAt,
  type CameraPause,
  type CameraSource,
  type WirelessCamera,
} from './model/cameras';
import { decodeFrame } from './model/decodeFrame';
import { FOUND_NOTHING } from './model/failure';
import { wiredFeed } from './wiredFeed';
import type { OnJpeg } from './WirelessStreams';

const SECOND_TRY_DELAY_MS = 1000;

/** Any camera: sends frames until it ends or `signal` aborts, then says what stopped it. */
export type Feed = (
  /** Null stands for a frame that came and was not copied. */
  onFrame: (frame: Offer<SkImage> | null, from: CameraSource, nextHasBegun?: boolean) => void,
  signal: AbortSignal,
  onPause: (pause: CameraPause | null) => void,
) => Promise<ConnectFailure>;

const jpegFrame = (jpeg: Uint8Array, codec: Codec) => ({ make: () => decodeFrame(jpeg, codec) });

export function cameraFeed(camera: CameraSource, services: Services): Feed {
  const { codec, streams } = services;
  if (camera.kind === 'wireless') {
    return (onFrame, signal) =>
      streams.read(
        camera,
        (jpeg, _from, nextHasBegun) => onFrame(jpegFrame(jpeg, codec), camera, nextHasBegun),
        signal,
      );
  }
  return wiredFeed(camera, services);
}

export function addressFeed(
  target: CameraAddress,
  known: WirelessCamera[],
  { codec, streams }: Services,
): Feed {
  return async (onFrame, signal) => {
    let camera: WirelessCamera | undefined;
    const onJpeg: OnJpeg = (jpeg, from, nextHasBegun) =>
      onFrame(jpegFrame(jpeg, codec), (camera ??= cameraAt(from, known)), nextHasBegun);
    return streams.find(target, onJpeg, signal, known);
  };
}

/**
 * A first connect fails while iOS shows its local-network prompt, and while a one-client camera
 * has not yet noticed that the check from the camera list has left.
 */
export function withSecondTry(feed: Feed, { clock }: Services): Feed {
  return async (onFrame, signal, onPause) => {
    let wasLive = false;
    const failure = await feed(
      (...frame) => {
        wasLive = true;
        onFrame(...frame);
      },
      signal,
      onPause,
    );
    if (wasLive || ![...FOUND_NOTHING, 'busy'].includes(failure)) {
      return failure;
    }
    await sleep(clock, SECOND_TRY_DELAY_MS, signal);
    return signal.aborted ? failure : feed(onFrame, signal, onPause);
  };
}
