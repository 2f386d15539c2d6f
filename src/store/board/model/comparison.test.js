import fc from 'fast-check';
import { isNear } from '../../lib/geometry';
import { arrange, MAX_PIXELS, MAX_SIDE } from './comparison';

const PAGE = { width: 1000, height: 1414 };
const FRAME = { width: 1920, height: 1080 };
const [WIDE, TALL] = [
  { width: 1170, height: 730 },
  { width: 390, height: 700 },
];

test.each([
  ['two pages across', [PAGE, PAGE], WIDE, 1],
  ['three pages across', [PAGE, PAGE, PAGE], WIDE, 1],
  ['four frames across', [FRAME, FRAME, FRAME, FRAME], WIDE, 2],
  ['four pages upright', [PAGE, PAGE, PAGE, PAGE], TALL, 2],
  ['three frames upright', [FRAME, FRAME, FRAME], TALL, 3],
])('%s take the rows that show them largest', (_, pictures, room, rows) => {
  expect(new Set(arrange(pictures, room).places.map(({ y }) => y)).size).toBe(rows);
});

test('pictures that fit keep their own pixels', () => {
  expect(arrange([PAGE, PAGE], WIDE).places).toMatchObject([PAGE, PAGE]);
});

test('any pictures keep their shapes, lie apart, and make one of a bounded size', () => {
  const side = fc.integer({ min: 600, max: 4200 });
  const size = fc.record({ width: side, height: side });
  fc.assert(
    fc.property(fc.array(size, { minLength: 2, maxLength: 4 }), size, (pictures, room) => {
      const { width, height, places } = arrange(pictures, room);
      expect(Math.max(width, height)).toBeLessThanOrEqual(MAX_SIDE);
      expect((width - 1) * (height - 1)).toBeLessThanOrEqual(MAX_PIXELS);
      places.forEach((place, i) => {
        const shape = pictures[i].width / pictures[i].height;
        expect(place.width / place.height / shape).toBeCloseTo(1, 1);
        expect(place.x + place.width).toBeLessThanOrEqual(width + 1);
        expect(place.y + place.height).toBeLessThanOrEqual(height + 1);
        expect(places.slice(i + 1).filter(other => isNear(place, other, 0))).toEqual([]);
      });
    }),
  );
});
