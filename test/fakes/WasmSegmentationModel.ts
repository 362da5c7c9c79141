import { once } from 'es-toolkit';
import type * as OnnxRuntime from 'onnxruntime-web';

import type { SegmentationModel } from '../../src/services/segmentation';

/** Runs the real model on onnxruntime-web, for the preview, tests and benchmarks. */
export class WasmSegmentationModel implements SegmentationModel {
  private readonly getSession = once(async () =>
    this.runtime.InferenceSession.create(await this.readModel()),
  );

  constructor(
    private readonly runtime: typeof OnnxRuntime,
    private readonly readModel: () => Promise<Uint8Array>,
  ) {}

  async loadModel(): Promise<void> {
    await this.getSession();
  }

  async computeLogits(image: Float32Array, sizePx: number): Promise<Float32Array> {
    const session = await this.getSession();
    const tensor = new this.runtime.Tensor('float32', image, [1, 3, sizePx, sizePx]);
    const { logits } = await session.run({ image: tensor });
    return logits.data as Float32Array;
  }
}
