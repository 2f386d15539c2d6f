import { INVISIBLE, withAsciiDigits } from '../../lib/numbers';
import type { Parsed } from '../../lib/parsed';
import type { Endpoint } from './cameras';

/** Where to look for a stream. A part that is missing is searched for. */
export type CameraAddress = Pick<Endpoint, 'address'> & Partial<Endpoint>;

export const defaultPort = ({ protocol }: CameraAddress) => (protocol === 'rtsp' ? 554 : 80);

const MAX_LENGTH = 2000;
const EXAMPLE = 'such as 192.168.1.5, 192.168.1.5:8080 or camera.local';

const cleanHost = (typed: string) =>
  withAsciiDigits(typed)
    .replace(/[\u3002\u066b]/g, '.')
    .replace(/\s*([.:])\s*/g, '$1')
    .trim();

/** Escapes whatever may not stand in a request line, and keeps escapes that are already there. */
const cleanPath = (typed: string) =>
  encodeURI(typed.startsWith('?') ? `/${typed}` : typed).replace(/%25(?=[0-9a-f]{2})/gi, '%');

const HOST_NAME = /^(?=.{1,253}$)[a-z\d_][\w-]{0,62}(\.[a-z\d_][\w-]{0,62})*$/;

function parseName(name: string): Parsed<string> {
  if (!/^[\d.\s]*$/.test(name)) {
    const host = name.toLowerCase().replace(/\.$/, '');
    return HOST_NAME.test(host)
      ? { value: host }
      : { error: `Enter the camera's IPv4 address or its name, ${EXAMPLE}.` };
  }
  if (!/^\d+(\.\d+){3}$/.test(name)) {
    return { error: `An address has four numbers with dots between them, ${EXAMPLE}.` };
  }
  const numbers = name.split('.').map(Number);
  const tooBig = numbers.find(number => number > 255);
  return tooBig === undefined
    ? { value: numbers.join('.') }
    : { error: `${tooBig} is too big: each number in an address is from 0 to 255.` };
}

function parseHost(typed: string): Parsed<CameraAddress> {
  const [name = '', port, ...extra] = cleanHost(typed).split(':');
  const { value: address, error } = parseName(extra.length > 0 ? ':' : name);
  if (address === undefined) {
    return { error };
  }
  if (port === undefined) {
    return { value: { address } };
  }
  if (!/^\d+$/.test(port) || Number(port) < 1 || Number(port) > 65535) {
    return { error: 'The port, after the colon, is a number from 1 to 65535.' };
  }
  return { value: { address, port: Number(port) } };
}

/** A password may have been pasted with its escapes or without them. */
function unescaped(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

const hostPartOf = (text: string) => /^[^/?#]*/.exec(text)![0];

/** A piece of a password can pass for a plain name, but hardly for one with dots. */
const isSurelyHost = (text: string) =>
  /^(localhost|[^:@]+\.[^:@]+)(:|$)/i.test(cleanHost(hostPartOf(text)));

/** Where the `@` that ends a login is, or -1. A password may hold `/`, `#` and `@`, and a path `@`. */
function endOfLogin(text: string): number {
  const hostPart = hostPartOf(text);
  if (!hostPart.includes('@') && (isSurelyHost(text) || !hostPart.includes(':'))) {
    return -1;
  }
  const signs = [...text.matchAll(/@/g)].map(({ index }) => index);
  const isEnd = (at: number) =>
    isSurelyHost(text.slice(at + 1)) && !hostPartOf(text.slice(at + 1)).includes('@');
  return signs.find(isEnd) ?? signs.at(-1) ?? -1;
}

/** The scheme with its slashes, the login, and the rest. */
function splitLogin(typed: string) {
  const text = typed.replace(INVISIBLE, '').trim();
  const [prefix = '', scheme = ''] =
    /^(http|rtsp)\s*[:：]\s*[/／]+/i.exec(text) ?? /^([a-z]+)\s*[:：]\s*[/／]{2}/i.exec(text) ?? [];
  const rest = text.slice(prefix.length);
  const at = endOfLogin(rest);
  const [user = '', ...password] = rest.slice(0, at).split(':');
  const login = at > 0 && { user: unescaped(user), password: unescaped(password.join(':')) };
  return { prefix, scheme: scheme.toLowerCase(), login, rest: rest.slice(at + 1) };
}

/** For the field, once it has been sent: the class may be watching. */
export function withoutLogin(typed: string): string {
  const { prefix, login, rest } = splitLogin(typed);
  return login ? prefix + rest : typed;
}

/** Reads "Add by address": an IPv4 address or a name, with an optional port, or a URL. */
export function parseAddress(typed: string): Parsed<CameraAddress> {
  if (typed.length > MAX_LENGTH) {
    return { error: `An address has at most ${MAX_LENGTH} characters.` };
  }
  const { scheme, login, rest } = splitLogin(typed);
  if (rest === '') {
    return { error: `Enter the camera's address, ${EXAMPLE}.` };
  }
  if (!['', 'http', 'rtsp'].includes(scheme)) {
    return { error: `${scheme}:// is not supported. Use the camera's http:// or rtsp:// address.` };
  }
  const host = hostPartOf(rest);
  const parsed = parseHost(host);
  const path = rest.slice(host.length).split('#')[0]!.trim();
  try {
    return parsed.value
      ? {
          value: {
            ...parsed.value,
            ...(scheme === 'rtsp' && { protocol: scheme }),
            ...(path !== '' && { path: cleanPath(path) }),
            ...(login && { login }),
          },
        }
      : parsed;
  } catch {
    return { error: 'The address holds a broken character. Type it again.' };
  }
}

/** Where a `Location` header leads, without a login. Null if that is no address for a camera. */
export function redirected(from: Endpoint, location: string): Endpoint | null {
  const folder = from.path.split('?')[0]!;
  const base = location.startsWith('?') ? folder : folder.replace(/[^/]*$/, '');
  const isWhole = /^([a-z]+:)?\/\//i.test(location);
  const { value } = parseAddress(
    isWhole
      ? location.replace(/^\/\//, '')
      : `${from.address}:${from.port}${location.startsWith('/') ? '' : base}${location}`,
  );
  return value
    ? {
        protocol: value.protocol,
        address: value.address,
        port: value.port ?? defaultPort(value),
        path: value.path ?? '/',
      }
    : null;
}
