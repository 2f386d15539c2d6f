import fc from 'fast-check';
import { fonts } from '../../../../../testing/tablet';
import { render } from '../../../lib/images';
import { blankPicture } from '../../../lib/recording';
import { Presentation } from './Presentation';
import { Trail } from './Trail';

const STAGE = { width: 800, height: 600 };
const HANDLE = { width: 100, height: 50 };
const PEN = { tool: 'pen', color: '#000', width: 4 };

/** Unless it is given another, the picture is 300 × 600 at 1×, with its corner at (250, 0). */
function stage({ picture = { width: 500, height: 1000 }, line, ...extra } = {}) {
  const presentation = new Presentation(fonts);
  const { controller, place, cover } = presentation;
  const seen = {
    edits: [],
    line,
    get rect() {
      return place.value;
    },
    get cover() {
      return cover.shared.value;
    },
  };
  const onMove = to => seen.setLine(to);
  const change = changes =>
    controller.update({
      layout: { stage: STAGE, picture },
      marks: [],
      cover: seen.line === undefined ? undefined : { line: seen.line, handle: HANDLE, onMove },
      onEdit: edit => seen.edits.push(edit),
      onZoom: limit => (seen.limit = limit),
      ...extra,
      ...changes,
    });
  change();
  return Object.assign(seen, {
    presentation,
    controller,
    change,
    setLine(to) {
      seen.line = to;
      change();
    },
    touch: (action, y) => controller.fingers[action]([{ id: 0, x: 400, y }]),
    drag(...points) {
      const touches = points.map(([x, y]) => [{ id: 0, x, y }]);
      controller.fingers.down(touches[0]);
      touches.forEach(touch => controller.fingers.move(touch));
      controller.fingers.up(touches.at(-1));
    },
    doubleTap: point => [point, point].forEach(tap => seen.drag(tap)),
  });
}

test('a double tap fits the width of any tall picture about the tapped line, and another undoes it', () => {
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

test('a zoom beyond 4× ends when the picture no longer needs it', () => {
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
      const s = stage({ line: 0 });
      s.drag([400, 10], [400, 460]);
      for (const next of steps) {
        if (!Array.isArray(next)) {
          s.controller.zoom(next);
        } else if (s.cover.edge > 0) {
          s.drag([10, 0], next);
        }
        const y = s.rect.y + 0.75 * s.rect.height;
        expect(s.cover.edge).toBeCloseTo(Math.max(0, Math.min(600, y)));
        expect(s.cover.handle).toBeLessThanOrEqual(550);
      }
      expect(s.line).toBe(0.75);
    }),
  );
});

test('the pen writes above the cover, and moves it from on it', () => {
  const s = stage({ line: 0, ink: PEN });
  s.drag([300, 200], [300, 500]);
  expect([s.cover.edge, s.edits.length]).toEqual([300, 0]);
  s.drag([300, 200], [400, 200]);
  expect([s.cover.edge, s.edits.length]).toEqual([300, 1]);
});

test('a cover that is drawn right down comes back by its handle', () => {
  const s = stage({ line: 0 });
  s.drag([400, 10], [400, 900]);
  expect(s.cover).toEqual({ edge: 600, handle: 550 });
  s.drag([400, 570], [400, 270]);
  s.presentation.cover.nudge(1);
  expect(s.line).toBeCloseTo(0.54);
});

test('the cover goes to the line that it is given, and waits shut while it is off or has no stage', () => {
  const s = stage({ line: 0.5 });
  const edges = [0.25, undefined, 0.75].map(line => {
    s.setLine(line);
    return s.cover.edge;
  });
  s.presentation.leave();
  expect([...edges, s.cover.edge]).toEqual([150, 0, 450, 0]);
});

test.each([
  ['keeps the cover through a render', s => s.change(), 0.75],
  ['loses the cover to a new line', s => s.setLine(0.1), 0.1],
  ['loses the cover to a new picture', s => s.change({ pictureKey: 'next' }), 0.25],
])('a finger %s', (_, meanwhile, line) => {
  const s = stage({ line: 0.25 });
  s.touch('down', 200);
  s.touch('move', 350);
  expect([s.line, s.cover.edge]).toEqual([0.25, 300]);
  meanwhile(s);
  s.touch('up', 500);
  expect([s.line, s.cover.edge]).toEqual([line, 600 * line]);
});

test('the pointer makes no edit, and its points are on the picture', () => {
  const s = stage({ pointing: true });
  const move = jest.fn();
  jest.spyOn(s.presentation.trail, 'start').mockReturnValue({ move, finish() {} });
  s.drag([250, 0], [400, 150]);
  expect([s.edits, move.mock.lastCall]).toEqual([[], [{ x: 0.5, y: 0.25 }]]);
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
