import { INVISIBLE, withAsciiDigits } from '../../lib/numbers';
import { dayWords, type Day } from './days';

/** Accents, and the vowel points of Hebrew and Arabic. Other scripts' marks are letters in their own right. */
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;

/** What a keyboard without them gives, and what a tablet's keyboard makes of an apostrophe. */
const PLAIN: Record<string, string> = { Ø: 'O', Ł: 'L', Đ: 'D', Æ: 'AE', Œ: 'OE', '’': "'" };

const UNPLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

// Upper case, since it also joins ß with ss, ı with i and ς with σ.
const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toUpperCase()
    .replace(ACCENTS, '')
    .replace(UNPLAIN, letter => PLAIN[letter]!);

const wordsOf = (typed: string) =>
  fold(typed.replace(INVISIBLE, ''))
    .split(/[\s,]+/)
    .filter(Boolean);

export const isBlank = (typed: string) => wordsOf(typed).length === 0;

/** A date or a time in a title, whose pieces are not numbers to be found by themselves. */
const STAMP = /\d{4}-\d\d-\d\d( \d\d:\d\d(:\d\d)?)?/g;

/** "5 January" is not to find the 15th, nor what was taken at five past. */
function matcherFor(word: string) {
  const plain = withAsciiDigits(word);
  if (!/^\d\d?$/.test(plain)) {
    return {
      day: (words: string) => words.includes(` ${plain}`),
      name: (text: string) => text.includes(word),
    };
  }
  const number = new RegExp(`(^|\\D)0*${word}(\\D|$)`);
  return {
    day: (words: string) => words.includes(` ${plain} `),
    name: (text: string) => text.includes(word) && number.test(text.replace(STAMP, '')),
  };
}

/**
 * Gives a function that finds the items for which each typed word is in their names or their day,
 * whatever its case or accents. A name has no line break.
 */
export function searchIn<Item>(days: Day<Item>[], namesOf: (item: Item) => string, today: string) {
  // A day's names are folded together, since each call of `normalize` leaves JavaScript on Android.
  const index = days.map(day => ({
    day,
    words: ` ${dayWords(day.id, today).toUpperCase()}`,
    names: fold(day.items.map(namesOf).join('\n')).split('\n'),
  }));
  return (typed: string): Day<Item>[] => {
    const matchers = wordsOf(typed).map(matcherFor);
    return index.flatMap(({ day, words, names }) => {
      const wanted = matchers.filter(matcher => !matcher.day(words));
      const items =
        wanted.length === 0
          ? day.items
          : day.items.filter((_, i) => wanted.every(matcher => matcher.name(names[i]!)));
      return items.length > 0 ? { id: day.id, items } : [];
    });
  };
}
