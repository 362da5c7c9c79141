"""One worker synthesises samples; each replica buffers its share and draws batches from it."""

from __future__ import annotations  # Queue is generic only to the type checker.

import itertools
import os
import random
from collections import deque
from dataclasses import replace
from multiprocessing.queues import Queue
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import Tensor

from synthesis.assets import load_assets
from synthesis.camera import CameraSimulator
from synthesis.composition import Sample, generate_samples

MAX_INPUT_SIZE_PX = 256
# About 20% above the input size, since the camera crops and zooms.
STORED_SIZE_PX = 308
BUFFER_CAPACITY = 500
INITIAL_SAMPLE_COUNT = 60
# The mean number of batches in which a sample appears, each time with other camera effects.
REUSE_COUNT = 3
QUEUE_TIMEOUT_SECONDS = 300
WORKER_NICENESS = 3


def resize_sample(sample: Sample, size: int) -> Sample:
    pixels = cv2.resize(sample.pixels, (size, size), interpolation=cv2.INTER_AREA)
    return replace(sample, pixels=pixels)


def produce_samples(assets_path: Path, seed: int, queues: list[Queue[Sample]]) -> None:
    """Distribute samples over queues in round-robin order, without end."""
    os.nice(WORKER_NICENESS)
    cv2.setNumThreads(1)
    random.seed(seed)
    np.random.seed(seed)
    cv2.setRNGSeed(seed)
    samples = generate_samples(load_assets(assets_path))
    for queue in itertools.cycle(queues):
        queue.put(resize_sample(next(samples), STORED_SIZE_PX))


class BatchSampler:
    def __init__(self, queue: Queue[Sample], batch_size: int, seed: int) -> None:
        self.queue, self.batch_size = queue, batch_size
        self.generator = random.Random(seed)
        self.buffer: deque[Sample] = deque(maxlen=BUFFER_CAPACITY)
        self.receive_samples(max(INITIAL_SAMPLE_COUNT, batch_size))

    def receive_samples(self, count: int) -> None:
        self.buffer.extend(self.queue.get(timeout=QUEUE_TIMEOUT_SECONDS) for _ in range(count))

    def sample_batch(self, input_size: int) -> tuple[Tensor, Tensor]:
        """Return images (N, 3, input_size, input_size) and masks (N, 1, input_size, input_size)."""
        self.receive_samples(max(1, self.batch_size // REUSE_COUNT))
        samples = self.generator.sample(self.buffer, self.batch_size)
        scene_size = input_size * STORED_SIZE_PX // MAX_INPUT_SIZE_PX
        scenes = np.stack([resize_sample(sample, scene_size).pixels for sample in samples])
        is_photographed = torch.tensor([sample.is_photographed for sample in samples])
        camera = CameraSimulator(self.batch_size, input_size)
        return camera.render_batch(torch.from_numpy(scenes), is_photographed)
