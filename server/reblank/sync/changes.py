"""Converts between API rows and stored records."""

import json
from collections.abc import Iterable
from typing import Any

from reblank.sync.models import SyncRecord
from reblank.sync.rows import SyncRow
from reblank.sync.schemas import PurgedRow, SyncChanges, SyncRows


def serialize_content(row: SyncRow) -> str:
    """Return canonical JSON, so that equal rows have equal text."""
    fields = row.model_dump(mode="json", exclude={"id", "updated_at"})
    return json.dumps(fields, sort_keys=True, separators=(",", ":"), ensure_ascii=False)


def describe_records(records: Iterable[SyncRecord]) -> SyncChanges:
    rows_by_table: dict[str, list[dict[str, Any]]] = {}
    purged_rows = []
    for record in records:
        if record.content is None:
            purged_rows.append(PurgedRow(table=record.table_name, id=record.row_id))
        else:
            row = {"id": record.row_id, "updatedAt": record.updated_at} | json.loads(record.content)
            rows_by_table.setdefault(record.table_name.value, []).append(row)
    return SyncChanges(rows=SyncRows.model_validate(rows_by_table), purged=purged_rows)
