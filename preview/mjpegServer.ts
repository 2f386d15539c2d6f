import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

interface Options {
  /** Frame `n` of the camera's life; null sends nothing. */
  frame(n: number): Uint8Array | null;
  fps?: number;
  port?: number;
  /** Any other path is not found. */
  path?: string;
}

export const mjpegPart = (jpeg: Uint8Array) =>
  Buffer.concat([
    Buffer.from(`--frame\r\nContent-Type: image/jpeg\r\nContent-Length: ${jpeg.length}\r\n\r\n`),
    jpeg,
    Buffer.from('\r\n'),
  ]);

/** A Motion JPEG camera on loopback, for the demo, the tests and the benchmarks. */
export async function serveMjpeg({ frame, fps = 30, port = 0, path = '/stream' }: Options) {
  const viewers = new Set<ServerResponse>();
  const server = createServer((request, response) => {
    if (request.url !== path) {
      response.writeHead(404).end();
      return;
    }
    response.writeHead(200, { 'Content-Type': 'multipart/x-mixed-replace; boundary=frame' });
    response.flushHeaders();
    viewers.add(response);
    response.on('close', () => viewers.delete(response));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const started = performance.now();
  const interval = 1000 / fps;
  let timer: ReturnType<typeof setTimeout>;
  const send = (n: number) => {
    const ready = [...viewers].filter(viewer => !viewer.writableNeedDrain);
    const jpeg = ready.length > 0 && frame(n);
    if (jpeg) {
      ready.forEach(viewer => viewer.write(mjpegPart(jpeg)));
    }
    const elapsed = performance.now() - started;
    const next = Math.max(n + 1, Math.floor(elapsed / interval));
    timer = setTimeout(send, Math.max(0, next * interval - elapsed), next);
  };
  send(0);

  return {
    port: (server.address() as AddressInfo).port,
    viewers: () => viewers.size,
    async close() {
      clearTimeout(timer);
      server.closeAllConnections();
      await new Promise(resolve => server.close(resolve));
    },
  };
}
