import { loadCanvasKit } from '../../../../preview/canvasKit';
import { cornersSeen } from '../../../../preview/scenes/camera';
import { photograph } from '../../../../preview/scenes/photograph';
import { seeded } from '../../../../preview/scenes/random';
import { A4, sentences } from '../../../../preview/scenes/sheet';
import { SKINS } from '../../../../preview/scenes/things';
import { worksheet } from '../../../../preview/worksheet';
import { disposing, imageFromJpeg } from '../../lib/images';
import { project } from '../../lib/matrix';
import { paperToFrame } from '../../paper/model/corners';
import { readSheet } from './readSheet';
import { NO_WARP } from './warp';
import { recognise } from './sameSheet';
import { hasMoved } from './motion';

const size = { width: 1024, height: 768 };
const [WOOD, WHITE, BLACK] = ['#8a5a32', '#e6e5e1', '#2b2b2e'];
const lying = view => cornersSeen(A4, size, { tilt: 8, turn: 5, fill: 0.78, ...view });
const HERE = lying();
const onSheet = (x, y) => project(paperToFrame(HERE), { x, y });
let shots = 0;
let kit;
beforeAll(async () => {
  kit = await loadCanvasKit();
});

/** `found` is where the sheet is said to be, which is a pixel or two out unless it is given. */
function see({
  sheet = worksheet('Ana'),
  corners = HERE,
  found,
  desk = WOOD,
  texture,
  ...rest
} = {}) {
  const { between } = seeded(++shots);
  const jpeg = photograph(
    kit,
    {
      size,
      desk: { colour: desk, texture },
      sheets: [{ sheet, corners }],
      lighting: { colour: '#cdbb8e', falloff: 0.3 },
      noise: { seed: shots, levels: 6 },
      ...rest,
    },
    75,
  );
  const jittered = corners.map(({ x, y }) => ({
    x: x + between(-2, 2) / size.width,
    y: y + between(-2, 2) / size.height,
  }));
  return disposing(imageFromJpeg(jpeg), frame => readSheet(frame, { corners: found ?? jittered }));
}

const shadow = (soft, turn = 20) => ({
  shadow: { at: onSheet(0.5, 0.5), turn, depth: 0.45, soft },
});
const drawnOn = more => ({ title: 'Fractions', name: 'Ana', more });

describe('a hand', () => {
  const GRIPS = {
    'rests on the sheet': { at: onSheet(0.5, 0.4) },
    'holds an edge': { at: onSheet(0.88, 0.5), turn: -90 },
    'holds a corner': { at: onSheet(0.88, 0.92), turn: -45 },
  };
  describe.each(Object.keys(GRIPS))('that %s', grip => {
    test.each([
      ...SKINS.map(skin => [skin, WOOD]),
      [SKINS[0], WHITE],
      [SKINS[3], BLACK],
      ['#4f8fe0', WOOD],
      ['#999999', WHITE],
      ['#dcdcdc', WOOD],
    ])('is seen in %s on a desk of %s', (skin, desk) => {
      expect(see({ desk, hand: { ...GRIPS[grip], skin } }).hand?.sure).toBe(true);
    });
  });

  test("is seen even in the desk's own colour", () => {
    const hand = { at: onSheet(0.5, 0.4), skin: WOOD, sleeve: WOOD };
    expect(see({ hand }).hand?.sure).toBe(true);
  });

  const header = drawnOn(brush => brush.rect(0, 0, 210, 40, { colour: BLACK }));
  test.each([
    ['a printed photo', { sheet: { figure: 'picture' } }],
    [
      'a photo that runs to the edge',
      { sheet: drawnOn(b => b.rect(140, 99, 70, 60, { colour: SKINS[0] })) },
    ],
    ['a dark header', { sheet: header }],
    ['a staple', { sheet: drawnOn(b => b.line(2, 12, 12, 2, { colour: '#555555', line: 1 })) }],
    ['a hard shadow', { lighting: shadow(12) }],
    ['a soft shadow on a white desk', { desk: WHITE, lighting: shadow(80) }],
    ['a hard shadow on a white desk', { desk: WHITE, lighting: shadow(12) }],
    ['a hand beside the sheet', { hand: { at: onSheet(1.4, 0.5) } }],
  ])('is not %s', (_, setting) => {
    expect(see(setting).hand).toBeNull();
  });

  const tear = [
    { x: -1, y: -1 },
    { x: 45, y: -1 },
    { x: 18, y: 22 },
    { x: -1, y: 40 },
  ];
  test.each([
    ['a torn corner', { sheet: drawnOn(brush => brush.polygon(tear, { colour: WOOD })) }],
    ["a header of the desk's colour", { sheet: header, desk: BLACK }],
    ['a sheet askew of placed corners', { corners: lying({ turn: 12 }), found: HERE }],
  ])('is never sure for %s', (_, setting) => {
    expect(see(setting).hand?.sure).not.toBe(true);
  });
});

