import fc from 'fast-check';
import { fonts } from '../../../../../testing/tablet';
import { AS_SENT, orientedSize, turned, turnPoint } from '../../../lib/orientation';
import { Presentation } from './Presentation';

const picture = { width: 1600, height: 900 };
const LANDSCAPE = { stage: { width: 800, height: 650 }, picture };
const ink = tool => ({ tool, color: '#000', width: 4 });

/** At 1× in landscape, the picture is 800 × 450 with its corner at (0, 100). */
function stage(extra) {
  const presentation = new Presentation(fonts);
  const { controller, place } = presentation;
  const { fingers } = controller;
  const seen = {
    edits: [],
    get rect() {
      return place.value;
    },
  };
  const scene = { layout: LANDSCAPE, marks: [], onEdit: edit => seen.edits.push(edit), ...extra };
  controller.update(scene);
  const finger = ([x, y], id = 0) => ({ id, x, y });
  return Object.assign(seen, {
    presentation,
    fingers,
    change: change => controller.update({ ...scene, ...change }),
    turn: (layout, orientation) => controller.update({ ...scene, layout, orientation }),
    drag(...points) {
      fingers.down([finger(points[0])]);
      points.forEach(point => fingers.move([finger(point)]));
      fingers.up([finger(points.at(-1))]);
    },
    pinch(from, to) {
      fingers.down(from.map(finger));
      fingers.move(to.map(finger));
      fingers.up(to.map(finger));
    },
    zoomTwice: () =>
      seen.pinch(
        [
          [350, 325],
          [450, 325],
        ],
        [
          [300, 325],
          [500, 325],
        ],
      ),
  });
}

const line = {
  id: 'line',
  tool: 'pen',
  size: 0.005,
  points: [
    { x: 0.5, y: 0.1 },
    { x: 0.5, y: 0.9 },
  ],
};
const words = {
  id: 'words',
  tool: 'text',
  color: '#000',
  size: 0.05,
  text: 'Step 1',
  at: { x: 0.1, y: 0.2 },
};

test('a mark is kept in the terms of the picture, at the width it had on the screen', () => {
  const s = stage({ ink: ink('pen') });
  s.drag([200, 325]);
  s.zoomTwice();
  s.drag([200, 325]);
  expect(s.edits.map(({ mark }) => [mark.points, mark.size])).toEqual([
    [[{ x: 0.25, y: 0.5 }], 4 / 800],
    [[{ x: 0.375, y: 0.5 }], 4 / 1600],
  ]);
});

test('the pen writes on every part of the picture that shows, wherever the picture lies', () => {
  const spot = fc.tuple(fc.nat(800), fc.integer({ min: 100, max: 550 }));
  fc.assert(
    fc.property(fc.boolean(), spot, (zoomed, [x, y]) => {
      const s = stage({ ink: ink('pen') });
      if (zoomed) {
        s.zoomTwice();
      }
      s.drag([x, y]);
      const [point] = s.edits[0].mark.points;
      expect(s.rect.x + point.x * s.rect.width).toBeCloseTo(x, 0);
      expect(s.rect.y + point.y * s.rect.height).toBeCloseTo(y, 0);
    }),
  );
});

test('a pen beside the picture, and a tap with the arrow, make nothing', () => {
  const pen = stage({ ink: ink('pen') });
  pen.drag([100, 20], [300, 40]);
  const arrow = stage({ ink: ink('arrow') });
  arrow.drag([100, 300], [102, 301]);
  expect([...pen.edits, ...arrow.edits]).toEqual([]);
});

test('the eraser takes what a fast sweep crosses, in one edit', () => {
  const s = stage({ ink: ink('eraser'), marks: [line, words] });
  s.drag([10, 210], [790, 210]);
  s.drag([10, 500], [380, 500]);
  expect(s.edits.map(edit => edit.ids)).toEqual([['line', 'words'], []]);
});

test("the eraser's reach follows the zoom", () => {
  const s = stage({ ink: ink('eraser'), marks: [line] });
  s.drag([410, 325]);
  s.zoomTwice();
  s.drag([420, 325]);
  expect(s.edits.map(edit => edit.ids)).toEqual([['line'], []]);
});

test('with Text, a tap starts or reopens text and a drag moves it', () => {
  const s = stage({ ink: ink('text'), marks: [words] });
  s.drag([600, 400]);
  s.drag([100, 210]);
  s.drag([100, 210], [180, 255]);
  expect(s.edits).toMatchObject([
    { kind: 'type', mark: { text: '', at: { x: 0.75 } } },
    { kind: 'type', mark: words },
    { kind: 'put', mark: { ...words, at: { x: 0.2, y: 0.3 } } },
  ]);
});

