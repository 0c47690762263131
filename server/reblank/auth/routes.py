from datetime import timedelta

from apiflask import APIBlueprint
from flask import current_app
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from reblank.account.description import load_account
from reblank.account.models import User
from reblank.auth.codes import CODE_LIFETIME, issue_code, redeem_code
from reblank.auth.guards import get_caller, token_auth
from reblank.auth.models import AuthSession
from reblank.auth.recipients import Channel, normalize_recipient, normalize_typed_text
from reblank.auth.schemas import (
    CodeDelivery,
    CodeRequest,
    CodeVerification,
    GuestSession,
    UserSession,
)
from reblank.auth.senders import DeliveryError, MailSender, SmsSender
from reblank.auth.sessions import create_token
from reblank.errors import ApiError, ErrorCode
from reblank.rate_limits import enforce_rate_limit, get_client_address, reset_rate_limit
from reblank.services import get_services, get_session

RESEND_INTERVAL = timedelta(seconds=60)

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/guest")
@blueprint.output(GuestSession, status_code=201)
def create_guest() -> GuestSession:
    """Create a guest token, which can submit erase jobs without an account."""
    limit = get_services().settings.guests_per_address_per_hour
    enforce_rate_limit(f"guests:{get_client_address()}", limit)
    session = get_session()
    token = create_token(session, user_id=None)
    session.commit()
    return GuestSession(token=token)


@blueprint.post("/request")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output(CodeDelivery)
def request_code(body: CodeRequest) -> CodeDelivery:
    """Send a sign-in code.

    The response is the same whether or not the recipient has an account.
    """
    recipient = normalize_recipient(body.channel, body.recipient)
    settings = get_services().settings
    enforce_rate_limit(f"codes:{get_client_address()}", settings.codes_per_address_per_hour)
    enforce_rate_limit(get_resend_key(recipient), 1, RESEND_INTERVAL)
    enforce_rate_limit(f"codes:{recipient}", settings.codes_per_recipient_per_hour)

    session = get_session()
    code = issue_code(session, recipient)
    session.commit()
    try:
        get_sender(body.channel).send_code(recipient, code, body.language)
    except DeliveryError as error:
        current_app.logger.error("%s", error)
        reset_rate_limit(get_resend_key(recipient))
        session.commit()
        raise ApiError(503, ErrorCode.DELIVERY_FAILED, "The code could not be sent.") from error
    return CodeDelivery(
        recipient=recipient,
        expires_in_seconds=CODE_LIFETIME.seconds,
        resend_after_seconds=RESEND_INTERVAL.seconds,
    )


@blueprint.post("/verify")
@blueprint.input(CodeVerification, arg_name="body")
@blueprint.output(UserSession)
def verify_code(body: CodeVerification) -> UserSession:
    """Exchange a code for a session token. The first sign-in creates the account."""
    recipient = normalize_recipient(body.channel, body.recipient)
    limit = get_services().settings.verifications_per_address_per_hour
    enforce_rate_limit(f"verifications:{get_client_address()}", limit)

    session = get_session()
    if not redeem_code(session, recipient, normalize_typed_text(body.code)):
        session.commit()
        raise ApiError(401, ErrorCode.INVALID_CODE, "The code is wrong, used or expired.")
    user = get_or_create_user(session, body.channel, recipient)
    token = create_token(session, user.id)
    # Lets the user sign in on a second device without waiting.
    reset_rate_limit(get_resend_key(recipient))
    session.commit()
    return UserSession(token=token, account=load_account(user.id))


@blueprint.post("/sign-out")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def sign_out() -> str:
    """Revoke the request's token."""
    session = get_session()
    token_hash = get_caller().token_hash
    session.execute(delete(AuthSession).where(AuthSession.token_hash == token_hash))
    session.commit()
    return ""


def get_resend_key(recipient: str) -> str:
    return f"resend:{recipient}"


def get_sender(channel: Channel) -> SmsSender | MailSender:
    senders: dict[Channel, SmsSender | MailSender] = current_app.extensions["code_senders"]
    return senders[channel]


def get_or_create_user(session: Session, channel: Channel, recipient: str) -> User:
    """The lock on the redeemed code keeps two requests from creating the same user."""
    column = User.phone if channel is Channel.PHONE else User.email
    user = session.scalar(select(User).where(column == recipient))
    if user is None:
        user = User(phone=recipient) if channel is Channel.PHONE else User(email=recipient)
        session.add(user)
        session.flush()
    return user
