import fc from 'fast-check';
import { launch, savePhoto } from '../../../testing/tablet';
import { parseWholeNumber } from '../lib/numbers';
import { changeSettings } from './settingsSlice';

test('settings last, and the quality is that of the next capture', async () => {
  const app = await launch();
  const usual = await savePhoto(app, 85);
  const chosen = {
    jpegQuality: 60,
    defaultIntervalSec: 3600,
    defaultStop: 'duration',
    colours: 'yellow-on-black',
  };
  await app.dispatch(changeSettings(chosen));
  const next = await launch(app);
  expect(next.getState().settings).toEqual(chosen);

  // A JPEG's first quantiser is 16 at quality 50, and scales from there.
  const quantiser = async ({ fileUri }) => {
    const jpeg = Buffer.from(await app.device.files.read(fileUri));
    return jpeg[jpeg.indexOf(Buffer.from([0xff, 0xdb])) + 5];
  };
  expect([await quantiser(usual), await quantiser(await savePhoto(next, 85))]).toEqual([3, 13]);
});

test.each(['{"jpeg', 'null', '{"jpegQuality":7,"defaultIntervalSec":"5","defaultStop":1}'])(
  'stored settings of %s give the defaults',
  async text => {
    const app = await launch();
    await app.device.records.setItem('settings', text);
    expect((await launch(app)).getState().settings).toEqual({
      jpegQuality: 90,
      defaultIntervalSec: 10,
      defaultStop: 'count',
      colours: 'natural',
    });
  },
);

describe('a typed number', () => {
  const range = { min: 1, max: 3600 };

  test.each([' 25 ', '025', '２５', '٢٥', '२५', '\u200e25\n'])('%j is 25', typed => {
    expect(parseWholeNumber(typed, range)).toEqual({ value: 25 });
  });

  test.each(['', '0', '3601', '-1', '2.5', '2,5', '1e3', '0x10', '2 5', 'ten'])(
    '%j is told the range',
    typed => {
      expect(parseWholeNumber(typed, range).error).toContain('from 1 to 3600');
    },
  );

  test('is in range or refused, whatever is typed', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), fc.integer({ min: -9, max: 4000 }).map(String)),
        typed => {
          const { value, error } = parseWholeNumber(typed, range);
          expect(error !== undefined).not.toBe(
            Number.isInteger(value) && value >= 1 && value <= 3600,
          );
        },
      ),
    );
  });
});
