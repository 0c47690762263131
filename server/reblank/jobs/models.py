from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from reblank.clock import get_current_time
from reblank.database import Base
from reblank.jobs.processor import JobErrorCode, JobKind

JOBS_PREFIX = "jobs"
RESULT_FILE_NAMES = {JobKind.ERASE: "result.jpg", JobKind.OCR_WORD: "result.docx"}


class JobState(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"


def get_job_prefix(job_id: UUID) -> str:
    return f"{JOBS_PREFIX}/{job_id}"


class Job(Base):
    __tablename__ = "jobs"
    __table_args__ = (UniqueConstraint("owner_id", "idempotency_key"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID]
    idempotency_key: Mapped[str]
    kind: Mapped[JobKind]
    erase_handwriting: Mapped[bool]
    state: Mapped[JobState] = mapped_column(default=JobState.QUEUED)
    attempt_count: Mapped[int] = mapped_column(default=0)
    error_code: Mapped[JobErrorCode | None]
    spots: Mapped[list[dict[str, float]]] = mapped_column(JSONB, default=list)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    # The start of the current attempt.
    started_at: Mapped[datetime | None]

    @property
    def input_key(self) -> str:
        return f"{get_job_prefix(self.id)}/input"

    @property
    def result_key(self) -> str | None:
        if self.state is not JobState.DONE:
            return None
        return f"{get_job_prefix(self.id)}/{RESULT_FILE_NAMES[self.kind]}"

    @property
    def layout_key(self) -> str | None:
        if self.state is not JobState.DONE or self.kind is not JobKind.OCR_WORD:
            return None
        return f"{get_job_prefix(self.id)}/layout.json"
