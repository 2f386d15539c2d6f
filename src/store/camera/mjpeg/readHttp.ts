import { childOf } from '../../lib/async';
import { JpegScanner, OverflowError } from '../../lib/JpegScanner';
import { logError } from '../../lib/log';
import type { Device } from '../../types';
import type { Endpoint } from '../model/cameras';
import { StreamError, type StreamFailure } from '../model/failure';
import { HttpReader, httpRequest } from './HttpReader';

export interface HttpOutcome {
  failure: StreamFailure;
  response: HttpReader;
  /** The response was one picture, and no stream. */
  isSnapshot: boolean;
}

/** Makes one request, and passes on each picture of its response. Resolves once the socket is gone. */
export async function readHttp(
  { network }: Pick<Device, 'network'>,
  endpoint: Endpoint,
  authorization: string,
  onJpeg: (jpeg: Uint8Array, nextHasBegun: boolean) => void,
  signal: AbortSignal,
): Promise<HttpOutcome> {
  const socket = childOf(signal);
  let failure: StreamFailure = 'silent';
  let count = 0;
  const found: Uint8Array[] = [];
  const scanner = new JpegScanner(jpeg => found.push(jpeg));
  const response = new HttpReader(body => scanner.push(body));
  const handOn = () => {
    while (found.length > 0 && !signal.aborted) {
      count++;
      onJpeg(found.shift()!, found.length > 0 || scanner.isMidFrame);
    }
  };
  const onData = (bytes: Uint8Array) => {
    failure = 'no-stream';
    try {
      response.push(bytes);
    } catch (error) {
      socket.abort();
      if (error instanceof StreamError || error instanceof OverflowError) {
        failure = error.failure;
      } else {
        logError(error);
      }
    }
    // Also the whole frames that came before an error.
    handOn();
    if (response.ended) {
      socket.abort();
    }
  };
  const opened = await network.exchange({
    host: endpoint.address,
    port: endpoint.port,
    request: httpRequest(endpoint, authorization),
    onData: bytes => socket.signal.aborted || onData(bytes),
    signal: socket.signal,
  });
  socket.abort();
  // A snapshot may lack its end marker.
  if (!response.isMultipart && count === 0) {
    scanner.end();
    handOn();
  }
  const isSnapshot = count === 1 && !response.isMultipart;
  return { failure: opened ? failure : 'unreachable', response, isSnapshot };
}
