import fc from 'fast-check';
import { cornersSeen } from '../../../../preview/scenes/camera';
import { WHOLE_FRAME } from './corners';
import { paperSize } from './proportions';

const FRAME = { width: 1920, height: 1080 };
const A4 = { width: 210, height: 297 };
const between = (min, max) => fc.integer({ min, max });

function errorIn(view) {
  const { width, height } = paperSize(cornersSeen(A4, FRAME, { fill: 0.6, ...view }), FRAME);
  return Math.abs(width / height / (A4.width / A4.height) - 1);
}

test('the whole frame keeps its size', () => {
  expect(paperSize(WHOLE_FRAME, FRAME)).toEqual(FRAME);
});

test('A4 seen at 30° through a usual lens keeps its proportions, however it lies', () => {
  fc.assert(
    fc.property(between(-180, 180), between(-90, 90), between(76, 90), (lean, turn, focal) => {
      expect(errorIn({ tilt: 30, lean, turn, focal: focal / 100 })).toBeLessThan(0.03);
    }),
  );
});

test.each([0.55, 1.5])('a sheet that lies askew tells of a lens of %f', focal => {
  expect(errorIn({ tilt: 30, turn: 20, focal })).toBeLessThan(0.02);
});

test('any corners give whole pixels, and hardly more of them than the frame has', () => {
  const place = fc.oneof(fc.constantFrom(0, 0.5, 1), fc.double({ min: -3, max: 4, noNaN: true }));
  const corners = fc.array(fc.record({ x: place, y: place }), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(corners, placed => {
      const { width, height } = paperSize(placed, FRAME);
      expect([width, height].every(length => Number.isInteger(length) && length >= 1)).toBe(true);
      expect(width * height).toBeLessThan(1.01 * FRAME.width * FRAME.height);
    }),
  );
});
