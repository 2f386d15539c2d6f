import { BLUE, PAPER, RED } from '../testing/pixels';
import { expectToFit } from './support/fits';
import { expect, test } from './support/fixtures';

const hasLine = picture => picture.count(BLUE, [0.4, 0.73, 0.6, 0.77]) > 100;

async function select(teacher, ...indices) {
  for (const index of indices) {
    await teacher.page.getByRole('checkbox', { name: /^IMG / }).nth(index).click();
  }
}

/** Two photos: a plain one, and a later one with a blue line across its middle. */
test.beforeEach(async ({ teacher, camera }) => {
  await teacher.connect(camera);
  await teacher.capture();
  await teacher.press('Annotate');
  await teacher.choose('Blue', '8 pt');
  await teacher.drag([0.2, 0.5], [0.8, 0.5]);
  await teacher.capture();
  await teacher.press('Gallery', 'Select');
});

test('finished photos are laid out to suit the window, saved once, marked and saved again', async ({
  teacher,
  page,
}) => {
  await page.setViewportSize({ width: 800, height: 1280 });
  await select(teacher, 0, 1);
  await teacher.press('Compare');
  teacher.aspect = 960 / 1094;
  await teacher.expectToSee(hasLine).toBe(true);

  await teacher.doubleTap(teacher.get('button', 'Save'));
  await expect(teacher.get('status', 'Saved')).toBeVisible();
  await expect(teacher.get('button', 'Save')).toBeDisabled();
  const plain = await teacher.newestPhoto();
  expect(plain.width).toBe(960);
  expect([plain.is(PAPER, 0.5, 0.25), plain.is(PAPER, 0.5, 0.5), hasLine(plain)]).toEqual([
    true,
    false,
    true,
  ]);

  await teacher.press('Annotate');
  await teacher.choose('Red');
  await teacher.drag([0.5, 0.2], [0.5, 0.7]);
  await teacher.press('Back');
  await expect(page.getByRole('dialog')).toContainText('Discard your changes?');
  await teacher.confirm('Cancel');
  await teacher.press('Save');
  await expect.poll(() => teacher.records()).toHaveLength(4);
  expect((await teacher.newestPhoto()).is(RED, 0.5, 0.5)).toBe(true);
  expect((await teacher.records()).at(-1).title).toMatch(/^Comparison \d{4}-/);
  await expect(teacher.get('status', 'Saved')).toBeVisible();
  await teacher.press('Back');
  await expect(teacher.get('heading', '2 selected')).toBeVisible();
});

test('it fits a phone, and explains a wrong count, a damaged file and a missing one', async ({
  teacher,
  page,
}) => {
  const fitsPhones = () =>
    expectToFit(page, 'compare', [
      [640, 360],
      [360, 640],
    ]);
  await select(teacher, 0);
  await teacher.press('Compare');
  await expect(page.getByRole('alert')).toContainText('Compare takes two to four photos');
  await fitsPhones();
  await teacher.press('OK');
  await select(teacher, 1);
  await teacher.press('Compare', 'Annotate');
  await fitsPhones();

  const [name] = await teacher.stored('photos');
  for (const fault of ['damaged', 'missing']) {
    await teacher.press('Back');
    await page.evaluate(
      async ([file, remove]) => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('photos');
        const handle = await folder.getFileHandle(file);
        const writer = await handle.createWritable({ keepExistingData: true });
        await writer.truncate(2000);
        await writer.close();
        await (remove && folder.removeEntry(file));
      },
      [name, fault === 'missing'],
    );
    await teacher.press('Compare');
    await expect(page.getByRole('alert')).toContainText(new RegExp(`"IMG .*" is ${fault}`));
    await expect(teacher.get('button', 'Save')).toBeDisabled();
  }
});
