'worklet';
import {
  AlphaType,
  ClipOp,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkShader,
} from '@shopify/react-native-skia';
import type { Size } from '../../lib/geometry';
import { disposing, sizeOf } from '../../lib/images';
import { inOrder, inverse, project, scaling, type Matrix } from '../../lib/matrix';
import type { Raster } from '../../lib/pixels';
import { pageToFrame, type Corners } from './corners';
import type { Light } from './light';
import { lookMatrix, pictureSize, type Look } from './look';
import { PAGE_SHADERS } from './pageShader';

/** From this scale up, one sample for each pixel misses no line. */
const FINE_SCALE = 0.6;
/** Samples may lie this many of the frame's pixels apart. */
const TAP_SPACING = 1.6;
/** All is white from this share of the paper's colour, less so many deviations of the noise. */
const WHITE = { share: 0.95, deviations: 2 };
/** The share of a cleaned page's shorter side that is left white all round, where desk may show. */
const RIM = 0.012;

function imageShader(image: SkImage, matrix: Matrix): SkShader {
  const { Clamp } = TileMode;
  return disposing(Skia.Matrix(matrix), local =>
    image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.None, local),
  );
}

function paperShader({ width, height, data }: Raster, fromPage: Matrix): SkShader {
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  return disposing(Skia.Data.fromBytes(data), bytes =>
    disposing(Skia.Image.MakeImage(info, bytes, width * 4)!, image =>
      imageShader(image, inOrder(scaling(1 / width, 1 / height), fromPage)),
    ),
  );
}

/** The most of the frame's pixels that one of the picture's spans, which is at one of its corners. */
function greatestStride(toFrame: Matrix, { width, height }: Size): number {
  let stride = 0;
  for (const x of [0, width]) {
    for (const y of [0, height]) {
      const here = project(toFrame, { x, y });
      for (const next of [project(toFrame, { x: x + 1, y }), project(toFrame, { x, y: y + 1 })]) {
        stride = Math.max(stride, Math.hypot(next.x - here.x, next.y - here.y));
      }
    }
  }
  return stride;
}

function pageShader(
  frame: SkImage,
  look: Look,
  corners: Corners,
  light: Light | null,
  scale: number,
): SkShader {
  const size = sizeOf(frame);
  const toPicture = lookMatrix(size, look);
  const stride = greatestStride(inverse(toPicture), pictureSize(size, look));
  const wanted = scale >= FINE_SCALE ? 1 : stride / scale / TAP_SPACING;
  const effects =
    PAGE_SHADERS.find(({ taps }) => taps >= wanted) ?? PAGE_SHADERS[PAGE_SHADERS.length - 1]!;
  const pixel = [1 / scale, 1 / scale];
  return disposing(imageShader(frame, toPicture), straight => {
    if (!light) {
      return effects.straightening.makeShaderWithChildren(pixel, [straight]);
    }
    const fromPage = inOrder(pageToFrame(corners), scaling(size.width, size.height), toPicture);
    // But for rounding this has no perspective, and Skia samples more quickly without one.
    const flat = [...fromPage.slice(0, 6).map(value => value / fromPage[8]!), 0, 0, 1];
    const white = [WHITE.share, (WHITE.deviations * light.noise) / 255];
    return disposing(paperShader(light.paper, flat), paper =>
      effects.whitening.makeShaderWithChildren([...pixel, ...white], [straight, paper]),
    );
  });
}

/**
 * Draws a frame's picture, in that picture's own pixels, for the screen and the saved photo alike.
 * `scale` is how many of the screen's or the file's pixels one of those takes.
 */
export function drawLook(
  canvas: SkCanvas,
  frame: SkImage,
  look: Look,
  light: Light | null,
  scale: number,
): void {
  const size = sizeOf(frame);
  const toPicture = lookMatrix(size, look);
  const { corners } = look;
  canvas.save();
  if (corners) {
    const { width, height } = pictureSize(size, look);
    const rim = light ? Math.min(width, height) * RIM : 0;
    const inner = { x: rim, y: rim, width: width - 2 * rim, height: height - 2 * rim };
    disposing(Skia.Paint(), paint => {
      paint.setAntiAlias(false);
      paint.setColor(Float32Array.of(1, 1, 1, 1));
      canvas.drawRect({ x: 0, y: 0, width, height }, paint);
      canvas.clipRect(inner, ClipOp.Intersect, false);
      if (corners.some(({ x, y }) => x < 0 || x > 1 || y < 0 || y > 1)) {
        canvas.concat(toPicture);
        canvas.clipRect({ x: 0, y: 0, ...size }, ClipOp.Intersect, false);
        canvas.concat(inverse(toPicture));
      }
      disposing(pageShader(frame, look, corners, light, scale), shader => {
        paint.setShader(shader);
        canvas.drawRect(inner, paint);
      });
    });
  } else {
    canvas.concat(toPicture);
    const mipmaps = scale < FINE_SCALE ? MipmapMode.Linear : MipmapMode.None;
    canvas.drawImageOptions(frame, 0, 0, FilterMode.Linear, mipmaps);
  }
  canvas.restore();
}
