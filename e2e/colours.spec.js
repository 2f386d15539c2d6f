import { BLUE } from '../testing/pixels';
import { findCutOff } from './support/cutOff';
import { colorsIn, expect, FRAME_ASPECT, seeCleanPage, test } from './support/desk';

const [BLACK, WHITE, YELLOW] = [
  [0, 0, 0],
  [255, 255, 255],
  [255, 255, 0],
];
const SCHEMES = [
  ['Black on white', BLACK, WHITE],
  ['White on black', WHITE, BLACK],
  ['Yellow on black', YELLOW, BLACK],
];

async function choose(teacher, colours) {
  await teacher.press('View');
  await teacher.choose(colours);
  await teacher.press('View');
}

const shareOf = (wanted, colors) =>
  colors.filter(color => color.every((value, i) => Math.abs(value - wanted[i]) < 50)).length /
  colors.length;

/** `onPicture` finds a point of the sheet on the picture. */
async function seeEveryScheme(teacher, { places }, onPicture) {
  const inBox = (picture, { x, y, width, height }) => {
    const spots = { at: (u, v) => picture.at(...Object.values(onPicture({ x: u, y: v }))) };
    return colorsIn(spots, { x, y, width, height }, 40);
  };
  for (const [colours, print, paper] of SCHEMES) {
    await choose(teacher, colours);
    await teacher
      .expectToSee(seen => shareOf(print, inBox(seen, places.word)))
      .toBeGreaterThan(0.05);
    await teacher
      .expectToSee(seen => shareOf(paper, inBox(seen, places.blank)))
      .toBeGreaterThan(0.9);
  }
}

test.beforeEach(async ({ teacher, desk }) => {
  await teacher.connect(desk);
  teacher.aspect = FRAME_ASPECT;
});

test('dim paper gets full contrast without Clean page, from a menu that fits a phone', async ({
  teacher,
  desk,
  page,
}) => {
  await seeEveryScheme(teacher, desk.film, point => desk.film.inFrame(0, point));

  await page.setViewportSize({ width: 640, height: 360 });
  await teacher.press('View');
  await expect(teacher.get('radio', 'Yellow on black')).toBeChecked();
  await expect.poll(() => page.evaluate(findCutOff)).toEqual([]);
});

test('a cleaned page changes colours and black ink shows, but a capture and Gallery are natural', async ({
  teacher,
  desk,
}) => {
  await teacher.get('switch', 'Clean page').click();
  await seeCleanPage(teacher);
  await seeEveryScheme(teacher, desk.film, point => point);

  await teacher.press('Annotate');
  await teacher.choose('Black', '8 pt');
  await teacher.drag([0.3, 0.85], [0.7, 0.85]);
  await teacher.expectToSee(seen => seen.is(WHITE, 0.5, 0.85)).toBe(true);
  await teacher.press('Annotate');

  const isNatural = picture => picture.is(BLACK, 0.5, 0.85) && picture.is(WHITE, 0.5, 0.9);
  expect(isNatural(await teacher.capture())).toBe(true);
  await choose(teacher, 'Natural');
  await teacher.expectToSee(isNatural).toBe(true);

  await choose(teacher, 'White on black');
  await teacher.press('Gallery');
  await teacher.photos.first().click();
  await teacher.expectToSee(isNatural).toBe(true);
});

test('the colours outlast a restart, spare the marks of a pinned page, and apply to Compare', async ({
  teacher,
  desk,
  page,
}) => {
  const seesYellowOnBlack = one =>
    one.expectToSee(seen => seen.count(YELLOW) > 100 && seen.count(BLACK) > 10_000).toBe(true);
  await choose(teacher, 'Yellow on black');
  await page.reload();
  await teacher.connect(desk);
  await seesYellowOnBlack(teacher);

  await teacher.press('Annotate');
  await teacher.choose('Blue', '8 pt');
  await teacher.drag([0.3, 0.5], [0.7, 0.5]);
  await teacher.press('Next page', 'Annotate');
  await expect(teacher.get('button', 'Pages')).toContainText('Pages: 1');
  await teacher.capture();
  await teacher.press('Pages');
  await teacher.get('switch', 'Pin page 1').click();
  const pinned = teacher.lookingAt('Pinned page');
  await seesYellowOnBlack(pinned);
  await pinned.expectToSee(seen => seen.is(BLUE, 0.5, 0.5)).toBe(true);

  await teacher.press('Gallery', 'Select', 'Select all', 'Compare');
  await seesYellowOnBlack(teacher);
});
