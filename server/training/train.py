"""Trains for a fixed time in single-thread processes, with a linear learning-rate schedule."""

import argparse
import os
import tempfile
import time
from pathlib import Path

import cv2
import torch
from torch import Tensor, distributed
from torch.multiprocessing.spawn import spawn
from torch.nn import functional
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from training.batches import Batch, BatchSampler
from training.checkpoint import load_network, save_network
from training.network import EraserNetwork
from training.optimizer import Optimizer, average_gradients
from training.paths import RUN_DIRECTORY

WARMUP_STEP_COUNT = 40
AVERAGING_INTERVAL = 4
AVERAGING_DECAY = 0.985
REPORT_INTERVAL = 200
LOSS_WEIGHTS = torch.tensor([1.0, 0.9, 0.04, 0.006])
# The mean of `Batch.weight`, which makes a loss of ln 2 mean "no better than chance".
MEAN_PIXEL_WEIGHT = 0.07
# Without these, glibc returns every activation buffer to the kernel, which costs a fifth of a step.
ALLOCATOR_SETTINGS = {"MALLOC_TRIM_THRESHOLD_": str(2**32), "MALLOC_MMAP_THRESHOLD_": str(2**30)}


def compute_losses(network: EraserNetwork, batch: Batch) -> Tensor:
    """Return the handwriting, print share, coarse and rotation losses (rows) of each crop."""

    def compute_entropy(logits: Tensor, target: Tensor, weight: Tensor) -> Tensor:
        entropy = functional.binary_cross_entropy_with_logits(logits, target, reduction="none")
        return (entropy * weight).mean((1, 2, 3)) / MEAN_PIXEL_WEIGHT

    pixel_logits, rotation_logits, coarse_logits = network(batch.page)
    ink_logits, share_logits = pixel_logits.split([1, 3], dim=1)
    ink_weight = batch.weight * batch.is_ink
    coarse_weight = functional.avg_pool2d(batch.weight, 8)
    coarse_target = functional.avg_pool2d(ink_weight, 8) / (coarse_weight + 1e-6)
    rotation_loss = functional.cross_entropy(
        rotation_logits.mean((2, 3)), batch.quarter_turn_count, reduction="none"
    )
    return torch.stack(
        [
            compute_entropy(ink_logits, batch.is_ink, batch.weight),
            compute_entropy(share_logits, batch.print_share, ink_weight),
            compute_entropy(coarse_logits, coarse_target, coarse_weight),
            rotation_loss,
        ]
    )


def get_shared_progress(start_time: float, minutes: float) -> float:
    """Return the elapsed share of the run by the first process's clock."""
    progress = torch.tensor((time.monotonic() - start_time) / (minutes * 60))
    distributed.broadcast(progress, 0)
    return float(progress)


def run_process(rank: int, arguments: argparse.Namespace, rendezvous_url: str) -> None:
    start_time = time.monotonic()
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(1)
    distributed.init_process_group(
        "gloo", rendezvous_url, rank=rank, world_size=arguments.processes
    )
    torch.manual_seed(0)
    network = load_network(arguments.resume) if arguments.resume else EraserNetwork()
    network.to(memory_format=torch.channels_last)  # type: ignore[call-overload]
    average = AveragedModel(
        network, multi_avg_fn=get_ema_multi_avg_fn(AVERAGING_DECAY), use_buffers=True
    )
    optimizer = Optimizer(network)
    sampler = BatchSampler(f"{arguments.name}/{rank}", arguments.batch_size, arguments.crop_size)
    start_rate, end_rate = arguments.learning_rates
    step, progress, loss_sums = 0, 0.0, torch.zeros(len(LOSS_WEIGHTS))
    while progress < 1:
        step += 1
        batch = sampler.sample_batch()
        losses = compute_losses(network, batch)
        network.zero_grad()
        (losses.mean(1) @ LOSS_WEIGHTS).backward()
        average_gradients(network)
        torch.nn.utils.clip_grad_norm_(network.parameters(), 1.0)
        learning_rate = start_rate + (end_rate - start_rate) * progress
        optimizer.apply_gradients(learning_rate * min(1, step / WARMUP_STEP_COUNT))
        sampler.record_losses(batch, losses[0].detach())
        loss_sums += losses.detach().mean(1)
        if step % AVERAGING_INTERVAL == 0:
            average.update_parameters(network)
            progress = get_shared_progress(start_time, arguments.minutes)
        if rank == 0 and (step % REPORT_INTERVAL == 0 or progress >= 1):
            save_network(average.module, RUN_DIRECTORY / f"{arguments.name}.pt")
            means = (loss_sums / ((step - 1) % REPORT_INTERVAL + 1)).numpy().round(4)
            print(
                f"step {step} progress {progress:.3f} cpu {time.process_time():.0f} s {means}",
                flush=True,
            )
            loss_sums.zero_()
    distributed.destroy_process_group()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("name", help="seeds the pages and names the output, var/runs/NAME.pt")
    parser.add_argument("--resume", type=Path, help="checkpoint to start from")
    parser.add_argument("--minutes", type=float, default=30)
    parser.add_argument("--learning-rates", type=float, nargs=2, default=(0.0012, 0.0))
    parser.add_argument("--processes", type=int, default=2)
    parser.add_argument("--batch-size", type=int, default=8, help="crops a process and step")
    parser.add_argument("--crop-size", type=int, default=192, help="a multiple of 32")
    arguments = parser.parse_args()
    RUN_DIRECTORY.mkdir(parents=True, exist_ok=True)
    os.environ.update(ALLOCATOR_SETTINGS, OMP_NUM_THREADS="1", OPENBLAS_NUM_THREADS="1")
    with tempfile.TemporaryDirectory() as directory:
        rendezvous_url = (Path(directory) / "rendezvous").as_uri()
        spawn(run_process, (arguments, rendezvous_url), arguments.processes)


if __name__ == "__main__":
    main()
