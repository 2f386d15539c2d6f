import { md5 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { randomId } from '../../lib/ids';
import type { Login } from './cameras';

interface Challenge {
  scheme: string;
  params: Record<string, string | undefined>;
}

const HASHES: Record<string, (bytes: Uint8Array) => Uint8Array> = { md5, 'sha-256': sha256 };

/** A scheme's name, or a parameter with its value. */
const PIECE = /([\w-]+)(?:\s*=\s*(?:"((?:[^"\\]|\\.)*)"|([^\s,]*)))?/g;

/** One header can hold several. */
function challengesIn(header: string): Challenge[] {
  const found: Challenge[] = [];
  for (const [, name = '', quoted, bare] of header.matchAll(PIECE)) {
    const value = quoted?.replace(/\\(.)/g, '$1') ?? bare;
    if (value === undefined) {
      found.push({ scheme: name.toLowerCase(), params: {} });
    } else if (found.length > 0) {
      found.at(-1)!.params[name.toLowerCase()] = value;
    }
  }
  return found;
}

const hashNameOf = ({ params }: Challenge) =>
  (params.algorithm ?? 'md5').toLowerCase().replace(/-sess$/, '');

/** Zero for one that cannot be answered. */
function strengthOf(challenge: Challenge): number {
  const { scheme, params } = challenge;
  const protects = params.qop?.split(',').some(qop => qop.trim() === 'auth') ?? true;
  if (scheme === 'digest' && params.nonce && protects) {
    return Object.keys(HASHES).indexOf(hashNameOf(challenge)) * 2 + 2;
  }
  return scheme === 'basic' ? 1 : 0;
}

/** Without control characters, so that neither a camera nor a user name can add a header. */
const quoted = (text: string) => `"${text.replace(/\p{Cc}/gu, '').replace(/["\\]/g, '\\$&')}"`;

/** Answers one camera's requests for a password, with Basic or Digest, over HTTP and RTSP alike. */
export class Authenticator {
  private challenge: Challenge | null = null;
  private count = 0;
  private refusals = 0;

  constructor(private readonly login: Login | undefined) {}

  /**
   * Takes the `WWW-Authenticate` values of a 401, and says whether to ask again. A password that has
   * been refused is not tried twice: cameras lock out those who do that.
   */
  challenged(headers: string[]): boolean {
    const [best] = headers.flatMap(challengesIn).sort((a, b) => strengthOf(b) - strengthOf(a));
    const allowed = best?.params.stale?.toLowerCase() === 'true' ? 2 : 1;
    this.challenge = best && strengthOf(best) > 0 ? best : null;
    this.count = 0;
    return Boolean(this.login && this.challenge) && ++this.refusals <= allowed;
  }

  /** A request has got through, so a later 401 only means that its nonce has expired. */
  accepted(): void {
    this.refusals = 0;
  }

  /** The `Authorization` line with its line end, or nothing until the camera has asked. */
  header(method: string, uri: string): string {
    const { login, challenge } = this;
    if (!login || !challenge) {
      return '';
    }
    const answer =
      challenge.scheme === 'basic'
        ? `Basic ${btoa(String.fromCharCode(...utf8ToBytes(`${login.user}:${login.password}`)))}`
        : this.digest(login, challenge, method, uri);
    return `Authorization: ${answer}\r\n`;
  }

  private digest({ user, password }: Login, challenge: Challenge, method: string, uri: string) {
    const { realm = '', nonce = '', opaque, algorithm, qop } = challenge.params;
    const hash = (...parts: string[]) =>
      bytesToHex(HASHES[hashNameOf(challenge)]!(utf8ToBytes(parts.join(':'))));
    const cnonce = randomId().replace(/-/g, '');
    const count = (++this.count).toString(16).padStart(8, '0');
    const secret = hash(user, realm, password);
    const key = /-sess$/i.test(algorithm ?? '') ? hash(secret, nonce, cnonce) : secret;
    const response = hash(key, nonce, ...(qop ? [count, cnonce, 'auth'] : []), hash(method, uri));
    const fields = [
      `username=${quoted(user)}, realm=${quoted(realm)}, nonce=${quoted(nonce)}, uri=${quoted(uri)}`,
      `response="${response}"`,
      algorithm && `algorithm=${algorithm}`,
      opaque !== undefined && `opaque=${quoted(opaque)}`,
      qop && `qop=auth, nc=${count}, cnonce="${cnonce}"`,
    ];
    return `Digest ${fields.filter(Boolean).join(', ')}`;
  }
}
