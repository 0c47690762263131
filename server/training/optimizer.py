"""The optimiser."""

import torch
from torch import Tensor, nn

MOMENTUM = 0.93
WEIGHT_DECAY = 0.05
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 5


def orthogonalize(matrix: Tensor) -> Tensor:
    """Approximately set every singular value of `matrix`, which is wider than tall, to 1."""
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-7)
    # Iterating on the small Gram matrix needs only two products with the wide one.
    gram = matrix @ matrix.T
    identity = torch.eye(len(gram))
    transform = identity
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        factor = linear * identity + cubic * gram + quintic * gram @ gram
        transform = factor @ transform
        gram = factor @ gram @ factor
    return transform @ matrix


class Optimizer:
    """Muon for the encoder's and decoder's kernels, and AdamW for everything else.

    `torch.optim.Muon` accepts only matrices and computes in bfloat16, which is slow on a CPU.
    """

    def __init__(self, network: nn.Module) -> None:
        self.kernels: list[nn.Parameter] = []
        others: list[nn.Parameter] = []
        for name, parameter in network.named_parameters():
            is_kernel = parameter.ndim == 4 and name.startswith(("encoder", "decoder"))
            (self.kernels if is_kernel else others).append(parameter)
        self.momenta = [torch.zeros_like(kernel) for kernel in self.kernels]
        self.adam = torch.optim.AdamW(others, betas=(0.9, 0.98), weight_decay=0)

    @torch.no_grad()
    def apply_gradients(self, learning_rate: float) -> None:
        self.adam.param_groups[0]["lr"] = learning_rate
        self.adam.step()
        for kernel, momentum in zip(self.kernels, self.momenta, strict=True):
            assert kernel.grad is not None
            momentum.lerp_(kernel.grad, 1 - MOMENTUM)
            direction = kernel.grad.lerp(momentum, MOMENTUM).flatten(1)
            # This scale gives the update the root mean square of a typical AdamW update.
            update = orthogonalize(direction) * (0.2 * direction.shape[1] ** 0.5)
            kernel.mul_(1 - learning_rate * WEIGHT_DECAY)
            kernel.sub_(update.view(kernel.shape), alpha=learning_rate)
