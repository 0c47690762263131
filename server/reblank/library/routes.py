from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from reblank.auth.guards import require_vip, token_auth
from reblank.errors import ApiError, ErrorCode
from reblank.library.catalog import get_entry, list_editions, list_entries
from reblank.library.models import (
    PDF_FILE_NAME,
    PREVIEW_FILE_NAME,
    THUMBNAIL_FILE_NAME,
    get_file_key,
    get_page_file_name,
)
from reblank.library.schemas import (
    LibraryEditions,
    LibraryListing,
    LibraryPaper,
    LibraryQuery,
    describe_entry,
)
from reblank.openapi import describe_binary_response
from reblank.services import get_services, get_session

JPEG_MEDIA_TYPE = "image/jpeg"
PDF_MEDIA_TYPE = "application/pdf"
PUBLIC_CACHE_CONTROL = "public, max-age=86400"

blueprint = APIBlueprint("library", __name__)


@blueprint.get("/library")
@blueprint.input(LibraryQuery, location="query", arg_name="query")
@blueprint.output(LibraryListing)
def list_library_papers(query: LibraryQuery) -> LibraryListing:
    """List the papers that match every given filter, newest first."""
    return list_entries(get_session(), query)


@blueprint.get("/library/editions")
@blueprint.output(LibraryEditions)
def list_library_editions() -> LibraryEditions:
    """List the textbook editions that have papers."""
    return LibraryEditions(editions=list_editions(get_session()))


@blueprint.get("/library/<uuid:id>")
@blueprint.output(LibraryPaper)
def get_library_paper(id: UUID) -> LibraryPaper:
    """Get one paper."""
    return describe_entry(get_entry(get_session(), id))


@blueprint.get(f"/library/<uuid:id>/{THUMBNAIL_FILE_NAME}")
@blueprint.doc(responses=describe_binary_response("The thumbnail", JPEG_MEDIA_TYPE))
def get_library_thumbnail(id: UUID) -> Response:
    """Get a small image of the first page."""
    return create_public_image_response(id, THUMBNAIL_FILE_NAME)


@blueprint.get(f"/library/<uuid:id>/{PREVIEW_FILE_NAME}")
@blueprint.doc(responses=describe_binary_response("The preview", JPEG_MEDIA_TYPE))
def get_library_preview(id: UUID) -> Response:
    """Get a legible image of the first page."""
    return create_public_image_response(id, PREVIEW_FILE_NAME)


@blueprint.get("/library/<uuid:id>/pages/<int:index>")
@blueprint.auth_required(token_auth)
@blueprint.doc(responses=describe_binary_response("The page", JPEG_MEDIA_TYPE))
def get_library_page(id: UUID, index: int) -> Response:
    """Download a page at full size. `index` starts at 0. Needs VIP."""
    require_vip()
    if index >= len(get_entry(get_session(), id).page_sizes):
        raise ApiError(404, ErrorCode.NOT_FOUND, "index is past the paper's last page.")
    return Response(read_file(id, get_page_file_name(index)), mimetype=JPEG_MEDIA_TYPE)


@blueprint.get(f"/library/<uuid:id>/{PDF_FILE_NAME}")
@blueprint.auth_required(token_auth)
@blueprint.doc(responses=describe_binary_response("The PDF", PDF_MEDIA_TYPE))
def get_library_pdf(id: UUID) -> Response:
    """Download the uploaded PDF. Needs VIP."""
    require_vip()
    return Response(read_file(id, PDF_FILE_NAME), mimetype=PDF_MEDIA_TYPE)


def create_public_image_response(entry_id: UUID, file_name: str) -> Response:
    headers = {"Cache-Control": PUBLIC_CACHE_CONTROL}
    return Response(read_file(entry_id, file_name), mimetype=JPEG_MEDIA_TYPE, headers=headers)


def read_file(entry_id: UUID, file_name: str) -> bytes:
    session = get_session()
    # A removed paper's files exist until the worker deletes them.
    get_entry(session, entry_id)
    session.close()
    try:
        return get_services().object_store.read(get_file_key(entry_id, file_name))
    except FileNotFoundError as error:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"The paper has no {file_name}.") from error
