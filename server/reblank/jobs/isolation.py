"""Runs a processor in child processes, which can be killed when they hang."""

import logging
import multiprocessing
import os
import signal
from contextlib import suppress
from multiprocessing.connection import Connection
from queue import Empty, LifoQueue
from threading import Thread

from reblank.jobs.processor import (
    JobErrorCode,
    ProcessingError,
    ProcessingRequest,
    ProcessingResult,
    Processor,
)

logger = logging.getLogger(__name__)


class IsolatedProcessor:
    """A thread-safe processor that turns a timeout, crash or exception into a ProcessingError."""

    def __init__(self, processor: Processor, timeout_seconds: float) -> None:
        self._processor = processor
        self._timeout_seconds = timeout_seconds
        # Last in, first out: the child that ran last already has its models loaded.
        self._idle_children: LifoQueue[ChildProcess] = LifoQueue()

    def __call__(self, request: ProcessingRequest) -> ProcessingResult:
        child = self._take_child()
        try:
            outcome = child.process(request, self._timeout_seconds)
        except TimeoutError as error:
            child.kill()
            raise ProcessingError(JobErrorCode.TIMEOUT) from error
        except (EOFError, ConnectionError) as error:
            child.kill()
            logger.error("The child process exited during job %s.", request.job_id)
            raise ProcessingError(JobErrorCode.PROCESSING_FAILED) from error
        self._idle_children.put(child)
        if isinstance(outcome, JobErrorCode):
            raise ProcessingError(outcome)
        return outcome

    def close(self) -> None:
        while not self._idle_children.empty():
            self._idle_children.get().kill()

    def _take_child(self) -> "ChildProcess":
        with suppress(Empty):
            while not (child := self._idle_children.get_nowait()).is_alive():
                child.kill()
            return child
        return ChildProcess(self._processor)


class ChildProcess:
    def __init__(self, processor: Processor) -> None:
        # Forking is unsafe here, because the worker has threads and open connections.
        context = multiprocessing.get_context("spawn")
        self._connection, child_connection = context.Pipe()
        self._process = context.Process(target=serve_requests, args=(processor, child_connection))
        self._process.start()
        child_connection.close()

    def process(
        self, request: ProcessingRequest, timeout_seconds: float
    ) -> ProcessingResult | JobErrorCode:
        self._connection.send(request)
        if not self._connection.poll(timeout_seconds):
            raise TimeoutError(f"No result after {timeout_seconds} seconds.")
        outcome: ProcessingResult | JobErrorCode = self._connection.recv()
        return outcome

    def is_alive(self) -> bool:
        return self._process.is_alive()

    def kill(self) -> None:
        self._process.kill()
        self._process.join()
        self._connection.close()


def serve_requests(processor: Processor, connection: Connection) -> None:
    """The child's main loop. It ends when the worker closes `connection` or exits."""
    # A signal to the process group stops the worker, which first waits for the running jobs.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
    Thread(target=exit_with_parent, daemon=True).start()
    with suppress(EOFError, ConnectionError):
        while True:
            connection.send(call_processor(processor, connection.recv()))


def exit_with_parent() -> None:
    """Keep a hanging child from outliving a killed worker."""
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)


def call_processor(
    processor: Processor, request: ProcessingRequest
) -> ProcessingResult | JobErrorCode:
    try:
        return processor(request)
    except ProcessingError as error:
        return error.code
    except Exception:
        logger.exception("The processor raised an exception in job %s.", request.job_id)
        return JobErrorCode.PROCESSING_FAILED
