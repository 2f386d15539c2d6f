import moment from 'moment';
import type { Parsed } from '../../lib/parsed';

const MAX_NAME_LENGTH = 60;

const stamp = (time: number) => moment(time).format('YYYY-MM-DD HH:mm:ss');

export const timeOfDay = (time: number) => moment(time).format('HH:mm:ss');

export const defaultTitle = (time: number) => `IMG ${stamp(time)}`;

export const albumTitle = (time: number) => `Time lapse ${stamp(time)}`;

export const shotTitle = (album: string, number: number) =>
  `${album} #${String(number).padStart(4, '0')}`;

const COPY = ' (copy)';

export function copyTitle(original: string): string {
  const base = original.endsWith(COPY) ? original.slice(0, -COPY.length) : original;
  const fitting = Array.from(base).slice(0, MAX_NAME_LENGTH - COPY.length);
  return fitting.join('').trimEnd() + COPY;
}

function parseName(typed: string, noun: string): Parsed<string> {
  const name = typed.normalize('NFC').replace(/\s+/g, ' ').trim();
  const length = Array.from(name).length;
  if (length === 0) {
    return { error: `Enter a ${noun}.` };
  }
  if (length > MAX_NAME_LENGTH) {
    return { error: `A ${noun} has at most ${MAX_NAME_LENGTH} characters; this has ${length}.` };
  }
  return { value: name };
}

export const parseTitle = (typed: string) => parseName(typed, 'title');

export const parseFolderName = (typed: string) => parseName(typed, 'folder name');