describe.each([
  ['a worksheet in pencil', worksheet],
  ['a sheet of small print', name => ({ name, print: 3.6, lines: sentences(seeded(1), 40, 85) })],
])('%s', (_, copy) => {
  let first;
  beforeAll(() => (first = see({ sheet: copy('Ana') })));
  const isSame = setting => !!recognise(first, see({ sheet: copy('Ana'), ...setting }), NO_WARP);

  test.each([
    ['in another frame', {}],
    ['when nudged and turned', { corners: lying({ turn: -6, centre: { x: 0.56, y: 0.48 } }) }],
    [
      'when nudged under corners that stay',
      { corners: lying({ turn: 6.5, centre: { x: 0.512, y: 0.49 } }), found: HERE },
    ],
    ['in brighter light', { lighting: { colour: '#ffffff' } }],
    ['in dimmer light', { lighting: { colour: '#8d8570', falloff: 0.4 } }],
    ['under a shadow', { lighting: shadow(12, 200) }],
  ])('is the same sheet %s', (_name, setting) => {
    expect(isSame(setting)).toBe(true);
  });

  test.each(['Ben', 'Eva', 'Anna', 'Ali', ''])('is another sheet with the name "%s"', name => {
    expect(isSame({ sheet: copy(name) })).toBe(false);
  });
});

test('a slide of two millimetres is a movement, and noise, jitter and exposure are not', () => {
  const { miniature } = see();
  const moved = setting => hasMoved(miniature, see(setting).miniature, HERE);
  expect(moved({ corners: lying({ centre: { x: 0.504, y: 0.5 } }) })).toBe(true);
  expect(moved()).toBe(false);
  expect(moved({ lighting: { colour: '#a49672', falloff: 0.3 } })).toBe(false);
});

describe('between corners that were placed', () => {
  test.each([
    [WOOD, 'wood'],
    ['#dcc9a3', 'wood'],
    ['#dcc9a3', 'speckle'],
    [WHITE, 'plain'],
    ['#c9c2b2', 'tiles'],
    [BLACK, 'speckle'],
  ])('a desk of %s %s is bare, and a sheet on it is not', (desk, texture) => {
    expect(see({ desk, texture, sheets: [] }).bare).toBe(true);
    expect(see({ desk, texture }).bare).toBe(false);
  });

  test('a blank sheet is not bare desk', () => {
    expect(see({ sheet: {} }).bare).toBe(false);
  });

  test('nor is a part of a printed sheet', () => {
    expect(see({ found: lying({ fill: 0.55 }) }).bare).toBe(false);
  });
});

describe('in a class set', () => {
  const sharp = { size: { width: 1280, height: 960 } };

  test.each([-7, 0, 4])('"Sara" is not "Sam" when laid at %d degrees', turn => {
    const sam = see({ ...sharp, sheet: worksheet('Sam') });
    const sara = see({ ...sharp, sheet: worksheet('Sara'), corners: lying({ turn }) });
    expect(recognise(sam, sara, NO_WARP)).toBeNull();
  });

  test("a sheet's edge that shows inside the corners of a pile is not writing", () => {
    const edged = x =>
      drawnOn(brush => brush.line(x, 0, x + 4, 297, { colour: '#999999', line: 0.5 }));
    expect(recognise(see({ sheet: edged(7) }), see({ sheet: edged(12) }), NO_WARP)).not.toBeNull();
  });
});
