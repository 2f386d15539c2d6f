import { Pixels, RED } from '../testing/pixels';
import { expect, test } from './support/fixtures';

const shotsIn = page => page.getByRole('button', { name: /^Time lapse .* #\d{4}$/ });

const numbersOf = async teacher =>
  Promise.all(
    (await teacher.records())
      .filter(record => record.albumId)
      .map(async ({ id }) => new Pixels(await teacher.readPhoto(`${id}.jpg`)).number),
  );

/** From now on, notes each new number that the canvas shows. */
const watchCanvas = page =>
  page.evaluate(() => {
    window.seen = [];
    let shown;
    const small = new OffscreenCanvas(8, 50).getContext('2d', { willReadFrequently: true });
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (kind, options) {
      return getContext.call(this, kind, { ...options, preserveDrawingBuffer: true });
    };
    (function look() {
      const canvas = document.querySelector('canvas');
      if (canvas?.width > 0) {
        const top = (canvas.height - Math.min(canvas.height, (canvas.width * 9) / 16)) / 2;
        small.clearRect(0, 0, 8, 50);
        small.drawImage(canvas, 0, top + 10, canvas.width, 8, 0, 0, 8, 1);
        const { data } = small.getImageData(0, 0, 8, 1);
        const bits = Array.from({ length: 8 }, (_, bit) => (data[4 * bit] < 128 ? 2 ** bit : 0));
        const number = bits.reduce((sum, value) => sum + value);
        if (data[3] > 0 && number !== shown) {
          shown = number;
          window.seen.push(number);
        }
      }
      requestAnimationFrame(look);
    })();
  });

/**
 * Waits for a playback to end on its last shot, and checks that what was seen of it was in order.
 * A slow browser may never draw some of the frames. The next call starts from what is seen next.
 */
async function expectPlayedInOrder(page, numbers) {
  await expect.poll(() => page.evaluate(() => window.seen.at(-1))).toBe(numbers.at(-1));
  const seen = await page.evaluate(() => window.seen.splice(0));
  expect(seen).toEqual(numbers.filter(number => seen.includes(number)));
}

test.beforeEach(({ teacher, camera }) => teacher.connect(camera));

test('a time lapse takes five shots 2 s apart, which are numbered and played back in order', async ({
  teacher,
  page,
}) => {
  await teacher.startTimeLapse(2, 5);
  await expect(teacher.timeLapse).toContainText(/next shot in [12] s/);
  await expect(teacher.timeLapse).toContainText('Time lapse completed');
  await expect(teacher.timeLapse).toContainText('5 of 5 shots taken, 0 skipped');
  const numbers = await numbersOf(teacher);
  // The camera sends 8 frames a second.
  numbers
    .slice(1)
    .forEach((number, i) =>
      expect(Math.abs(((number - numbers[i] + 256) % 256) - 16)).toBeLessThan(12),
    );

  await teacher.press('Open');
  await expect(shotsIn(page)).toHaveText([1, 2, 3, 4, 5].map(n => new RegExp(`#000${n}`)));
  await watchCanvas(page);
  await teacher.press('Play');
  await expect(teacher.get('radio', '5 fps')).toBeChecked();
  await expectPlayedInOrder(page, numbers);
  await expect(page.getByText('5 of 5', { exact: true })).toBeVisible();

  await teacher.choose('1 fps');
  await teacher.press('Play');
  await expect(page.getByText(/^[2-4] of 5$/)).toBeVisible();
  await teacher.press('Pause');
  const paused = (await teacher.sees()).number;
  await page.waitForTimeout(1500);
  expect((await teacher.sees()).number).toBe(paused);
  await teacher.choose('10 fps');
  await teacher.press('Play');
  await expectPlayedInOrder(page, numbers);
});

test('a camera that is switched off interrupts the album, which keeps its shots', async ({
  teacher,
  camera,
  page,
}) => {
  await teacher.startTimeLapse(1, 999);
  await expect(teacher.timeLapse).toContainText(/[3-9] of 999 shots taken/);
  await camera.close();
  await expect(teacher.timeLapse).toContainText(
    'interrupted: the camera stopped sending pictures',
    { timeout: 30_000 },
  );
  await expect(page.getByRole('alert')).toContainText('Camera lost');
  const { length } = await numbersOf(teacher);

  await page.reload();
  await teacher.press('Open Gallery');
  await teacher.get('tab', 'Time lapses').click();
  await page.getByRole('button', { name: `Interrupted, ${length} shots` }).click();
  await expect(teacher.timeLapse).toContainText('the camera stopped sending pictures');
  await expect(shotsIn(page)).toHaveCount(length);
});

test('the lesson goes on meanwhile; a running album is deleted and its photos kept', async ({
  teacher,
  page,
}) => {
  await teacher.startTimeLapse(1, 999);
  await teacher.press('Freeze', 'Annotate');
  await teacher.drag([0.2, 0.5], [0.8, 0.5]);
  const { number: frozen } = await teacher.sees();
  await teacher.press('Capture', 'Gallery');
  await teacher.photos.click();
  await teacher
    .expectToSee(picture => [picture.number, picture.count(RED) > 500])
    .toEqual([frozen, true]);
  await teacher.press('Gallery');

  await teacher.get('tab', 'Time lapses').click();
  await page.getByRole('button', { name: /Running/ }).click();
  await expect(shotsIn(page).nth(5)).toBeVisible();
  await teacher.press('Delete');
  await teacher.confirm('Keep photos');
  await expect(page.getByText('No time lapses yet')).toBeVisible();

  const numbers = await numbersOf(teacher);
  expect(new Set(numbers).size).toBe(numbers.length);
  await teacher.get('tab', 'All').click();
  await shotsIn(page).first().click();
  await teacher
    .expectToSee(picture => [picture.number, picture.count(RED)])
    .toEqual([numbers.at(-1), 0]);
  await expect(teacher.get('button', 'Play')).toBeHidden();
});

test('a reload interrupts it; its album is deleted with its photos', async ({ teacher, page }) => {
  await teacher.startTimeLapse(3600, 2);
  await expect(teacher.timeLapse).toContainText('1 of 2 shots taken');
  await expect(teacher.timeLapse).toContainText('next shot in 59 min');
  await teacher.press('Cameras');
  await expect(page.getByRole('dialog')).toContainText('stop the time lapse');
  await page.reload();
  await teacher.press('Open Gallery');
  await teacher.get('tab', 'Time lapses').click();
  await page.getByRole('button', { name: 'Interrupted, 1 shot' }).click();
  await expect(teacher.timeLapse).toContainText('DocCam was closed');
  await teacher.press('Delete');
  await teacher.confirm('Delete photos');
  await expect(page.getByText('No time lapses yet')).toBeVisible();
  expect([await teacher.stored('photos'), await teacher.stored('thumbnails')]).toEqual([[], []]);
});

test('in an album, a copy, a deleted shot and a failed delete each leave it telling the truth', async ({
  teacher,
  page,
}) => {
  await teacher.startTimeLapse(1, 3);
  await teacher.press('Open');
  await shotsIn(page).nth(1).click();
  await teacher.press('Annotate');
  await teacher.drag([0.2, 0.5], [0.8, 0.5]);
  await teacher.press('Save copy');
  await expect(teacher.get('status', 'Copy is in All')).toBeVisible();
  await expect(page.getByText('2 of 3', { exact: true })).toBeVisible();
  expect((await teacher.records()).at(-1).title).toMatch(/#0002 \(copy\)$/);

  await teacher.press('Delete');
  await teacher.confirm('Delete');
  await teacher.press('Album');
  await expect(teacher.timeLapse).toContainText('3 of 3 shots taken, 0 skipped, 1 deleted');

  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('Disk error');
    };
  });
  await teacher.press('Delete');
  await teacher.confirm('Delete photos');
  await expect(page.getByRole('alert')).toContainText('Delete did not finish');
  await teacher.press('OK');
  await expect(shotsIn(page)).toHaveCount(2);
});

