from apiflask import APIBlueprint
from flask import Response
from pydantic import Field

from reblank.auth.guards import check_caller_first, require_user_id, require_vip, token_auth
from reblank.openapi import describe_binary_response
from reblank.processing.word.docx_writer import DOCX_MEDIA_TYPE, write_docx
from reblank.processing.word.layout import LayoutDocument
from reblank.rate_limits import enforce_rate_limit
from reblank.request_size import limit_request_size
from reblank.schemas import ApiModel
from reblank.services import get_services

MAX_PAGE_COUNT = 40
MAX_REQUEST_MEGABYTES = 40

blueprint = APIBlueprint("word", __name__)


class WordExportRequest(ApiModel):
    pages: list[LayoutDocument] = Field(min_length=1, max_length=MAX_PAGE_COUNT)


def admit_export() -> None:
    require_vip()
    limit = get_services().settings.word_exports_per_user_per_hour
    enforce_rate_limit(f"word-exports:{require_user_id()}", limit)


@blueprint.post("/word/export")
@blueprint.auth_required(token_auth)
@check_caller_first(admit_export)
@limit_request_size(MAX_REQUEST_MEGABYTES)
@blueprint.input(WordExportRequest, arg_name="body")
@blueprint.doc(responses=describe_binary_response("The Word document", DOCX_MEDIA_TYPE))
def export_word_document(body: WordExportRequest) -> Response:
    """Write at most 40 layout documents as one .docx. Needs VIP. Nothing is stored."""
    return Response(write_docx(body.pages), mimetype=DOCX_MEDIA_TYPE)
