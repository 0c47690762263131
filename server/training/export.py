"""Exports a checkpoint to the ONNX file that the server loads."""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn

from reblank.processing.erase.model import MODEL_PATH, SIZE_MULTIPLE
from training.checkpoint import load_network
from training.network import INPUT_CHANNEL_COUNT
from training.paths import CHECKPOINT_PATH


class ServedNetwork(nn.Module):
    """Takes channels last, as OpenCV stores them, and drops the auxiliary output."""

    def __init__(self, network: nn.Module) -> None:
        super().__init__()
        self.network = network

    def forward(self, page: Tensor) -> tuple[Tensor, Tensor]:
        pixel_logits, rotation_logits, _ = self.network(page.permute(0, 3, 1, 2))
        return pixel_logits, rotation_logits


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path, nargs="?", default=CHECKPOINT_PATH)
    parser.add_argument("output", type=Path, nargs="?", default=MODEL_PATH)
    arguments = parser.parse_args()
    torch.onnx.export(
        ServedNetwork(load_network(arguments.checkpoint)).eval(),
        (torch.zeros(1, 2 * SIZE_MULTIPLE, 2 * SIZE_MULTIPLE, INPUT_CHANNEL_COUNT),),
        arguments.output,
        input_names=["page"],
        output_names=["pixel_logits", "rotation_logits"],
        dynamic_axes={"page": {1: "height", 2: "width"}},
        # The default exporter stores stack traces, with this machine's paths, in the file.
        dynamo=False,
    )


if __name__ == "__main__":
    main()
