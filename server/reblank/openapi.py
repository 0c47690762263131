"""Builds the OpenAPI document from which the app's types are generated."""

import json
import re
from typing import Any

from apiflask import APIFlask

from reblank.errors import ErrorResponse

SCHEMA_REFERENCE_PREFIX = "#/components/schemas/"
BINARY_SCHEMA = {"type": "string", "format": "binary"}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        # Each operation gets one default error response instead.
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.spec_processor(correct_document)


def describe_binary_response(description: str, *media_types: str) -> dict[int | str, Any]:
    """Return the `responses` argument of `blueprint.doc` for a route that sends a file."""
    content = {media_type: {"schema": BINARY_SCHEMA} for media_type in media_types}
    return {200: {"description": description, "content": content}}


def describe_binary_request() -> dict[str, Any]:
    """Return the `extensions` argument of `blueprint.doc` for a route that takes raw bytes."""
    return {"requestBody": {"content": {"application/octet-stream": {"schema": BINARY_SCHEMA}}}}


def correct_document(document: Any) -> Any:
    document = merge_nested_schemas(document)
    error_schema = ErrorResponse.model_json_schema(ref_template=SCHEMA_REFERENCE_PREFIX + "{model}")
    document["components"]["schemas"] |= error_schema.pop("$defs") | {"ErrorResponse": error_schema}
    error_content = {"schema": {"$ref": f"{SCHEMA_REFERENCE_PREFIX}ErrorResponse"}}
    for operations in document["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": error_content},
            }
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    return document


def merge_nested_schemas(document: Any) -> Any:
    """Rename each `Parent.Child` schema to `Child`. APIFlask exports one copy for each parent."""
    text = re.sub(rf"({SCHEMA_REFERENCE_PREFIX})\w+\.", r"\1", json.dumps(document))
    document = json.loads(text)
    merged_schemas: dict[str, Any] = {}
    for qualified_name, schema in document["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        if merged_schemas.setdefault(name, schema) != schema:
            raise ValueError(f"Two different schemas are named {name}.")
    document["components"]["schemas"] = merged_schemas
    return document


def render_document(app: APIFlask) -> str:
    with app.app_context():
        return json.dumps(app.spec, indent=2, sort_keys=True, ensure_ascii=False) + "\n"