test.each([
  ['it is finished from outside', s => s.presentation.finishStroke()],
  ['its stage goes', s => s.presentation.leave()],
  ['another picture comes', s => s.change({ pictureKey: 'next', onEdit: undefined })],
])('a stroke is kept at once when %s, and the rest of its touch is ignored', (_, end) => {
  const marking = [];
  const s = stage({ ink: ink('pen'), onMarking: now => marking.push(now) });
  s.fingers.down([{ id: 0, x: 200, y: 325 }]);
  s.fingers.move([{ id: 0, x: 400, y: 325 }]);
  end(s);
  const told = () => [marking, s.edits.map(({ mark }) => mark.points.map(({ x }) => x))];
  expect(told()).toEqual([[true, false], [[0.25, 0.5]]]);
  s.fingers.move([{ id: 0, x: 600, y: 325 }]);
  s.fingers.up([{ id: 0, x: 600, y: 325 }]);
  end(s);
  expect(told()).toEqual([[true, false], [[0.25, 0.5]]]);
});

test('with no mark being made, finishing the stroke leaves a pan alone', () => {
  new Presentation(fonts).finishStroke();
  const s = stage();
  s.zoomTwice();
  s.fingers.down([{ id: 0, x: 200, y: 325 }]);
  s.presentation.finishStroke();
  s.fingers.move([{ id: 0, x: 300, y: 325 }]);
  expect([s.rect.x, s.edits]).toEqual([-300, []]);
});

test('the zoom outlasts the stage, but not the picture', () => {
  const s = stage();
  s.zoomTwice();
  s.presentation.leave();
  s.change({});
  expect(s.rect.width).toBe(1600);
  s.change({ pictureKey: 'next' });
  expect(s.rect.width).toBe(800);
});

test('the same part of the picture stays in the middle when the tablet turns', () => {
  const s = stage();
  s.zoomTwice();
  s.drag([400, 325], [600, 325]);
  s.turn({ stage: { width: 600, height: 900 }, picture });
  expect(s.rect.width).toBe(1200);
  expect((300 - s.rect.x) / s.rect.width).toBeCloseTo(0.375);
});

test('a swipe turns to the next picture only when the whole picture is shown', () => {
  const swipes = [];
  const s = stage({ onSwipe: step => swipes.push(step) });
  s.drag([500, 300], [300, 300]);
  s.drag([300, 300], [500, 300]);
  s.drag([300, 300], [330, 300]);
  s.zoomTwice();
  s.drag([500, 300], [300, 300]);
  expect(swipes).toEqual([1, -1]);
});

test('the same part of the picture stays in the middle through Rotate and Mirror', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('rotate', 'mirror')), turns => {
      const square = { width: 500, height: 500 };
      const s = stage({ layout: { stage: square, picture }, orientation: AS_SENT });
      s.pinch(
        [
          [240, 250],
          [260, 250],
        ],
        [
          [210, 250],
          [290, 250],
        ],
      );
      s.drag([100, 100], [400, 250]);
      const middle = () => ({
        x: (250 - s.rect.x) / s.rect.width,
        y: (250 - s.rect.y) / s.rect.height,
      });
      const { x, y } = turns.reduce(turnPoint, middle());
      turns.reduce((before, turn) => {
        const orientation = turned(before, turn);
        s.turn({ stage: square, picture: orientedSize(picture, orientation) }, orientation);
        return orientation;
      }, AS_SENT);
      expect(middle()).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
    }),
  );
});

test('a swipe still turns to the next picture after a pinch too slight to see', () => {
  const swipes = [];
  const s = stage({ onSwipe: step => swipes.push(step) });
  s.pinch(
    [
      [300, 325],
      [500, 325],
    ],
    [
      [300, 325],
      [503, 325],
    ],
  );
  s.drag([500, 300], [300, 300]);
  expect(swipes).toEqual([1]);
});

test('a double tap zooms in, and another zooms out', () => {
  const s = stage();
  const widths = [1, 2, 3, 4].map(() => {
    s.drag([400, 325]);
    return s.rect.width;
  });
  expect(widths).toEqual([800, 1600, 1600, 800]);
});

test('whatever fingers do, zoom stays 1–4× and the picture stays in view', () => {
  const touch = fc.record({ id: fc.nat(2), x: fc.nat(800), y: fc.nat(650), lift: fc.boolean() });
  fc.assert(
    fc.property(fc.array(touch, { size: 'medium' }), touches => {
      const s = stage({ ink: ink('pen') });
      const down = new Set();
      for (const { lift, ...finger } of touches) {
        const action = !down.has(finger.id) ? 'down' : lift ? 'up' : 'move';
        down[action === 'up' ? 'delete' : 'add'](finger.id);
        s.fingers[action]([finger]);
        expect(s.rect.width).toBeGreaterThanOrEqual(800);
        expect(s.rect.width).toBeLessThanOrEqual(3200);
        expect(s.rect.x).toBeLessThanOrEqual(0);
        expect(s.rect.x + s.rect.width).toBeGreaterThan(799.999);
      }
    }),
  );
});
