import { allowedTarget } from './relay';

const OWN = 'http://127.0.0.1:5180';

// The rule alone: no socket is opened here.
const decide = (query, origin = OWN) =>
  allowedTarget({ url: `/preview/relay?${query}`, headers: { origin } }, 5180);

test.each(['127.0.0.1', '10.1.2.3', '172.31.0.1', '192.168.1.5'])('allows %s', host => {
  expect(decide(`host=${host}&port=8080`)).toEqual({ host, port: 8080 });
});

test.each([
  '203.0.113.7',
  '172.32.0.1',
  '169.254.0.1',
  '0.0.0.0',
  'localhost',
  '::1',
  '010.0.0.1',
  '',
])('refuses the host "%s"', host => {
  expect(decide(`host=${host}&port=80`)).toBeNull();
});

test.each(['0', '65536', '1.5', 'x'])('refuses the port %s', port => {
  expect(decide(`host=127.0.0.1&port=${port}`)).toBeNull();
});

test.each(['http://example.test', 'http://127.0.0.1:5181', 'null', ''])(
  'refuses the origin "%s"',
  origin => {
    expect(decide('host=127.0.0.1&port=80', origin)).toBeNull();
  },
);
