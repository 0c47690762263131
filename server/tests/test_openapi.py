from reblank.__main__ import OPENAPI_PATH
from reblank.app import create_routed_app
from reblank.openapi import render_document


def test_committed_openapi_file_matches_the_routes() -> None:
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == render_document(create_routed_app())

    assert is_current, "openapi.json is stale: run `python -m reblank openapi`."
