"""Checkpoints hold the weights in half precision. Optimiser state is rebuilt during warm-up."""

from pathlib import Path

import torch

from training.network import EraserNetwork


def save_network(network: torch.nn.Module, path: Path) -> None:
    state = {
        name: tensor.half() if tensor.ndim == 4 else tensor
        for name, tensor in network.state_dict().items()
    }
    partial_path = path.with_suffix(".partial")
    torch.save(state, partial_path)
    partial_path.replace(path)


def load_network(path: Path) -> EraserNetwork:
    network = EraserNetwork()
    network.load_state_dict(torch.load(path))
    return network
