import { lookup } from 'node:dns/promises';
import type { IncomingMessage, Server } from 'node:http';
import { BlockList, connect, isIPv4, type AddressInfo } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';
import { CONNECT_TIMEOUT_MS } from '../src/store/camera/model/adapters';

const local = new BlockList();
local.addSubnet('127.0.0.0', 8);
local.addSubnet('10.0.0.0', 8);
local.addSubnet('172.16.0.0', 12);
local.addSubnet('192.168.0.0', 16);

interface Target {
  host: string;
  port: number;
}

/**
 * Null unless the preview's own page asks for a loopback or private IPv4 address. A name is
 * resolved here, and the answer is what is checked and connected to.
 */
export async function allowedTarget(
  request: Pick<IncomingMessage, 'url' | 'headers'>,
  ownPort: number,
  resolve = async (name: string) => (await lookup(name, { family: 4 })).address,
): Promise<Target | null> {
  const url = URL.parse(request.url ?? '', 'http://preview');
  const name = url?.searchParams.get('host') ?? '';
  const port = Number(url?.searchParams.get('port'));
  const ownOrigins = [`http://127.0.0.1:${ownPort}`, `http://localhost:${ownPort}`];
  const allowed =
    url?.pathname === '/preview/relay' &&
    ownOrigins.includes(request.headers.origin ?? '') &&
    Number.isInteger(port) &&
    port >= 1 &&
    port <= 65535;
  const host = allowed && /[a-z]/i.test(name) ? await resolve(name).catch(() => '') : name;
  return allowed && isIPv4(host) && local.check(host) ? { host, port } : null;
}

function pipe(page: WebSocket, target: Target): void {
  const camera = connect({ ...target, noDelay: true, timeout: CONNECT_TIMEOUT_MS });
  camera.on('connect', () => {
    camera.setTimeout(0);
    page.send('open');
  });
  camera.on('data', bytes => {
    // A slow page slows the camera, as it would on a socket of its own.
    camera.pause();
    page.send(bytes, () => camera.resume());
  });
  camera.on('timeout', () => camera.destroy());
  camera.on('error', () => camera.destroy());
  camera.on('close', () => page.close());
  page.on('message', request => camera.write(request as Buffer));
  page.on('error', () => camera.destroy());
  page.on('close', () => camera.destroy());
}

/** Gives the page TCP sockets, one for each WebSocket. */
export function attachRelay(server: Server): void {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: 64 * 1024 });
  server.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    void allowedTarget(request, (server.address() as AddressInfo).port).then(target => {
      if (target) {
        sockets.handleUpgrade(request, socket, head, page => pipe(page, target));
      } else {
        socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
      }
    });
  });
}
