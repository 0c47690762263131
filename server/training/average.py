"""Averages the weights of checkpoints from one line of training, which steadies the result."""

import argparse
from pathlib import Path

import torch

from training.checkpoint import load_network, save_network
from training.network import EraserNetwork
from training.paths import CHECKPOINT_PATH


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoints", type=Path, nargs="+")
    parser.add_argument("--output", type=Path, default=CHECKPOINT_PATH)
    arguments = parser.parse_args()
    states = [load_network(path).state_dict() for path in arguments.checkpoints]
    network = EraserNetwork()
    network.load_state_dict(
        {name: torch.stack([state[name].float() for state in states]).mean(0) for name in states[0]}
    )
    save_network(network, arguments.output)


if __name__ == "__main__":
    main()
