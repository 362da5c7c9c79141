"""Train the sticker network for a fixed duration, saving checkpoints and ONNX models.

Each replica is a single-threaded process. Replicas synchronise between steps, whereas threads
would synchronise in every operator and stall on a busy machine.
"""

from __future__ import annotations  # Queue is generic only to the type checker.

import tempfile
import time
from multiprocessing.queues import Queue
from pathlib import Path
from statistics import fmean

import cv2
import torch
from torch import distributed, multiprocessing

from batches import BatchSampler, produce_samples
from export import export_onnx
from optimizer import compute_learning_rate
from options import TrainingOptions, parse_options
from replica import Replica, average_across_processes
from synthesis.composition import Sample

LOG_INTERVAL_STEPS = 25
QUEUE_CAPACITY = 64


def save_model(replica: Replica, output_directory: Path, suffix: str) -> None:
    checkpoint_path = output_directory / f"checkpoint{suffix}.pt"
    replica.save_ema_checkpoint(checkpoint_path)
    export_onnx(checkpoint_path, output_directory / f"sticker{suffix}.onnx")


def run_training_loop(replica: Replica, sampler: BatchSampler, options: TrainingOptions) -> None:
    is_primary = distributed.get_rank() == 0
    start_time, elapsed_seconds, next_save_seconds = time.monotonic(), 0.0, 0.0
    losses: list[float] = []
    while (progress := elapsed_seconds / options.duration_seconds) < 1:
        input_size = options.input_sizes[int(progress * len(options.input_sizes))]
        learning_rate = compute_learning_rate(options.learning_rate, len(losses), progress)
        images, masks = sampler.sample_batch(input_size)
        loss = replica.train_batch(images, masks, learning_rate)

        # Every replica must see the same elapsed_seconds to stop after the same step.
        measurements = torch.tensor([loss, time.monotonic() - start_time, time.process_time()])
        average_across_processes([measurements])
        mean_loss, elapsed_seconds, mean_cpu_seconds = measurements.tolist()
        losses.append(mean_loss)

        is_last_step = elapsed_seconds >= options.duration_seconds
        if is_primary and (len(losses) % LOG_INTERVAL_STEPS == 0 or is_last_step):
            print(
                f"step={len(losses)} seconds={elapsed_seconds:.0f} "
                f"cpu_seconds={mean_cpu_seconds * options.process_count:.0f} "
                f"sample_count={len(losses) * options.batch_size * options.process_count} "
                f"input_size={input_size} learning_rate={learning_rate:.2e} "
                f"loss={fmean(losses[-LOG_INTERVAL_STEPS:]):.4f}",
                flush=True,
            )
        if is_primary and elapsed_seconds >= next_save_seconds:
            save_model(replica, options.output_directory, f"-{elapsed_seconds:05.0f}s")
            next_save_seconds += options.save_interval_seconds
    if is_primary:
        save_model(replica, options.output_directory, "")


def run_replica(
    rank: int, options: TrainingOptions, queues: list[Queue[Sample]], store_path: Path
) -> None:
    distributed.init_process_group(
        "gloo", store_path.as_uri(), rank=rank, world_size=options.process_count
    )
    torch.set_num_threads(1)
    cv2.setNumThreads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(options.seed)  # Replicas start from equal weights.
    replica = Replica(options.initial_checkpoint, options.ema_decay)
    torch.manual_seed(options.seed + rank)  # Their camera effects differ.
    sampler = BatchSampler(queues[rank], options.batch_size, options.seed + rank)
    run_training_loop(replica, sampler, options)
    distributed.destroy_process_group()


def main() -> None:
    options = parse_options()
    options.output_directory.mkdir(parents=True, exist_ok=True)
    context = multiprocessing.get_context("spawn")
    queues = [context.Queue(QUEUE_CAPACITY) for _ in range(options.process_count)]
    worker_arguments = (options.assets, options.seed, queues)
    context.Process(target=produce_samples, args=worker_arguments, daemon=True).start()
    with tempfile.TemporaryDirectory() as store_directory:
        replica_arguments = (options, queues, Path(store_directory) / "store")
        multiprocessing.spawn(run_replica, replica_arguments, options.process_count)


if __name__ == "__main__":
    main()
