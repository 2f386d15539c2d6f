import { BLUE, GREEN, jpegOf, PAPER, Pixels, RED } from '../../../../testing/pixels';
import { newDevice } from '../../../../testing/tablet';
import { imageFromJpeg } from '../../lib/images';
import { AS_SENT } from '../../lib/orientation';
import { INK_COLORS } from '../../marks/model/mark';

const page = imageFromJpeg(jpegOf(1280, 720));
const save = (picture, finish) =>
  newDevice().flatten(picture, {
    marks: [],
    look: { corners: null, orientation: AS_SENT },
    quality: 90,
    ...finish,
  });
const flat = async (...marks) => new Pixels((await save(page, { marks })).jpeg);
const points = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const text = (words, x, y) => ({
  tool: 'text',
  color: INK_COLORS.Green,
  size: 0.04,
  text: words,
  at: { x, y },
});

test('a stroke, a dot and an arrow are drawn where they were made, at their width', async () => {
  const picture = await flat(
    { tool: 'pen', color: INK_COLORS.Red, size: 0.01, points: points([0.1, 0.2], [0.4, 0.2]) },
    { tool: 'pen', color: INK_COLORS.Red, size: 0.01, points: points([0.8, 0.2]) },
    { tool: 'arrow', color: INK_COLORS.Blue, size: 0.01, points: points([0.1, 0.7], [0.6, 0.7]) },
  );
  expect(picture.count(RED, [0.25, 0, 0.25 + 1 / 1280, 1])).toBeCloseTo(12.8, -0.5);
  expect(picture.is(RED, 0.8, 0.2)).toBe(true);
  expect(picture.count(BLUE, [0.5, 0.6, 0.6, 0.68])).toBeGreaterThan(100);
  expect(picture.count(BLUE, [0.05, 0.6, 0.3, 0.68])).toBe(0);
  expect(picture.is(PAPER, 0.9, 0.9)).toBe(true);
});

test('text at the edge is moved onto the picture whole', async () => {
  const inMiddle = (await flat(text('Step 1', 0.3, 0.3))).count(GREEN);
  expect(inMiddle).toBeGreaterThan(1000);
  expect((await flat(text('Step 1', 1, 1))).count(GREEN) / inMiddle).toBeCloseTo(1, 0.7);
});

test('long text wraps', async () => {
  expect(
    (await flat(text('word '.repeat(40), 0, 0))).count(GREEN, [0, 0.25, 1, 1]),
  ).toBeGreaterThan(1000);
});

test('right-to-left text stands where it was put', async () => {
  const picture = await flat(text('שלום', 0.1, 0.1));
  expect(picture.count(GREEN, [0.09, 0.1, 0.3, 0.25])).toBeGreaterThan(500);
  expect(picture.count(GREEN, [0.3, 0, 1, 1])).toBe(0);
});

test.each([
  [1280, 720, 320, 180],
  [600, 800, 240, 320],
  [200, 100, 200, 100],
])('a %i × %i picture has a %i × %i thumbnail', async (width, height, thumbWidth, thumbHeight) => {
  const result = await save(imageFromJpeg(jpegOf(width, height, () => BLUE)));
  const thumbnail = new Pixels(result.thumbnail);
  expect(new Pixels(result.jpeg)).toMatchObject({ width, height });
  expect([thumbnail.width, thumbnail.height]).toEqual([thumbWidth, thumbHeight]);
  expect(thumbnail.is(BLUE, 0.99, 0.99)).toBe(true);
});

test('fine print averages out in a thumbnail rather than vanishing', async () => {
  const ruled = jpegOf(1280, 720, (_x, y) => (Math.round(y * 720) % 4 === 0 ? [0, 0, 0] : PAPER));
  const [grey] = new Pixels((await save(imageFromJpeg(ruled))).thumbnail).at(0.5, 0.5);
  expect(Math.abs(grey - 0.75 * PAPER[0])).toBeLessThan(15);
});

test('a kept frame is as the camera sent it: unturned, and without the marks', async () => {
  const look = { corners: null, orientation: { mirrored: false, turns: 1 } };
  const marks = [text('Step 1', 0.3, 0.3)];
  const { jpeg, original } = await save(page, { marks, look, keepFrame: true });
  expect(new Pixels(jpeg).count(GREEN)).toBeGreaterThan(200);
  expect(new Pixels(original)).toMatchObject({ width: 1280, height: 720 });
  expect(new Pixels(original).count(GREEN)).toBe(0);
  expect(new Pixels(original).is(PAPER, 0.5, 0.5)).toBe(true);
  expect((await save(page)).original).toBeUndefined();
});
