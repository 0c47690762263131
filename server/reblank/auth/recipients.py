"""Normalises phone numbers and e-mail addresses, so that each spelling reaches one account."""

import unicodedata
from enum import StrEnum

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from phonenumbers import PhoneNumberFormat, PhoneNumberType

from reblank.errors import ApiError, ErrorCode

DEFAULT_PHONE_REGION = "CN"
SMS_NUMBER_TYPES = {PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE}


class Channel(StrEnum):
    PHONE = "phone"
    EMAIL = "email"


def normalize_recipient(channel: Channel, recipient: str) -> str:
    """Return an E.164 number or a lower-case address, or raise 422."""
    text = normalize_typed_text(recipient)
    normalized = normalize_phone(text) if channel is Channel.PHONE else normalize_email(text)
    if normalized is None:
        raise ApiError(
            422, ErrorCode.INVALID_RECIPIENT, f"recipient is not valid for the channel {channel}."
        )
    return normalized


def normalize_typed_text(text: str) -> str:
    """Convert full-width characters to ASCII, and remove whitespace and invisible characters."""
    return "".join(
        character
        for character in unicodedata.normalize("NFKC", text)
        if character.isprintable() and not character.isspace()
    )


def normalize_phone(text: str) -> str | None:
    try:
        number = phonenumbers.parse(text, DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException:
        return None
    if phonenumbers.number_type(number) not in SMS_NUMBER_TYPES:
        return None
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def normalize_email(text: str) -> str | None:
    try:
        address = validate_email(text.lower(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        return None
    return address.ascii_email
