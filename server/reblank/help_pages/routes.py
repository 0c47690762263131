from apiflask import APIBlueprint
from flask import render_template, request

from reblank.schemas import Language
from reblank.services import get_services

blueprint = APIBlueprint("help_pages", __name__, template_folder="templates", enable_openapi=False)


@blueprint.get("/<any(help, privacy, terms):page>")
def render_page(page: str) -> str:
    language = select_language()
    settings = get_services().settings
    return render_template(
        f"{language}/{page}.html",
        page=page,
        language=language,
        support_email=settings.support_email,
        storage_limit_gigabytes=f"{settings.storage_limit_bytes / 1024**3:g}",
        row_limit_gigabytes=f"{settings.row_limit_bytes / 1024**3:g}",
    )


def select_language() -> Language:
    """Use the `lang` query parameter, then Accept-Language, then English."""
    tag = request.args.get("lang") or request.accept_languages.best_match(list(Language)) or ""
    return Language.CHINESE if tag.startswith(Language.CHINESE) else Language.ENGLISH
