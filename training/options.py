"""The command line of train.py."""

import argparse
from dataclasses import dataclass
from pathlib import Path


@dataclass(frozen=True)
class TrainingOptions:
    assets: Path
    output_directory: Path
    initial_checkpoint: Path | None
    duration_seconds: float
    save_interval_seconds: float
    learning_rate: float
    batch_size: int
    process_count: int
    input_sizes: list[int]
    ema_decay: float
    seed: int


def parse_options() -> TrainingOptions:
    parser = argparse.ArgumentParser(description="Train the sticker network on the CPU.")
    parser.add_argument("--assets", type=Path, required=True, help="the output of pack_assets.py")
    parser.add_argument("--output-directory", type=Path, required=True)
    parser.add_argument("--initial-checkpoint", type=Path, help="default: random weights")
    parser.add_argument("--duration-seconds", type=float, default=7200)
    parser.add_argument("--save-interval-seconds", type=float, default=900)
    parser.add_argument("--learning-rate", type=float, default=2e-3, help="the peak value")
    parser.add_argument("--batch-size", type=int, default=6, help="samples per process and step")
    parser.add_argument("--process-count", type=int, default=2, help="single-threaded replicas")
    parser.add_argument(
        "--input-sizes",
        type=int,
        nargs="+",
        choices=range(128, 257, 32),
        default=[160, 160, 192, 256, 256],
        help="used in order, each for an equal share of the duration",
    )
    parser.add_argument("--ema-decay", type=float, default=0.995)
    parser.add_argument("--seed", type=int, default=1)
    return TrainingOptions(**vars(parser.parse_args()))
