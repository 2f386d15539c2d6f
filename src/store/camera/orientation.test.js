import fc from 'fast-check';
import { mjpegPart } from '../../../preview/mjpegServer';
import { BLUE, GREEN, jpegOf, PAPER, RED } from '../../../testing/pixels';
import { fonts, launch, pixelsOf, wirelessCamera } from '../../../testing/tablet';
import { eventually } from '../../../testing/time';
import { edited, undone } from '../board/boardSlice';
import { copyTarget, openPhoto } from '../board/open';
import { saveBoard } from '../board/save';
import { selectMarks } from '../board/selectors';
import { AS_SENT, turned, turnPoint } from '../lib/orientation';
import { kindOf } from '../marks/model/kinds';
import { INK_COLORS } from '../marks/model/mark';
import { textBox } from '../marks/model/textLayout';
import { lookChange } from '../paper/model/look';
import { capture } from '../teaching/capture';
import { cameraLeft } from './connectionSlice';
import { pictureTurned, selectOrientation } from './orientationSlice';

const SPOT = { x: 0.2, y: 0.25 };
const PAGE = jpegOf(320, 180, (x, y) =>
  Math.hypot((x - SPOT.x) * 16, (y - SPOT.y) * 9) < 1.6 ? BLUE : PAPER,
);

const dot = { id: 'dot', tool: 'pen', color: INK_COLORS.Red, size: 0.05, points: [SPOT] };
const word = {
  id: 'word',
  tool: 'text',
  color: INK_COLORS.Green,
  size: 0.1,
  text: 'L_',
  at: { x: 0.55, y: 0.5 },
};
const turns = fc.array(fc.constantFrom('rotate', 'mirror'), { maxLength: 7 });

async function live() {
  const [app, camera] = await Promise.all([launch(), wirelessCamera()]);
  await app.connect(camera.target);
  camera.sockets.forEach(socket => socket.write(mjpegPart(PAGE)));
  await eventually(() =>
    expect(pixelsOf(app.frames.shared.value).is(BLUE, SPOT.x, SPOT.y)).toBe(true),
  );
  return Object.assign(app, {
    camera,
    put: mark => app.dispatch(edited({ board: 'live', edit: { kind: 'put', mark } })),
    captured: async () => app.read((await app.dispatch(capture())).fileUri),
    turn(turn) {
      app.dispatch(pictureTurned({ cameraId: app.connection().camera.id, turn }));
    },
  });
}

test('Rotate is a quarter turn clockwise, and Mirror flips what is shown left to right', async () => {
  const app = await live();
  app.turn('rotate');
  const rotated = await app.captured();
  expect([rotated.width, rotated.height, rotated.is(BLUE, 0.75, 0.2)]).toEqual([180, 320, true]);
  app.turn('mirror');
  expect((await app.captured()).is(BLUE, 0.25, 0.2)).toBe(true);
});

test('after any turns, a mark is still on what it marked, at its size', async () => {
  const app = await live();
  app.put(dot);
  const area = (await app.captured()).count(RED);
  let spot = SPOT;
  await fc.assert(
    fc.asyncProperty(turns, async some => {
      some.forEach(app.turn);
      spot = some.reduce(turnPoint, spot);
      const picture = await app.captured();
      const beside = spot.x + 20 / picture.width;
      expect([picture.is(RED, spot.x, spot.y), picture.is(BLUE, beside, spot.y)]).toEqual([
        true,
        true,
      ]);
      expect(picture.count(RED) / area).toBeCloseTo(1, 0.4);
    }),
    { numRuns: 15 },
  );
});

test('text keeps its middle, and still reads the right way', async () => {
  const app = await live();
  app.put(word);
  const before = await app.captured();
  app.turn('mirror');
  const after = await app.captured();
  const [{ at }] = selectMarks(app.getState(), 'live');
  const stem = (picture, { x, y }) => picture.count(GREEN, [x, y, x + 0.035, y + 0.15]);
  expect(at.x).toBeCloseTo(0.34, 1);
  expect(stem(before, word.at)).toBeGreaterThan(60);
  expect(stem(after, at) / stem(before, word.at)).toBeCloseTo(1, 0);
});

test('text comes back to its place whenever the picture does, even from an edge', () => {
  const unit = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(turns, unit, unit, (some, x, y) => {
      let [mark, orientation] = [{ ...word, at: { x, y } }, AS_SENT];
      const turn = how => {
        const [from, to] = [orientation, turned(orientation, how)].map(way => ({
          corners: null,
          orientation: way,
        }));
        mark = kindOf(mark).transform(
          mark,
          lookChange({ width: 1920, height: 1080 }, from, to),
          fonts,
        );
        orientation = turned(orientation, how);
      };
      some.forEach(turn);
      while (orientation.mirrored || orientation.turns !== 0) {
        turn(orientation.mirrored ? 'mirror' : 'rotate');
      }
      expect(mark).toMatchObject({
        size: expect.closeTo(word.size),
        at: { x: expect.closeTo(x), y: expect.closeTo(y) },
      });
    }),
    { numRuns: 40 },
  );
});

test('a turn is no undo step, and what Undo brings back is turned too', async () => {
  const app = await live();
  app.put(dot);
  app.dispatch(edited({ board: 'live', edit: { kind: 'erase', ids: ['dot'] } }));
  app.turn('rotate');
  app.dispatch(undone({ board: 'live' }));
  expect((await app.captured()).is(RED, 0.75, 0.2)).toBe(true);
});

test('it is remembered for each camera, and not applied to a copy of a photo', async () => {
  const app = await live();
  const photo = await app.dispatch(capture());
  app.turn('rotate');
  await app.dispatch(openPhoto('gallery', photo.id, false, new AbortController().signal));
  const copy = await app.dispatch(saveBoard('gallery', app.dispatch(copyTarget(photo))));
  expect(copy).toMatchObject({ width: 320 });
  app.dispatch(cameraLeft());

  const next = await launch(app);
  await next.connect((await wirelessCamera()).target);
  expect(selectOrientation(next.getState())).toEqual(AS_SENT);
  await next.connect(app.camera.target);
  expect(selectOrientation(next.getState())).toEqual({ mirrored: false, turns: 1 });
});

test.each([
  ['before', ['put', 'turn']],
  ['after', ['turn', 'put']],
])('a long, large text written %s Rotate is all in the photo', async (_when, steps) => {
  const app = await live();
  const text = `${'Wide words make many lines '.repeat(7)}___________`;
  const mark = { ...word, size: 0.17, text, at: { x: 0.1, y: 0.4 } };
  steps.forEach(step => (step === 'put' ? app.put(mark) : app.turn('rotate')));
  const picture = await app.captured();
  const [shown] = selectMarks(app.getState(), 'live');
  const box = textBox(shown, picture, fonts);
  expect(box.y + box.height).toBeLessThanOrEqual(picture.height);
  expect(box.height).toBeGreaterThan(picture.height / 2);
  expect(picture.count(GREEN)).toBeGreaterThan(1000);
});
