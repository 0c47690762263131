from apiflask import APIFlask
from flask_cors import CORS

from dev import routes
from dev.fake_senders import FakeCodeSender
from dev.fake_store import FakeStoreVerifier
from reblank.app import Adapters, create_app
from reblank.billing.verifier import Store
from reblank.services import Services


def create_fake_adapters() -> Adapters:
    return Adapters(
        mail_sender=FakeCodeSender(),
        sms_sender=FakeCodeSender(),
        store_verifiers=dict.fromkeys(Store, FakeStoreVerifier()),
    )


def create_dev_app(services: Services) -> APIFlask:
    app = create_app(services, create_fake_adapters())
    app.register_blueprint(routes.blueprint)
    # The browser preview is served from another origin.
    CORS(app, expose_headers=["Retry-After"], max_age=600)
    return app
