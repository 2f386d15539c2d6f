import fc from 'fast-check';
import { safeFileNames } from './fileNames';

const fileNamesFor = titles => safeFileNames(titles.map(title => `${title}.jpg`));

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

test('files of different types keep one name, each with its extension', () => {
  expect(safeFileNames(['A: 1.pdf', 'A: 1.jpg', 'a: 1.pdf'])).toEqual([
    'A. 1.pdf',
    'A. 1.jpg',
    'a. 1 (2).pdf',
  ]);
});
