import fc from 'fast-check';
import { createHash } from 'node:crypto';
import { Authenticator } from './Authenticator';

const login = { user: 'Mufasa', password: 'Circle of Life' };
const fieldOf = (line, name) => new RegExp(`[ ,]${name}="?([^",\\r]*)`).exec(line)[1];

function answer(...headers) {
  const authenticator = new Authenticator(login);
  authenticator.challenged(headers);
  return authenticator.header('GET', '/a?b');
}

test.each([
  ['md5', 'Basic realm="r", Digest realm="r, s", qop="auth,auth-int", nonce="n"'],
  [
    'sha256',
    'Digest realm="r, s", qop=auth, nonce=x, Digest realm="r, s", algorithm=SHA-256, qop=auth, nonce="n"',
  ],
])('of several challenges the strongest is answered, with %s', (algorithm, header) => {
  const hash = text => createHash(algorithm).update(text).digest('hex');
  const line = answer(header);
  expect(fieldOf(line, 'response')).toBe(
    hash(
      `${hash('Mufasa:r, s:Circle of Life')}:n:00000001:${fieldOf(line, 'cnonce')}:auth:${hash('GET:/a?b')}`,
    ),
  );
});

test('a refused password is not sent again, unless only its nonce was stale', () => {
  const authenticator = new Authenticator(login);
  const challenges = ['', ', stale=true', ', stale=true'].map(end => `Digest nonce="n"${end}`);
  expect(challenges.map(header => authenticator.challenged([header]))).toEqual([true, true, false]);
  const basic = new Authenticator(login);
  expect([1, 2].map(() => basic.challenged(['Basic realm=x']))).toEqual([true, false]);
});

test('no challenge and no login can add a line to the request', () => {
  const text = fc
    .array(
      fc.oneof(
        fc.constantFrom('\r\n', '"', '\\', ',', ' algorithm='),
        fc.string({ unit: 'grapheme' }),
      ),
    )
    .map(pieces => pieces.join(''));
  fc.assert(
    fc.property(
      text,
      text,
      fc.constantFrom('Basic ', 'Digest nonce=n, realm='),
      (user, rest, start) => {
        const authenticator = new Authenticator({ user, password: user });
        authenticator.challenged([start + rest]);
        expect(authenticator.header('GET', '/')).toMatch(/^(Authorization: [^\r\n]*\r\n)?$/);
      },
    ),
  );
});
