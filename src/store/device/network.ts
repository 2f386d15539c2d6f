import { PermissionsAndroid, Platform } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';
import TcpSocket from 'react-native-tcp-socket';
import { CONNECT_TIMEOUT_MS, type Exchange, type Network } from '../camera/model/adapters';
import { onAbort } from '../lib/async';
import { messageOf } from '../lib/errors';

const LOCAL_NETWORK_PERMISSION_API = 37;
const NO_WIFI = 'Interface wifi unreachable';

function run({ host, port, request, onOpen, onData, signal }: Exchange, over?: 'wifi') {
  return new Promise<{ opened: boolean; error?: string }>(resolve => {
    let opened = false;
    let ended = false;
    let unsent = 0;
    let unlisten = () => {};
    // On both systems a destroy overtakes the writes that are still queued.
    const closeIfDue = () => signal.aborted && unsent === 0 && socket.destroy();
    const send = (text: string) => {
      // Android throws on a write to a socket that it has closed.
      if (!ended && !signal.aborted) {
        unsent++;
        socket.write(text, 'utf8', () => {
          unsent--;
          closeIfDue();
        });
      }
    };
    const options = { host, port, connectTimeout: CONNECT_TIMEOUT_MS };
    const socket = TcpSocket.createConnection(
      over ? { ...options, interface: over } : options,
      () => {
        opened = true;
        // Only from now: Android ignores a destroy that overtakes its connect, and leaks the socket.
        unlisten = onAbort(signal, closeIfDue);
        if (!signal.aborted) {
          socket.write(request);
          onOpen?.(send);
        }
      },
    );
    const finish = (error?: unknown) => {
      ended = true;
      unlisten();
      resolve({ opened, error: error ? messageOf(error) : undefined });
    };
    // With our patch, the library then hands over the native chunk as it is. Its own decode is
    // JavaScript, and on Hermes takes three frames' time for each frame.
    socket.setEncoding('base64');
    socket.on('data', chunk => onData(toByteArray(chunk as string)));
    socket.on('end', () => (ended = true));
    socket.on('error', finish);
    socket.on('close', () => finish());
  });
}

export const network: Network = {
  async requestAccess() {
    if (Platform.OS !== 'android') {
      return 'unknown';
    }
    if (Platform.Version < LOCAL_NETWORK_PERMISSION_API) {
      return 'granted';
    }
    const { PERMISSIONS, RESULTS } = PermissionsAndroid;
    const result = await PermissionsAndroid.request(PERMISSIONS.ACCESS_LOCAL_NETWORK);
    return result === RESULTS.GRANTED ? 'granted' : 'denied';
  },

  async exchange(exchange) {
    // Unless told, Android takes mobile data when the camera's Wi-Fi has no internet.
    const first = await run(exchange, Platform.OS === 'android' ? 'wifi' : undefined);
    // A tablet on Ethernet, or one that is itself the hotspot, has no Wi-Fi network to ask for.
    return (first.error === NO_WIFI ? await run(exchange) : first).opened;
  },
};
