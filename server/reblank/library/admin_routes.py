"""The content operator's routes, behind LIBRARY_ADMIN_TOKEN."""

import hmac
from uuid import UUID

from apiflask import APIBlueprint, HTTPTokenAuth

from reblank.errors import ErrorCode
from reblank.library.catalog import add_entry, get_entry, remove_entry
from reblank.library.schemas import LibraryPaper, LibraryUpload, describe_entry
from reblank.request_size import check_content_size, limit_request_size
from reblank.services import get_services, get_session

MAX_PDF_MEGABYTES = 50

blueprint = APIBlueprint("library_admin", __name__)
admin_auth = HTTPTokenAuth(
    security_scheme_name="LibraryAdminAuth", description="The value of LIBRARY_ADMIN_TOKEN."
)


def verify_admin_token(token: str | None) -> bool:
    expected_token = get_services().settings.library_admin_token
    if expected_token is None or not token:
        return False
    return hmac.compare_digest(token.encode(), expected_token.get_secret_value().encode())


admin_auth.verify_token(verify_admin_token)


@blueprint.post("/admin/library")
@blueprint.auth_required(admin_auth)
@limit_request_size(MAX_PDF_MEGABYTES, ErrorCode.PDF_TOO_LARGE)
@blueprint.input(LibraryUpload, location="files", arg_name="upload")
@blueprint.output(LibraryPaper, status_code=201)
def add_library_paper(upload: LibraryUpload) -> LibraryPaper:
    """Add a paper from a PDF, and render its pages and previews."""
    pdf = upload.file.read()
    check_content_size(pdf, MAX_PDF_MEGABYTES, ErrorCode.PDF_TOO_LARGE)
    return describe_entry(add_entry(get_session(), get_services().object_store, upload, pdf))


@blueprint.delete("/admin/library/<uuid:id>")
@blueprint.auth_required(admin_auth)
@blueprint.output({}, status_code=204)
def remove_library_paper(id: UUID) -> str:
    """Remove a paper. Users keep the copies that they downloaded."""
    session = get_session()
    remove_entry(session, get_entry(session, id))
    session.commit()
    return ""
