export type PlatformSegmentationResult =
  | {
      status: 'segmented';
      /** A temporary opaque greyscale PNG of the whole frame, white on subjects. The caller deletes it. */
      maskUri: string;
    }
  | { status: 'noSubject' }
  | { status: 'unavailable' }
  | { status: 'failed' };

/** The platform's subject lifting: Vision on iOS, ML Kit on Android. It never downloads a model. */
export interface PlatformSegmenter {
  segmentSubjects(photoUri: string): Promise<PlatformSegmentationResult>;
}

/** Inference of the bundled model, `assets/models/sticker.onnx`. */
export interface SegmentationModel {
  /** Creates the inference session. Repeated calls share one session. */
  loadModel(): Promise<void>;
  /**
   * Maps `image`, planar RGB in [0, 1] of shape [1, 3, sizePx, sizePx], to logits of shape
   * [1, 1, sizePx, sizePx]. Loads the model if necessary.
   */
  computeLogits(image: Float32Array, sizePx: number): Promise<Float32Array>;
}
