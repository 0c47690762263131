from collections.abc import Iterator
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator
from pydantic.alias_generators import to_snake

from reblank.schemas import ApiModel
from reblank.sync.models import SyncTable
from reblank.sync.rows import (
    AttemptRow,
    FolderRow,
    LayoutRow,
    MistakeRow,
    PageRow,
    PaperRow,
    SyncRow,
    TagRow,
    TouchUpRow,
)

MAX_ROW_COUNT = 500
FIELD_NAMES_BY_TABLE = {table: to_snake(table) for table in SyncTable}


class SyncRows(ApiModel):
    """Rows by table. A push may omit a table; a response has them all."""

    folders: list[FolderRow] = []
    papers: list[PaperRow] = []
    pages: list[PageRow] = []
    touch_ups: list[TouchUpRow] = []
    layouts: list[LayoutRow] = []
    mistakes: list[MistakeRow] = []
    tags: list[TagRow] = []
    attempts: list[AttemptRow] = []

    def iterate_rows(self) -> Iterator[tuple[SyncTable, SyncRow]]:
        for table, field_name in FIELD_NAMES_BY_TABLE.items():
            for row in getattr(self, field_name):
                yield table, row


class PushRequest(ApiModel):
    rows: SyncRows

    @model_validator(mode="after")
    def check_rows(self) -> Self:
        row_keys = [(table, row.id) for table, row in self.rows.iterate_rows()]
        if len(row_keys) > MAX_ROW_COUNT:
            raise ValueError(f"rows exceeds the limit of {MAX_ROW_COUNT} rows")
        if len(set(row_keys)) < len(row_keys):
            raise ValueError("rows repeats an id within one table")
        return self


class PurgedRow(ApiModel):
    table: SyncTable
    id: UUID


class SyncChanges(ApiModel):
    rows: SyncRows
    purged: list[PurgedRow] = Field(description="Rows of which only an id tombstone remains.")


class PushResponse(SyncChanges):
    previous_cursor: str = Field(description="The cursor of a complete pull just before the push.")
    cursor: str = Field(
        description="A device that is at `previousCursor` may continue from here, "
        "instead of pulling its own rows."
    )


class PullQuery(ApiModel):
    since: str = Field("", max_length=100, description="The last `cursor`. Omit it at first.")


class PullResponse(SyncChanges):
    cursor: str
    has_more: bool
    reset: bool = Field(
        description="`since` is from another history, as after a restore from backup. "
        "This page starts from the beginning, and the device must push all its rows again."
    )
