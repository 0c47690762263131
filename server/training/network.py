"""The U-Net that separates handwriting from print."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from reblank.processing.erase.styles import STYLE_CHANNEL_COUNT

WIDTHS = (24, 32, 64, 96, 128)
BLOCK_COUNTS = (1, 3, 3, 2)
INPUT_CHANNEL_COUNT = 3 + STYLE_CHANNEL_COUNT
OUTPUT_CHANNEL_COUNT = 4
ROTATION_COUNT = 4


class BatchRenormalization(nn.BatchNorm2d):
    """Normalises with the running statistics in training too, since a batch is only a few crops."""

    running_mean: Tensor
    running_var: Tensor
    momentum: float

    def forward(self, features: Tensor) -> Tensor:
        if not self.training:
            return super().forward(features)
        with torch.no_grad():
            mean, variance = torch.batch_norm_update_stats(
                features, self.running_mean, self.running_var, self.momentum
            )
            deviation = (self.running_var + self.eps).sqrt()
            ratio = ((variance + self.eps).sqrt() / deviation).clamp(1 / 2, 2)
            shift = ((mean - self.running_mean) / deviation).clamp(-2, 2)
        weight, bias = self.weight * ratio, self.bias + self.weight * shift
        return functional.batch_norm(
            features, None, None, weight, bias, training=True, eps=self.eps
        )


def build_convolution(
    input_width: int, output_width: int, kernel_size: int = 3, stride: int = 1
) -> nn.Sequential:
    padding = (kernel_size - 1) // 2
    return nn.Sequential(
        nn.Conv2d(input_width, output_width, kernel_size, stride, padding, bias=False),
        BatchRenormalization(output_width, momentum=0.03),
    )


class ResidualBlock(nn.Module):
    def __init__(self, width: int) -> None:
        super().__init__()
        self.first = build_convolution(width, width)
        self.second = build_convolution(width, width)
        nn.init.constant_(self.second.get_parameter("1.weight"), 0.3)

    def forward(self, features: Tensor) -> Tensor:
        return self.second(self.first(features).relu_()).add_(features).relu_()


class DecoderStage(nn.Module):
    """Doubles the resolution, adds the encoder's features and convolves the sum."""

    def __init__(self, input_width: int, output_width: int) -> None:
        super().__init__()
        self.projection = build_convolution(input_width, output_width, kernel_size=1)
        self.refinement = build_convolution(output_width, output_width)

    def forward(self, features: Tensor, skip: Tensor) -> Tensor:
        features = functional.interpolate(self.projection(features), scale_factor=2.0).add_(skip)
        return self.refinement(features).add_(features).relu_()


class EraserNetwork(nn.Module):
    """Maps the output of `encode_page` to three tensors.

    - Pixel logits at full resolution: handwriting, then the share of the blue, green and red
      darkness that belongs to print where there is handwriting.
    - Logits of the page's counter-clockwise quarter turns, at 1/32 resolution.
    - Handwriting logits at 1/8 resolution, for an auxiliary loss.
    """

    def __init__(self) -> None:
        super().__init__()
        self.stem = build_convolution(INPUT_CHANNEL_COUNT, WIDTHS[0], kernel_size=4, stride=2)
        self.encoder = nn.ModuleList(
            nn.Sequential(
                build_convolution(WIDTHS[level], WIDTHS[level + 1], stride=2),
                nn.ReLU(inplace=True),
                *(ResidualBlock(WIDTHS[level + 1]) for _ in range(block_count)),
            )
            for level, block_count in enumerate(BLOCK_COUNTS)
        )
        self.decoder = nn.ModuleList(
            DecoderStage(WIDTHS[level + 1], WIDTHS[level]) for level in (3, 2, 1)
        )
        self.decoder_blocks = nn.ModuleList(ResidualBlock(WIDTHS[level]) for level in (3, 2))
        self.expansion = nn.ConvTranspose2d(WIDTHS[1], WIDTHS[0], kernel_size=2, stride=2)
        self.pixel_head = nn.Conv2d(WIDTHS[0], 4 * OUTPUT_CHANNEL_COUNT, kernel_size=3, padding=1)
        self.rotation_head = nn.Conv2d(WIDTHS[4], ROTATION_COUNT, kernel_size=1)
        self.coarse_head = nn.Conv2d(WIDTHS[2], 1, kernel_size=1)

    def forward(self, page: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        skips = [self.stem(page).relu_()]
        for stage in self.encoder:
            skips.append(stage(skips[-1]))
        sixteenth = self.decoder_blocks[0](self.decoder[0](skips[4], skips[3]))
        eighth = self.decoder_blocks[1](self.decoder[1](sixteenth, skips[2]))
        quarter = self.decoder[2](eighth, skips[1])
        half = torch.relu(self.expansion(quarter) + skips[0])
        pixel_logits = functional.pixel_shuffle(self.pixel_head(half), 2)
        return pixel_logits, self.rotation_head(skips[4]), self.coarse_head(eighth)
