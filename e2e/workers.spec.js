import { serveMjpeg } from '../preview/mjpegServer';
import { BLUE, GREEN, jpegOf, numberedJpeg, PAPER } from '../testing/pixels';
import { test as base, expect } from './support/fixtures';

const test = base.extend({
  /** Sends its `jpeg` again and again. */
  camera: async ({ browserName: _ }, provide) => {
    const camera = { jpeg: numberedJpeg(1) };
    await provide(Object.assign(camera, await serveMjpeg({ frame: () => camera.jpeg, fps: 4 })));
    await camera.close();
  },
});

const GREY = [128, 128, 128];

/** An EXIF segment whose one tag says to turn the picture clockwise. */
const TURNED = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

test.beforeEach(({ teacher, camera }) => teacher.connect(camera));

test('a grey picture is shown, and one that is cut short is not', async ({ teacher, camera }) => {
  camera.jpeg = jpegOf(640, 360, () => GREY);
  await teacher.expectToSee(picture => picture.is(GREY, 0.5, 0.1)).toBe(true);

  const whole = jpegOf(640, 360, () => BLUE);
  camera.jpeg = Uint8Array.from([...whole.subarray(0, whole.length / 2), 0xff, 0xd9]);
  await expect(teacher.get('status', 'Reconnecting')).toBeVisible();
  expect((await teacher.sees()).count(BLUE, [0, 0, 0.1, 0.3])).toBe(0);
});

test('a frame is turned as its EXIF says', async ({ teacher, camera }) => {
  const jpeg = jpegOf(640, 360, (x, y) => (x < 0.2 && y < 0.2 ? BLUE : PAPER));
  camera.jpeg = Buffer.concat([jpeg.subarray(0, 2), TURNED, jpeg.subarray(2)]);
  teacher.aspect = 9 / 16;
  await teacher.expectToSee(picture => picture.is(BLUE, 0.9, 0.1)).toBe(true);
  const photo = await teacher.capture();
  expect([photo.width, photo.height, photo.is(BLUE, 0.9, 0.1)]).toEqual([360, 640, true]);
});

test('text in every script is saved as it is shown', async ({ teacher, page }) => {
  const words = ['שלום', '数学课堂', 'नमस्ते', '🍎🐝🎈'];
  const topOf = line => 0.15 + 0.2 * line;
  await teacher.press('Annotate');
  await teacher.choose('Text', 'Green');
  for (const [line, word] of words.entries()) {
    await teacher.drag([0.2, topOf(line) + 0.07]);
    await teacher.get('textbox', 'Text').fill(word);
    await page.keyboard.press('Enter');
    await expect(teacher.get('textbox', 'Text')).toBeHidden();
  }
  const inks = picture =>
    words.map(
      (_, line) =>
        picture.count(GREEN, [0, topOf(line), 1, topOf(line + 1)]) / picture.width / picture.height,
    );
  const saved = inks(await teacher.capture());
  inks(await teacher.sees()).forEach((shown, line) => {
    expect(saved[line] / shown).toBeGreaterThan(0.6);
    expect(saved[line] / shown).toBeLessThan(1.3);
  });
});

test('an encoder that fails says so, and the next Capture has a new one', async ({
  teacher,
  page,
}) => {
  await teacher.capture();
  const encoder = page.workers().find(worker => worker.url().includes('encoder'));
  await encoder.evaluate(() => {
    globalThis.CanvasKit.MakeImage = () => {
      throw new WebAssembly.RuntimeError('memory access out of bounds');
    };
  });
  await teacher.press('Capture');
  await expect(page.getByRole('alert')).toContainText('The encoder stopped');
  expect((await teacher.capture()).number).toBe(1);
});
