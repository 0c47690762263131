"""Converts each image of a directory to a .docx with the production converter."""

import argparse
import time
from pathlib import Path
from statistics import mean

from reblank.processing.word.converter import WordConverter
from reblank.processing.word.docx_writer import write_docx

IMAGE_SUFFIXES = {".jpg", ".jpeg", ".png"}
THREAD_COUNT = 2


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("input_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()
    paths = sorted(arguments.input_directory.glob("*"))
    image_paths = [path for path in paths if path.suffix.lower() in IMAGE_SUFFIXES]
    if not image_paths:
        parser.error(f"input_directory {arguments.input_directory} has no JPEG or PNG file")

    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    converter = WordConverter(THREAD_COUNT)
    durations = []
    for path in image_paths:
        start_time, start_cpu_time = time.perf_counter(), time.process_time()
        layout = converter.recognize_page(path.read_bytes())
        if layout is not None:
            (arguments.output_directory / f"{path.stem}.docx").write_bytes(write_docx([layout]))
        durations.append(time.perf_counter() - start_time)
        cpu_seconds = time.process_time() - start_cpu_time
        note = "" if layout else ", no text"
        print(f"{path.name}: {durations[-1]:.1f} s, {cpu_seconds:.1f} CPU s{note}")
    print(f"Seconds per page: mean {mean(durations):.1f}, maximum {max(durations):.1f}")


if __name__ == "__main__":
    main()
