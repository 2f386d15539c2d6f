import fc from 'fast-check';
import * as v from 'valibot';
import { Pixels, RED } from '../../../../testing/pixels';
import { fonts } from '../../../../testing/tablet';
import { Skia } from '@shopify/react-native-skia';
import { disposing, jpegOf, render } from '../../lib/images';
import { kindOf, paintMarks } from './kinds';
import { INK_COLORS } from './mark';
import { MarkOverlay, RECENT_MARKS } from './MarkOverlay';
import { Presentation } from './stage/Presentation';
import { storedMark, StoredMarkSchema } from './storedMarks';
import { startStroke } from './tools';

const size = { width: 800, height: 400 };

function drawn(points, tool = 'pen') {
  const ink = { tool, color: INK_COLORS.Red, width: 8 };
  const stroke = startStroke(ink, { size, marks: [], fonts }, points[0]);
  return points.map(point => stroke(point)).at(-1).mark;
}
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

describe.each(['pen', 'highlighter'])('a long stroke of the %s that crosses itself', tool => {
  const DENSITY = 2;
  const stage = { width: 400, height: 300 };
  const touchAt = n => [
    { id: 0, x: 200 + 170 * Math.sin(n / 23), y: 150 + 80 * Math.sin(n / 61), pressure: 0.6 },
  ];

  function writing() {
    const { controller, overlay, place } = new Presentation(fonts);
    const ink = { tool, color: INK_COLORS.Red, width: 2 };
    let [kept, isDown] = [[], false];
    const show = marks =>
      controller.update({
        layout: { stage, picture: size },
        density: DENSITY,
        marks: (kept = marks),
        ink,
        onMarking: now => (isDown = now),
        onEdit: edit => show([...marks, edit.mark]),
      });
    const recordings = () =>
      Promise.all(
        [overlay.settled, overlay.moving].map(async ({ slot }) => (await slot.holdNewest()).value),
      );
    show([]);
    controller.zoom(1);
    controller.fingers.down(touchAt(0));
    let moves = 0;
    return {
      controller,
      recordings,
      undo: () => show(kept.slice(0, -1)),
      async moveUntil(last) {
        while (moves < last) {
          controller.fingers.move(touchAt(++moves));
          (await overlay.moving.slot.holdNewest()).release();
        }
      },
      /** How many of the screen's pixels differ from what would be saved. */
      async wrongPixels() {
        const { x, y, width } = place.value;
        const onScreen = draw =>
          render({ width: stage.width * DENSITY, height: stage.height * DENSITY }, canvas => {
            canvas.clear(Skia.Color('white'));
            canvas.scale(DENSITY, DENSITY);
            canvas.translate(x, y);
            canvas.scale(width / size.width, width / size.width);
            draw(canvas);
          }).readPixels();
        const layers = await recordings();
        const marks = isDown ? [...kept, overlay.moving.marks.at(-1)] : kept;
        const shown = onScreen(canvas => layers.forEach(layer => canvas.drawPicture(layer)));
        const saved = onScreen(canvas => paintMarks(canvas, marks, { size, fonts }));
        expect(saved.filter(value => value < 200).length).toBeGreaterThan(20_000);
        return shown.filter((value, i) => Math.abs(value - saved[i]) > 24).length;
      },
    };
  }

  test('looks as it will be saved: while it grows, after a zoom, and once it is lifted', async () => {
    const w = writing();
    await w.moveUntil(900);
    expect(await w.wrongPixels()).toBe(0);
    w.controller.zoom(-1);
    expect(await w.wrongPixels()).toBe(0);
    await w.moveUntil(1000);
    expect(await w.wrongPixels()).toBe(0);
    w.controller.finishStroke();
    expect(await w.wrongPixels()).toBe(0);
  });

  test('looks as it will be saved over another, and is all gone after Undo', async () => {
    const w = writing();
    await w.moveUntil(500);
    w.controller.finishStroke();
    w.controller.fingers.down(touchAt(500));
    await w.moveUntil(1000);
    w.controller.finishStroke();
    expect(await w.wrongPixels()).toBe(0);
    w.undo();
    expect(await w.wrongPixels()).toBe(0);
  });

  test('leaves nothing behind in the next, and is not drawn again for it', async () => {
    const w = writing();
    await w.moveUntil(900);
    w.controller.finishStroke();
    w.controller.fingers.down(touchAt(900));
    await w.moveUntil(901);
    const [, moving] = await w.recordings();
    const white = onPaper(canvas => canvas.drawPicture(moving)).count([255, 255, 255]);
    const inked = size.width * size.height - white;
    expect(inked).toBeGreaterThan(0);
    expect(inked).toBeLessThan(1000);
  });

  test('paints one piece at a move, draws few, and paints none again when it is lifted', async () => {
    const w = writing();
    await w.moveUntil(1500);
    const paints = jest.spyOn(kindOf({ tool }), 'paint');
    const canvas = Skia.PictureRecorder().beginRecording();
    const draws = jest.spyOn(Object.getPrototypeOf(canvas), 'drawPicture');
    await w.moveUntil(1501);
    expect(paints).toHaveBeenCalledTimes(1);
    expect(draws.mock.calls.length).toBeLessThan(8);
    w.controller.finishStroke();
    await w.recordings();
    expect(paints).toHaveBeenCalledTimes(2);
    [paints, draws].forEach(spy => spy.mockRestore());
  });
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