test('Settings give the sheet its defaults, and a value out of range says the range', async ({
  teacher,
  page,
}) => {
  await teacher.capture();
  await teacher.press('Settings');
  await expect(page.getByText(/^\d+ KB in 1 photo\./)).toBeVisible();
  await teacher.get('textbox', 'JPEG quality').selectText();
  await page.keyboard.type('700', { delay: 50 });
  await expect(page.getByRole('alert')).toHaveText(
    'Enter a whole number from 60 to 100. It is still 90.',
  );
  await teacher.fill({ 'Default interval': ' ٣٠ ' });
  await teacher.choose('Duration');
  await teacher.press('Back', 'Time Lapse');
  await expect(teacher.get('textbox', 'Interval')).toHaveValue('30');

  await teacher.fill({ Interval: '3601', Duration: '481' });
  await teacher.press('Start');
  await expect(page.getByRole('alert')).toHaveText([/from 1 to 3600/, /from 1 to 480/]);
  await teacher.fill({ Interval: '30', Duration: '1' });
  await teacher.press('Start');
  await expect(teacher.timeLapse).toContainText('1 of 3 shots taken');

  await teacher.press('Time Lapse');
  await expect(teacher.get('button', 'Start')).toBeHidden();
  await teacher.confirm('Stop');
  await teacher.confirm('Close');
  await expect(teacher.timeLapse).toContainText('Time lapse stopped');
});
