"""The production entry point of the API, which gunicorn.conf.py names."""

from apiflask import APIFlask

from reblank.app import Adapters, create_app
from reblank.auth.sms_gateway import GatewaySmsSender, SmsGatewaySettings
from reblank.auth.smtp import SmtpMailSender, SmtpSettings
from reblank.billing.stores import StoreSettings, create_store_verifiers
from reblank.config import Settings
from reblank.logs import configure_logging
from reblank.services import create_services


def create_production_app() -> APIFlask:
    configure_logging()
    adapters = Adapters(
        mail_sender=SmtpMailSender(SmtpSettings()),
        sms_sender=GatewaySmsSender(SmsGatewaySettings()),
        store_verifiers=create_store_verifiers(StoreSettings()),
    )
    return create_app(create_services(Settings()), adapters)
