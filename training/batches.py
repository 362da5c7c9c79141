"""Worker processes synthesise scenes into a ring buffer, from which batches are drawn."""

import os
import random
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import Tensor
from torch.utils.data import DataLoader, IterableDataset

from model import INPUT_SIZE_PX
from options import TrainingOptions
from synthesis.assets import load_assets
from synthesis.camera import CameraSimulator
from synthesis.composition import generate_samples

# Above INPUT_SIZE_PX, since the camera crops and zooms.
STORED_SIZE_PX = 308
SCENES_PER_CHUNK = 32
INITIAL_BATCH_COUNT = 6
WORKER_NICENESS = 10


class SceneDataset(IterableDataset):
    """Yields (pixels, is_photographed) without end. DataLoader seeds random and NumPy."""

    def __init__(self, assets_path: Path) -> None:
        self.assets_path = assets_path

    def __iter__(self) -> Iterator[tuple[np.ndarray, bool]]:
        os.nice(WORKER_NICENESS)
        cv2.setNumThreads(1)
        cv2.setRNGSeed(random.getrandbits(31))
        for sample in generate_samples(load_assets(self.assets_path)):
            pixels = cv2.resize(sample.pixels, (STORED_SIZE_PX,) * 2, interpolation=cv2.INTER_AREA)
            yield pixels, sample.is_photographed


class BatchSampler:
    """Never waits for synthesis: a scene can be drawn again, with new camera effects."""

    def __init__(self, options: TrainingOptions) -> None:
        loader = DataLoader(
            SceneDataset(options.assets),
            SCENES_PER_CHUNK,
            num_workers=options.worker_count,
            in_order=False,
        )
        self.chunks = iter(loader)
        self.device, self.batch_size = options.device, options.batch_size
        self.camera = CameraSimulator(options.batch_size, INPUT_SIZE_PX, options.device)
        self.capacity, self.scene_count = options.buffer_capacity, 0
        shape = (self.capacity, STORED_SIZE_PX, STORED_SIZE_PX, 4)
        self.scenes = torch.empty(shape, dtype=torch.uint8, device=self.device)
        self.is_photographed = torch.empty(self.capacity, dtype=torch.bool, device=self.device)
        while self.scene_count < INITIAL_BATCH_COUNT * self.batch_size:
            self.store_chunk(*self.receive_chunk())
        self.executor = ThreadPoolExecutor(1)
        self.next_chunk = self.executor.submit(self.receive_chunk)

    def receive_chunk(self) -> tuple[Tensor, Tensor]:
        """Block until a worker has a chunk, and return it on the device."""
        scenes, is_photographed = next(self.chunks)
        return scenes.to(self.device), is_photographed.to(self.device)

    def store_chunk(self, scenes: Tensor, is_photographed: Tensor) -> None:
        indices = (self.scene_count + torch.arange(len(scenes), device=self.device)) % self.capacity
        self.scenes[indices], self.is_photographed[indices] = scenes, is_photographed
        self.scene_count += len(scenes)

    def sample_batch(self) -> tuple[Tensor, Tensor]:
        """Return images (N, 3, S, S) and masks (N, 1, S, S), where S is INPUT_SIZE_PX."""
        if self.next_chunk.done():
            self.store_chunk(*self.next_chunk.result())
            self.next_chunk = self.executor.submit(self.receive_chunk)
        stored_count = min(self.scene_count, self.capacity)
        indices = torch.randint(stored_count, (self.batch_size,), device=self.device)
        return self.camera.render_batch(self.scenes[indices], self.is_photographed[indices])

    def close(self) -> None:
        """Wait for the pending chunk, which must arrive before the workers exit."""
        self.executor.shutdown()
