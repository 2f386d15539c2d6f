import { INVISIBLE, withAsciiDigits } from '../../lib/numbers';
import { CALENDAR_WORDS, dayWords, type Day } from './days';

/** Accents, and the vowel points of Hebrew and Arabic. Other scripts' marks are letters in their own right. */
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/;

/** What a keyboard without them gives, and what a tablet's keyboard makes of an apostrophe. */
const PLAIN: Record<string, string> = { Ø: 'O', Ł: 'L', Đ: 'D', Æ: 'AE', Œ: 'OE', '’': "'" };

// One class, since each pass over a large library's titles is slow without a JIT.
const IGNORED = new RegExp(`${ACCENTS.source.slice(0, -1)}${INVISIBLE.source.slice(1)}`, 'g');

// Upper case, since it also joins ß with ss, ı with i and ς with σ.
const fold = (text: string) =>
  Object.entries(PLAIN).reduce(
    (folded, [letter, plain]) => folded.replaceAll(letter, plain),
    text.normalize('NFKD').toUpperCase().replace(IGNORED, ''),
  );

const wordsOf = (typed: string) =>
  fold(typed)
    .split(/[\s,]+/)
    .filter(Boolean);

export const isBlank = (typed: string) => wordsOf(typed).length === 0;

/** A date or a time in a title, whose pieces are not numbers to be found by themselves. */
const STAMP = /\d{4}-\d\d-\d\d( \d\d:\d\d(:\d\d)?)?/g;

/** Without the dot of "Jan." or "5.". */
const asInDate = (word: string) => withAsciiDigits(word).replace(/(.)\.$/, '$1');

const isShortNumber = (word: string) => /^\d\d?$/.test(asInDate(word));

const isCalendarWord = (word: string) =>
  word.length >= 3 && CALENDAR_WORDS.some(name => name.toUpperCase().startsWith(asInDate(word)));

/**
 * A short number is matched whole, and its neighbours say what it is. So "5 January" finds neither the
 * 15th nor "Year 5", and "Year 5" does not find the 5th.
 */
function matchersFor(typed: string[]) {
  const others = typed.filter(word => !/^\d+$/.test(asInDate(word)));
  const hasDate = others.some(isCalendarWord);
  const isDate = hasDate && others.every(isCalendarWord);
  return typed.map(word => {
    const plain = asInDate(word);
    if (!isShortNumber(word)) {
      return {
        day: (words: string) => words.includes(` ${plain}`),
        name: (text: string) => text.includes(word),
      };
    }
    // The digits come first, so that the search can skip ahead to them.
    const digits = word.replace('.', '');
    const number = new RegExp(`${digits}(?!\\d)(?<![1-9]0*${digits})`);
    return {
      day: (words: string) => (hasDate || typed.length === 1) && words.includes(` ${plain} `),
      name: (text: string) => !isDate && number.test(text) && number.test(text.replace(STAMP, '')),
    };
  });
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
    const matchers = matchersFor(wordsOf(typed));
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
