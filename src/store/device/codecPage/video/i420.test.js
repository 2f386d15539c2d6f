import fc from 'fast-check';
import { toI420 } from './i420';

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
