"""One process's copy of the network in data-parallel training."""

import copy
from pathlib import Path

import torch
from torch import Tensor, distributed, nn

from loss import compute_loss
from model import StickerNetwork
from optimizer import Optimizer


def average_across_processes(tensors: list[Tensor]) -> None:
    """Replace each of tensors in place with its mean over all processes, in one exchange."""
    values = torch.cat([tensor.flatten() for tensor in tensors]) / distributed.get_world_size()
    distributed.all_reduce(values)
    means = values.split([tensor.numel() for tensor in tensors])
    for tensor, mean in zip(tensors, means, strict=True):
        tensor.copy_(mean.view(tensor.shape))


def get_float_state(network: nn.Module) -> list[Tensor]:
    return [tensor for tensor in network.state_dict().values() if tensor.is_floating_point()]


class Replica:
    """Trains network and keeps an exponential moving average (EMA) of its weights."""

    def __init__(self, initial_checkpoint: Path | None, ema_decay: float) -> None:
        self.network = StickerNetwork()
        if initial_checkpoint:
            self.network.load_state_dict(torch.load(initial_checkpoint))
        self.network.to(memory_format=torch.channels_last)
        self.ema_network, self.ema_decay = copy.deepcopy(self.network), ema_decay
        self.optimizer = Optimizer(self.network)

    def train_batch(self, images: Tensor, masks: Tensor, learning_rate: float) -> float:
        """Update the weights with the mean gradient of all processes. Return the local loss."""
        logits = self.network(images.contiguous(memory_format=torch.channels_last))
        loss = compute_loss(logits, masks)
        self.network.zero_grad()
        loss.backward()
        average_across_processes([parameter.grad for parameter in self.network.parameters()])
        self.optimizer.apply_gradients(learning_rate)
        ema_state, state = get_float_state(self.ema_network), get_float_state(self.network)
        for ema_tensor, tensor in zip(ema_state, state, strict=True):
            ema_tensor.lerp_(tensor, 1 - self.ema_decay)
        return float(loss.item())

    def save_ema_checkpoint(self, path: Path) -> None:
        network = copy.deepcopy(self.ema_network).to(memory_format=torch.contiguous_format)
        torch.save(network.state_dict(), path)
