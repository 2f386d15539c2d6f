import fc from 'fast-check';
import { jpegToI420, toI420 } from './i420';

test('any four pixels come out as BT.709 gives them, in the limited range', () => {
  const level = fc.oneof(fc.constantFrom(0, 255), fc.nat(255));
  const pixel = fc.tuple(level, level, level);
  const luma = ([r, g, b]) => (0.2126 * r + 0.7152 * g + 0.0722 * b) / 255;
  fc.assert(
    fc.property(fc.tuple(pixel, pixel, pixel, pixel), four => {
      const rgba = Uint8Array.from(four.flatMap(rgb => [...rgb, 255]));
      const planes = new Uint8Array(6);
      toI420(new Int32Array(rgba.buffer), { width: 2, height: 2 }, planes);
      const mean = [0, 1, 2].map(c => four.reduce((sum, rgb) => sum + rgb[c], 0) / 4);
      [
        ...four.map(rgb => 16 + 219 * luma(rgb)),
        128 + (224 * (mean[2] / 255 - luma(mean))) / 1.8556,
        128 + (224 * (mean[0] / 255 - luma(mean))) / 1.5748,
      ].forEach((exact, i) => expect(Math.abs(planes[i] - exact)).toBeLessThan(0.51));
    }),
  );
});

test("a JPEG's planes come out as its colours would", () => {
  fc.assert(
    fc.property(fc.nat(255), fc.nat(255), fc.nat(255), (r, g, b) => {
      const y = 0.299 * r + 0.587 * g + 0.114 * b;
      const jpeg = Uint8ClampedArray.of(y, y, y, y, 128 + (b - y) / 1.772, 128 + (r - y) / 1.402);
      const [planes, expected, size] = [
        Uint8Array.from(jpeg),
        new Uint8Array(6),
        { width: 2, height: 2 },
      ];
      jpegToI420(planes, size);
      toI420(new Int32Array(4).fill(r + g * 256 + b * 65536), size, expected);
      expect(planes.filter((value, i) => Math.abs(value - expected[i]) > 1)).toHaveLength(0);
    }),
  );
});

test('a colour that cannot exist stays black or white', () => {
  const [dark, light] = [
    Uint8Array.of(0, 0, 0, 0, 255, 255),
    Uint8Array.of(255, 255, 255, 255, 0, 0),
  ];
  [dark, light].forEach(planes => jpegToI420(planes, { width: 2, height: 2 }));
  expect([dark[0], light[0]]).toEqual([16, 235]);
});
