'worklet';
import { Skia, type SkShader } from '@shopify/react-native-skia';

/** The mean of `taps` × `taps` samples, spread evenly over a pixel of the given side. */
const source = (taps: number) => `
  uniform shader picture;
  uniform float pixel;

  half4 main(float2 at) {
    half4 sum = half4(0);
    for (int y = 0; y < ${taps}; y++) {
      for (int x = 0; x < ${taps}; x++) {
        sum += picture.eval(at + pixel * ((float2(x, y) + 0.5) / ${taps} - 0.5));
      }
    }
    return half4(sum.rgb / ${taps * taps}, 1);
  }`;

const EFFECTS = [2, 3, 4, 6].map(taps => ({
  taps,
  effect: Skia.RuntimeEffect.Make(source(taps))!,
}));

/**
 * Keeps thin lines whole in a picture that is drawn at `scale`, by taking about `wanted` samples
 * each way for a pixel. Mipmaps would not do: Skia's CPU uses none under a perspective.
 */
export function supersampled(picture: SkShader, scale: number, wanted: number): SkShader {
  const { effect } = EFFECTS.find(({ taps }) => taps >= wanted) ?? EFFECTS[EFFECTS.length - 1]!;
  return effect.makeShaderWithChildren([1 / scale], [picture]);
}
