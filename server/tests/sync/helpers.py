import hashlib
from datetime import timedelta
from typing import Any
from uuid import uuid4

from flask.testing import FlaskClient
from sqlalchemy import update
from sqlalchemy.orm import Session
from werkzeug.test import TestResponse

from reblank.clock import get_current_time
from reblank.objects.models import StoredObject
from reblank.schemas import format_timestamp
from reblank.services import Services
from reblank.sync.models import SyncRecord
from reblank.sync.purge import purge_deleted_rows, purge_unreferenced_objects
from tests.clients import get_json

Row = dict[str, Any]

EARLIER = "2025-03-01T08:00:00.000Z"
LATER = "2025-03-01T08:00:00.001Z"
IMAGE = b"image bytes"
IMAGE_HASH = hashlib.sha256(IMAGE).hexdigest()
UNRELATED_ID = "00000000-0000-4000-8000-000000000000"
RECTANGLE = {"x": 0.1, "y": 0.2, "width": 0.5, "height": 0.25}

DEFAULT_FIELDS: dict[str, Row] = {
    "folders": {"name": "期中考试", "subject": None, "createdAt": EARLIER},
    "papers": {
        "folderId": None,
        "title": "Unit 3 <test> 📐",
        "subject": "math",
        "mode": "erase",
        "pageCount": 1,
        "libraryPaperId": None,
        "createdAt": EARLIER,
    },
    "pages": {
        "paperId": UNRELATED_ID,
        "index": 0,
        "width": 2121,
        "height": 3000,
        "status": "done",
        "originalHash": IMAGE_HASH,
        "processedHash": None,
        "thumbnailHash": IMAGE_HASH,
        "spots": [RECTANGLE],
    },
    "touchUps": {
        "targetId": UNRELATED_ID,
        "originalHash": IMAGE_HASH,
        "strokes": [{"tool": "restore", "width": 0.02, "points": [{"x": 0.5, "y": 1.01}]}],
    },
    "layouts": {
        "pageId": UNRELATED_ID,
        "originalHash": IMAGE_HASH,
        "document": {"blocks": [{"text": "a\u0000b", "font_size": 10.5, "bold": None}]},
    },
    "mistakes": {
        "subject": "physics",
        "sourcePageId": None,
        "cropRect": RECTANGLE,
        "width": 1060,
        "height": 750,
        "originalHash": IMAGE_HASH,
        "blankHash": None,
        "answerText": "x = 3",
        "note": None,
        "tagIds": [UNRELATED_ID],
        "createdAt": EARLIER,
    },
    "tags": {"name": "Careless", "color": "#b4233c"},
    "attempts": {"mistakeId": UNRELATED_ID, "correct": True, "at": EARLIER},
}


def create_row(table: str, **fields: Any) -> Row:
    common_fields = {"id": str(uuid4()), "updatedAt": EARLIER, "deleted": False}
    return common_fields | DEFAULT_FIELDS[table] | fields


def format_time_from_now(offset: timedelta) -> str:
    return format_timestamp(get_current_time() + offset)


def put_object(client: FlaskClient, content: bytes = IMAGE) -> TestResponse:
    return client.put(f"/objects/{hashlib.sha256(content).hexdigest()}", data=content)


def put_rows(client: FlaskClient, **rows: list[Row]) -> TestResponse:
    return client.put("/sync", json={"rows": rows})


def push_rows(client: FlaskClient, **rows: list[Row]) -> Any:
    return get_json(put_rows(client, **rows))


def pull_page(client: FlaskClient, since: str = "") -> Any:
    return get_json(client.get("/sync", query_string={"since": since}))


def pull_rows(client: FlaskClient, table: str, since: str = "") -> list[Row]:
    rows: list[Row] = pull_page(client, since)["rows"][table]
    return rows


def purge_after(services: Services, days: int) -> None:
    age = timedelta(days=days)
    with Session(services.engine) as session:
        session.execute(update(SyncRecord).values(deleted_at=SyncRecord.deleted_at - age))
        session.execute(
            update(StoredObject).values(unreferenced_since=StoredObject.unreferenced_since - age)
        )
        session.commit()
    purge_deleted_rows(services)
    purge_unreferenced_objects(services)
