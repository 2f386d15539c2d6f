import { connect, type Socket } from 'node:net';
import type { ConnectionOptions } from 'react-native-tcp-socket/lib/types/Socket';
import { soon } from '../inFlight';

export const NATIVE_CHUNK_BYTES = 16 * 1024;

/** The native half of react-native-tcp-socket, over real sockets, with Android's habits. */
export function createTcpSockets(emit: (name: string, event: object) => void) {
  const sockets = new Map<number, Socket>();
  const module = {
    wifiIsOn: true,
    connects: [] as ConnectionOptions[],
    openCount: () => sockets.size,

    connect(id: number, host: string, port: number, options: ConnectionOptions) {
      module.connects.push(options);
      if (options.interface === 'wifi' && !module.wifiIsOn) {
        soon(() => emit('error', { id, error: 'Interface wifi unreachable' }));
        return;
      }
      const socket = connect({ host, port, allowHalfOpen: true });
      sockets.set(id, socket);
      socket.on('connect', () => emit('connect', { id, connection: {} }));
      socket.on('data', bytes => {
        for (let at = 0; at < bytes.length; at += NATIVE_CHUNK_BYTES) {
          emit('data', { id, data: bytes.toString('base64', at, at + NATIVE_CHUNK_BYTES) });
        }
      });
      socket.on('end', () => emit('end', { id }));
      socket.on('error', error => emit('error', { id, error: error.message }));
    },

    write(id: number, base64: string, msgId: number) {
      // Writes have a thread of their own, so a destroy that follows at once comes first.
      soon(() =>
        sockets.get(id)?.write(Buffer.from(base64, 'base64'), () => emit('written', { id, msgId })),
      );
    },

    destroy(id: number) {
      const socket = sockets.get(id);
      // A destroy that overtakes its connect finds nothing to close.
      if (!socket?.connecting) {
        socket?.destroy();
        sockets.delete(id);
      }
      soon(() => emit('close', { id, hadError: false }));
    },

    end: (id: number) => module.destroy(id),
    addListener() {},
    removeListeners() {},
  };
  return module;
}
