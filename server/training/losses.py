"""The training objective."""

import torch
from torch import Tensor
from torch.nn import functional

from training.batches import Batch
from training.network import EraserNetwork

# Handwriting, print share, coarse handwriting and rotation.
LOSS_WEIGHTS = torch.tensor([1.0, 1.5, 0.04, 0.015])
# The mean of `Batch.ink_weight`, which makes a loss of ln 2 mean "no better than chance".
MEAN_PIXEL_WEIGHT = 0.06


def compute_entropy(logits: Tensor, target: Tensor, weight: Tensor) -> Tensor:
    return functional.binary_cross_entropy_with_logits(logits, target, weight) / MEAN_PIXEL_WEIGHT


def compute_share_loss(share_logits: Tensor, batch: Batch) -> Tensor:
    """Compute the loss on the handwriting's pixels alone, since the others have no weight."""
    is_weighted = batch.share_weight[:, 0] > 0
    logits, target, weight = (
        values.permute(0, 2, 3, 1)[is_weighted]
        for values in (share_logits, batch.print_share, batch.share_weight)
    )
    entropy = functional.binary_cross_entropy_with_logits(logits, target, weight, reduction="sum")
    return entropy / (share_logits.numel() * MEAN_PIXEL_WEIGHT)


def compute_losses(network: EraserNetwork, batch: Batch) -> Tensor:
    """Return the losses in the order of `LOSS_WEIGHTS`."""
    pixel_logits, rotation_logits, coarse_logits = network(batch.page)
    ink_logits, share_logits = pixel_logits.split([1, 3], dim=1)
    coarse_weight = functional.avg_pool2d(batch.ink_weight, 8)
    coarse_ink_weight = functional.avg_pool2d(batch.ink_weight * batch.is_ink, 8)
    return torch.stack(
        [
            compute_entropy(ink_logits, batch.is_ink, batch.ink_weight),
            compute_share_loss(share_logits, batch),
            compute_entropy(
                coarse_logits, coarse_ink_weight / (coarse_weight + 1e-6), coarse_weight
            ),
            functional.cross_entropy(rotation_logits.mean((2, 3)), batch.quarter_turn_count),
        ]
    )
