'worklet';
import { Skia } from '@shopify/react-native-skia';

/** The share of the paper's colour that becomes black. */
const BLACK = 0.1;
/** How much the middle tones are deepened, 0–1. More makes pencil darker, and pictures too. */
const DEPTH = 0.45;

const sumOfTaps = (taps: number) =>
  Array.from({ length: taps * taps }, (_, i) => {
    const [x, y] = [i % taps, Math.floor(i / taps)].map(n => (n + 0.5) / taps - 0.5);
    return `frame.eval(at + pixel * float2(${x}, ${y})).rgb`;
  }).join(' + ');

/**
 * Each pixel is the mean of `taps` × `taps` samples of the frame, since Skia's CPU uses no mipmaps
 * under a perspective. `white` is the share of the paper's colour, less a level, that becomes white.
 */
const source = (taps: number, whitens: boolean) => `
  uniform shader frame;
  ${whitens ? 'uniform shader paper;' : ''}
  uniform float2 pixel;
  ${whitens ? 'uniform half2 white;' : ''}

  half4 main(float2 at) {
    half3 colour = ${taps > 1 ? `(${sumOfTaps(taps)}) / ${taps * taps}` : 'frame.eval(at).rgb'};
    ${
      whitens
        ? `colour /= max(paper.eval(at).rgb * white.x - white.y, 0.002);
           colour = saturate(colour * ${1 / (1 - BLACK)} - ${BLACK / (1 - BLACK)});
           colour *= ${1 - DEPTH} + ${DEPTH} * colour;`
        : ''
    }
    return half4(colour, 1);
  }`;

/** From the cheapest to the smoothest. */
export const PAGE_SHADERS = [1, 2, 3, 5].map(taps => ({
  taps,
  straightening: Skia.RuntimeEffect.Make(source(taps, false))!,
  whitening: Skia.RuntimeEffect.Make(source(taps, true))!,
}));
