import { readFileSync } from 'node:fs';
import { Pixels, RED } from '../testing/pixels';
import { expect, test } from './support/fixtures';

const EMPTY = 'No images yet. Capture from Live View.';
const number = picture => picture.number;

test('a fresh gallery is empty and says so', async ({ teacher, page }) => {
  await teacher.press('Open Gallery');
  await expect(page.getByText(EMPTY)).toBeVisible();
  await expect(teacher.photos).toHaveCount(0);
});

test.describe('with photos of frames 1, 2 and 3', () => {
  test.beforeEach(async ({ teacher, camera }) => {
    await teacher.connect(camera);
    for (const n of [1, 2, 3]) {
      camera.hold = n;
      await teacher.expectToSee(number).toBe(n);
      await teacher.capture();
    }
    await teacher.press('Gallery');
    await expect(teacher.photos).toHaveCount(3);
  });

  test('deleting two leaves one, and their files are gone', async ({ teacher, page }) => {
    const [, kept] = await teacher.stored('photos');
    await teacher.press('Select');
    await page.getByRole('checkbox').nth(0).check();
    await page.getByRole('checkbox').nth(2).check();
    await teacher.press('Delete');
    await teacher.confirm('Cancel');
    expect(await teacher.stored('photos')).toHaveLength(3);

    await teacher.press('Delete');
    await teacher.confirm('Delete');
    await expect(teacher.photos).toHaveCount(1);
    await expect.poll(() => teacher.records()).toHaveLength(1);
    expect([await teacher.stored('photos'), await teacher.stored('thumbnails')]).toEqual([
      [kept],
      [kept],
    ]);
    expect((await teacher.newestPhoto()).number).toBe(2);
  });

  test('Share opens the share sheet with the JPEG', async ({ teacher, page }) => {
    await page.evaluate(() => {
      navigator.canShare = () => true;
      navigator.share = async ({ files: [file] }) => {
        const bytes = [...new Uint8Array(await file.arrayBuffer())];
        window.shared = { name: file.name, type: file.type, bytes };
      };
    });
    await teacher.press('Select');
    await page.getByRole('checkbox').first().check();
    await teacher.press('Share');
    const shared = await (await page.waitForFunction(() => window.shared)).jsonValue();
    expect(shared.name).toMatch(/^IMG \d{4}-\d\d-\d\d \d\d\.\d\d\.\d\d\.jpg$/);
    expect([shared.type, new Pixels(Buffer.from(shared.bytes)).number]).toEqual(['image/jpeg', 3]);
  });

  test('a renamed photo keeps its title, and downloads under it where there is no share sheet', async ({
    teacher,
    page,
  }) => {
    await teacher.photos.last().click();
    await teacher.press('Rename');
    await teacher.get('textbox', 'Title').fill('x'.repeat(61));
    await teacher.confirm('Save');
    await expect(page.getByRole('alert')).toContainText('at most 60');
    await teacher.get('textbox', 'Title').fill('  Lab 1/2: results ');
    await page.keyboard.press('Enter');
    await expect(teacher.get('heading', 'Lab 1/2: results')).toBeVisible();

    await page.reload();
    await page.evaluate(() => (navigator.canShare = undefined));
    await teacher.press('Open Gallery', 'Lab 1/2: results');
    const [download] = await Promise.all([page.waitForEvent('download'), teacher.press('Share')]);
    expect(download.suggestedFilename()).toBe('Lab 1_2. results.jpg');
    expect(new Pixels(readFileSync(await download.path())).number).toBe(1);
  });

  test('the viewer swipes newest first, and pans instead when zoomed', async ({
    teacher,
    page,
  }) => {
    await teacher.photos.first().click();
    await teacher.expectToSee(number).toBe(3);
    await teacher.drag([0.7, 0.5], [0.3, 0.5]);
    await teacher.expectToSee(number).toBe(2);

    await teacher.zoom(2);
    await teacher.expectToSee(number).toBe(0);
    await teacher.drag([0.7, 0.5], [0.3, 0.5]);
    await expect(page.getByText('2 of 3')).toBeVisible();
    await teacher.press('Next');
    await teacher.expectToSee(number).toBe(1);
    await teacher.drag([0.3, 0.5], [0.7, 0.5]);
    await teacher.expectToSee(number).toBe(2);
  });

  test('deleting in the viewer moves on, and after the last photo goes to Gallery', async ({
    teacher,
    page,
  }) => {
    await teacher.photos.nth(1).click();
    for (const n of [2, 1, 3]) {
      await teacher.expectToSee(number).toBe(n);
      await teacher.press('Delete');
      await teacher.confirm('Delete');
    }
    await expect(page.getByText(EMPTY)).toBeVisible();
  });

  test('a stroke that is drawn while a copy is being saved stays, to be saved too', async ({
    teacher,
    page,
  }) => {
    await teacher.photos.last().click();
    await teacher.press('Annotate');
    await teacher.drag([0.2, 0.3], [0.6, 0.3]);
    await teacher.failWrites('wait');
    await teacher.press('Save copy');
    await teacher.drag([0.2, 0.6], [0.6, 0.6]);
    await page.evaluate(() => window.letWrite());
    await expect(teacher.get('status', 'Saved')).toBeVisible();
    await teacher.press('Save copy');
    await expect(page.getByText('1 of 5')).toBeVisible();
    const copy = await teacher.newestPhoto();
    expect([copy.is(RED, 0.4, 0.3), copy.is(RED, 0.4, 0.6)]).toEqual([true, true]);
  });

  test('Annotate saves a copy, leaves the original, and asks before discarding', async ({
    teacher,
    page,
  }) => {
    const [name] = await teacher.stored('photos');
    const original = await teacher.readPhoto(name);
    await teacher.photos.last().click();
    await teacher.press('Annotate');
    await teacher.drag([0.2, 0.3], [0.6, 0.3]);
    await teacher.press('Back');
    await teacher.confirm('Discard');

    await teacher.press('Annotate');
    await teacher.drag([0.2, 0.6], [0.6, 0.6]);
    await teacher.press('Back');
    await teacher.confirm('Cancel');
    await teacher.press('Save copy');
    await expect(page.getByText('1 of 4')).toBeVisible();
    await teacher.expectToSee(picture => picture.is(RED, 0.4, 0.6)).toBe(true);

    const copy = await teacher.newestPhoto();
    expect([copy.number, copy.is(RED, 0.4, 0.3), copy.is(RED, 0.4, 0.6)]).toEqual([1, false, true]);
    expect((await teacher.records()).map(photo => photo.annotated)).toEqual([
      false,
      false,
      false,
      true,
    ]);
    expect((await teacher.readPhoto(name)).equals(original)).toBe(true);
  });
});
