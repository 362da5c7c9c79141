import { ClipOp, Skia, type SkCanvas, type SkImage, type SkSurface } from 'react-native-skia';

/** Where no GPU exists, as in Node, `gpu` draws on the CPU. */
export type RenderBackend = 'gpu' | 'cpu';

/** A transparent area to draw on. Do not use `canvas` after `dispose`. */
export interface RenderTarget {
  canvas: SkCanvas;
  /** Submits the pending GPU commands, which keep their images alive. */
  flush: () => void;
  /** The caller disposes the image. One from the `gpu` backend is valid only on this thread. */
  createImage: () => SkImage;
  dispose: () => void;
}

interface DrawingSurface {
  surface: SkSurface;
  canvas: SkCanvas;
}

/** Skia aborts the process on iOS for a surface larger than the GPU's texture limit. */
const MAX_EDGE_PX = 4096;
const MIN_POOLED_EDGE_PX = 256;

/**
 * GPU surfaces are reused and never freed. On the phone a canvas retains its surface past `dispose`,
 * and the garbage collector's thread would free it and corrupt the GPU context
 * (Shopify/react-native-skia#4055).
 */
const idleGpuSurfaces: DrawingSurface[] = [];

function createSurface(widthPx: number, heightPx: number, backend: RenderBackend): DrawingSurface {
  const surface =
    backend === 'gpu'
      ? Skia.Surface.MakeOffscreen(widthPx, heightPx)
      : Skia.Surface.Make(widthPx, heightPx);
  if (surface === null) throw new Error(`Cannot allocate a ${widthPx} × ${heightPx} surface`);
  return { surface, canvas: surface.getCanvas() };
}

/** The surfaces are squares whose edge is a power of two, which keeps their number small. */
function acquireGpuSurface(minEdgePx: number): DrawingSurface {
  const edgePx = Math.max(MIN_POOLED_EDGE_PX, 2 ** Math.ceil(Math.log2(minEdgePx)));
  const index = idleGpuSurfaces.findIndex(({ surface }) => surface.width() === edgePx);
  return index === -1 ? createSurface(edgePx, edgePx, 'gpu') : idleGpuSurfaces.splice(index, 1)[0];
}

function isValidEdge(edgePx: number): boolean {
  return Number.isInteger(edgePx) && edgePx >= 1 && edgePx <= MAX_EDGE_PX;
}

export function createRenderTarget(
  widthPx: number,
  heightPx: number,
  backend: RenderBackend = 'gpu',
): RenderTarget {
  if (!isValidEdge(widthPx) || !isValidEdge(heightPx)) {
    throw new RangeError(
      `widthPx and heightPx must be integers from 1 to ${MAX_EDGE_PX}, got ${widthPx} × ${heightPx}`,
    );
  }
  const { surface, canvas } =
    backend === 'gpu'
      ? acquireGpuSurface(Math.max(widthPx, heightPx))
      : createSurface(widthPx, heightPx, 'cpu');
  const bounds = { x: 0, y: 0, width: widthPx, height: heightPx };
  const saveCount = canvas.save();
  canvas.clipRect(bounds, ClipOp.Intersect, false);
  canvas.clear(Skia.Color('transparent'));

  return {
    canvas,
    flush: () => surface.flush(),
    createImage() {
      surface.flush();
      return surface.makeImageSnapshot(bounds);
    },
    dispose() {
      canvas.restoreToCount(saveCount);
      if (backend === 'gpu') idleGpuSurfaces.push({ surface, canvas });
      else surface.dispose();
    },
  };
}
