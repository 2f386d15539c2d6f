// As much of React Native's XMLHttpRequest as axios uses, over real sockets to loopback alone.
import { readFileSync } from 'node:fs';
import { request, type ClientRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { soon } from '../inFlight';

export class TabletXhr {
  /** While set, each request fails at once, with these words from the system. */
  static systemError: string | null = null;

  readonly upload = new EventTarget();
  status = 0;
  responseText = '';
  onloadend: (() => void) | null = null;
  onerror: ((event: object) => void) | null = null;
  private method = '';
  private url = '';
  private readonly headers: Record<string, string> = {};
  private rawHeaders = '';
  private call?: ClientRequest;

  open(method: string, url: string): void {
    if (new URL(url).hostname !== '127.0.0.1') {
      throw new Error(`A test may not call ${url}`);
    }
    [this.method, this.url] = [method, url];
  }

  setRequestHeader(name: string, value: string): void {
    this.headers[name.toLowerCase()] = value;
  }

  getAllResponseHeaders = () => this.rawHeaders;

  abort(): void {
    this.onerror = this.onloadend = null;
    this.call?.destroy();
  }

  send(data: string | { uri: string } | null): void {
    const fail = ({ message }: Error) => {
      this.responseText = message;
      this.onerror?.({});
    };
    if (TabletXhr.systemError) {
      const error = new Error(TabletXhr.systemError);
      soon(() => fail(error));
      return;
    }
    // Android's rule.
    if (data !== null && !this.headers['content-type']) {
      throw new Error('Payload is set but no content-type header specified');
    }
    const body = typeof data === 'object' && data ? readFileSync(new URL(data.uri)) : (data ?? '');
    this.call = request(this.url, { method: this.method, headers: this.headers, agent: false });
    this.call.on('error', fail);
    this.call.on(
      'response',
      response =>
        void text(response).then(received => {
          this.status = response.statusCode!;
          this.responseText = received;
          this.rawHeaders = Object.entries(response.headers)
            .map(([name, value]) => `${name}: ${String(value)}`)
            .join('\r\n');
          this.onloadend?.();
        }, fail),
    );
    this.call.end(body, () => {
      const sent = { loaded: body.length, total: body.length, lengthComputable: true };
      this.upload.dispatchEvent(Object.assign(new Event('progress'), sent));
    });
  }
}
