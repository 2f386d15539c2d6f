import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';

export const STREAM_HEAD = 'HTTP/1.0 200 OK\r\nContent-Type: multipart/x-mixed-replace\r\n\r\n';

/** A loopback server that answers each request with exactly the bytes that `respond` writes. */
export async function serveRaw(respond: (socket: Socket, path: string) => void) {
  const sockets = new Set<Socket>();
  const requests: string[] = [];
  const server = createServer(socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    socket.once('data', request => {
      requests.push(String(request));
      respond(socket, String(request).split(' ')[1]!);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    sockets,
    requests,
    paths: () => requests.map(request => request.split(' ')[1]),
    async close() {
      sockets.forEach(socket => socket.destroy());
      await new Promise(resolve => server.close(resolve));
    },
  };
}
