import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Clock } from '../../model/adapters';
import { childOf } from '../../model/async';
import { CloudError, RECONNECT } from '../../model/cloud';
import { stageBody } from './body';

/** Of no progress. A limit on the whole call would fail a large file on a slow line. */
const STALL_MS = 30_000;
const PROBE_MS = 10_000;

export interface Request extends Pick<AxiosRequestConfig, 'method' | 'url' | 'params' | 'data'> {
  headers?: Record<string, string>;
  /** The body, in place of `data`. */
  bytes?: Uint8Array;
  onProgress?(fraction: number): void;
}

export interface Credentials {
  /** False if the teacher cancelled. */
  signIn(): Promise<boolean>;
  token(signal: AbortSignal): Promise<string>;
  /** Makes the next `token` a new one. */
  discard(token: string): Promise<void>;
  signOut(): Promise<void>;
}

/** For calls that the teacher cannot cancel. */
export const uncancelled = () => new AbortController().signal;

export const signedOut = () => new CloudError('signed-out', RECONNECT);

/** HTTP to one provider. Each call resolves with any response, and rejects with a `CloudError`. */
export class Api {
  constructor(
    readonly name: string,
    private readonly home: string,
    private readonly clock: Clock,
  ) {}

  async send(request: Request, signal: AbortSignal): Promise<AxiosResponse> {
    const response = await this.exchange(request, STALL_MS, signal);
    if (!response) {
      throw await this.unanswered(`${this.name} did not answer in time.`, signal);
    }
    return response;
  }

  /** Tokens last a few hours, so a 401 is answered with a new one, once. */
  async sendAs(credentials: Credentials, request: Request, signal: AbortSignal) {
    for (let tries = 0; tries < 2; tries++) {
      const token = await credentials.token(signal);
      const headers = { ...request.headers, Authorization: `Bearer ${token}` };
      const response = await this.send({ ...request, headers }, signal);
      if (response.status !== 401) {
        return response;
      }
      await credentials.discard(token);
    }
    throw signedOut();
  }

  /** A camera's Wi-Fi is "connected" with no internet. Only asking the provider again can tell. */
  async unanswered(message: string, signal: AbortSignal): Promise<CloudError> {
    return (await this.exchange({ method: 'HEAD', url: this.home }, PROBE_MS, signal))
      ? new CloudError('temporary', message)
      : new CloudError('offline', `${this.name} cannot be reached. Check the internet connection.`);
  }

  /** What a response means by its status alone. `detail` is the provider's own word on it. */
  failure({ status, headers }: AxiosResponse, detail?: string, busy = status === 429): CloudError {
    if (busy) {
      const retryAfterMs = Number(headers['retry-after']) * 1000 || undefined;
      return new CloudError('busy', `${this.name} is too busy. Try again later.`, retryAfterMs);
    }
    return status >= 500 || status === 408
      ? new CloudError('temporary', `${this.name} had a server error (${status}).`)
      : new CloudError('refused', `${this.name} refused: ${detail ?? `error ${status}`}`);
  }

  private async exchange(request: Request, patienceMs: number, signal: AbortSignal) {
    const { bytes, onProgress, ...config } = request;
    const body = bytes && (await stageBody(bytes));
    const call = childOf(signal);
    const startTimer = () => this.clock.after(patienceMs, () => call.abort());
    let stopTimer = startTimer();
    try {
      return await axios.request({
        ...config,
        ...(body && { data: body.data, transformRequest: (data: unknown) => data }),
        signal: call.signal,
        validateStatus: null,
        onUploadProgress({ loaded }) {
          if (bytes && !call.signal.aborted) {
            stopTimer();
            stopTimer = startTimer();
            onProgress?.(Math.min(1, loaded / bytes.length));
          }
        },
      });
    } catch {
      return null;
    } finally {
      stopTimer();
      call.abort();
      await body?.release();
    }
  }
}
