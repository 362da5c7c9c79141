"""Train the sticker network for a fixed duration, saving checkpoints."""

import time
from contextlib import closing
from pathlib import Path

import torch
from torch import Tensor

from batches import BatchSampler
from loss import compute_loss
from model import StickerNetwork
from optimizer import Optimizer, compute_learning_rate
from options import TrainingOptions, parse_options

LOG_INTERVAL_STEPS = 200


def save_checkpoint(network: StickerNetwork, path: Path) -> None:
    state = {name: tensor.cpu().contiguous() for name, tensor in network.state_dict().items()}
    if not all(tensor.isfinite().all() for tensor in state.values()):
        raise FloatingPointError(f"{path.name} not saved: the weights are not finite")
    torch.save(state, path)


def compute_gradients(network: StickerNetwork, images: Tensor, masks: Tensor) -> Tensor:
    """Set the gradients of network for one batch and return its loss."""
    with torch.autocast("cuda", torch.bfloat16, enabled=images.is_cuda):
        logits = network(images.contiguous(memory_format=torch.channels_last))
    loss = compute_loss(logits.float(), masks)
    network.zero_grad()
    loss.backward()
    return loss.detach()


def run_training_loop(
    network: StickerNetwork, sampler: BatchSampler, options: TrainingOptions
) -> None:
    optimizer = Optimizer(network)
    start_time, next_save_seconds = time.monotonic(), options.save_interval_seconds
    # Losses stay on the device until they are logged, since reading one waits for the GPU.
    losses: list[Tensor] = []

    def log_progress() -> None:
        print(
            f"step={len(losses)} seconds={time.monotonic() - start_time:.0f} "
            f"sample_count={len(losses) * options.batch_size} scene_count={sampler.scene_count} "
            f"loss={torch.stack(losses[-LOG_INTERVAL_STEPS:]).mean():.4f}",
            flush=True,
        )

    while (elapsed_seconds := time.monotonic() - start_time) < options.duration_seconds:
        progress = elapsed_seconds / options.duration_seconds
        learning_rate = compute_learning_rate(options.learning_rate, len(losses), progress)
        losses.append(compute_gradients(network, *sampler.sample_batch()))
        optimizer.apply_gradients(learning_rate)
        if len(losses) % LOG_INTERVAL_STEPS == 0:
            log_progress()
        if elapsed_seconds >= next_save_seconds:
            path = options.output_directory / f"checkpoint-{elapsed_seconds:05.0f}s.pt"
            save_checkpoint(network, path)
            next_save_seconds += options.save_interval_seconds
    log_progress()
    save_checkpoint(network, options.output_directory / "checkpoint.pt")


def main() -> None:
    options = parse_options()
    options.output_directory.mkdir(parents=True, exist_ok=True)
    torch.manual_seed(options.seed)
    torch.set_flush_denormal(True)
    torch.backends.cudnn.benchmark = True
    torch.set_float32_matmul_precision("high")
    network = StickerNetwork()
    if options.initial_checkpoint:
        network.load_state_dict(torch.load(options.initial_checkpoint))
    with closing(BatchSampler(options)) as sampler:
        network.to(options.device, memory_format=torch.channels_last)
        run_training_loop(network, sampler, options)


if __name__ == "__main__":
    main()
