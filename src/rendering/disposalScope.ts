interface SkiaObject {
  dispose(): void;
}

/** Registers `object` for disposal at the end of the scope and returns it. */
export type TrackObject = <Tracked extends SkiaObject>(object: Tracked) => Tracked;

/**
 * Calls `run`, then disposes the objects that it passed to `track`, also if it throws. The
 * garbage collector frees Skia's memory late on the phone and never in CanvasKit.
 */
export function runInDisposalScope<Result>(run: (track: TrackObject) => Result): Result {
  'worklet';
  const objects: SkiaObject[] = [];
  try {
    return run((object) => {
      objects.push(object);
      return object;
    });
  } finally {
    for (const object of objects.reverse()) object.dispose();
  }
}
