import type { Device } from '../../types';
import type { Endpoint } from '../model/cameras';
import type { StreamFailure } from '../model/failure';

/**
 * Plays one RTSP stream until it ends or `signal` aborts, and says why it gave no more pictures.
 * It resolves only once its socket is gone.
 */
export async function readRtsp(
  _device: Pick<Device, 'clock' | 'h264' | 'network'>,
  _endpoint: Endpoint,
  _onJpeg: (jpeg: Uint8Array, nextHasBegun: boolean) => void,
  _signal: AbortSignal,
): Promise<StreamFailure> {
  return 'no-stream';
}
