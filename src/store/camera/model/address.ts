import { INVISIBLE, withAsciiDigits } from '../../lib/numbers';
import type { Parsed } from '../../lib/parsed';

/** Where to look for a stream. A part that is missing is searched for. */
export interface CameraAddress {
  address: string;
  port?: number;
  path?: string;
}

const MAX_LENGTH = 2000;
const EXAMPLE = 'such as 192.168.1.5 or 192.168.1.5:8080';

const cleanHost = (typed: string) =>
  withAsciiDigits(typed)
    .replace(/[\u3002\u066b]/g, '.')
    .replace(/\s*([.:])\s*/g, '$1')
    .trim();

/** Escapes whatever may not stand in a request line, and keeps escapes that are already there. */
const cleanPath = (typed: string) =>
  encodeURI(typed.startsWith('?') ? `/${typed}` : typed).replace(/%25(?=[0-9a-f]{2})/gi, '%');

function parseHost(host: string): Parsed<CameraAddress> {
  if (host.includes('@')) {
    return { error: 'Cameras that need a user name and password are not supported.' };
  }
  const [name = '', port, ...extra] = host.split(':');
  if (extra.length > 0 || !/^[\d.]+$/.test(name)) {
    return { error: `Enter the camera's IPv4 address: four numbers with dots, ${EXAMPLE}.` };
  }
  if (!/^\d+(\.\d+){3}$/.test(name)) {
    return { error: `An address has four numbers with dots between them, ${EXAMPLE}.` };
  }
  const numbers = name.split('.').map(Number);
  const tooBig = numbers.find(number => number > 255);
  if (tooBig !== undefined) {
    return { error: `${tooBig} is too big: each number in an address is from 0 to 255.` };
  }
  const address = numbers.join('.');
  if (port === undefined) {
    return { value: { address } };
  }
  if (!/^\d+$/.test(port) || Number(port) < 1 || Number(port) > 65535) {
    return { error: 'The port, after the colon, is a number from 1 to 65535.' };
  }
  return { value: { address, port: Number(port) } };
}

/** Reads "Add by address": an IPv4 address, with an optional port, or an `http://` URL. */
export function parseAddress(typed: string): Parsed<CameraAddress> {
  if (typed.length > MAX_LENGTH) {
    return { error: `An address has at most ${MAX_LENGTH} characters.` };
  }
  const text = typed.replace(INVISIBLE, '').trim();
  if (text === '') {
    return { error: `Enter the camera's address, ${EXAMPLE}.` };
  }
  const [, scheme = 'http', host = '', rest = ''] =
    /^(?:([a-z]+)\s*[:：]\s*[/／]{2})?([^/?#]*)([^#]*)/i.exec(text) ?? [];
  if (scheme.toLowerCase() !== 'http') {
    return {
      error: `${scheme}:// is not supported. Use the camera's http:// Motion JPEG address.`,
    };
  }
  const parsed = parseHost(cleanHost(host));
  const path = rest.trim();
  if (!parsed.value || path === '') {
    return parsed;
  }
  try {
    return { value: { ...parsed.value, path: cleanPath(path) } };
  } catch {
    return { error: 'The address holds a broken character. Type it again.' };
  }
}
