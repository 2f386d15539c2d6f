import { childOf, createQueue } from '../../lib/async';
import { JpegScanner, OverflowError } from '../../lib/JpegScanner';
import { logError } from '../../lib/log';
import type { Device } from '../../types';
import type { CameraAddress } from '../model/address';
import { hostOf, type Endpoint } from '../model/cameras';
import { mostTelling, StreamError, type StreamFailure } from '../model/failure';
import { placesFor, rtspPortsFor, type StreamPlace } from '../model/places';
import { HttpReader, httpRequest, rtspRequest } from './HttpReader';

/** Android connects and closes sockets on two shared threads. */
const PORTS_AT_ONCE = 2;

/** How long one of several paths may take to send a picture before the next is tried. */
const PATH_PATIENCE_MS = 4000;

const RTSP_PATIENCE_MS = 1500;

/** `nextHasBegun`: some of the next frame came in the same read. */
export type OnJpeg = (jpeg: Uint8Array, from: Endpoint, nextHasBegun: boolean) => void;

/** Finds and reads Motion JPEG streams. */
export class WirelessStreams {
  /** Small cameras serve one client, so each socket waits until the port's last one is gone. */
  private readonly turns = new Map<string, ReturnType<typeof createQueue>>();

  constructor(
    private readonly device: Pick<Device, 'clock' | 'network'>,
    private readonly usualPlaces: StreamPlace[],
  ) {}

  /** Reads one stream until it ends or `signal` aborts, and says why it gave no more pictures. */
  read(
    endpoint: Endpoint,
    onJpeg: OnJpeg,
    signal: AbortSignal,
    request = httpRequest(endpoint),
  ): Promise<StreamFailure> {
    const takeTurn = this.turns.get(hostOf(endpoint)) ?? createQueue();
    this.turns.set(hostOf(endpoint), takeTurn);
    return takeTurn(async () =>
      signal.aborted ? 'unreachable' : this.exchange(endpoint, request, onJpeg, signal),
    );
  }

  /** As `read`, from the first place that sends a picture. That very connection is kept. */
  async find(target: CameraAddress, onJpeg: OnJpeg, signal: AbortSignal): Promise<StreamFailure> {
    const places = [...placesFor(target, this.usualPlaces)];
    const searching = childOf(signal);
    let failure: StreamFailure = 'unreachable';

    const tryPath = async (endpoint: Endpoint, isLast: boolean) => {
      const attempt = childOf(signal);
      const giveUp = () => attempt.abort();
      const stopTimer = isLast ? () => {} : this.device.clock.after(PATH_PATIENCE_MS, giveUp);
      searching.signal.addEventListener('abort', giveUp);
      const stopCompeting = () => {
        stopTimer();
        searching.signal.removeEventListener('abort', giveUp);
      };
      const onFrame: OnJpeg = (...frame) => {
        if (!searching.signal.aborted) {
          stopCompeting();
          searching.abort();
        }
        onJpeg(...frame);
      };
      const result = await this.read(endpoint, onFrame, attempt.signal);
      stopCompeting();
      giveUp();
      return result;
    };

    const searchPorts = async () => {
      for (let place = places.shift(); place; place = places.shift()) {
        for (const path of place.paths) {
          if (searching.signal.aborted) {
            return;
          }
          const endpoint = { address: target.address, port: place.port, path };
          const result = await tryPath(endpoint, path === place.paths.at(-1) && !places.length);
          failure = mostTelling(failure, result);
          if (result === 'unreachable' || result === 'rtsp') {
            break;
          }
        }
      }
    };

    await Promise.all(Array.from({ length: PORTS_AT_ONCE }, searchPorts));
    searching.abort();
    return failure;
  }

  async speaksRtsp(target: CameraAddress, signal: AbortSignal): Promise<boolean> {
    const asking = childOf(signal);
    const stopTimer = this.device.clock.after(RTSP_PATIENCE_MS, () => asking.abort());
    const answers = await Promise.all(
      rtspPortsFor(target, this.usualPlaces).map(port => {
        const endpoint = { address: target.address, port, path: '/' };
        return this.read(endpoint, () => {}, asking.signal, rtspRequest(endpoint));
      }),
    );
    stopTimer();
    asking.abort();
    return answers.includes('rtsp');
  }

  private async exchange(endpoint: Endpoint, request: string, onJpeg: OnJpeg, signal: AbortSignal) {
    const socket = childOf(signal);
    let failure: StreamFailure = 'silent';
    const found: Uint8Array[] = [];
    const scanner = new JpegScanner(jpeg => found.push(jpeg));
    const response = new HttpReader(body => scanner.push(body));
    const take = (bytes: Uint8Array) => {
      try {
        response.push(bytes);
      } finally {
        // Also the whole frames that came before an error.
        while (found.length > 0 && !socket.signal.aborted) {
          onJpeg(found.shift()!, endpoint, found.length > 0 || scanner.isMidFrame);
        }
      }
    };
    const onData = (bytes: Uint8Array) => {
      failure = 'no-stream';
      try {
        take(bytes);
      } catch (error) {
        socket.abort();
        if (error instanceof StreamError || error instanceof OverflowError) {
          failure = error.failure;
        } else {
          logError(error);
        }
      }
      if (response.ended) {
        socket.abort();
      }
    };
    const opened = await this.device.network.exchange({
      host: endpoint.address,
      port: endpoint.port,
      request,
      onData: bytes => socket.signal.aborted || onData(bytes),
      signal: socket.signal,
    });
    socket.abort();
    return opened ? failure : 'unreachable';
  }
}
