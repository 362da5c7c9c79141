"""The command line of train.py."""

import argparse
from dataclasses import dataclass
from pathlib import Path

import torch


@dataclass(frozen=True)
class TrainingOptions:
    assets: Path
    output_directory: Path
    initial_checkpoint: Path | None
    device: torch.device
    duration_seconds: float
    save_interval_seconds: float
    learning_rate: float
    batch_size: int
    buffer_capacity: int
    worker_count: int
    seed: int


def parse_options() -> TrainingOptions:
    parser = argparse.ArgumentParser(
        description="Train the sticker network. The defaults suit four CPU cores.",
        formatter_class=argparse.ArgumentDefaultsHelpFormatter,
    )
    add_argument = parser.add_argument
    add_argument("--assets", type=Path, required=True, help="the output of pack_assets.py")
    add_argument("--output-directory", type=Path, required=True, help="receives the checkpoints")
    add_argument("--initial-checkpoint", type=Path, help="omit to start from random weights")
    add_argument("--device", type=torch.device, default="cpu", help="cpu or cuda")
    add_argument("--duration-seconds", type=float, default=7200, help="of the training loop")
    add_argument("--save-interval-seconds", type=float, default=900, help="between checkpoints")
    add_argument("--learning-rate", type=float, default=1e-3, help="the peak value")
    add_argument("--batch-size", type=int, default=12, help="samples per step")
    add_argument("--buffer-capacity", type=int, default=4000, help="scenes, 380 kB each")
    add_argument("--worker-count", type=int, default=1, help="synthesis processes")
    add_argument("--seed", type=int, default=1, help="of the scenes and the camera effects")
    return TrainingOptions(**vars(parser.parse_args()))
