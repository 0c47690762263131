"""Trains for a fixed time, with a linear learning-rate schedule.

Single-thread workers compute gradients on weights in shared memory, and the main process applies
them as they arrive. No worker waits for another, so training can share a machine with other work.
"""

import argparse
import os
import time
from dataclasses import dataclass
from multiprocessing.queues import Queue
from pathlib import Path

import cv2
import torch
from torch import Tensor, multiprocessing
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from training.batches import BatchSampler
from training.checkpoint import load_network, save_network
from training.losses import LOSS_WEIGHTS, compute_losses
from training.network import EraserNetwork
from training.optimizer import Optimizer
from training.paths import RUN_DIRECTORY

BATCHES_PER_STEP = 4
WARMUP_STEP_COUNT = 40
AVERAGING_INTERVAL = 4
AVERAGING_DECAY = 0.995
REPORT_INTERVAL = 400
WORKER_TIMEOUT_SECONDS = 600
# Without these, glibc returns every activation buffer to the kernel, which costs a fifth of a step.
ALLOCATOR_SETTINGS = {
    "MALLOC_TRIM_THRESHOLD_": str(2**32),
    "MALLOC_MMAP_THRESHOLD_": str(2**30),
    "GLIBC_TUNABLES": "glibc.malloc.hugetlb=1",
}


@dataclass(frozen=True)
class BatchResult:
    flat_gradient: Tensor
    losses: Tensor
    cpu_seconds: float


def use_single_thread() -> None:
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(1)


def compute_gradients(
    seed: str, network: EraserNetwork, results: "Queue[BatchResult]", arguments: argparse.Namespace
) -> None:
    use_single_thread()
    sampler = BatchSampler(seed, arguments.batch_size, arguments.crop_size)
    while True:
        start_time = time.process_time()
        losses = compute_losses(network, sampler.sample_batch())
        gradients = torch.autograd.grad(losses @ LOSS_WEIGHTS, list(network.parameters()))
        flat_gradient = torch.cat([gradient.flatten() for gradient in gradients])
        results.put(BatchResult(flat_gradient, losses.detach(), time.process_time() - start_time))


def assign_gradients(network: EraserNetwork, results: list[BatchResult]) -> None:
    parameters = list(network.parameters())
    mean = torch.stack([result.flat_gradient for result in results]).mean(0)
    gradients = mean.split([parameter.numel() for parameter in parameters])
    for parameter, gradient in zip(parameters, gradients, strict=True):
        parameter.grad = gradient.view(parameter.shape)
    torch.nn.utils.clip_grad_norm_(parameters, 1.0, error_if_nonfinite=True)


def update_network(
    network: EraserNetwork, results: "Queue[BatchResult]", arguments: argparse.Namespace
) -> None:
    average = AveragedModel(
        network, multi_avg_fn=get_ema_multi_avg_fn(AVERAGING_DECAY), use_buffers=True
    )
    optimizer = Optimizer(network)
    start_rate, end_rate = arguments.learning_rates
    start_time, step, progress, worker_seconds = time.monotonic(), 0, 0.0, 0.0
    losses: list[Tensor] = []
    while progress < 1:
        step += 1
        batch_results = [
            results.get(timeout=WORKER_TIMEOUT_SECONDS) for _ in range(BATCHES_PER_STEP)
        ]
        assign_gradients(network, batch_results)
        learning_rate = start_rate + (end_rate - start_rate) * progress
        optimizer.apply_gradients(learning_rate * min(1, step / WARMUP_STEP_COUNT))
        if step % AVERAGING_INTERVAL == 0:
            average.update_parameters(network)
        losses.append(torch.stack([result.losses for result in batch_results]).mean(0))
        worker_seconds += sum(result.cpu_seconds for result in batch_results)
        progress = (time.monotonic() - start_time) / (arguments.minutes * 60)
        if step % REPORT_INTERVAL == 0 or progress >= 1:
            save_network(average.module, RUN_DIRECTORY / arguments.name / f"{step:06}.pt")
            core_minutes = (worker_seconds + time.process_time()) / 60
            means = torch.stack(losses).mean(0).numpy().round(4)
            print(
                f"step {step}, {progress:.1%}, {core_minutes:.1f} core-minutes: {means}", flush=True
            )
            losses.clear()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("name", help="seeds the pages and names the output, var/runs/NAME/")
    parser.add_argument("--resume", type=Path, help="checkpoint to start from")
    parser.add_argument("--minutes", type=float, default=30)
    parser.add_argument("--learning-rates", type=float, nargs=2, default=(0.0012, 0.0))
    parser.add_argument("--processes", type=int, default=2)
    parser.add_argument("--batch-size", type=int, default=4, help="crops in a worker's batch")
    parser.add_argument("--crop-size", type=int, default=256, help="a multiple of 32")
    arguments = parser.parse_args()
    (RUN_DIRECTORY / arguments.name).mkdir(parents=True)
    os.environ.update(ALLOCATOR_SETTINGS, OMP_NUM_THREADS="1", OPENBLAS_NUM_THREADS="1")
    use_single_thread()
    network = load_network(arguments.resume) if arguments.resume else EraserNetwork()
    network.to(memory_format=torch.channels_last).share_memory()  # type: ignore[call-overload]
    context = multiprocessing.get_context("spawn")
    results: Queue[BatchResult] = context.Queue(BATCHES_PER_STEP)
    for index in range(arguments.processes):
        worker_arguments = (f"{arguments.name}/{index}", network, results, arguments)
        context.Process(target=compute_gradients, args=worker_arguments, daemon=True).start()
    update_network(network, results, arguments)


if __name__ == "__main__":
    main()
