"""Muon for the convolution kernels and AdamW for the other parameters."""

import torch
from torch import nn

WEIGHT_DECAY = 0.05
MAX_GRADIENT_NORM = 2
WARMUP_STEP_COUNT = 100
DECAY_SHARE = 0.7


def compute_learning_rate(peak_learning_rate: float, step_count: int, progress: float) -> float:
    """Warm up linearly, hold, then decay linearly to zero over the last DECAY_SHARE of progress."""
    warmup = (step_count + 1) / WARMUP_STEP_COUNT
    return peak_learning_rate * min(warmup, 1, (1 - progress) / DECAY_SHARE)


class Muon:
    """Momentum with orthogonalised updates, scaled to share AdamW's learning rate."""

    def __init__(self, parameters: list[nn.Parameter]) -> None:
        self.parameters = parameters
        self.momenta = [torch.zeros_like(parameter) for parameter in parameters]

    def step(self, learning_rate: float) -> None:
        for parameter, momentum in zip(self.parameters, self.momenta, strict=True):
            momentum.lerp_(parameter.grad, 0.05)
            matrix = parameter.grad.lerp(momentum, 0.95).flatten(1)
            is_tall = matrix.shape[0] > matrix.shape[1]
            matrix = (matrix.T if is_tall else matrix) / (matrix.norm() + 1e-12)
            for _ in range(5):  # Newton-Schulz iteration.
                gram = matrix @ matrix.T
                polynomial = torch.addmm(gram, gram, gram, beta=-4.775, alpha=2.0315)
                matrix = torch.addmm(matrix, polynomial, matrix, beta=3.4445)
            update = (matrix.T if is_tall else matrix).reshape(parameter.shape)
            update = update * 0.2 * max(matrix.shape) ** 0.5 + WEIGHT_DECAY * parameter
            parameter.sub_(update, alpha=learning_rate)


class Optimizer:
    def __init__(self, network: nn.Module) -> None:
        self.parameters = list(network.parameters())
        kernels: list[nn.Parameter] = []
        other_parameters: list[nn.Parameter] = []
        for parameter in self.parameters:
            is_kernel = parameter.ndim == 4 and min(parameter.shape[:2]) >= 16
            (kernels if is_kernel else other_parameters).append(parameter)
        self.muon = Muon(kernels)
        self.adam = torch.optim.AdamW(other_parameters, weight_decay=0)

    def apply_gradients(self, learning_rate: float) -> None:
        nn.utils.clip_grad_norm_(self.parameters, MAX_GRADIENT_NORM)
        with torch.no_grad():
            self.muon.step(learning_rate)
        self.adam.param_groups[0]["lr"] = learning_rate
        self.adam.step()
