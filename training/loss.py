"""The training objective."""

from torch import Tensor
from torch.nn import functional


def compute_loss(logits: Tensor, mask: Tensor) -> Tensor:
    """Boundary-weighted binary cross-entropy plus per-image soft IoU loss."""
    local_mean = functional.avg_pool2d(mask, 7, 1, 3, count_include_pad=False)
    weight = 1 + 16 * local_mean * (1 - local_mean)
    cross_entropy = functional.binary_cross_entropy_with_logits(logits, mask, weight)
    probability = logits.sigmoid()
    intersection = (probability * mask).sum((1, 2, 3))
    union = (probability + mask).sum((1, 2, 3)) - intersection
    return 2 * cross_entropy + (1 - (intersection + 100) / (union + 100)).mean()
