import { parseTitle } from './titles';

test('a title is tidied, and counted in characters', () => {
  expect(parseTitle('  Cafe\u0301   \n 实验 ')).toEqual({ value: 'Café 实验' });
  expect(parseTitle('🧪'.repeat(60)).error).toBeUndefined();
  expect(parseTitle('x'.repeat(61)).error).toContain('at most 60');
  expect(parseTitle('  ').error).toBe('Enter a title.');
});
