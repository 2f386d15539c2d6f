'worklet';
import {
  BlendMode,
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkShader,
} from '@shopify/react-native-skia';
import type { Size } from '../../lib/geometry';
import { disposing, sizeOf } from '../../lib/images';
import { inOrder, inverse, project, scaling, type Matrix } from '../../lib/matrix';
import { imageOf, type Raster } from '../../lib/pixels';
import { paperLevel, pictureMatrix, type Colours } from './colours';
import { paperToFrame, type Corners } from './corners';
import type { Light } from './light';
import { lookMatrix, pictureSize, type Look } from './look';
import { supersampled } from './supersampling';

/** From this scale up, one sample for each pixel misses no line. */
const FINE_SCALE = 0.6;
/** Samples may lie this many of the frame's pixels apart. */
const TAP_SPACING = 1.6;
/** The share of the paper's colour that becomes black. Print is about this dark to a camera. */
const BLACK = 0.25;
/** The share of a cleaned picture's shorter side that is left white all round, where desk may show. */
const RIM_SHARE = 0.012;

function imageShader(image: SkImage, matrix: Matrix): SkShader {
  const { Clamp } = TileMode;
  return disposing(Skia.Matrix(matrix), local =>
    image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.None, local),
  );
}

function rasterShader(raster: Raster, fromPaper: Matrix): SkShader {
  const matrix = inOrder(scaling(1 / raster.width, 1 / raster.height), fromPaper);
  return disposing(imageOf(raster), image => imageShader(image, matrix));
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

function straightShader(frame: SkImage, toPicture: Matrix, picture: Size, scale: number): SkShader {
  const shader = imageShader(frame, toPicture);
  const taps =
    scale >= FINE_SCALE ? 1 : greatestStride(inverse(toPicture), picture) / scale / TAP_SPACING;
  return taps > 1 ? disposing(shader, () => supersampled(shader, scale, taps)) : shader;
}

function filter(paint: SkPaint, matrix: number[]): void {
  disposing(Skia.ColorFilter.MakeMatrix(matrix), made => paint.setColorFilter(made));
}

/** Skia's own blend and colour matrix take half the time of a runtime shader on the CPU. */
function whiten(paint: SkPaint, straight: SkShader, light: Light, fromPaper: Matrix): void {
  // But for rounding this has no perspective, and Skia samples more quickly without one.
  const affine = [...fromPaper.slice(0, 6).map(value => value / fromPaper[8]!), 0, 0, 1];
  disposing(rasterShader(light.dodge, affine), dodge =>
    disposing(Skia.Shader.MakeBlend(BlendMode.ColorDodge, straight, dodge), shader =>
      paint.setShader(shader),
    ),
  );
}

function deepenPrint(paint: SkPaint): void {
  const gain = 1 / (1 - BLACK);
  const tone = [
    [gain, 0, 0, 0, 1 - gain],
    [0, gain, 0, 0, 1 - gain],
    [0, 0, gain, 0, 1 - gain],
    [0, 0, 0, 1, 0],
  ];
  filter(paint, tone.flat());
}

/** Only the strips themselves, since filling the whole picture first is slow without a graphics card. */
function drawRim(canvas: SkCanvas, { width, height }: Size, rim: number, paint: SkPaint): void {
  canvas.drawRect({ x: 0, y: 0, width, height: rim }, paint);
  canvas.drawRect({ x: 0, y: height - rim, width, height: rim }, paint);
  canvas.drawRect({ x: 0, y: 0, width: rim, height }, paint);
  canvas.drawRect({ x: width - rim, y: 0, width: rim, height }, paint);
}

const leavesFrame = (corners: Corners) =>
  corners.some(({ x, y }) => Math.min(x, y, 1 - x, 1 - y) < 0);

/**
 * Draws a frame's picture, in that picture's own pixels, for the screen and the saved photo alike.
 * `scale` is how many of the screen's or the file's pixels one of those takes. Only the screen has `colours`.
 */
export function drawLook(
  canvas: SkCanvas,
  frame: SkImage,
  look: Look,
  light: Light | null,
  scale: number,
  colours: Colours = 'natural',
): void {
  const size = sizeOf(frame);
  const toPicture = lookMatrix(size, look);
  const { corners } = look;
  const whitened = corners && light;
  const recolour = (paint: SkPaint) => {
    if (colours !== 'natural') {
      filter(paint, pictureMatrix(colours, whitened ? 1 : paperLevel(frame)));
    } else if (whitened) {
      deepenPrint(paint);
    }
  };
  canvas.save();
  if (corners) {
    const picture = pictureSize(size, look);
    const rim = light ? Math.min(picture.width, picture.height) * RIM_SHARE : 0;
    const inner = {
      x: rim,
      y: rim,
      width: picture.width - 2 * rim,
      height: picture.height - 2 * rim,
    };
    disposing(Skia.Paint(), paint => {
      paint.setAntiAlias(false);
      paint.setColor(Float32Array.of(1, 1, 1, 1));
      recolour(paint);
      if (leavesFrame(corners)) {
        canvas.drawRect({ x: 0, y: 0, ...picture }, paint);
        canvas.concat(toPicture);
        canvas.clipRect({ x: 0, y: 0, ...size }, ClipOp.Intersect, false);
        canvas.concat(inverse(toPicture));
      } else if (light) {
        // It reaches under the paper, so that rounding leaves no gap between the two.
        drawRim(canvas, picture, 2 * rim, paint);
      }
      disposing(straightShader(frame, toPicture, picture, scale), straight => {
        if (light) {
          const fromPaper = inOrder(
            paperToFrame(corners),
            scaling(size.width, size.height),
            toPicture,
          );
          whiten(paint, straight, light, fromPaper);
        } else {
          paint.setShader(straight);
        }
      });
      canvas.drawRect(inner, paint);
    });
  } else {
    canvas.concat(toPicture);
    const mipmaps = scale < FINE_SCALE ? MipmapMode.Linear : MipmapMode.None;
    disposing(Skia.Paint(), paint => {
      paint.setAntiAlias(false);
      // A frame is opaque, so what lies under it need not be read.
      paint.setBlendMode(BlendMode.Src);
      recolour(paint);
      canvas.drawImageOptions(frame, 0, 0, FilterMode.Linear, mipmaps, paint);
    });
  }
  canvas.restore();
}
