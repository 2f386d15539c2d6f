import { PAPER, Pixels, RED } from '../testing/pixels';
import { colorsIn, expect, isWhite, PAGE_ASPECT, seeCleanPage, test } from './support/desk';

const SHADE = [72, 82, 127];
const isShade = color => color.every((value, i) => Math.abs(value - SHADE[i]) < 8);
const isTrail = ([red, green, blue]) => red > 220 && red - green > 90 && blue - green > 55;
const WHOLE = { x: 0, y: 0, width: 1, height: 1 };
const countOf = (picture, matches) => colorsIn(picture, WHOLE, 200).filter(matches).length;

/** The first line, 0–1 down what is seen, that the shade covers. */
const edgeOf = picture =>
  Array.from({ length: 200 }, (_, i) => i / 200).find(v => isShade(picture.at(0.9, v))) ?? null;

const seeEdgeAt = (teacher, v) =>
  teacher.expectToSee(picture => Math.abs((edgeOf(picture) ?? 9) - v)).toBeLessThan(0.025);

const cover = teacher => teacher.get('switch', 'Cover');

/** Puts a finger down and moves it, and returns what lifts it. */
async function hold(teacher, ...points) {
  const { at } = await teacher.frame();
  const devtools = await teacher.page.context().newCDPSession(teacher.page);
  const send = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (const [i, point] of points.entries()) {
    await send(i === 0 ? 'touchStart' : 'touchMove', [at(point)]);
  }
  return () => send('touchEnd', []);
}

test.use({ hasTouch: true });

test('the pointer leaves a trail that fades, and two fingers still zoom', async ({
  teacher,
  camera,
}) => {
  await teacher.connect(camera);
  await teacher.press('Freeze', 'Annotate');
  await teacher.choose('Pointer');
  const lift = await hold(teacher, [0.2, 0.5], [0.4, 0.5], [0.6, 0.5]);
  await teacher.expectToSee(shown => countOf(shown, isTrail)).toBeGreaterThan(0);
  await lift();
  await teacher.expectToSee(shown => countOf(shown, isTrail)).toBe(0);
  await expect(teacher.get('button', 'Undo')).toBeDisabled();

  await teacher.zoom(2);
  await expect(teacher.get('button', 'Zoom out')).toBeEnabled();
  await teacher.choose('Pen');
  await teacher.touch([[0.2, 0.5]], [[0.4, 0.5]]);
  await teacher.expectToSee(shown => shown.is(RED, 0.3, 0.5)).toBe(true);
});

test('the cover is drawn down, and stays for the pen and without the strip', async ({
  teacher,
  camera,
}) => {
  await teacher.connect(camera);
  await teacher.press('Annotate');
  await cover(teacher).tap();
  await seeEdgeAt(teacher, 0);
  await teacher.touch([[0.5, 0.05]], [[0.5, 0.2]], [[0.5, 0.35]]);
  await seeEdgeAt(teacher, 0.3);
  await teacher.touch([[0.8, 0.6]], [[0.8, 0.7]], [[0.8, 0.9]]);
  await seeEdgeAt(teacher, 0.6);
  await expect(teacher.get('slider', 'Cover handle')).toHaveAttribute('aria-valuenow', '60');
  await expect(teacher.get('button', 'Undo')).toBeDisabled();

  await teacher.touch([[0.1, 0.4]], [[0.3, 0.4]]);
  await teacher.press('Annotate');
  await teacher.expectToSee(shown => shown.is(RED, 0.2, 0.4)).toBe(true);
  await seeEdgeAt(teacher, 0.6);
  await teacher.get('button', 'Remove cover').tap();
  await teacher.expectToSee(edgeOf).toBe(null);
  await teacher.press('Annotate');
  await expect(cover(teacher)).not.toBeChecked();

  await cover(teacher).tap();
  await seeEdgeAt(teacher, 0);
  await teacher.press('Next page');
  await teacher.expectToSee(edgeOf).toBe(null);
});

test('on a cleaned, turned and zoomed page, no shot or capture shows either', async ({
  teacher,
  desk,
}) => {
  await teacher.connect(desk);
  await teacher.get('switch', 'Clean page').click();
  await seeCleanPage(teacher);
  await teacher.press('View', 'Rotate', 'View');
  teacher.aspect = 1 / PAGE_ASPECT;
  await teacher.startTimeLapse(1, 500);
  await teacher.press('Annotate');
  await teacher.choose('Pointer');
  await cover(teacher).tap();
  await teacher.touch([[0.5, 0.1]], [[0.5, 0.4]], [[0.5, 0.7]]);
  await seeEdgeAt(teacher, 0.6);
  await teacher.zoom(2);
  await seeEdgeAt(teacher, 0.7);

  const lift = await hold(teacher, [0.3, 0.3], [0.5, 0.3]);
  await teacher.expectToSee(shown => countOf(shown, isTrail)).toBeGreaterThan(0);
  const records = async isShot =>
    (await teacher.records()).filter(({ albumId }) => Boolean(albumId) === isShot);
  const before = (await records(true)).length;
  // By keyboard, since the finger stays down.
  await teacher.get('button', 'Capture').press('Enter');
  await expect.poll(() => records(false)).toHaveLength(1);
  await expect.poll(async () => (await records(true)).length).toBeGreaterThan(before + 1);
  const saved = [(await records(false))[0], (await records(true))[before + 1]];
  expect(countOf(await teacher.sees(), isTrail)).toBeGreaterThan(0);
  await lift();
  for (const { id } of saved) {
    const photo = new Pixels(await teacher.readPhoto(`${id}.jpg`));
    expect(countOf(photo, isTrail)).toBe(0);
    expect(countOf(photo, isShade)).toBeLessThan(200);
    expect(countOf(photo, isWhite)).toBeGreaterThan(24_000);
  }
});

test('Corners shows nothing that the cover and the ink hide, and the cover is there afterwards', async ({
  teacher,
  camera,
}) => {
  await teacher.connect(camera);
  await teacher.press('Annotate');
  await teacher.choose('8 pt');
  await teacher.drag([0.3, 0.3], [0.6, 0.3]);
  await cover(teacher).tap();
  await teacher.touch([[0.5, 0.1]], [[0.5, 0.4]], [[0.5, 0.7]]);
  await seeEdgeAt(teacher, 0.6);

  await teacher.press('View', 'Corners');
  await expect(cover(teacher)).toBeHidden();
  await teacher
    .expectToSee(shown => [shown.count(RED) > 500, isShade(shown.at(0.5, 0.75))])
    .toEqual([true, true]);
  await teacher.press('Done');
  await expect(cover(teacher)).toBeChecked();
  await seeEdgeAt(teacher, 0.6);
});

test('on a phone the strip has two rows, the inks fold away, and the cover works', async ({
  teacher,
  camera,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await teacher.connect(camera);
  await teacher.press('Annotate');
  const height = async () => (await teacher.get('toolbar', 'Annotation').boundingBox()).height;
  expect(await height()).toBe(104);
  await teacher.press('Ink: Red, 4 pt');
  expect(await height()).toBe(104);
  await teacher.choose('Blue');
  await expect(teacher.get('button', 'Ink: Blue, 4 pt')).toBeVisible();

  await page.setViewportSize({ width: 844, height: 330 });
  await cover(teacher).tap();
  await teacher.touch([[0.5, 0.1]], [[0.5, 0.3]], [[0.5, 0.5]]);
  await seeEdgeAt(teacher, 0.4);
  await teacher.expectToSee(shown => shown.is(PAPER, 0.5, 0.3)).toBe(true);
});
