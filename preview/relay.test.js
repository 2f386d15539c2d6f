import { allowedTarget } from './relay';

const OWN = 'http://127.0.0.1:5180';

const NAMES = { 'camera.local': '192.168.1.9', 'outside.test': '203.0.113.7' };

// The rule alone: no socket is opened here, and no name is looked up.
const decide = (query, origin = OWN) =>
  allowedTarget(
    { url: `/preview/relay?${query}`, headers: { origin } },
    5180,
    async name => NAMES[name] ?? Promise.reject(new Error('Not found')),
  );

test.each(['127.0.0.1', '10.1.2.3', '172.31.0.1', '192.168.1.5'])('allows %s', async host => {
  expect(await decide(`host=${host}&port=8080`)).toEqual({ host, port: 8080 });
});

test.each([
  '203.0.113.7',
  '172.32.0.1',
  '169.254.0.1',
  '0.0.0.0',
  'outside.test',
  'unknown.test',
  '::1',
  '010.0.0.1',
  '',
])('refuses the host "%s"', async host => {
  expect(await decide(`host=${host}&port=80`)).toBeNull();
});

test.each(['0', '65536', '1.5', 'x'])('refuses the port %s', async port => {
  expect(await decide(`host=127.0.0.1&port=${port}`)).toBeNull();
});

test.each(['http://example.test', 'http://127.0.0.1:5181', 'null', ''])(
  'refuses the origin "%s"',
  async origin => {
    expect(await decide('host=127.0.0.1&port=80', origin)).toBeNull();
  },
);

test('connects to the address that a name has been resolved to', async () => {
  expect(await decide('host=camera.local&port=80')).toEqual({ host: '192.168.1.9', port: 80 });
});
