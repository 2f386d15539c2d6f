import fc from 'fast-check';
import * as v from 'valibot';
import { Pixels, RED } from '../../../../testing/pixels';
import { fonts } from '../../../../testing/tablet';
import { Skia } from '@shopify/react-native-skia';
import { disposing, jpegOf, render } from '../../lib/images';
import { kindOf, paintMarks } from './kinds';
import { INK_COLORS } from './mark';
import { MarkOverlay, RECENT_MARKS } from './MarkOverlay';
import { storedMark, StoredMarkSchema } from './storedMarks';
import { startStroke } from './tools';

const size = { width: 800, height: 400 };

/** The mark after each of the points. */
function growing(points, tool = 'pen') {
  const ink = { tool, color: INK_COLORS.Red, width: 8 };
  const stroke = startStroke(ink, { size, marks: [], fonts }, points[0]);
  return points.map(point => stroke(point).mark);
}
const drawn = (points, tool) => growing(points, tool).at(-1);
const across = (count, y, pressure) =>
  Array.from({ length: count }, (_, i) => ({ x: 100 + (600 * i) / (count - 1), y, pressure }));
const reopened = stored => v.parse(StoredMarkSchema, JSON.parse(JSON.stringify(stored)));

const onPaper = draw =>
  disposing(
    render(size, canvas => {
      canvas.clear(Skia.Color('white'));
      draw(canvas);
    }),
    image => new Pixels(jpegOf(image, 100)),
  );
const painted = (...marks) => onPaper(canvas => paintMarks(canvas, marks, { size, fonts }));

test('a stroke comes back from storage as it was drawn', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const point = fc.record({ x: fc.nat(800), y: fc.nat(400), pressure: share });
  const tool = fc.constantFrom('pen', 'highlighter');
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), tool, fc.boolean(), (points, name, byStylus) => {
      const mark = drawn(byStylus ? points : points.map(({ x, y }) => ({ x, y })), name);
      expect('pressure' in mark.points[0]).toBe(byStylus && name === 'pen');
      expect(reopened(storedMark(mark))).toStrictEqual(mark);
    }),
  );
});

test('a stroke that was stored without pressure opens', () => {
  const stored = { id: 'a', tool: 'pen', color: '#000', size: 0.01, points: [2500, 5000] };
  expect(reopened(stored)).toStrictEqual({ ...stored, points: [{ x: 0.25, y: 0.5 }] });
});

test('pressure stays with a stroke when the picture is mirrored', () => {
  const mark = drawn(across(2, 100, 0.9));
  const change = { before: size, after: size, move: ({ x, y }) => ({ x: 1 - x, y }) };
  expect(kindOf(mark).transform(mark, change, fonts).points[0]).toEqual({
    x: 0.875,
    y: 0.25,
    pressure: 0.9,
  });
});

test.each([
  [2, undefined, 8],
  [200, undefined, 8],
  [2, 1, 12.8],
  [200, 0.1, 4.2],
])('a line of %d points at pressure %s is %d wide all along', (count, pressure, width) => {
  const picture = painted(drawn(across(count, 200, pressure)));
  const widths = Array.from({ length: 590 }, (_, i) =>
    picture.count(RED, [(105.25 + i) / 800, 0.4, (105.5 + i) / 800, 0.6]),
  );
  expect(widths.filter(found => Math.abs(found - width) > 1)).toEqual([]);
});

test('a stroke has no holes, however it turns and crosses itself', () => {
  const point = fc.record({ x: fc.nat(12), y: fc.nat(12) });
  fc.assert(
    fc.property(fc.array(point, { minLength: 1, maxLength: 12 }), spots => {
      const points = spots.map(({ x, y }) => ({ x: 100 + 5 * x, y: 100 + 5 * y }));
      const picture = painted(drawn(points));
      // The curve passes through both ends, and through each midpoint but the first.
      const middles = drawn(points).points.map((p, i, all) =>
        i < 2 ? all[0] : { x: (p.x + all[i - 1].x) / 2, y: (p.y + all[i - 1].y) / 2 },
      );
      const passed = [...middles, drawn(points).points.at(-1)];
      expect(passed.filter(({ x, y }) => !picture.is(RED, x, y))).toEqual([]);
    }),
    { numRuns: 25 },
  );
});

test('a move of the pen makes only the last piece of a long stroke anew', () => {
  const [before, after] = growing(across(500, 200))
    .slice(-2)
    .map(mark => kindOf(mark).pieces(mark));
  expect(after.length).toBeGreaterThan(5);
  expect(after.filter(piece => !before.includes(piece))).toEqual([after.at(-1)]);
});

test('the two layers always show every mark once, and the settled one is seldom drawn again', async () => {
  const overlay = new MarkOverlay(fonts);
  const shown = () => [...overlay.settled.marks, ...overlay.moving.marks];
  const all = Array.from({ length: 3 * RECENT_MARKS }, (_, i) => drawn(across(2, 20 + 15 * i)));
  overlay.setMovingShown(true);
  all.forEach((mark, i) => {
    overlay.show(all.slice(0, i), { kind: 'put', mark }, size);
    overlay.show(all.slice(0, i + 1), null, size);
    expect(shown()).toEqual(all.slice(0, i + 1));
  });
  expect(overlay.settled.slot.offered).toBe(3);

  overlay.setMovingShown(false);
  overlay.show(all, null, size);
  const held = await overlay.settled.slot.holdNewest();
  overlay.clear();
  expect(onPaper(canvas => canvas.drawPicture(held.value)).count(RED)).toBe(
    painted(...all).count(RED),
  );
  held.release();
});
