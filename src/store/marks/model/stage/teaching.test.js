import fc from 'fast-check';
import { fonts } from '../../../../../testing/tablet';
import { render } from '../../../lib/images';
import { blankPicture } from '../../../lib/recording';
import { StageController } from './StageController';
import { Trail } from './Trail';

const STAGE = { width: 800, height: 600 };
const HANDLE = { width: 100, height: 50 };
const PEN = { tool: 'pen', color: '#000', width: 4 };

/** Unless it is given another, the picture is 300 × 600 at 1×, with its corner at (250, 0). */
function stage({ picture = { width: 500, height: 1000 }, ...extra } = {}) {
  const seen = { edits: [], trail: [] };
  const onEdit = edit => seen.edits.push(edit);
  const scene = { layout: { stage: STAGE, picture }, marks: [], fonts, onEdit, ...extra };
  const output = {
    place: (rect, _layout, limit) => Object.assign(seen, { rect, limit }),
    paint() {},
    point: () => ({ move: point => seen.trail.push(point), finish() {}, abandon() {} }),
    shade: { place: place => (seen.shade = place), rest: line => (seen.line = line) },
  };
  const controller = new StageController(scene, output, () => 0);
  controller.update(scene);
  return Object.assign(seen, {
    controller,
    change: change => controller.update({ ...scene, ...change }),
    drag(...points) {
      const touches = points.map(([x, y]) => [{ id: 0, x, y }]);
      controller.fingers.down(touches[0]);
      touches.forEach(touch => controller.fingers.move(touch));
      controller.fingers.up(touches.at(-1));
    },
    doubleTap: point => [point, point].forEach(tap => seen.drag(tap)),
  });
}

test('a double tap fits the width of any tall page about the tapped line, and another undoes it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 50, max: 1100 }), fc.nat(600), (width, y) => {
      const s = stage({ picture: { width, height: 1000 } });
      s.doubleTap([400, y]);
      expect([s.rect.x, s.rect.width]).toEqual([expect.closeTo(0), expect.closeTo(800)]);
      expect((y - s.rect.y) / s.rect.height).toBeCloseTo(y / 600);
      s.doubleTap([400, y]);
      expect(s.rect.height).toBeCloseTo(600);
    }),
  );
});

test('a zoom beyond 4× ends when the page no longer needs it', () => {
  const s = stage({ picture: { width: 100, height: 1000 } });
  s.doubleTap([400, 300]);
  s.change({ layout: { stage: STAGE, picture: { width: 1000, height: 100 } } });
  expect(s.rect.width).toBe(3200);
});

test('the zoom buttons go from 1× to 4× in four steps, and tell of each end', () => {
  const s = stage();
  const seen = [1, 1, 1, 1, 1, -1, -1, -1, -1].map(step => {
    s.controller.zoom(step);
    return `${Math.round(s.rect.width)} ${s.limit ?? ''}`.trim();
  });
  expect(seen.join()).toBe('424,600,849,1200 closest,1200 closest,849,600,424,300 whole');
});

test('the cover stays on its line through zoom and pan, with its handle on the stage', () => {
  const step = fc.oneof(fc.constantFrom(1, -1), fc.tuple(fc.nat(800), fc.nat(600)));
  fc.assert(
    fc.property(fc.array(step), steps => {
      const s = stage({ coverHandle: HANDLE });
      s.drag([400, 10], [400, 460]);
      for (const next of steps) {
        if (!Array.isArray(next)) {
          s.controller.zoom(next);
        } else if (s.shade.edge > 0) {
          s.drag([10, 0], next);
        }
        const y = s.rect.y + 0.75 * s.rect.height;
        expect(s.shade.edge).toBeCloseTo(Math.max(0, Math.min(600, y)));
        expect(s.shade.handle).toBeLessThanOrEqual(550);
      }
      expect(s.line).toBe(0.75);
    }),
  );
});

test('the pen writes above the cover, and moves it from on it', () => {
  const s = stage({ coverHandle: HANDLE, ink: PEN });
  s.drag([300, 200], [300, 500]);
  expect([s.shade.edge, s.edits.length]).toEqual([300, 0]);
  s.drag([300, 200], [400, 200]);
  expect([s.shade.edge, s.edits.length]).toEqual([300, 1]);
});

test('a cover that is drawn right down comes back by its handle, and starts over once off', () => {
  const s = stage({ coverHandle: HANDLE });
  s.drag([400, 10], [400, 900]);
  expect(s.shade).toEqual({ edge: 600, handle: 550 });
  s.drag([400, 570], [400, 270]);
  s.controller.shade.nudge(1);
  expect(s.line).toBeCloseTo(0.54);
  s.change({ coverHandle: undefined });
  s.change({});
  expect([s.line, s.shade.edge]).toEqual([0, 0]);
});

test('the pointer makes no edit, and its points are on the picture', () => {
  const s = stage({ pointing: true });
  s.drag([250, 0], [400, 150]);
  expect([s.edits, s.trail.at(-1)]).toEqual([[], { x: 0.5, y: 0.25 }]);
});

test('a trail fades in two seconds, and then asks for no more frames', async () => {
  const size = { width: 100, height: 100 };
  const frames = [];
  let time = 0;
  const trail = new Trail({ now: () => time, nextFrame: draw => frames.push(draw) });
  const offers = jest.spyOn(trail.slot, 'offer');
  const alphaAt = async ms => {
    time = ms;
    frames.splice(0).forEach(draw => draw());
    await offers.mock.results.at(-1).value;
    const image = render(size, canvas => {
      canvas.clear(new Float32Array(4));
      canvas.drawPicture(trail.slot.shared.value);
    });
    return image.readPixels()[4 * (50 * 100 + 50) + 3];
  };
  trail.fit(size, 100);
  const drag = trail.start({ x: 0.1, y: 0.5 });
  drag.move({ x: 0.9, y: 0.5 });
  drag.finish();
  expect(await alphaAt(500)).toBe(255);
  expect(await alphaAt(1500)).toBeCloseTo(96, -1);
  expect(await alphaAt(2000)).toBe(0);
  expect([frames.length, trail.slot.shared.value === blankPicture()]).toEqual([0, true]);
});
