import type { CanvasKit, GrDirectContext } from 'canvaskit-wasm';

/**
 * Has the canvases that React Native Skia makes in a browser do two things as a tablet's do. They are
 * sRGB, where it would label them Display P3 whatever their `colorSpace`. And a drawing is sent to
 * the GPU when it is done, where WebGL would keep it until the page is next shown, and then wait for it.
 */
export function matchTabletSurfaces(kit: CanvasKit): void {
  const getContext = kit.GetWebGLContext.bind(kit);
  const makeSurface = kit.MakeOnScreenGLSurface.bind(kit);
  const contexts = new WeakMap<GrDirectContext, WebGL2RenderingContext | null | undefined>();
  let newest: HTMLCanvasElement | null = null;

  kit.GetWebGLContext = (canvas: HTMLCanvasElement, options) =>
    getContext((newest = canvas), options);

  // A context's first surface is made straight after it.
  kit.MakeOnScreenGLSurface = (context, ...size) => {
    const gl = contexts.get(context) ?? newest?.getContext('webgl2');
    contexts.set(context, gl);
    newest = null;
    if (gl) {
      gl.drawingBufferColorSpace = 'srgb';
    }
    const surface = makeSurface(context, ...size);
    if (surface && gl) {
      const flush = surface.flush.bind(surface);
      surface.flush = () => {
        flush();
        // Without a fence, Chromium's driver still keeps the drawing back.
        const fence = gl.fenceSync(gl.SYNC_GPU_COMMANDS_COMPLETE, 0);
        gl.flush();
        gl.deleteSync(fence);
      };
    }
    return surface;
  };
}
