import fc from 'fast-check';
import { fileNamesFor } from '../../export/model/fileNames';
import { parseTitle } from './titles';

test('a title is tidied, and counted in characters', () => {
  expect(parseTitle('  Cafe\u0301   \n 实验 ')).toEqual({ value: 'Café 实验' });
  expect(parseTitle('🧪'.repeat(60)).error).toBeUndefined();
  expect(parseTitle('x'.repeat(61)).error).toContain('at most 60');
  expect(parseTitle('  ').error).toBe('Enter a title.');
});

test('file names keep what they can of titles', () => {
  expect(fileNamesFor(['IMG 09:14:07', '../a/b #1', '实验', '...', 'A', 'a', 'a (2)'])).toEqual([
    'IMG 09.14.07.jpg',
    '_a_b _1.jpg',
    '实验.jpg',
    'Photo.jpg',
    'A.jpg',
    'a (2).jpg',
    'a (2) (2).jpg',
  ]);
});

test('file names are always distinct, short enough, and never paths', () => {
  const title = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 60, size: 'max' }),
    fc.constantFrom('a', 'A', 'a (2)', '..', '/'),
  );
  fc.assert(
    fc.property(fc.array(title), titles => {
      const names = fileNamesFor(titles);
      expect(new Set(names.map(name => name.toLowerCase())).size).toBe(titles.length);
      for (const name of names) {
        expect(name).toMatch(/^[^./\\:#][^/\\:#]*\.jpg$/);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      }
    }),
  );
});
