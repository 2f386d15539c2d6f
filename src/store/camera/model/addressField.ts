import type { Parsed } from '../../lib/parsed';
import { SECRET } from './cameras';

const DOT = '•';

/** The same for any password, so that it does not tell its length. */
const MASK = DOT.repeat(4);

/** What "Add by address" shows, and the values that its dots stand for. */
export interface AddressField {
  text: string;
  hidden: { name: string; value: string }[];
}

export const EMPTY_FIELD: AddressField = { text: '', hidden: [] };

function replaceSecrets(text: string, replace: (name: string, value: string) => string): string {
  return text.replace(SECRET, (whole: string, before: string, name: string) => {
    const start = `${before}${name}=`;
    return start + replace(name, whole.slice(start.length));
  });
}

/**
 * For the field, once it has been sent: the class may be watching. A camera that takes its password
 * in the URL never asks for it, so it is kept for the next try.
 */
export function masked(typed: string): AddressField {
  const hidden: AddressField['hidden'] = [];
  const text = replaceSecrets(typed, (name, value) => {
    if (value === '') {
      return value;
    }
    hidden.push({ name, value });
    return MASK;
  });
  return { text, hidden };
}

/** The address with its values back in place of the dots. The rest may have been edited since. */
export function unmasked({ text, hidden }: AddressField): Parsed<string> {
  const left = [...hidden];
  let isWhole = true;
  const address = replaceSecrets(text, (name, value) => {
    const at = left.findIndex(secret => secret.name === name);
    if (value.trim() === MASK && at >= 0) {
      return left.splice(at, 1)[0]!.value;
    }
    isWhole &&= !value.includes(DOT);
    return value;
  });
  return isWhole
    ? { value: address }
    : { error: 'The dots hide part of a login. To change it, type it whole in their place.' };
}
