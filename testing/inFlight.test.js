import { NativeModules } from 'react-native';
import { files } from '../src/store/device/files';
import { network } from '../src/store/device/network';
import { settled } from './inFlight';
import { server, standInCloud, testController } from './tablet';

function ask({ address: host, port }) {
  const answer = { bytes: 0, ended: false };
  const onData = chunk => (answer.bytes += chunk.length);
  const { signal } = testController();
  network
    .exchange({ host, port, request: 'GET / HTTP/1.0\r\n\r\n', onData, signal })
    .then(() => (answer.ended = true));
  return answer;
}

describe('settled', () => {
  test('waits for one file call after another', async () => {
    let read;
    files
      .write('photos/a', Uint8Array.of(7))
      .then(() => files.move('photos/a', 'photos/b'))
      .then(() => files.read('photos/b'))
      .then(bytes => (read = [...bytes]));
    await settled();
    expect(read).toEqual([7]);
  });

  test('waits for every byte of a long answer, and for the line to close', async () => {
    const answer = ask(await server(socket => socket.end(Buffer.alloc(8_000_000))));
    await settled();
    expect(answer).toEqual({ bytes: 8_000_000, ended: true });
    expect(NativeModules.TcpSockets.openCount()).toBe(0);
  });

  test('waits for a request to arrive, but not for a server that keeps silent', async () => {
    const silent = await server(() => {});
    const answer = ask(silent);
    await settled();
    expect([silent.requests.length, answer.ended]).toEqual([1, false]);
  });

  test('waits for the answer to an XMLHttpRequest', async () => {
    const request = new global.XMLHttpRequest();
    request.open('GET', `${(await standInCloud()).url}/nowhere`);
    request.send(null);
    await settled();
    expect(request.status).toBe(404);
  });
});
