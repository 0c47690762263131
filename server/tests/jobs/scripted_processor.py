"""A processor for child processes. It has a module of its own, so that they start quickly."""

import os
import time

from reblank.jobs.processor import (
    JobErrorCode,
    ProcessingError,
    ProcessingRequest,
    ProcessingResult,
)


def run_command(request: ProcessingRequest) -> ProcessingResult:
    """Act on the command in `request.image`. Any other content returns the process id."""
    match request.image:
        case b"hang":
            time.sleep(600)
        case b"crash":
            os._exit(1)
        case b"raise":
            raise ValueError("Scripted failure.")
        case b"no_text":
            raise ProcessingError(JobErrorCode.NO_TEXT)
    return ProcessingResult(content=b"%d" % os.getpid())
