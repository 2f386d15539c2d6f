// What is under way outside JavaScript, so that a test can wait for it instead of for a while.
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { Socket } from 'node:net';
import { setImmediate as nextTurn } from 'node:timers/promises';

const PATIENCE_MS = 10_000;

let nativeCalls = 0;

/** Counts a double's work as under way until it ends. Work that is only promises needs no count. */
export function counted<T>(work: Promise<T>): Promise<T> {
  nativeCalls++;
  return work.finally(() => nativeCalls--);
}

/** Runs `answer` on a later turn of the event loop, as a native module answers. */
export function soon(answer: () => void): void {
  void counted(nextTurn().then(answer));
}

/** One end of a connection. A test's servers run in its own process, so both ends are known. */
interface End {
  socket: Socket;
  peer?: End;
  closed: boolean;
}

const ends = new Set<End>();

/** Ends whose peer has not been seen yet, by their own port and the peer's. */
const unpaired = new Map<string, End>();

function pair(end: End): void {
  const { localPort, remotePort } = end.socket;
  const fromPeer = `${remotePort} ${localPort}`;
  end.peer = unpaired.get(fromPeer);
  if (end.peer) {
    end.peer.peer = end;
    unpaired.delete(fromPeer);
  } else {
    unpaired.set(`${localPort} ${remotePort}`, end);
  }
}

function watch(message: unknown, channel: string | symbol): void {
  const end: End = { socket: (message as { socket: Socket }).socket, closed: false };
  ends.add(end);
  end.socket.once('close', () => (end.closed = true));
  if (channel === 'net.server.socket') {
    pair(end);
  } else {
    end.socket.once('connect', () => pair(end));
  }
}

const CHANNELS = ['net.client.socket', 'net.server.socket'];

/** Lets `settled` see the connections that are made from now on. Returns a function that stops it. */
export function watchSockets(): () => void {
  CHANNELS.forEach(channel => subscribe(channel, watch));
  return () => {
    CHANNELS.forEach(channel => unsubscribe(channel, watch));
    ends.clear();
    unpaired.clear();
  };
}

/** Whether this end has yet to connect, to close, or to hear what its peer has already said. */
function hasNewsComing({ socket, peer, closed }: End): boolean {
  if (socket.destroyed || !peer) {
    return !closed;
  }
  if (socket.readableEnded || socket.isPaused()) {
    return false;
  }
  const { destroyed, writableEnded, bytesWritten } = peer.socket;
  return destroyed || writableEnded || bytesWritten > socket.bytesRead;
}

/**
 * Waits until nothing more happens by itself: every file call has ended, every byte that was sent
 * has arrived, and the promises that follow from them have run. A server that keeps silent and a
 * timer that has not fired are not waited for.
 */
export async function settled(): Promise<void> {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    await nextTurn();
    const sockets = [...ends].filter(hasNewsComing).length;
    if (nativeCalls + sockets === 0) {
      return;
    }
    if (Date.now() > deadline) {
      throw new Error(`Still under way: ${nativeCalls} native calls and ${sockets} sockets`);
    }
  }
}
