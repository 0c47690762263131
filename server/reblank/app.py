"""The application factory."""

from collections.abc import Mapping
from dataclasses import dataclass

from apiflask import APIFlask
from flask import Response
from werkzeug.middleware.proxy_fix import ProxyFix

from reblank import health
from reblank.account import routes as account_routes
from reblank.auth import routes as auth_routes
from reblank.auth.recipients import Channel
from reblank.auth.senders import MailSender, SmsSender
from reblank.billing import routes as billing_routes
from reblank.billing.verifier import Store, StoreVerifier
from reblank.errors import register_error_handlers
from reblank.help_pages import routes as help_page_routes
from reblank.jobs import routes as job_routes
from reblank.json_provider import JsonProvider
from reblank.library import admin_routes as library_admin_routes
from reblank.library import routes as library_routes
from reblank.objects import routes as object_routes
from reblank.openapi import configure_openapi
from reblank.request_size import MEGABYTE
from reblank.services import Services, close_session
from reblank.sync import routes as sync_routes
from reblank.uploads import InMemoryUploadRequest
from reblank.word import routes as word_routes

BLUEPRINTS = [
    account_routes.blueprint,
    auth_routes.blueprint,
    billing_routes.blueprint,
    health.blueprint,
    help_page_routes.blueprint,
    job_routes.blueprint,
    library_admin_routes.blueprint,
    library_routes.blueprint,
    object_routes.blueprint,
    sync_routes.blueprint,
    word_routes.blueprint,
]


@dataclass(frozen=True)
class Adapters:
    """The API's connections to outside systems, which the entry point chooses."""

    mail_sender: MailSender
    sms_sender: SmsSender
    store_verifiers: Mapping[Store, StoreVerifier]


def create_app(services: Services, adapters: Adapters) -> APIFlask:
    app = create_routed_app()
    app.extensions["services"] = services
    app.extensions["code_senders"] = {
        Channel.EMAIL: adapters.mail_sender,
        Channel.PHONE: adapters.sms_sender,
    }
    app.extensions["store_verifiers"] = adapters.store_verifiers
    proxy_count = services.settings.trusted_proxy_count
    # Flask documents this assignment as the way to add WSGI middleware.
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def create_routed_app() -> APIFlask:
    """Create an app with its routes and no resources, which suffices to export the OpenAPI file."""
    app = APIFlask("reblank", title="Reblank API", version="1.0.0", docs_path=None, spec_path=None)
    app.config["MAX_CONTENT_LENGTH"] = MEGABYTE
    app.request_class = InMemoryUploadRequest
    app.json = JsonProvider(app)
    configure_openapi(app)
    register_error_handlers(app)
    app.after_request(set_default_headers)
    app.teardown_appcontext(close_session)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app


def set_default_headers(response: Response) -> Response:
    # A phone's HTTP cache would otherwise keep an account's images after sign-out.
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
