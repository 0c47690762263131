"""Fills an empty library with the sample papers in dev/library."""

from pathlib import Path

from sqlalchemy import select

from reblank.library.catalog import add_entry
from reblank.library.models import LibraryEntry
from reblank.library.schemas import LibraryMetadata
from reblank.services import Services

SAMPLE_DIRECTORY = Path(__file__).with_name("library")
METADATA_FIELDS = ("title", "subject", "edition", "grade", "term")


def seed_library(services: Services) -> None:
    with services.create_session() as session:
        if session.scalar(select(LibraryEntry.id).limit(1)):
            return
        for source_path in sorted(SAMPLE_DIRECTORY.glob("*.txt")):
            pdf = source_path.with_suffix(".pdf").read_bytes()
            add_entry(session, services.object_store, read_metadata(source_path), pdf)


def read_metadata(source_path: Path) -> LibraryMetadata:
    values = source_path.read_text(encoding="utf-8").splitlines()[0].split(" | ")
    return LibraryMetadata.model_validate(dict(zip(METADATA_FIELDS, values, strict=True)))
