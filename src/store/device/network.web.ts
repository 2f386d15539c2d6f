import type { Network } from '../camera/model/adapters';
import { onAbort } from '../lib/async';

/** A page cannot open a TCP socket, so the preview's relay does. Its first message means "open". */
export const network: Network = {
  requestAccess: async () => 'granted',

  exchange: ({ host, port, request, onOpen, onData, signal }) =>
    new Promise(resolve => {
      let opened = false;
      const query = new URLSearchParams({ host, port: String(port) });
      const socket = new WebSocket(`ws://${location.host}/preview/relay?${query}`);
      socket.binaryType = 'arraybuffer';
      const unlisten = onAbort(signal, () => socket.close());
      socket.onmessage = ({ data }: MessageEvent<ArrayBuffer>) => {
        if (opened) {
          onData(new Uint8Array(data));
        } else {
          opened = true;
          socket.send(request);
          onOpen?.(text => socket.readyState === WebSocket.OPEN && socket.send(text));
        }
      };
      socket.onclose = () => {
        unlisten();
        resolve(opened);
      };
    }),
};
