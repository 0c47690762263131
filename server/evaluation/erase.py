"""Runs the production eraser on each image of a directory and prints its time for each page."""

import argparse
import json
import statistics
import time
from dataclasses import asdict
from pathlib import Path

from reblank.processing.erase import Eraser
from reblank.processing.erase.model import MODEL_PATH

IMAGE_SUFFIXES = {".jpg", ".jpeg", ".png", ".webp"}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("input_directory", type=Path)
    parser.add_argument("output_directory", type=Path, help="receives NAME.jpg and spots.json")
    parser.add_argument("--model", type=Path, default=MODEL_PATH)
    parser.add_argument("--threads", type=int, default=2)
    arguments = parser.parse_args()
    paths = sorted(
        path
        for path in arguments.input_directory.glob("*")
        if path.suffix.lower() in IMAGE_SUFFIXES
    )
    if not paths:
        parser.error(f"input_directory {arguments.input_directory} holds no image")
    if arguments.output_directory.resolve() == arguments.input_directory.resolve():
        parser.error("output_directory must differ from input_directory")

    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    eraser = Eraser(arguments.threads, arguments.model)
    wall_times, cpu_times, spots = [], [], {}
    for path in paths:
        image_bytes = path.read_bytes()
        wall_start, cpu_start = time.perf_counter(), time.process_time()
        result = eraser.erase_page(image_bytes)
        wall_times.append(time.perf_counter() - wall_start)
        cpu_times.append(time.process_time() - cpu_start)
        (arguments.output_directory / f"{path.stem}.jpg").write_bytes(result.jpeg)
        spots[path.stem] = [asdict(spot) for spot in result.spots]
        print(f"{path.name}: {wall_times[-1]:.2f} s wall, {cpu_times[-1]:.2f} s CPU")
    (arguments.output_directory / "spots.json").write_text(json.dumps(spots, indent=2))
    print(f"mean: {statistics.mean(wall_times):.2f} s wall, {statistics.mean(cpu_times):.2f} s CPU")


if __name__ == "__main__":
    main()
